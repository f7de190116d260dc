import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const inScratchFolder = async job => {
    const folder = await mkdtemp(path.join(tmpdir(), 'ebbline-'));
    return job(folder).finally(() => rm(folder, { recursive: true }));
};

/** Taps a control that saves a file, and resolves with that file. */
export const savedFile = (phone, control) =>
    inScratchFolder(async downloadPath => {
        const session = await phone.page.browser().target().createCDPSession();
        const browserContextId = phone.page.browserContext().id;
        await session.send('Browser.setDownloadBehavior', {
            behavior: 'allow',
            eventsEnabled: true,
            downloadPath,
            browserContextId,
        });
        const [{ suggestedFilename: name }] = await Promise.all([
            new Promise(resolve => session.once('Browser.downloadWillBegin', resolve)),
            new Promise(resolve =>
                session.on('Browser.downloadProgress', ({ state }) => state === 'completed' && resolve()),
            ),
            phone.tap(control),
        ]);
        await session.detach();
        return { name, text: await readFile(path.join(downloadPath, name), 'utf8') };
    });

/** From Settings. Resolves once the app has said what it makes of the file. */
export const pickImport = (phone, text) =>
    inScratchFolder(async folder => {
        const file = path.join(folder, 'picked.json');
        await writeFile(file, text);
        const [chooser] = await Promise.all([phone.page.waitForFileChooser(), phone.tap('Import data')]);
        await chooser.accept([file]);
        await phone.see(/^(Import this file\?|Nothing new in this file|Nothing was imported)$/);
    });

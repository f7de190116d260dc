import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import { BROWSERS, type BrowserName } from '../../extension/blocking/engine';
import { FILES } from '../../extension/files';
import { ICON_SIZES, iconFile, manifestFor } from '../../extension/manifest';
import { version } from '../../package.json';
import notice from '../../src/assets/content/notice.json';
import { compileBlockList, type CompiledList } from '../blocklist/compile';
import { fromRoot } from '../paths';
import { bundlePages, bundleScript, type Files } from './bundle';
import { chromiumListRules, safariListRules } from './listRules';

export const FLAVOURS = {
    release: { entries: 'extension/entries', outFolder: 'dist/extension' },
    dev: { entries: 'dev/extension', outFolder: 'dist/extension-dev' },
};

interface BuildOptions {
    flavour: keyof typeof FLAVOURS;
    browsers?: readonly BrowserName[];
    /** Gets a folder for each browser and, in a release, a zip for each store. */
    outFolder?: string;
    /** Further lists of sites to block. */
    extraFiles?: readonly string[];
}

interface BuildReport {
    outFolder: string;
    skipped: CompiledList['skipped'];
    /** Listed sites that Safari has no room for. */
    leftOutOfSafari: string[];
}

const writeFolder = (folder: string, files: Files) => {
    rmSync(folder, { recursive: true, force: true });
    for (const [name, contents] of Object.entries(files)) {
        mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
        writeFileSync(path.join(folder, name), contents);
    }
};

const zipped = (files: Files): Uint8Array =>
    zipSync(Object.fromEntries(Object.entries(files).map(([name, contents]) => [name, Buffer.from(contents)])));

export const buildExtension = async (options: BuildOptions): Promise<BuildReport> => {
    const { flavour, browsers = BROWSERS, outFolder = fromRoot(FLAVOURS[flavour].outFolder), extraFiles } = options;
    const list = compileBlockList({ extraFiles });
    const shared: Files = {
        ...(await bundlePages()),
        ...Object.fromEntries(ICON_SIZES.map(iconFile).map(file => [file, readFileSync(fromRoot('src/assets', file))])),
        [FILES.guard]: await bundleScript('extension/content/guard.ts'),
        [FILES.listIndex]: new Uint8Array(list.index),
        [FILES.listRules]: JSON.stringify(list.rules),
        'NOTICE.txt': [...notice, ...list.rules.credits.map(credit => `Block list: ${credit}`)].join('\n\n'),
    };

    const safari = browsers.includes('safari') ? safariListRules(list.safari) : undefined;
    const requestRules = { chrome: chromiumListRules(list.chromium), firefox: undefined, safari: safari?.rules };
    for (const browser of browsers) {
        const files: Files = {
            ...shared,
            ...(requestRules[browser] && { [FILES.requestRules]: JSON.stringify(requestRules[browser]) }),
            [FILES.background]: await bundleScript(`${FLAVOURS[flavour].entries}/${browser}.ts`),
            'manifest.json': JSON.stringify(manifestFor(browser, version), null, 4),
        };
        writeFolder(path.join(outFolder, browser), files);
        if (flavour === 'release') {
            writeFileSync(path.join(outFolder, `ebbline-${browser}.zip`), zipped(files));
        }
    }
    return { outFolder, skipped: list.skipped, leftOutOfSafari: safari?.leftOut ?? [] };
};

import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { strFromU8, unzipSync } from 'fflate';
import { BROWSERS } from '../../extension/blocking/engine';
import { fromRoot } from '../../scripts/paths';
import { waitUntil } from '../../scripts/polling';
import stored from '../fixtures/formats/extension-storage-v1.json';
import { startExtension } from '../support/extension';
import { BROWSER, runBuild, scratchFolder } from '../support/extensionBuild';
import { getVisibleView } from '../support/extensionPage';

const scratch = scratchFolder();
const zipOf = browser => unzipSync(readFileSync(path.join(scratch, 'built', `ebbline-${browser}.zip`)));

let printed;
let extension;

beforeAll(async () => {
    const extraList = path.join(scratch, 'extra.txt');
    writeFileSync(extraList, '0.0.0.0 from-extra-list.example\nnonsense\n');
    printed = await runBuild('release', path.join(scratch, 'built'), extraList);
});

afterAll(async () => {
    await extension?.stop();
    rmSync(scratch, { recursive: true, force: true });
});

test("the build names a list's bad line and says how the list fits Safari", () => {
    expect(printed.stderr).toContain('extra.txt:2: skipped "nonsense"');
    expect(printed.stdout).toContain("Safari's rule limit");
});

test.each(BROWSERS)('the %s zip holds nothing from dev/', browser => {
    const scripts = Object.entries(zipOf(browser)).filter(([name]) => /\.(js|html)$/.test(name));
    const fromDev = /demo-site|demo-ebbline|devSeeded|setEntitlement|127\.0\.0\.1:/;

    expect(scripts.map(([name]) => name)).toContain('background.js');
    expect(scripts.filter(([, bytes]) => fromDev.test(strFromU8(bytes))).map(([name]) => name)).toEqual([]);
});

test('web-ext lint finds no errors in the Firefox build', async () => {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [fromRoot('node_modules/web-ext/bin/web-ext.js'), 'lint', '--output=json', '--no-config-discovery'],
        { cwd: path.join(scratch, 'built', 'firefox'), env: { ...process.env, NO_UPDATE_NOTIFIER: '1' } },
    ).catch(failure => failure);
    expect(JSON.parse(stdout).errors).toEqual([]);
});

test('the unpacked zip shows Unlock until an entitlement is stored, and opens version 1 of every document', async () => {
    const folder = path.join(scratch, 'unpacked');
    for (const [name, bytes] of Object.entries(zipOf(BROWSER))) {
        mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
        writeFileSync(path.join(folder, name), bytes);
    }
    extension = await startExtension({ flavour: 'release', folder });
    expect(await getVisibleView(await extension.open('https://from-extra-list.example/'))).toBe('Unlock blocking');

    await extension.evaluate(`chrome.storage.local.set(${JSON.stringify(stored)})`);
    await extension.stopBackground();
    expect(await extension.ask('policy', 'refresh')).toMatchObject({ pro: true, deviceId: 'sample-browser' });
    expect(await extension.ask('ledger', 'rotation')).toEqual(['stoic-handbook-1']);
    await waitUntil(() =>
        extension.evaluate(`chrome.storage.local.get('records/event/00000').then(
            events => /sample-play.*abandoned/.test(JSON.stringify(events)))`),
    );

    expect(await getVisibleView(await extension.open('https://from-extra-list.example/'))).toBe('player');
    expect(extension.web.requestsTo('from-extra-list.example')).toEqual([]);
});

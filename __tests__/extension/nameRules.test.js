/* global chrome */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import puppeteer from 'puppeteer-core';
import { compileBlockList } from '../../scripts/blocklist/compile';
import { sealedChromium } from '../../scripts/web/chromium';
import { openBuiltInList } from '../../src/core/matching/builtInList';
import { startLoopbackServer } from '../support/loopbackServer';
import { ruleHosts } from '../support/ruleHosts';

const { index, rules, chromium: layers } = compileBlockList();
const conditions = layers.flatMap(({ conditions: ofLayer, cause, blocks }, rank) =>
    ofLayer.map(condition => ({ condition, cause, blocks, priority: layers.length - rank })),
);

let folder;
let server;
let browser;
let page;

// A bare extension with one rule for each condition, so that a rule's id tells which layer decided.
beforeAll(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'ebbline-name-rules-'));
    const write = (name, value) => writeFileSync(path.join(folder, name), JSON.stringify(value));
    write('manifest.json', {
        manifest_version: 3,
        name: 'Name rules',
        version: '1',
        permissions: ['declarativeNetRequest'],
        declarative_net_request: { rule_resources: [{ id: 'list', enabled: true, path: 'rules.json' }] },
    });
    write(
        'rules.json',
        conditions.map(({ condition, blocks, priority }, at) => ({
            id: at + 1,
            priority,
            condition,
            action: { type: blocks ? 'block' : 'allow' },
        })),
    );
    server = await startLoopbackServer(() => [404]);
    browser = await puppeteer.launch({ ...sealedChromium(new URL(server.url).port), enableExtensions: true });
    const id = await browser.installExtension(folder);
    page = await browser.newPage();
    await page.goto(`chrome-extension://${id}/manifest.json`);
    await page.waitForFunction(async () => (await chrome.declarativeNetRequest.getEnabledRulesets()).length > 0);
});

afterAll(async () => {
    await browser?.close();
    await server?.close();
    rmSync(folder, { recursive: true });
});

test('Chromium can compile every regular expression', async () => {
    const patterns = conditions.flatMap(({ condition }) => condition.regexFilter ?? []);
    const answers = await page.evaluate(
        all =>
            Promise.all(
                all.map(regex => chrome.declarativeNetRequest.isRegexSupported({ regex, isCaseSensitive: true })),
            ),
        patterns,
    );
    expect(patterns).not.toEqual([]);
    expect(patterns.filter((_, at) => !answers[at].isSupported)).toEqual([]);
});

test('Chromium and core name the same cause, whatever the user name, port and path hold', async () => {
    const hosts = ruleHosts(3000);
    const urls = hosts.map((host, at) =>
        at % 2 ? `https://${host}/` : `https://${hosts.at(at - 1)}@${host}.:8443/${hosts.at(at - 2)}/`,
    );
    const outcomes = await page.evaluate(
        all => Promise.all(all.map(url => chrome.declarativeNetRequest.testMatchOutcome({ url, type: 'image' }))),
        urls,
    );
    const inChromium = outcomes.map(({ matchedRules }) => conditions[matchedRules[0]?.ruleId - 1]?.cause);
    const inCore = hosts.map(openBuiltInList(index, rules));

    expect(inCore).toEqual(expect.arrayContaining(['exception', 'mirror', 'name', undefined]));
    expect(urls.filter((_, at) => inChromium[at] !== inCore[at])).toEqual([]);
});

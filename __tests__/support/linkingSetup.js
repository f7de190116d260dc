import { rmSync } from 'node:fs';
import path from 'node:path';
import { waitUntil } from '../../scripts/polling';
import { makeLinkCode, proAccount, pullRecords, pushRecords } from './accounts';
import { tapEmulators } from './emulatorWire';
import { startExtension } from './extension';
import { BROWSER, runBuild, scratchFolder } from './extensionBuild';
import { press, waitForNextPage, waitForText } from './extensionPage';
import { aStyle } from './records';

const NO_DELAYS = ['blocked', 'panic'].map(slot => aStyle(slot, { style: 'stoic', openAnywayDelaySec: 0 }));

/** Replaces what the first-run page's field holds, and presses Enter. */
export const enterCode = async (page, code) => {
    await page.bringToFront();
    await waitForText(page, 'Code from your phone');
    // A text field puts its caret back once, in the frame after it first shows.
    await page.evaluate('new Promise(done => requestAnimationFrame(() => requestIdleCallback(() => done())))');
    await page.evaluate(`(field => (field.focus(), field.select()))(document.querySelector('input'))`);
    await page.keyboard.type(code);
    await page.keyboard.press('Enter');
};

export const resist = async page => {
    await press(page, "I'm good");
    await waitForText(page, 'You let it pass.');
};

export const onServer = async (account, type) => (await pullRecords(account)).filter(record => record.type === type);

const withholdSitesInChromium = async extension => {
    const page = await extension.open('chrome://extensions');
    await page.evaluate(update => chrome.developerPrivate.updateExtensionConfiguration(update), {
        extensionId: new URL(extension.origin).host,
        hostAccess: 'ON_CLICK',
    });
    await page.close();
};

/** One browser for a test file, with all that it sends to the server on `wire`. Each test starts unlinked. */
export const browserForLinking = options => {
    const scratch = scratchFolder();
    const extension = {
        status: () => extension.ask('account', 'status'),
        sync: () => extension.ask('account', 'sync'),
        stored: () =>
            extension.evaluate(
                `Promise.all([chrome.storage.local.get(null), chrome.storage.session.get(null)]).then(JSON.stringify)`,
            ),
        alarmSeconds: () => extension.evaluate(`chrome.alarms.get('sync').then(alarm => alarm?.periodInMinutes * 60)`),
        /** Brings the next round forward, as if its time had come. */
        ringAlarm: () =>
            extension.evaluate(`chrome.alarms.get('sync').then(({ periodInMinutes }) =>
                chrome.alarms.create('sync', { when: Date.now(), periodInMinutes }))`),

        /** Links to a new Pro account that holds these records. */
        link: async (...records) => {
            const account = await proAccount();
            await pushRecords(account, [...NO_DELAYS, ...records.flat()]);
            const code = await makeLinkCode(account);
            expect(await extension.ask('account', 'link', { code, keepOwnEvents: false })).toBeNull();
            await extension.status();
            return account;
        },

        /** No driver can click the toolbar, so the popup loads in a tab while `tab` is the active one. */
        popupOver: async tab => {
            const popup = await extension.open(extension.url('popup.html'));
            if (tab) {
                await tab.bringToFront();
                await waitForNextPage(popup, () => popup.evaluate('location.reload()'));
            }
            await waitForText(popup, 'Blocking is');
            await popup.bringToFront();
            return popup;
        },

        /** A tab that the extension opened itself. */
        tabAt: file =>
            waitUntil(async () => {
                const pages = await extension.browser.pages();
                const addresses = await Promise.all(pages.map(page => page.evaluate('location.href').catch(() => '')));
                return pages[addresses.indexOf(extension.url(file))];
            }, `a tab at ${file}`),

        revokeSiteAccess: () =>
            BROWSER === 'firefox'
                ? extension.evaluate(`chrome.permissions.remove({ origins: ['<all_urls>', '*://*/*'] })`)
                : withholdSitesInChromium(extension),
    };

    beforeAll(async () => {
        const folder = path.join(scratch, BROWSER);
        await runBuild('dev', scratch, '--browser', BROWSER);
        extension.wire = await tapEmulators(path.join(folder, 'background.js'));
        Object.setPrototypeOf(extension, await startExtension({ ...options, folder }));
    });
    afterEach(async () => {
        extension.wire.fault = null;
        await extension.closeTabs();
        await extension.dev('moveClock', 0);
        await extension.ask('account', 'unlink');
        extension.wire.sent.length = 0;
        extension.web.reset();
    });
    afterAll(async () => {
        await extension.stop?.();
        extension.wire?.close();
        rmSync(scratch, { recursive: true, force: true });
    });
    return extension;
};

import { waitUntil } from '../../scripts/polling';
import { BROWSER } from './extensionBuild';

// What a user does in the browser's own windows, or the browser does by itself.

const inBrowserPage = async (browser, url, script) => {
    const page = await browser.newPage();
    page.goto(url).catch(() => undefined);
    await waitUntil(() => page.evaluate(`location.href.startsWith('${url}') && document.readyState === 'complete'`));
    const result = await page.evaluate(`(async () => { ${script} })()`);
    await page.close();
    return result;
};

const chromium = {
    stopBackground: async ({ remote }) => {
        const session = await remote.page.createCDPSession();
        await session.send('ServiceWorker.enable');
        await session.send('ServiceWorker.stopAllWorkers');
        await session.detach();
    },
    allowPrivateWindows: ({ browser, origin }) =>
        inBrowserPage(
            browser,
            'chrome://extensions',
            `await chrome.developerPrivate.updateProfileConfiguration({ inDeveloperMode: true });
            await chrome.developerPrivate.updateExtensionConfiguration({
                extensionId: '${new URL(origin).host}', incognitoAccess: true });`,
        ),
    history: ({ remote }) =>
        remote.page.evaluate(
            `chrome.history.search({ text: '', maxResults: 0 }).then(all => all.map(({ url, title }) => url + ' ' + title))`,
        ),
};

const inFirefox = ({ browser, origin }, script) =>
    inBrowserPage(
        browser,
        'about:config',
        `const { extension } = WebExtensionPolicy.getByHostname('${new URL(origin).host}');
        const load = name => ChromeUtils.importESModule('resource://gre/modules/' + name + '.sys.mjs')[name];
        ${script}`,
    );

const firefox = {
    stopBackground: running =>
        inFirefox(
            running,
            'await extension.terminateBackground({ ignoreDevToolsAttached: true, disableResetIdleForTest: true });',
        ),
    allowPrivateWindows: running =>
        inFirefox(
            running,
            `await load('ExtensionPermissions').add(extension.id, { permissions: ['internal:privateBrowsingAllowed'], origins: [] });
            await (await load('AddonManager').getAddonByID(extension.id)).reload();`,
        ),
    history: running =>
        inFirefox(
            running,
            `const places = await load('PlacesUtils').promiseDBConnection();
            const rows = await places.execute('SELECT url, title FROM moz_places');
            return rows.map(row => row.getResultByName('url') + ' ' + row.getResultByName('title'));`,
        ),
};

export const internals = BROWSER === 'firefox' ? firefox : chromium;

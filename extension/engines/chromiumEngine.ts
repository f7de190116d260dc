import type { Engine } from '../blocking/engine';
import type { Pass } from '../blocking/tabMemory';
import { pageFile } from '../files';
import { interrupt } from './interrupt';
import {
    allow,
    FIRST_FREE_ID,
    installPass,
    installPolicy,
    numbered,
    PAGES_ONLY,
    PRIORITY,
    siteOfPass,
    type Condition,
    type Dialect,
    type Draft,
} from './requestRules';

export const toInterruption = (priority: number, condition: Condition): Draft => ({
    priority,
    action: { type: 'redirect', redirect: { extensionPath: `/${pageFile('interruption')}` } },
    condition: { ...condition, ...PAGES_ONLY },
});

export const chromiumDialect: Dialect = {
    embedTypes: [
        'sub_frame',
        'stylesheet',
        'script',
        'image',
        'font',
        'object',
        'xmlhttprequest',
        'ping',
        'csp_report',
        'media',
        'websocket',
        'webtransport',
        'webbundle',
        'other',
    ],
    forDomains: domains => (domains.length > 0 ? [{ requestDomains: domains }] : []),
    onSearchDomains: domains => ({ requestDomains: domains }),
    // Redirecting an embed would show the extension's id to the page. A rule that names no type covers all embeds.
    stop: (priority, condition) => [
        toInterruption(priority, condition),
        { priority, action: { type: 'block' }, condition },
    ],
};

const passRules = (tabId: number, pass: Pass): Draft[] => {
    const embeds = { resourceTypes: chromiumDialect.embedTypes };
    const conditions: Condition[] = [
        { tabIds: [tabId], ...(pass.loaded && embeds) },
        // The site's service worker fetches outside any tab.
        { tabIds: [chrome.tabs.TAB_ID_NONE], initiatorDomains: [siteOfPass(pass)], ...embeds },
    ];
    return conditions.map(condition => allow(chromiumDialect, PRIORITY.pass, condition));
};

const admittedIds = async (): Promise<number[]> =>
    (await chrome.declarativeNetRequest.getSessionRules()).map(rule => rule.id).filter(id => id >= FIRST_FREE_ID);

/** The browser stops requests by its own rules, with the background asleep. The listeners only learn the address. */
export const chromiumEngine: Engine = {
    browser: 'chrome',
    interrupt,

    watch: atGate => {
        chrome.webNavigation.onBeforeNavigate.addListener(
            ({ frameId, tabId, url }) => frameId === 0 && atGate(gate => gate.depart(tabId, url)),
        );
        chrome.webRequest.onBeforeRedirect.addListener(
            ({ frameId, tabId, redirectUrl }) => frameId === 0 && atGate(gate => gate.redirect(tabId, redirectUrl)),
            { urls: ['*://*/*'], types: ['main_frame'] },
        );
        chrome.webNavigation.onErrorOccurred.addListener(async ({ frameId, tabId, url, error }) => {
            const waiting = frameId === 0 && (await atGate(gate => gate.fail(tabId, url)));
            if (waiting && error !== 'net::ERR_ABORTED') {
                await interrupt(tabId);
            }
        });
    },

    enforce: async policy => {
        await installPolicy(chromiumDialect, policy);
        await chrome.declarativeNetRequest.updateSessionRules({ removeRuleIds: await admittedIds() });
        // Preloading opens a connection that names the host before any rule is asked.
        const preloading = chrome.privacy.network.networkPredictionEnabled;
        await (policy.pro ? preloading.set({ value: false }) : preloading.clear({}));
    },

    setPass: (tabId, pass) => installPass(tabId, pass ? passRules(tabId, pass) : []),

    admit: url => {
        const upToPath = url.split('/', 3).join('/');
        const condition = { urlFilter: `|${upToPath}/`, ...PAGES_ONLY };
        const id = FIRST_FREE_ID + Math.floor(Math.random() * FIRST_FREE_ID);
        return chrome.declarativeNetRequest.updateSessionRules({
            addRules: numbered([allow(chromiumDialect, PRIORITY.admitted, condition)], id),
        });
    },

    forget: url => chrome.history.deleteUrl({ url }),
};

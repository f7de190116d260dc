import type { Engine } from '../blocking/engine';
import type { Pass } from '../blocking/tabMemory';
import { interrupt } from './interrupt';
import {
    allow,
    installPass,
    installPolicy,
    PAGES_ONLY,
    PRIORITY,
    siteOfPass,
    type Condition,
    type Dialect,
    type Draft,
} from './requestRules';

const embedTypes: Dialect['embedTypes'] = [
    'sub_frame',
    'stylesheet',
    'script',
    'image',
    'font',
    'xmlhttprequest',
    'ping',
    'media',
    'websocket',
    'other',
];

const forDomain = (domain: string): Condition => ({ urlFilter: `||${domain}^` });

export const safariDialect: Dialect = {
    embedTypes,
    forDomains: domains => domains.map(forDomain),
    onSearchDomains: () => ({}),
    // Blocking needs no site access, while Safari's redirects do, and can stall.
    stop: (priority, condition) => [
        {
            priority,
            action: { type: 'block' },
            condition: { ...condition, resourceTypes: ['main_frame', ...embedTypes] },
        },
    ],
};

/** Safari's rules cannot name a tab, so a pass names its site. The gate still interrupts the site in other tabs. */
const passRules = (pass: Pass): Draft[] => {
    const site = siteOfPass(pass);
    const conditions: Condition[] = [
        { urlFilter: '*', initiatorDomains: [site], resourceTypes: embedTypes },
        ...(pass.loaded ? [] : [{ ...forDomain(site), ...PAGES_ONLY }]),
    ];
    return conditions.map(condition => allow(safariDialect, PRIORITY.pass, condition));
};

/** The browser's rules block the request, and the background then opens the interruption. */
export const safariEngine: Engine = {
    browser: 'safari',
    interrupt,

    watch: atGate => {
        chrome.webNavigation.onBeforeNavigate.addListener(
            ({ frameId, tabId, url }) =>
                frameId === 0 && atGate(async gate => gate.depart(tabId, url) && interrupt(tabId)),
        );
        // A server's redirect to a blocked site shows only as that site's failure.
        chrome.webNavigation.onErrorOccurred.addListener(
            ({ frameId, tabId, url }) =>
                frameId === 0 &&
                atGate(
                    async gate =>
                        (gate.carryPass(tabId, url) || gate.redirect(tabId, url) || gate.fail(tabId, url)) &&
                        interrupt(tabId),
                ),
        );
    },

    enforce: policy => installPolicy(safariDialect, policy),
    setPass: (tabId, pass) => installPass(tabId, pass ? passRules(pass) : []),
};

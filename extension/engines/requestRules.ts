import { hostOfUrl } from '../../src/core/domains/host';
import { registrableDomain } from '../../src/core/domains/registrable';
import { SEARCH_ENGINES } from '../../src/core/matching/safeSearch';
import type { Policy } from '../background/policy';
import { sameJson } from '../background/sameJson';
import type { Pass } from '../blocking/tabMemory';

export type Rule = chrome.declarativeNetRequest.Rule;
export type Condition = chrome.declarativeNetRequest.RuleCondition;
export type Draft = Omit<Rule, 'id'>;

/** The built-in list's layers take the priorities below these. */
export const PRIORITY = {
    categoryOff: 100,
    translator: 110,
    admitted: 120,
    safeSearch: 130,
    userBlock: 140,
    userAllow: 150,
    withoutPro: 160,
    pass: 170,
    testAddress: 180,
} as const;

/** Where Chromium's and Safari's declarativeNetRequest differ. */
export interface Dialect {
    embedTypes: NonNullable<Condition['resourceTypes']>;
    forDomains(domains: string[]): Condition[];
    /** Narrows a search engine's results pattern to its own domains, where that can be done. */
    onSearchDomains(domains: string[]): Condition;
    stop(priority: number, condition: Condition): Draft[];
}

export const PAGES_ONLY: Condition = { resourceTypes: ['main_frame'] };

/** Covers pages and embeds alike, unless the condition names its types. */
export const allow = (dialect: Dialect, priority: number, condition: Condition): Draft => ({
    priority,
    action: { type: 'allow' },
    condition: { resourceTypes: ['main_frame', ...dialect.embedTypes], ...condition },
});

export const numbered = (drafts: Draft[], firstId = 1): Rule[] =>
    drafts.map((draft, index) => ({ id: firstId + index, ...draft }));

const safeSearchRules = (dialect: Dialect): Draft[] =>
    SEARCH_ENGINES.map(({ domains, resultsUrl, parameter }) => ({
        priority: PRIORITY.safeSearch,
        action: { type: 'redirect', redirect: { transform: { queryTransform: { addOrReplaceParams: [parameter] } } } },
        condition: { ...dialect.onSearchDomains(domains), regexFilter: resultsUrl, ...PAGES_ONLY },
    }));

const policyRules = (dialect: Dialect, policy: Policy): Draft[] => [
    ...dialect.forDomains(policy.block).flatMap(condition => dialect.stop(PRIORITY.userBlock, condition)),
    ...dialect.forDomains(policy.allow).map(condition => allow(dialect, PRIORITY.userAllow, condition)),
    ...(policy.categoryOn ? [] : [allow(dialect, PRIORITY.categoryOff, { urlFilter: '*' })]),
    ...(policy.pro ? [] : [allow(dialect, PRIORITY.withoutPro, { urlFilter: '*', resourceTypes: dialect.embedTypes })]),
    ...(policy.pro && policy.safeSearch ? safeSearchRules(dialect) : []),
];

/** The whole policy is one atomic update, which the browser keeps across restarts. */
export const installPolicy = async (dialect: Dialect, policy: Policy): Promise<void> => {
    const installed = await chrome.declarativeNetRequest.getDynamicRules();
    const addRules = numbered(policyRules(dialect, policy));
    // An update makes the browser compile rules, so a change of style should not cause one.
    if (
        !sameJson(
            addRules,
            installed.sort((a, b) => a.id - b.id),
        )
    ) {
        await chrome.declarativeNetRequest.updateDynamicRules({
            removeRuleIds: installed.map(rule => rule.id),
            addRules,
        });
    }
};

const RULES_A_PASS = 2;
// Tab ids run up to 2^31, as rule ids do, but those of one session lie close together.
const TAB_SLOTS = 100_000_000;

/** Session rules from this id on are not passes. */
export const FIRST_FREE_ID = TAB_SLOTS * RULES_A_PASS + 1;

/** A pass's rule ids follow from its tab, so one call replaces it and Chrome's two backgrounds never collide. */
export const installPass = (tabId: number, drafts: Draft[]): Promise<void> => {
    const firstId = (tabId % TAB_SLOTS) * RULES_A_PASS + 1;
    return chrome.declarativeNetRequest.updateSessionRules({
        removeRuleIds: Array.from({ length: RULES_A_PASS }, (_, index) => firstId + index),
        addRules: numbered(drafts, firstId),
    });
};

export const siteOfPass = ({ url }: Pass): string => {
    const host = hostOfUrl(url) ?? '';
    return registrableDomain(host) ?? host;
};

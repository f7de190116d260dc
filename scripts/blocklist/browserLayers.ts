import { TRANSLATOR_DOMAIN } from '../../src/core/domains/translator';
import type { BuiltInCause } from '../../src/core/matching/builtInList';
import { blocks } from '../../src/core/matching/causes';
import type { NameRule } from './nameRules';
import type { Sources } from './sources';
import { chromiumConditions, safariConditions, type UrlCondition } from './urlConditions';

/** A declarativeNetRequest condition, without its resource types. */
export type Condition = { requestDomains: string[] } | UrlCondition;

/** Layers come highest precedence first: the first one with a matching condition decides. */
export interface Layer {
    cause: BuiltInCause;
    blocks: boolean;
    conditions: Condition[];
}

/** Chromium allows 1,000 static regular expression rules. The extension keeps a few for itself. */
const CHROMIUM_REGEX_RULES = 980;

const layer = (cause: BuiltInCause, conditions: Condition[]): Layer => ({ cause, blocks: blocks(cause), conditions });

const layers = (sources: Sources, forName: (rule: NameRule) => Condition[]): Layer[] => [
    // A translator's host is judged by core, as the site behind it, and never by how the wrapped name reads.
    layer('never-block', [{ requestDomains: [...sources.neverBlock, TRANSLATOR_DOMAIN] }]),
    layer('listed', [{ requestDomains: sources.listed }]),
    layer('adult-tld', [{ requestDomains: sources.adultTlds }]),
    ...sources.nameLayers.map(({ cause, rules }) => layer(cause, rules.flatMap(forName))),
];

export const chromiumLayers = (sources: Sources): Layer[] => {
    const all = layers(sources, chromiumConditions);
    // A blocking condition makes two rules: one redirects pages and one blocks everything else.
    const regexRules = all.reduce(
        (sum, each) =>
            sum + each.conditions.filter(condition => 'regexFilter' in condition).length * (each.blocks ? 2 : 1),
        0,
    );
    if (regexRules > CHROMIUM_REGEX_RULES) {
        throw new Error(
            `The name rules need ${regexRules} regular expressions; Chromium fits ${CHROMIUM_REGEX_RULES}.`,
        );
    }
    return all;
};

/** Safari counts each domain as a rule. The `listed` layer has the best-known sites first, so cut it from the end. */
export const safariLayers = (sources: Sources): Layer[] => layers(sources, safariConditions);

import { chromiumDialect, toInterruption } from '../../extension/engines/chromiumEngine';
import { allow, numbered, PRIORITY, type Dialect, type Draft, type Rule } from '../../extension/engines/requestRules';
import { safariDialect } from '../../extension/engines/safariEngine';
import { TRANSLATOR_DOMAIN } from '../../src/core/domains/translator';
import { TEST_HOST } from '../../src/core/matching/causes';
import { LIMITS } from '../../src/core/records/vocabulary';
import type { Layer } from '../blocklist/browserLayers';

/**
 * Safari compiles at most 150,000 rules, and can turn one of ours into two. The user's own rules and the passes share
 * that room.
 */
export const SAFARI_LIST_RULES = 150_000 / 2 - LIMITS.rules - 1000;

const layerRules = (dialect: Dialect, layers: Layer[]): Draft[] => [
    ...dialect.forDomains([TEST_HOST]).flatMap(condition => dialect.stop(PRIORITY.testAddress, condition)),
    ...layers.flatMap(({ blocks, conditions }, rank) => {
        const priority = layers.length - rank;
        return conditions
            .flatMap(condition =>
                'requestDomains' in condition ? dialect.forDomains(condition.requestDomains) : condition,
            )
            .flatMap(condition => (blocks ? dialect.stop(priority, condition) : allow(dialect, priority, condition)));
    }),
];

/** No rule can unwrap a translator's host, so all of them are held until core has judged the site behind. */
export const chromiumListRules = (layers: Layer[]): Rule[] =>
    numbered([
        toInterruption(PRIORITY.translator, { requestDomains: [TRANSLATOR_DOMAIN] }),
        ...layerRules(chromiumDialect, layers),
    ]);

const listedDomains = (layers: Layer[]): string[] =>
    layers
        .filter(layer => layer.cause === 'listed')
        .flatMap(layer => layer.conditions)
        .flatMap(condition => ('requestDomains' in condition ? condition.requestDomains : []));

/** Keeps every other layer whole, and as many listed sites as then fit, best known first. */
export const safariListRules = (layers: Layer[]): { rules: Rule[]; leftOut: string[] } => {
    const rulesListing = (requestDomains: string[]) =>
        layerRules(
            safariDialect,
            layers.map(layer => (layer.cause === 'listed' ? { ...layer, conditions: [{ requestDomains }] } : layer)),
        );
    const room = SAFARI_LIST_RULES - rulesListing([]).length;
    if (room < 0) {
        throw new Error(`The name rules alone are ${-room} more than Safari can hold.`);
    }
    const listed = listedDomains(layers);
    return { rules: numbered(rulesListing(listed.slice(0, room))), leftOut: listed.slice(room) };
};

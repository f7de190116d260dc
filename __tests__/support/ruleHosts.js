import fc from 'fast-check';
import { PUBLIC_FOLDER } from '../../scripts/blocklist/folders';
import { spellings } from '../../scripts/blocklist/nameRules';
import { readSources } from '../../scripts/blocklist/sources';

const EXAMPLES = { _: '-', '~': '2' };

/** Seeded hosts built from the name rules' own words: hits, near misses, and words of two layers side by side. */
export const ruleHosts = count => {
    const layers = readSources(PUBLIC_FOLDER, []).nameLayers.map(({ rules }) =>
        fc.oneof(...rules.map(({ start, parts }) => fc.constantFrom(...spellings([[start], ...parts])))),
    );
    const word = fc.oneof(...layers).map(text => text.replace(/[_~]/g, symbol => EXAMPLES[symbol]));
    const piece = fc.oneof(
        word,
        word.map(text => `q${text.slice(1)}`),
        word.map(text => `${text.slice(0, -1)}q`),
    );
    return fc
        .sample(fc.array(piece, { minLength: 1, maxLength: 2 }), { seed: 7, numRuns: count })
        .map(pieces => `${pieces.join('')}.example`.split('.').filter(Boolean).join('.'))
        .filter(host => URL.canParse(`https://${host}`));
};

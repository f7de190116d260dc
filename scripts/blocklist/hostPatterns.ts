import { PUNYCODE_MARK } from '../../src/core/domains/host';
import type { ListRules } from '../../src/core/matching/builtInList';
import { LONGEST_HINT, SHORTEST_HINT } from '../../src/core/matching/hintFilter';
import { choicePattern, type NameLayer, spellings } from './nameRules';

/** V8 stops optimising a regular expression at 20 KB, which makes it about ten times slower. */
const LONGEST_PATTERN = 20_000;

// Sharing prefixes lets a backtracking engine rule out thousands of words in a few steps.
const sharingPrefixes = (words: string[]): string => {
    // The pattern is only searched for, so nothing after a complete word can change the answer.
    if (words.includes('')) {
        return '';
    }
    const tails = new Map<string, string[]>();
    for (const word of words) {
        const siblings = tails.get(word.charAt(0)) ?? [];
        siblings.push(word.slice(1));
        tails.set(word.charAt(0), siblings);
    }
    const branches = [...tails].map(([first, rest]) => choicePattern(first) + sharingPrefixes(rest));
    return branches.length > 1 ? `(?:${branches.join('|')})` : branches.join('');
};

const wordsOf = ({ rules }: NameLayer): string[] => rules.flatMap(({ start, parts }) => spellings([[start], ...parts]));

const patterns = (words: string[]): string[] => {
    if (words.length === 0) {
        return [];
    }
    const pattern = sharingPrefixes(words);
    const half = words.length >> 1;
    return pattern.length <= LONGEST_PATTERN ? [pattern] : [words.slice(0, half), words.slice(half)].flatMap(patterns);
};

/** A layer as regular expressions for core and Kotlin, to search for in a dot followed by the host. */
export const hostPatterns = (layer: NameLayer): ListRules['nameRules'] => {
    const words = wordsOf(layer).sort();
    return [false, true].flatMap(international =>
        patterns(words.filter(word => word.includes(PUNYCODE_MARK) === international)).map(pattern => ({
            cause: layer.cause,
            pattern,
            international,
        })),
    );
};

const hintOf = (word: string): string => {
    const hint = word.replace(/~.*/, '').slice(0, LONGEST_HINT);
    if (hint.length < SHORTEST_HINT) {
        throw new Error(`A name rule must open with ${SHORTEST_HINT} fixed characters: ${word}`);
    }
    return hint;
};

export const nameHints = (layers: NameLayer[]): string[] => [...new Set(layers.flatMap(wordsOf).map(hintOf))];

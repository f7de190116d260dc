import { PUNYCODE_MARK } from '../../src/core/domains/host';
import type { ListRules } from '../../src/core/matching/builtInList';
import { choicePattern, type NameLayer, spellings } from './nameRules';

/** V8 stops optimising a regular expression at 20 KB, which makes it about ten times slower. */
const LONGEST_PATTERN = 20_000;
/** Enough of a word that few hosts hold it by chance. */
const HINT_LENGTH = 6;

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

/** One short pattern for the openings of all rules. A host without any of them can skip every layer. */
export const hintPattern = (layers: NameLayer[]): string =>
    sharingPrefixes(layers.flatMap(wordsOf).map(word => word.slice(0, HINT_LENGTH)));

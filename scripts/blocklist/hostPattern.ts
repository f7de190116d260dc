import { choicePattern, type NameRule, spellings } from './nameRules';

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

/** The rules as one regular expression for core and Kotlin, to search for in a dot followed by the host. */
export const hostPattern = (rules: NameRule[]): string =>
    sharingPrefixes(rules.flatMap(({ start, parts }) => spellings([[start], ...parts])));

import { asciiHost, NON_ASCII } from '../../src/core/domains/host';
import type { NameCause } from '../../src/core/matching/nameReader';

const STARTS = ['.', '_', ''] as const;

/** One rule of the language that docs/block-list.md describes. */
export interface NameRule {
    /** Where it may begin: at a label, at a word, or anywhere. */
    start: (typeof STARTS)[number];
    /** The host must hold one choice from each part, in order. */
    parts: string[][];
}

export interface NameLayer {
    cause: NameCause;
    rules: NameRule[];
}

const RULE = /(?:\{[^{}]*\}\??|[^\s{}])+|[{}]/g;
const PART = /\{([^}]*)\}(\?)?|[^{]+/g;
const CHOICE = /^[a-z0-9._~-]*$/;
const WHOLE_LABEL = /^\.[^._~]+\.$/;

const SYMBOLS: Record<string, string> = {
    '.': '\\.',
    _: '[-.0-9]',
    '~': '[-0-9]*',
};

/** A choice as a regular expression that JavaScript, Java, RE2 and WebKit read alike. */
export const choicePattern = (choice: string): string => choice.replace(/[._~]/g, symbol => SYMBOLS[symbol] ?? '');

/** Every way to take one choice from each part. */
export const spellings = (parts: string[][]): string[] =>
    parts.reduce((heads, choices) => heads.flatMap(head => choices.map(choice => head + choice)), ['']);

const startOf = (text: string): string => /^[._]?/.exec(text)?.[0] ?? '';

const readParts = (text: string): string[][] =>
    [...text.matchAll(PART)].map(([plain, group, optional]) =>
        group === undefined ? [plain] : [...new Set(group.trim().split(/\s+/)), ...(optional ? [''] : [])],
    );

// Punycode scatters a word over its label, so an international word can be matched only as a whole label.
const asPunycode = (parts: string[][]): string[][] => [
    spellings(parts).map(spelling => (WHOLE_LABEL.test(spelling) ? `${asciiHost(spelling)}.` : spelling)),
];

// In a URL, a rule without a letter could match a port, and only a rule's first symbol can stand for the host's start.
const isSound = (parts: string[][]): boolean =>
    parts.flat().every(choice => CHOICE.test(choice)) &&
    parts.some(choices => choices.every(choice => /[a-z]/.test(choice))) &&
    !parts[0]?.some(choice => /^~*$/.test(choice));

const readRule = (text: string): NameRule[] => {
    const parts = NON_ASCII.test(text) ? asPunycode(readParts(text)) : readParts(text);
    if (!isSound(parts)) {
        throw new Error(`This name rule cannot be read: ${text.slice(0, 80)}`);
    }
    const [first = [], ...rest] = parts;
    return STARTS.flatMap(start => {
        const choices = first.filter(choice => startOf(choice) === start).map(choice => choice.slice(start.length));
        return choices.length > 0 ? [{ start, parts: [choices, ...rest] }] : [];
    });
};

export const parseNameRules = (text: string): NameRule[] =>
    (text.replace(/#.*/g, '').match(RULE) ?? []).flatMap(readRule);

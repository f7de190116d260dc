import { asciiHost } from '../../src/core/domains/host';
import type { NameCause } from '../../src/core/matching/builtInList';

/** One rule of the language that docs/block-list.md describes. */
export interface NameRule {
    /** Where it may begin: at a label, at a word, or anywhere. */
    start: '.' | '_' | '';
    /** The host must hold one choice from each part, in order. */
    parts: string[][];
}

export interface NameLayer {
    cause: NameCause;
    rules: NameRule[];
}

const RULE = /(?:\{[^{}]*\}\??|[^\s{}])+|[{}]/g;
const PART = /\{([^}]*)\}(\?)?|[^{]+/g;
const CHOICE = /^[a-z0-9._~+*-]*$/;
const NON_ASCII = /[\u0080-\uffff]/;

const SYMBOLS: Record<string, string> = {
    '.': '\\.',
    _: '[-.0-9]',
    '~': '[-0-9]*',
    '+': '[0-9]+',
    '*': '[-0-9a-z]*',
};

/** A choice as a regular expression that JavaScript, Java, RE2 and WebKit read alike. */
export const choicePattern = (choice: string): string => choice.replace(/[._~+*]/g, symbol => SYMBOLS[symbol] ?? '');

/** Every way to take one choice from each part. */
export const spellings = (parts: string[][]): string[] =>
    parts.reduce((heads, choices) => heads.flatMap(head => choices.map(choice => head + choice)), ['']);

// Punycode scatters a word over its label, so an international word can be matched only as a whole label.
const internationalRule = ({ start, parts }: NameRule): NameRule | undefined => {
    const labels = spellings(parts);
    return start === '.' && labels.every(label => /^[^._~+*]+\.$/.test(label))
        ? { start, parts: [labels.map(asciiHost), ['.']] }
        : undefined;
};

const readRule = (text: string): NameRule => {
    const start = text.startsWith('.') ? '.' : text.startsWith('_') ? '_' : '';
    const parts = [...text.slice(start.length).matchAll(PART)].map(([plain, group, optional]) =>
        group === undefined ? [plain] : [...new Set(group.trim().split(/\s+/)), ...(optional ? [''] : [])],
    );
    const rule = NON_ASCII.test(text) ? internationalRule({ start, parts }) : ({ start, parts } as const);
    // A rule with no letters could match a port number in a browser's URL.
    const needsLetter = rule?.parts.some(choices => choices.every(choice => /[a-z]/.test(choice)));
    if (!rule || !needsLetter || !rule.parts.flat().every(choice => CHOICE.test(choice))) {
        throw new Error(`This name rule cannot be read: ${text.slice(0, 80)}`);
    }
    return rule;
};

export const parseNameRules = (text: string): NameRule[] => (text.replace(/#.*/g, '').match(RULE) ?? []).map(readRule);

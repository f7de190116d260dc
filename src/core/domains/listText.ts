import type { RuleKind } from '../records/vocabulary';
import { cleanDomain, type DomainProblem } from './clean';

/**
 * `unsupported-rule`: an adblock rule that hides elements, is a pattern, or applies only in some places.
 * `not-a-block`: a hosts line that sends a name to a real address.
 */
export type ListProblem = DomainProblem | 'unsupported-rule' | 'not-a-block';

interface Place {
    /** Counted from 1. */
    line: number;
    /** The entry as it was written. */
    text: string;
}

export interface ListEntry extends Place {
    domain: string;
    /** `allow` for an adblock exception. */
    kind: RuleKind;
    /** The entry named a part of the site. Skip it or ask: a rule for `domain` covers the whole site. */
    hadPath: boolean;
}

interface BadEntry extends Place {
    problem: ListProblem;
}

interface ParsedList {
    entries: ListEntry[];
    bad: BadEntry[];
}

type Candidate = { text: string; address: string; kind: RuleKind } | { text: string; problem: ListProblem };

const LINE_END = /\r\n?|[\n\u2028\u2029]/;
const COMMENT_LINE = /^"?(#|!|\/\/\s|\[adblock)/i;
const SEPARATORS = /[\s,;，、"'“”‘’]+/;
const ADBLOCK_SYNTAX = /^(@@|\||\/[^/])|^[^\s#]+#[@?$%]*#/;
const ADBLOCK_SITE_RULE = /^(@@)?\|\|?([^\s^$|]+)\^?\|?(?:\$(?:(?:all|important|document|doc),?)+)?$/i;
const HOSTS_LINE = /^(\d+(?:\.\d+){3}|[0-9a-f]*:[0-9a-f]*:[0-9a-f:]*(?:%\w+)?)\s+([^#]+)/i;
const NOWHERE = /^(0\.0\.0\.0|127\.[\d.]+|[0:]+1?)$/;
const MACHINE_NAME = /^(localhost\d?(\.localdomain\d?)?|local|broadcasthost|ip6-\w+|0\.0\.0\.0)$/i;
const LIST_MARKER = /^([-*•]|\d+[.)])\s+/;

const words = (text: string): string[] => text.split(SEPARATORS).filter(Boolean);

const block = (text: string): Candidate => ({ text, address: text, kind: 'block' });

const readAdblockRule = (text: string): Candidate => {
    const [, exception, address] = ADBLOCK_SITE_RULE.exec(text) ?? [];
    return address ? { text, address, kind: exception ? 'allow' : 'block' } : { text, problem: 'unsupported-rule' };
};

const readLine = (written: string): Candidate[] => {
    if (COMMENT_LINE.test(written)) {
        return [];
    }
    const line = written.replace(/\s#.*/, '').trimEnd();
    if (ADBLOCK_SYNTAX.test(line)) {
        return [readAdblockRule(line)];
    }
    const [, address, names] = HOSTS_LINE.exec(line) ?? [];
    if (address && names) {
        return words(names)
            .filter(name => !MACHINE_NAME.test(name))
            .map(text => (NOWHERE.test(address) ? block(text) : { text, problem: 'not-a-block' }));
    }
    return words(line.replace(LIST_MARKER, '')).map(block);
};

/** Reads hosts files, adblock lists, and names parted by lines, commas or spaces, in any mix. Keeps order and repeats. */
export const parseListText = (listText: string): ParsedList => {
    const parsed: ParsedList = { entries: [], bad: [] };
    listText.split(LINE_END).forEach((written, index) => {
        const line = index + 1;
        for (const candidate of readLine(written.trim())) {
            if ('problem' in candidate) {
                parsed.bad.push({ line, ...candidate });
                continue;
            }
            const { text, address, kind } = candidate;
            const cleaned = cleanDomain(address);
            if (cleaned.ok) {
                parsed.entries.push({ line, text, kind, domain: cleaned.domain, hadPath: cleaned.hadPath });
            } else {
                parsed.bad.push({ line, text, problem: cleaned.problem });
            }
        }
    });
    return parsed;
};

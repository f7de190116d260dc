import { PUNYCODE_MARK } from '../domains/host';
import { openDomainIndex } from './domainIndex';
import { domainSet } from './domainSet';

export const LIST_RULES_VERSION = 1;

export const NAME_CAUSES = ['exception', 'mirror', 'name'] as const;

export type NameCause = (typeof NAME_CAUSES)[number];
export type BuiltInCause = 'never-block' | 'listed' | 'adult-tld' | NameCause;

interface NamePattern {
    cause: NameCause;
    pattern: string;
    /** It can match only a host with punycode in it, so other hosts need not compile or run it. */
    international: boolean;
}

/** The contents of `rules.json`: all of the built-in list that is not in the domain index. */
export interface ListRules {
    version: number;
    /** The number of listed domains. */
    size: number;
    /** The day of the newest source, as YYYY-MM-DD. */
    date: string;
    neverBlock: string[];
    adultTlds: string[];
    /** Regular expressions to search for in a dot followed by the host. The first that is found decides. */
    nameRules: NamePattern[];
    /** For DNS filters: a search engine's exact host, and the host whose addresses enforce SafeSearch. */
    safeSearchHosts: Record<string, string>;
}

/** What the built-in list says of a host, if anything. */
export type BuiltInList = (host: string) => BuiltInCause | undefined;

const nameReader = (patterns: NamePattern[]): BuiltInList => {
    const searches = patterns.map(({ cause, pattern }) => ({ cause, search: new RegExp(pattern) }));
    return host => {
        const dotted = `.${host}`;
        return searches.find(({ search }) => search.test(dotted))?.cause;
    };
};

export const openBuiltInList = (index: ArrayBuffer, rules: ListRules): BuiltInList => {
    if (rules.version !== LIST_RULES_VERSION) {
        throw new Error('The block list rules are of another version.');
    }
    const isNeverBlocked = domainSet(rules.neverBlock);
    const isListed = openDomainIndex(index);
    const hasAdultTld = domainSet(rules.adultTlds);
    const readPlainName = nameReader(rules.nameRules.filter(({ international }) => !international));
    let readAnyName: BuiltInList | undefined;

    return host => {
        if (isNeverBlocked(host)) {
            return 'never-block';
        }
        if (isListed(host)) {
            return 'listed';
        }
        if (hasAdultTld(host)) {
            return 'adult-tld';
        }
        if (host.includes(PUNYCODE_MARK)) {
            readAnyName ??= nameReader(rules.nameRules);
            return readAnyName(host);
        }
        return readPlainName(host);
    };
};

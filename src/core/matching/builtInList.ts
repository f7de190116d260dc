import { openDomainIndex } from './domainIndex';
import { domainSet } from './domainSet';
import { type NameCause, type NamePatterns, nameReader } from './nameReader';

export const LIST_RULES_VERSION = 1;

export type BuiltInCause = 'never-block' | 'listed' | 'adult-tld' | NameCause;

/** The contents of `rules.json`: all of the built-in list that is not in the domain index. */
export interface ListRules extends NamePatterns {
    version: number;
    /** The number of listed domains. */
    size: number;
    /** The day of the newest source, as YYYY-MM-DD. */
    date: string;
    /** Who made the merged public lists, and under which licence. It ships wherever their names do. */
    credits: string[];
    neverBlock: string[];
    adultTlds: string[];
    /** For DNS filters: a search engine's exact host, and the host whose addresses enforce SafeSearch. */
    safeSearchHosts: Record<string, string>;
}

/** What the built-in list says of a host, if anything. */
export type BuiltInList = (host: string) => BuiltInCause | undefined;

export const openBuiltInList = (index: ArrayBuffer, rules: ListRules): BuiltInList => {
    if (rules.version !== LIST_RULES_VERSION) {
        throw new Error('The block list rules are of another version.');
    }
    const isNeverBlocked = domainSet(rules.neverBlock);
    const isListed = openDomainIndex(index);
    const readName = nameReader(rules);

    return host => {
        if (isNeverBlocked(host)) {
            return 'never-block';
        }
        if (isListed(host)) {
            return 'listed';
        }
        return rules.adultTlds.includes(host.slice(host.lastIndexOf('.') + 1)) ? 'adult-tld' : readName(host);
    };
};

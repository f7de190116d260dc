import { asciiHost, hostOfUrl } from '../domains/host';
import { registrableDomain } from '../domains/registrable';
import { unwrapTranslator } from '../domains/translator';
import { STORABLE_DOMAIN } from '../records/vocabulary';
import type { BuiltInList } from './builtInList';
import { blocks, type Cause, TEST_HOST } from './causes';
import { domainSet } from './domainSet';

export interface UserRules {
    block: readonly string[];
    allow: readonly string[];
    categoryOn: boolean;
}

export interface Verdict {
    blocked: boolean;
    cause: Cause;
    /** The host that was judged: for a translator's address, the site behind it. */
    host: string;
    /** The registrable domain, which is all that an event may hold. Null where there is none to store. */
    domain: string | null;
}

export interface Matcher {
    matchUrl(url: string): Verdict;
    matchHost(host: string): Verdict;
    /** `matchUrl(url).blocked` without the cost of finding the domain, for checks on every request. */
    blocksUrl(url: string): boolean;
}

export const NO_USER_RULES: UserRules = { block: [], allow: [], categoryOn: true };

const eventDomain = (host: string): string | null => {
    const domain = registrableDomain(host);
    return domain !== null && STORABLE_DOMAIN.test(domain) ? domain : null;
};

export const createMatcher = (builtIn: BuiltInList, { block, allow, categoryOn }: UserRules): Matcher => {
    const userAllows = domainSet(allow);
    const userBlocks = domainSet(block);

    const causeFor = (host: string): Cause => {
        if (host === TEST_HOST) {
            return 'test';
        }
        if (userAllows(host)) {
            return 'user-allow';
        }
        if (userBlocks(host)) {
            return 'user-block';
        }
        return (categoryOn ? builtIn(host) : undefined) ?? 'none';
    };

    const judge = (visited: string): Verdict => {
        const host = unwrapTranslator(visited);
        const cause = causeFor(host);
        return { blocked: blocks(cause), cause, host, domain: eventDomain(host) };
    };

    return {
        matchUrl: url => judge(hostOfUrl(url) ?? ''),
        matchHost: host => judge(asciiHost(host)),
        blocksUrl: url => blocks(causeFor(unwrapTranslator(hostOfUrl(url) ?? ''))),
    };
};

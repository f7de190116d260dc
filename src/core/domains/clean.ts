import { asciiHost, PUNYCODE_MARK, readableDomain, visibleText } from './host';
import { isRegistrySuffix } from './registrable';

export type DomainProblem =
    | 'empty'
    | 'too-long'
    | 'no-dot'
    | 'bad-character'
    | 'empty-label'
    | 'long-label'
    | 'edge-hyphen'
    | 'bad-punycode'
    | 'ip-address'
    | 'public-suffix';

/** `hadPath`: the input named a part of the site, so a rule for `domain` covers more than was written. */
type CleanedDomain = { ok: true; domain: string; hadPath: boolean } | { ok: false; problem: DomainProblem };

const LONGEST_DOMAIN = 253;
const LONGEST_LABEL = 63;

// A user name counts only after a scheme, so that an email address is refused instead of blocking its provider.
const ADDRESS = /^(?:(?:[a-z*][a-z0-9+-]*:)?\/\/(?:[^/\\?#]*@)?)?(?:\*?\.)?([^/\\?#]*)[/\\]?([^]*)$/i;
const IP_ADDRESS = /^\d+(\.\d+){3}$|^\[?[0-9a-f]*:[0-9a-f]*:[0-9a-f:.]*\]?$/;
const LETTERS_AND_DIGITS = /^[\p{L}\p{M}\p{N}·・。．｡.-]*$/u;
const WHOLE_SITE = /^\*?$/;

const isSoundPunycode = (label: string): boolean => {
    const readable = readableDomain(label);
    return readable !== label && LETTERS_AND_DIGITS.test(readable) && asciiHost(readable) === label;
};

const labelProblem = (label: string): DomainProblem | undefined => {
    if (label === '') {
        return 'empty-label';
    }
    if (label.length > LONGEST_LABEL) {
        return 'long-label';
    }
    if (label.startsWith('-') || label.endsWith('-')) {
        return 'edge-hyphen';
    }
    return label.startsWith(PUNYCODE_MARK) && !isSoundPunycode(label) ? 'bad-punycode' : undefined;
};

const domainProblem = (domain: string, typed: string): DomainProblem | undefined => {
    if (domain === '') {
        return 'empty';
    }
    if (domain.length > LONGEST_DOMAIN) {
        return 'too-long';
    }
    if (IP_ADDRESS.test(domain)) {
        return 'ip-address';
    }
    if (!LETTERS_AND_DIGITS.test(typed) || /[^a-z0-9.-]/.test(domain)) {
        return 'bad-character';
    }
    if (!domain.includes('.')) {
        return 'no-dot';
    }
    return (
        domain.split('.').map(labelProblem).find(Boolean) ?? (isRegistrySuffix(domain) ? 'public-suffix' : undefined)
    );
};

// In `www.gov.uk` the `www` is the site's own name.
const withoutWww = (host: string): string => {
    const bare = host.replace(/^(?:www\.)+/, '');
    return bare !== host && isRegistrySuffix(bare) ? `www.${bare}` : bare;
};

/** Turns what someone typed or pasted into the plain domain of a rule, or names why it is not one. */
export const cleanDomain = (input: string): CleanedDomain => {
    const [, authority = '', rest = ''] = ADDRESS.exec(visibleText(input).trim()) ?? [];
    const typed = authority.replace(/([^:]):\d*$/, '$1');
    const domain = withoutWww(asciiHost(typed));
    const problem = domainProblem(domain, typed);
    return problem ? { ok: false, problem } : { ok: true, domain, hadPath: !WHOLE_SITE.test(rest) };
};

import { PUNYCODE_MARK } from '../domains/host';
import { hintFilter } from './hintFilter';

export const NAME_CAUSES = ['exception', 'mirror', 'name'] as const;

export type NameCause = (typeof NAME_CAUSES)[number];

/** Regular expressions to search for in a dot followed by the host. */
export interface NamePatterns {
    /** The first that is found decides. An `international` one can be found only in a host with punycode. */
    nameRules: { cause: NameCause; pattern: string; international: boolean }[];
    /** The openings of all rules. A host without any of them can skip every pattern. */
    nameHints: string[];
}

// Compiling them all takes milliseconds, which a waking extension would spend before it lets a page load.
const compiledOnUse = (pattern: string): ((text: string) => boolean) => {
    let search: RegExp | undefined;
    return text => (search ??= new RegExp(pattern)).test(text);
};

export const nameReader = ({ nameRules, nameHints }: NamePatterns): ((host: string) => NameCause | undefined) => {
    let hasHint: ((host: string) => boolean) | undefined;
    const anyRules = nameRules.map(rule => ({ ...rule, isIn: compiledOnUse(rule.pattern) }));
    const plainRules = anyRules.filter(({ international }) => !international);

    return host => {
        hasHint ??= hintFilter(nameHints);
        if (!hasHint(host)) {
            return undefined;
        }
        const dotted = `.${host}`;
        return (host.includes(PUNYCODE_MARK) ? anyRules : plainRules).find(({ isIn }) => isIn(dotted))?.cause;
    };
};

import { PUNYCODE_MARK } from '../domains/host';

export const NAME_CAUSES = ['exception', 'mirror', 'name'] as const;

export type NameCause = (typeof NAME_CAUSES)[number];

/** Regular expressions to search for in a dot followed by the host. */
export interface NamePatterns {
    /** The first that is found decides. An `international` one can be found only in a host with punycode. */
    nameRules: { cause: NameCause; pattern: string; international: boolean }[];
    /** A shortcut: where this is not found, no rule is. */
    nameHint: string;
}

// Compiling them all takes milliseconds, which a waking extension would spend before it lets a page load.
const compiledOnUse = (pattern: string): ((text: string) => boolean) => {
    let search: RegExp | undefined;
    return text => (search ??= new RegExp(pattern)).test(text);
};

export const nameReader = ({ nameRules, nameHint }: NamePatterns): ((host: string) => NameCause | undefined) => {
    const hasHint = compiledOnUse(nameHint);
    const anyRules = nameRules.map(rule => ({ ...rule, isIn: compiledOnUse(rule.pattern) }));
    const plainRules = anyRules.filter(({ international }) => !international);

    return host => {
        const dotted = `.${host}`;
        if (!hasHint(dotted)) {
            return undefined;
        }
        return (host.includes(PUNYCODE_MARK) ? anyRules : plainRules).find(({ isIn }) => isIn(dotted))?.cause;
    };
};

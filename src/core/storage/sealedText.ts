const STORAGE_VERSION = 1;

// The stored form is a header line, "<version> <checksum>", and a JSON array with one item a line.
// One parse reads an intact value, and the whole lines of a damaged one can still be saved.

// It takes an offset because a slice of a string is slower to walk than the string itself.
const checksum = (text: string, from = 0): string => {
    let hash = 0x811c9dc5 | 0;
    for (let index = from; index < text.length; index++) {
        hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
    }
    return (hash >>> 0).toString(16);
};

export const seal = (items: readonly unknown[]): string => {
    const body = `[\n${items.map(item => JSON.stringify(item)).join(',\n')}\n]`;
    return `${STORAGE_VERSION} ${checksum(body)}\n${body}`;
};

/** The version that wrote the text, and its body. Null when it is missing or is not what was written. */
const intact = (text: string | null | undefined): { version: number; body: string } | null => {
    const [header, version, sum] = /^(\d+) (\w+)\n/.exec(text ?? '') ?? [];
    return text && header && sum === checksum(text, header.length)
        ? { version: Number(version), body: text.slice(header.length) }
        : null;
};

export const unseal = (text: string | null | undefined): unknown[] | null => {
    const found = intact(text);
    return found?.version === STORAGE_VERSION ? (JSON.parse(found.body) as unknown[]) : null;
};

export const isOfLaterVersion = (text: string): boolean => (intact(text)?.version ?? 0) > STORAGE_VERSION;

/** The distinct lines of these copies that still parse. */
export const salvage = (copies: readonly string[]): unknown[] =>
    [...new Set(copies.flatMap(text => text.split(/,?\n/).slice(1)))].flatMap(line => {
        try {
            return [JSON.parse(line) as unknown];
        } catch {
            return [];
        }
    });

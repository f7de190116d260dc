export const STORAGE_VERSION = 1;

// The stored form is a header line, "<version> <checksum>", and a JSON array with one item a line.
// One parse reads an intact value, and the whole lines of a damaged one can still be saved.

const checksum = (text: string): string => {
    let hash = 0x811c9dc5 | 0;
    for (let index = 0; index < text.length; index++) {
        hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
    }
    return (hash >>> 0).toString(16);
};

export const seal = (items: readonly unknown[]): string => {
    const body = `[\n${items.map(item => JSON.stringify(item)).join(',\n')}\n]`;
    return `${STORAGE_VERSION} ${checksum(body)}\n${body}`;
};

/** Null when the text is missing or is not what was written. */
export const unseal = (text: string | null | undefined): unknown[] | null => {
    if (typeof text !== 'string') {
        return null;
    }
    const headerEnd = text.indexOf('\n');
    const body = text.slice(headerEnd + 1);
    return text.slice(0, headerEnd) === `${STORAGE_VERSION} ${checksum(body)}` ? (JSON.parse(body) as unknown[]) : null;
};

/** The distinct lines of these copies that still parse. */
export const salvage = (copies: readonly string[]): unknown[] =>
    [...new Set(copies.flatMap(text => text.split(/,?\n/).slice(1)))].flatMap(line => {
        try {
            return [JSON.parse(line) as unknown];
        } catch {
            return [];
        }
    });

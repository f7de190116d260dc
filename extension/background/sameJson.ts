const withSortedKeys = (_key: string, value: unknown): unknown =>
    value && typeof value === 'object' && !Array.isArray(value)
        ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
        : value;

/** A browser gives stored objects back with their keys in an order of its own. */
export const sameJson = (a: unknown, b: unknown): boolean =>
    JSON.stringify(a, withSortedKeys) === JSON.stringify(b, withSortedKeys);

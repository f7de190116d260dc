import type { KeyValueStore } from '../src/core/storage/keyValueStore';

/** A store over a Map that tests and benchmarks can read and damage. */
export const memoryStorage = (values = new Map<string, string>()): KeyValueStore & { values: typeof values } => ({
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries => Object.entries(entries).forEach(([key, text]) => values.set(key, text)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
});

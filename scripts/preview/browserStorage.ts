import type { Page } from 'puppeteer-core';
import type { KeyValueStore } from '../../src/core/storage/keyValueStore';

// Runs in the page. These are the database and table names that AsyncStorage uses in a browser.
const exchange = (changes: [string, string | null][]) =>
    new Promise<Record<string, string>>(resolve => {
        const opening = indexedDB.open('ebbline', 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onsuccess = () => {
            const transaction = opening.result.transaction('entries', 'readwrite');
            const table = transaction.objectStore('entries');
            changes.forEach(([key, text]) => (text === null ? table.delete(key) : table.put(text, key)));
            const [keys, texts] = [table.getAllKeys(), table.getAll()];
            transaction.oncomplete = () => {
                opening.result.close();
                resolve(Object.fromEntries(keys.result.map((key, index) => [key, texts.result[index]])));
            };
        };
    });

/** The preview's storage, reached from outside through a page on its origin. */
export const browserStorage = (page: Page): KeyValueStore => ({
    getAllKeys: async () => Object.keys(await page.evaluate(exchange, [])),
    getMany: async keys => {
        const all = await page.evaluate(exchange, []);
        return Object.fromEntries(keys.map(key => [key, all[key] ?? null]));
    },
    setMany: async entries => {
        await page.evaluate(exchange, Object.entries(entries));
    },
    removeMany: async keys => {
        await page.evaluate(
            exchange,
            keys.map((key): [string, null] => [key, null]),
        );
    },
});

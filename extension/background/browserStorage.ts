import type { KeyValueStore } from '../../src/core/storage/keyValueStore';

export const browserStorage: KeyValueStore = {
    getAllKeys: () => chrome.storage.local.getKeys(),
    getMany: keys => chrome.storage.local.get<Record<string, string>>(keys),
    setMany: entries => chrome.storage.local.set(entries),
    removeMany: keys => chrome.storage.local.remove(keys),
};

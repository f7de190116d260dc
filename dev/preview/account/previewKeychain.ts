import type { SecretStore } from '../../../src/services/account/authOptions';

const PREFIX = 'keychain/';

/** Lives in localStorage, where Firebase's browser build keeps its login too. */
export const previewKeychain: SecretStore = {
    getItem: async key => localStorage.getItem(PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(PREFIX + key, value),
    removeItem: async key => localStorage.removeItem(PREFIX + key),
    clear: async () =>
        Object.keys(localStorage)
            .filter(key => key.startsWith(PREFIX) || key.startsWith('firebase:'))
            .forEach(key => localStorage.removeItem(key)),
};

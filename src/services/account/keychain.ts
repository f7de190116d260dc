import {
    ACCESSIBLE,
    getAllGenericPasswordServices,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from './authOptions';

// A service holds one value, and Firebase writes and removes a probe key at each start. So each key has its own.
const PREFIX = 'app.ebbline.login.';

export const keychain: SecretStore = {
    getItem: async key => {
        const found = await getGenericPassword({ service: PREFIX + key });
        return found ? found.password : null;
    },
    setItem: async (key, value) => {
        await setGenericPassword(key, value, {
            service: PREFIX + key,
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
    },
    removeItem: async key => {
        await resetGenericPassword({ service: PREFIX + key });
    },
    clear: async () => {
        const ours = (await getAllGenericPasswordServices()).filter(service => service.startsWith(PREFIX));
        await Promise.all(ours.map(service => resetGenericPassword({ service })));
    },
};

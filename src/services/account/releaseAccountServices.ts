import type { AccountServices } from '../../types/account';
import { firebaseSettings } from '../firebaseSettings';
import AppleButton from './AppleButton';
import { createAuthService } from './authService';
import { keychain } from './keychain';
import { network } from './network';
import { phoneTokenProviders } from './tokenProviders';

export const releaseAccountServices = (): AccountServices => ({
    auth:
        firebaseSettings &&
        createAuthService({
            settings: firebaseSettings,
            apiPrefix: 'https://',
            secrets: keychain,
            tokenProviders: phoneTokenProviders(firebaseSettings),
            loadSetup: () => import('./keychainPersistence'),
        }),
    billing: null,
    network,
    AppleButton,
});

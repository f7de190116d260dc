import type { AccountServices } from '../../types/account';
import { firebaseSettings as settings } from '../firebaseSettings';
import AppleButton from './AppleButton';
import { createAuthService } from './authService';
import { openFirebaseAuth } from './firebaseAuth';
import { keychain } from './keychain';
import { keychainPersistence } from './keychainPersistence';
import { network } from './network';
import { phoneTokenProviders } from './tokenProviders';

export const releaseAccountServices = (): AccountServices => ({
    auth:
        settings &&
        createAuthService(
            { settings, apiPrefix: 'https://', secrets: keychain, tokenProviders: phoneTokenProviders(settings) },
            // Metro loads a named import at its first use, so the SDK stays unloaded until this runs.
            async options => openFirebaseAuth(options, keychainPersistence),
        ),
    billing: null,
    network,
    AppleButton,
});

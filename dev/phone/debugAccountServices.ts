import { DevSettings, NativeModules } from 'react-native';
import AppleButton from '../../src/services/account/AppleButton';
import { createAuthService } from '../../src/services/account/authService';
import { keychain } from '../../src/services/account/keychain';
import { keychainPersistence } from '../../src/services/account/keychainPersistence';
import { network } from '../../src/services/account/network';
import { phoneTokenProviders } from '../../src/services/account/tokenProviders';
import { storage } from '../../src/services/device/storage';
import type { AccountServices } from '../../src/types/account';
import { emulatorsOn, unsignedToken } from '../account/emulatorOptions';
import { createLocalBilling } from '../account/localBilling';
import { openEmulatedAuth } from '../account/openEmulatedAuth';
import { emulatorSettings } from '../emulators';
import { TEST_LOGIN } from '../testLogin';

/** The emulators run on the computer that Metro served this bundle from. */
const metroHost = (): string | undefined =>
    /^https?:\/\/([^:/]+)/.exec(NativeModules.SourceCode.getConstants().scriptURL)?.[1];

export const debugAccountServices = (): AccountServices => {
    const billing = createLocalBilling(storage);
    for (const state of ['active', 'grace', 'expired'] as const) {
        DevSettings.addMenuItem(`Subscription: ${state}`, () =>
            billing.setState(state).then(() => DevSettings.reload()),
        );
    }
    const tokenProviders = {
        ...phoneTokenProviders(emulatorSettings),
        google: async () => unsignedToken(TEST_LOGIN.email),
    };
    const auth = createAuthService({ ...emulatorsOn(metroHost()), secrets: keychain, tokenProviders }, async options =>
        openEmulatedAuth(options, keychainPersistence),
    );
    return { auth, billing, network, AppleButton };
};

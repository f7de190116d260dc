import { DevSettings, NativeModules } from 'react-native';
import AppleButton from '../../src/services/account/AppleButton';
import { keychain } from '../../src/services/account/keychain';
import { network } from '../../src/services/account/network';
import { phoneTokenProviders } from '../../src/services/account/tokenProviders';
import { storage } from '../../src/services/device/storage';
import type { AccountServices } from '../../src/types/account';
import { emulatorAuthService, unsignedToken } from '../account/emulatorAuthService';
import { createLocalBilling } from '../account/localBilling';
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
    const auth = emulatorAuthService(
        {
            secrets: keychain,
            tokenProviders: {
                ...phoneTokenProviders(emulatorSettings),
                google: async () => unsignedToken(TEST_LOGIN.email),
            },
            loadSetup: () => import('../../src/services/account/keychainPersistence'),
        },
        metroHost(),
    );
    return { auth, billing, network, AppleButton };
};

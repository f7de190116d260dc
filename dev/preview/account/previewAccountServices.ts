import type { TokenProvider } from '../../../src/services/account/authOptions';
import { createAuthService } from '../../../src/services/account/authService';
import { storage } from '../../../src/services/device/storage';
import type { AccountServices } from '../../../src/types/account';
import { emulatorsOn, unsignedToken } from '../../account/emulatorOptions';
import { createLocalBilling } from '../../account/localBilling';
import AppleButton from './AppleButton';
import { providerAnswer, providerEmail, setup, storeAnswer, whileSlow } from './conditions';
import { previewKeychain } from './previewKeychain';
import { connectPreviewNetwork } from './previewNetwork';

export const previewBilling = createLocalBilling(storage, async () => {
    await whileSlow(storeAnswer);
    const answer = storeAnswer.get();
    return answer === 'slow' ? 'accepts' : answer;
});

const provider =
    (authorizationCode?: string): TokenProvider =>
    async () => {
        if (providerAnswer.get() === 'refuses') {
            throw new Error('The provider refused.');
        }
        return providerAnswer.get() === 'cancels' ? null : { ...unsignedToken(providerEmail.get()), authorizationCode };
    };

const auth = createAuthService(
    {
        ...emulatorsOn(),
        secrets: previewKeychain,
        tokenProviders: { apple: provider('preview-code'), google: provider() },
    },
    async options => (await import('./previewFirebase')).openPreviewFirebase(options),
);

export const previewAccountServices = (): AccountServices => ({
    ...(setup.get() === 'none' ? { auth: null, billing: null } : { auth, billing: previewBilling }),
    network: connectPreviewNetwork(),
    AppleButton,
});

import type { AuthOptions, ProviderToken } from '../../src/services/account/authOptions';
import { createAuthService } from '../../src/services/account/authService';
import type { AuthService } from '../../src/types/account';
import { AUTH_EMULATOR_URL, emulatorSettings } from '../emulators';

const LOOPBACK = '127.0.0.1';

/** The Auth emulator takes plain claims in place of a token that Apple or Google has signed. */
export const unsignedToken = (email: string): ProviderToken => ({
    idToken: JSON.stringify({ sub: email, email, email_verified: true }),
});

/** The app's own sign-in, aimed at the emulators on `host`. */
export const emulatorAuthService = (
    options: Pick<AuthOptions, 'secrets' | 'tokenProviders' | 'loadSetup'>,
    host = LOOPBACK,
): AuthService => {
    const authUrl = AUTH_EMULATOR_URL.replace(LOOPBACK, host);
    return createAuthService({
        ...options,
        settings: { ...emulatorSettings, functionsUrl: emulatorSettings.functionsUrl.replace(LOOPBACK, host) },
        apiPrefix: `${authUrl}/`,
        loadSetup: async () => {
            const { connectAuthEmulator } = await import('firebase/auth');
            const { persistence } = await options.loadSetup();
            return { persistence, prepare: auth => connectAuthEmulator(auth, authUrl, { disableWarnings: true }) };
        },
    });
};

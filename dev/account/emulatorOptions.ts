import type { AuthOptions, ProviderToken } from '../../src/services/account/authOptions';
import { AUTH_EMULATOR_URL, emulatorSettings } from '../emulators';

const LOOPBACK = '127.0.0.1';

/** The Auth emulator takes plain claims in place of a token that Apple or Google has signed. */
export const unsignedToken = (email: string): ProviderToken => ({
    idToken: JSON.stringify({ sub: email, email, email_verified: true }),
});

export const emulatorsOn = (host = LOOPBACK): Pick<AuthOptions, 'settings' | 'apiPrefix'> => ({
    settings: { ...emulatorSettings, functionsUrl: emulatorSettings.functionsUrl.replace(LOOPBACK, host) },
    apiPrefix: `${AUTH_EMULATOR_URL.replace(LOOPBACK, host)}/`,
});

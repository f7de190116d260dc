import { connectAuthEmulator } from 'firebase/auth/web-extension';
import type { AuthService } from '../../extension/account/auth';
import { signIn } from '../../extension/account/signIn';
import { AUTH_EMULATOR_URL } from '../emulators';

export const emulatorSignIn: AuthService['signIn'] = (options, customToken) =>
    signIn(options, customToken, auth => connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true }));

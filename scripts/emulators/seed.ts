import { signInByEmail } from '../../dev/emulatorAuth';
import { TEST_LOGIN } from '../../dev/testLogin';

/** Makes the test login if it is missing, and resolves with its address. It starts without Pro, as a new user does. */
export const seedTestLogin = async (): Promise<string> => {
    await signInByEmail(TEST_LOGIN.email);
    return TEST_LOGIN.email;
};

import { AUTH_EMULATOR_URL, DEMO_PROJECT, emulatorSettings } from './emulators';

export interface EmulatorSession {
    localId: string;
    idToken: string;
    refreshToken: string;
}

/** Calls Firebase Auth's REST API on the emulator, as a user or, with `asAdmin`, as the project's owner. */
export const callAuth = async <Reply>(method: string, body: object, asAdmin = false): Promise<Reply> => {
    const api = `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1`;
    const response = await fetch(`${api}/accounts:${method}?key=${emulatorSettings.app.apiKey}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...(asAdmin && { Authorization: 'Bearer owner' }) },
        body: JSON.stringify(body),
    });
    if (!response.ok) {
        throw new Error(`The Auth emulator refused ${method}: ${await response.text()}`);
    }
    return (await response.json()) as Reply;
};

/** Signs in by email link, making the account if it is new. */
export const signInByEmail = async (email: string): Promise<EmulatorSession> => {
    const request = { requestType: 'EMAIL_SIGNIN', email, continueUrl: emulatorSettings.emailLinkUrl };
    const { oobCode } = await callAuth<{ oobCode: string }>('sendOobCode', { ...request, returnOobLink: true }, true);
    return callAuth('signInWithEmailLink', { email, oobCode });
};

/** The newest unused link that would have been emailed to this address. */
export const latestSignInLink = async (email: string): Promise<string | null> => {
    const response = await fetch(`${AUTH_EMULATOR_URL}/emulator/v1/projects/${DEMO_PROJECT}/oobCodes`);
    const { oobCodes } = (await response.json()) as { oobCodes: { email: string; oobLink: string }[] };
    return oobCodes.findLast(sent => sent.email === email.toLowerCase())?.oobLink ?? null;
};

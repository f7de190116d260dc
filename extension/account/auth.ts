import type { FirebaseOptions } from 'firebase/app';
import * as z from 'zod';
import { MINUTE, SECOND } from '../../src/core/days/units';
import { ServerError } from '../../src/core/sync/failures';

export interface AuthService {
    /** Resolves with a refresh token. */
    signIn(options: FirebaseOptions, customToken: string): Promise<string>;
    tokenUrl: string;
}

export const firebaseAuth: AuthService = {
    // Only linking runs the SDK, so a background that wakes for an interruption does not.
    signIn: async (options, customToken) => (await import('./signIn')).signIn(options, customToken),
    tokenUrl: 'https://securetoken.googleapis.com/v1/token',
};

const RENEW_EARLY = 5 * MINUTE;
const REFUSED_FOR_GOOD = /^(TOKEN_EXPIRED|USER_DISABLED|USER_NOT_FOUND|INVALID_REFRESH_TOKEN)\b/;

/**
 * https://firebase.google.com/docs/reference/rest/auth#section-refresh-token
 * When the SDK restores a session it drops it on any error from the server, and does not say which. An outage would
 * then look like an unlinking, and turn blocking off.
 */
export const renewIdToken = async (tokenUrl: string, apiKey: string, refreshToken: string) => {
    const response = await fetch(`${tokenUrl}?key=${apiKey}`, {
        method: 'POST',
        body: new URLSearchParams({ grant_type: 'refresh_token', refresh_token: refreshToken }),
        credentials: 'omit',
    });
    const body = (await response.json()) as { error?: { message?: string } };
    if (!response.ok) {
        throw new ServerError(REFUSED_FOR_GOOD.test(body.error?.message ?? '') ? 'link-revoked' : 'server-error');
    }
    const grant = z.object({ id_token: z.string(), refresh_token: z.string(), expires_in: z.string() }).parse(body);
    return {
        refreshToken: grant.refresh_token,
        idToken: { value: grant.id_token, renewAt: Date.now() + Number(grant.expires_in) * SECOND - RENEW_EARLY },
    };
};

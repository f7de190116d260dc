import type { FirebaseOptions } from 'firebase/app';
import { MINUTE } from '../../src/core/days/units';
import { failedWith, ServerError } from '../../src/core/sync/failures';
import { renewTokens } from '../../src/services/renewTokens';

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

/** A browser cannot sign in again, so a login that is refused for good ends its link. */
export const renewIdToken = async (tokenUrl: string, apiKey: string, refreshToken: string) => {
    const grant = await renewTokens(tokenUrl, apiKey, refreshToken).catch(error => {
        const isFinal = failedWith(error, 'unauthenticated') || failedWith(error, 'account-deleted');
        throw isFinal ? new ServerError('link-revoked') : error;
    });
    return {
        refreshToken: grant.refreshToken,
        idToken: { value: grant.idToken, renewAt: Date.now() + grant.lifetime - RENEW_EARLY },
    };
};

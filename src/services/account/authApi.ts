import { APP_ID } from '../../core/appId';
import { ServerError } from '../../core/sync/failures';
import { renewTokens } from '../renewTokens';
import type { AuthOptions } from './authOptions';

/** The two calls of Firebase Auth's REST API whose detail the JavaScript SDK hides. */
export const createAuthApi = ({ apiPrefix, settings: { app } }: Pick<AuthOptions, 'apiPrefix' | 'settings'>) => ({
    renew: (refreshToken: string) =>
        renewTokens(`${apiPrefix}securetoken.googleapis.com/v1/token`, app.apiKey, refreshToken),

    /** The SDK revokes only access tokens, and a phone is given a code. */
    revokeApple: async (idToken: string, code: string): Promise<void> => {
        const url = `${apiPrefix}identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=${app.apiKey}`;
        const response = await fetch(url, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': APP_ID },
            body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
        });
        if (!response.ok) {
            throw new ServerError('server-error');
        }
    },
});

export type AuthApi = ReturnType<typeof createAuthApi>;

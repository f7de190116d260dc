import { ServerError } from '../../core/sync/failures';
import type { AuthOptions } from './authOptions';

export const APP_ID = 'app.ebbline';

/** The two calls of Firebase Auth's REST API whose detail the JavaScript SDK hides. */
export const createAuthApi = ({ apiPrefix, settings }: Pick<AuthOptions, 'apiPrefix' | 'settings'>) => {
    const post = (address: string, body: string, headers: Record<string, string>) =>
        fetch(`${apiPrefix}${address}?key=${settings.app.apiKey}`, { method: 'POST', headers, body });

    return {
        /** The SDK reports a deleted account and a revoked login alike. Only the first may cost a phone its records. */
        refresh: async (refreshToken: string): Promise<string> => {
            const response = await post(
                'securetoken.googleapis.com/v1/token',
                `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
                { 'Content-Type': 'application/x-www-form-urlencoded' },
            );
            const reply = (await response.json()) as { id_token?: string; error?: { message?: string } };
            if (reply.id_token) {
                return reply.id_token;
            }
            if (reply.error?.message === 'USER_NOT_FOUND') {
                throw new ServerError('account-deleted');
            }
            throw new ServerError(response.status === 400 ? 'unauthenticated' : 'server-error');
        },

        /** The SDK revokes only access tokens, and a phone is given a code. */
        revokeApple: async (idToken: string, code: string): Promise<void> => {
            const response = await post(
                'identitytoolkit.googleapis.com/v2/accounts:revokeToken',
                JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
                { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': APP_ID },
            );
            if (!response.ok) {
                throw new ServerError('server-error');
            }
        },
    };
};

export type AuthApi = ReturnType<typeof createAuthApi>;

import * as z from 'zod';
import { SECOND } from '../core/days/units';
import { ServerError, type Failure } from '../core/sync/failures';

/** Any other refusal, such as a spent quota or a bad API key, says nothing about the login. */
const REFUSED_FOR_GOOD: Record<string, Failure> = {
    USER_NOT_FOUND: 'account-deleted',
    USER_DISABLED: 'unauthenticated',
    TOKEN_EXPIRED: 'unauthenticated',
    INVALID_REFRESH_TOKEN: 'unauthenticated',
};

const grantSchema = z.object({ id_token: z.string(), refresh_token: z.string(), expires_in: z.coerce.number() });

/**
 * https://firebase.google.com/docs/reference/rest/auth#section-refresh-token
 * Firebase's SDK drops a stored session on any error from the server, so an outage, a revoked login and a deleted
 * account all look alike there.
 */
export const renewTokens = async (tokenUrl: string, apiKey: string, refreshToken: string) => {
    const response = await fetch(`${tokenUrl}?key=${apiKey}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
        credentials: 'omit',
    });
    const body = (await response.json()) as { error?: { message?: string } };
    if (!response.ok) {
        const [code = ''] = body.error?.message?.split(' ') ?? [];
        throw new ServerError(REFUSED_FOR_GOOD[code] ?? 'server-error');
    }
    const grant = grantSchema.parse(body);
    return { idToken: grant.id_token, refreshToken: grant.refresh_token, lifetime: grant.expires_in * SECOND };
};

import { ServerError } from '../../core/sync/failures';
import type { AuthApi } from './authApi';
import type { SecretStore } from './authOptions';

interface Tokens {
    accountId: string;
    idToken: string;
    refreshToken: string;
}

const KEY = 'tokens-v1';

/**
 * The SDK drops its login after any refusal, even a passing outage at launch, and does not say why. This copy lets
 * the phone carry on, or find out whether the account is really gone.
 */
export const createSpareTokens = (secrets: SecretStore, api: AuthApi) => {
    const keep = (tokens: Tokens) => secrets.setItem(KEY, JSON.stringify(tokens));

    const getToken = async (accountId: string, forceRefresh: boolean): Promise<string> => {
        const text = await secrets.getItem(KEY);
        const tokens = text === null ? null : (JSON.parse(text) as Tokens);
        if (tokens?.accountId !== accountId) {
            throw new ServerError('unauthenticated');
        }
        if (!forceRefresh) {
            return tokens.idToken;
        }
        const { idToken } = await api.renew(tokens.refreshToken);
        // A sign-out in the meantime must not be undone.
        if ((await secrets.getItem(KEY)) === text) {
            await keep({ ...tokens, idToken });
        }
        return idToken;
    };

    return { keep, getToken };
};

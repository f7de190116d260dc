import { createAuthApi } from '../../../src/services/account/authApi';
import { createSpareTokens } from '../../../src/services/account/spareTokens';
import { createFunctionsClient } from '../../../src/services/functionsClient';
import storedLogin from '../../fixtures/formats/keychain-v1.json';
import { startLoopbackServer } from '../../support/loopbackServer';

// Firebase's SDK has dropped its session, and the spare ID token is past its hour.

const GRANT = [200, { id_token: 'fresh', refresh_token: 'sample-refresh-token', expires_in: '3600' }];

let host, renewal, call;
beforeEach(async () => {
    host = await startLoopbackServer(({ url, headers }) => {
        if (url.startsWith('/securetoken')) {
            return renewal;
        }
        return headers.authorization === 'Bearer fresh' ? [200, { result: {} }] : [401, { error: {} }];
    });
    const values = { ...storedLogin };
    const secrets = { getItem: async key => values[key] ?? null, setItem: async (key, text) => (values[key] = text) };
    const api = createAuthApi({ apiPrefix: `${host.url}/`, settings: { app: { apiKey: 'key' } } });
    const spare = createSpareTokens(secrets, api);
    call = (accountId = 'account-1') =>
        createFunctionsClient({
            functionsUrl: host.url,
            getToken: forceRefresh => spare.getToken(accountId, forceRefresh),
        }).revokeLink({ deviceId: 'link-1' });
});
afterEach(() => host.close());

test.each([
    [503, 'UNAVAILABLE', 'server-error'],
    [429, 'QUOTA_EXCEEDED', 'server-error'],
    [400, 'API key expired. Please renew the API key.', 'server-error'],
    [400, 'TOKEN_EXPIRED', 'unauthenticated'],
    [400, 'USER_DISABLED', 'unauthenticated'],
    [400, 'USER_NOT_FOUND', 'account-deleted'],
])(
    'a renewal answered %i %s means %s, and the login still works once it is granted',
    async (status, message, reason) => {
        renewal = [status, { error: { message } }];
        await expect(call()).rejects.toMatchObject({ reason });
        renewal = GRANT;
        await expect(call()).resolves.toEqual({});
    },
);

test('the spare login serves no other account', async () => {
    renewal = GRANT;
    await expect(call('account-2')).rejects.toMatchObject({ reason: 'unauthenticated' });
    expect(host.requests).toEqual([]);
});

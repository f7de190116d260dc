import { ServerError } from '../../../src/core/sync/failures';
import { createFunctionsClient } from '../../../src/services/functionsClient';
import { startLoopbackServer } from '../../support/loopbackServer';
import { memoryServer } from '../../support/memoryServer';
import { aProfile, aSlip } from '../../support/records';

const DONE = [200, { result: {} }];
const never = () => new Promise(() => {});

let host;
afterEach(() => host.close());

const clientOf = async (answer, options) => {
    host = await startLoopbackServer(answer);
    const getToken = async forceRefresh => (forceRefresh ? 'fresh' : 'cached');
    return createFunctionsClient({ functionsUrl: host.url, getToken, ...options });
};

test('a call carries the protocol version and the token', async () => {
    const server = await clientOf(() => DONE);
    await server.revokeLink({ deviceId: 'link-1' });
    expect(host.requests).toMatchObject([
        {
            method: 'POST',
            url: '/revokeLink',
            headers: { authorization: 'Bearer cached' },
            body: '{"data":{"version":1,"deviceId":"link-1"}}',
        },
    ]);
});

test('a refused token is refreshed once', async () => {
    const server = await clientOf(() => [401, { error: { status: 'UNAUTHENTICATED' } }]);
    await expect(server.deleteAccount({})).rejects.toMatchObject({ reason: 'unauthenticated' });
    expect(host.requests.map(({ headers }) => headers.authorization)).toEqual(['Bearer cached', 'Bearer fresh']);
});

test('a time zone that is newer than this device does not stop its sync', async () => {
    const [profile, slip] = [aProfile(), aSlip()];
    const page = await memoryServer().serverFor(null).pullChanges({ cursor: null });
    const inZone = timezone => ({ ...page, profile: { ...profile, timezone }, records: [{ ...slip, timezone }] });
    const server = await clientOf(() => [200, { result: inZone('America/Not_Yet') }]);
    expect(await server.pullChanges({ cursor: null })).toEqual(inZone('UTC'));
});

test('redeeming a code sends no token, so a stale one cannot spoil it', async () => {
    const server = await clientOf(() => [400, { error: { details: { reason: 'code-invalid' } } }]);
    await expect(server.redeemLinkCode({ code: 'x', label: '' })).rejects.toMatchObject({ reason: 'code-invalid' });
    expect(host.requests[0].headers.authorization).toBeUndefined();
});

test.each([
    ["a hotel's sign-in page", [200, '<html>Welcome</html>']],
    ['a reply of the wrong shape', [200, { result: { records: 'none' } }]],
    ['a crash', [500, { error: { status: 'INTERNAL' } }]],
])('%s is a server error', async (_, reply) => {
    const server = await clientOf(() => reply);
    await expect(server.pullChanges({ cursor: null })).rejects.toMatchObject({ reason: 'server-error' });
});

test.each([
    ['a server that never answers', never, {}, 'unreachable'],
    ['a token that never comes', () => DONE, { getToken: never }, 'unreachable'],
    ['a refresh while offline', () => DONE, { getToken: () => Promise.reject(new Error('offline')) }, 'unreachable'],
    [
        'a refused refresh',
        () => DONE,
        { getToken: () => Promise.reject(new ServerError('link-revoked')) },
        'link-revoked',
    ],
])('%s fails the call', async (_, answer, options, reason) => {
    const server = await clientOf(answer, { timeout: 20, ...options });
    await expect(server.deleteAccount({})).rejects.toMatchObject({ reason });
});

test("a call cancelled while it waits for a token is never sent under the next user's", async () => {
    const stopping = new AbortController();
    const getToken = async () => {
        stopping.abort();
        return 'next-user';
    };
    const server = await clientOf(() => DONE, { getToken });
    await expect(server.deleteAccount({}, stopping.signal)).rejects.toMatchObject({ reason: 'unreachable' });
    await server.revokeLink({ deviceId: 'link-1' });
    expect(host.requests.map(({ url }) => url)).toEqual(['/revokeLink']);
});

import { randomUUID } from 'node:crypto';
import { memoryStorage } from '../../dev/memoryStorage';
import { appCopy } from '../../src/constants/copy';
import { SECOND } from '../../src/core/days/units';
import { signInWith } from '../../src/store/account/signIn';
import { openStore } from '../../src/store/openStore';
import { createI18n } from '../../src/utils/i18n';

const i18n = createI18n(appCopy);

const STATUS = { browserState: 'on', browserLastSeenAt: null, filterState: 'off' };

jest.useFakeTimers({ now: Date.UTC(2026, 0, 1) });
afterEach(() => jest.clearAllTimers());

/** Lets listeners finish, and a sync that a change has asked for. */
export const settle = () => jest.advanceTimersByTimeAsync(SECOND);

/** A pull takes longer than anything on the phone itself. */
const withLatency = server => ({
    ...server,
    pullChanges: async request => {
        await (request.cursor && new Promise(resolve => setTimeout(resolve, 50)));
        return server.pullChanges(request);
    },
});

/** The app's whole store, with no screens. Opening the same `storage` and `native` again is a restart. */
export const openPhoneStore = async ({
    storage = memoryStorage(),
    native = { queue: [] },
    backend,
    billing = null,
} = {}) => {
    const account = { id: 'owner', email: null, createdAt: null, usesApple: false };
    const server = backend && withLatency(backend.serverFor(null));
    const services = {
        storage,
        device: { identify: async () => ({ id: 'phone', label: 'Model' }), newId: randomUUID },
        notifications: { replaceScheduled: async () => undefined },
        links: { subscribe: () => undefined },
        network: { onReconnect: () => undefined },
        billing,
        auth: server && {
            signInWith: async () => ({ account, server, keep: async () => undefined }),
            serverFor: () => server,
            forget: async () => undefined,
        },
        protection: {
            getStatus: async () => STATUS,
            writeSnapshot: async snapshot => Object.assign(native, { snapshot }),
            readQueue: async () => native.queue,
            acknowledge: async ids => (native.queue = native.queue.filter(({ id }) => !ids.includes(id))),
            clear: async () => Object.assign(native, { queue: [], snapshot: null }),
            subscribe: () => undefined,
        },
    };
    const { dispatch, getState } = await openStore(services, i18n);
    const run = async job => {
        const result = await dispatch(job);
        await settle();
        return result;
    };
    await settle();
    return { storage, native, backend, getState, run, signIn: () => run(signInWith('google')) };
};

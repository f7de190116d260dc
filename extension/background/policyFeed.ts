import { createInTurn } from '../../src/core/storage/inTurn';
import type { Engine } from '../blocking/engine';
import { createChannel } from '../messaging/channel';
import type { Switchboard } from '../messaging/switchboard';
import { isProAt, POLICY_WITHOUT_STATE, policyOf, type Policy } from './policy';
import { sameJson } from './sameJson';
import type { BackgroundState } from './state';

// The policy is kept in `storage.session`, so a background that wakes can act before the records are read, and the
// private-window background never opens them.
interface Published {
    policy?: Policy;
    policyEnforced?: boolean;
}

export interface PolicyFeed {
    current(): Promise<Policy>;
    subscribe(listener: () => void): void;
}

const PRO_ENDS_ALARM = 'proEnds';

const policyChannel = createChannel<{ refresh(): Policy }>('policy');

const readPublished = () => chrome.storage.session.get<Published>(['policy', 'policyEnforced']);

const createFeed = (refresh: () => Promise<Policy>) => {
    const listeners: (() => void)[] = [];
    let latest = readPublished().then(published => published.policy);
    const feed: PolicyFeed = {
        current: async () => {
            const policy = await latest;
            // An alarm can be late, and the clock can be moved.
            return policy && policy.pro === isProAt(policy, Date.now()) ? policy : refresh();
        },
        subscribe: listener => listeners.push(listener),
    };
    const adopt = (policy: Policy) => {
        latest = Promise.resolve(policy);
        listeners.forEach(listener => listener());
    };
    return { feed, adopt };
};

/** For the main background: keeps the engine and the published policy in step with the state and the clock. */
export const publishPolicy = (
    state: Promise<BackgroundState>,
    engine: Engine,
    switchboard: Switchboard,
): PolicyFeed & { refresh(): Promise<Policy> } => {
    const inTurn = createInTurn();
    let published: Published | undefined;

    const refresh = () =>
        inTurn(async () => {
            published ??= await readPublished();
            const policy = await state.then(
                opened => policyOf(opened, Date.now()),
                () => POLICY_WITHOUT_STATE,
            );
            if (published.policy && published.policyEnforced && sameJson(policy, published.policy)) {
                return published.policy;
            }
            // If the browser refuses the rules, the backstops still follow the policy and the next refresh tries again.
            const [enforcing] = await Promise.allSettled([engine.enforce(policy)]);
            published = { policy, policyEnforced: enforcing.status === 'fulfilled' };
            adopt(policy);
            if (policy.pro && policy.proEndsAt !== null) {
                await chrome.alarms.create(PRO_ENDS_ALARM, { when: policy.proEndsAt });
            }
            await chrome.storage.session.set(published);
            return policy;
        });
    const { feed, adopt } = createFeed(refresh);

    switchboard.serve(policyChannel, { refresh });
    chrome.runtime.onStartup.addListener(refresh);
    chrome.alarms.onAlarm.addListener(alarm => alarm.name === PRO_ENDS_ALARM && refresh());
    void state.then(opened => opened.subscribe(refresh)).then(refresh);
    return { ...feed, refresh };
};

/** For Chrome's private-window background. */
export const followPolicy = (switchboard: Switchboard): PolicyFeed => {
    const { feed, adopt } = createFeed(() => switchboard.connect(policyChannel)('refresh'));
    chrome.storage.session.onChanged.addListener(({ policy }) => policy?.newValue && adopt(policy.newValue as Policy));
    return feed;
};

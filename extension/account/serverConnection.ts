import { SECOND } from '../../src/core/days/units';
import { RECORD_TYPES } from '../../src/core/records/schemas';
import { createInTurn } from '../../src/core/storage/inTurn';
import { failedWith } from '../../src/core/sync/failures';
import { readLinkCode } from '../../src/core/sync/linkCode';
import { openSyncState } from '../../src/core/sync/syncState';
import type { FirebaseSettings } from '../../src/services/firebaseSettings';
import { browserStorage } from '../background/browserStorage';
import type { BackgroundState } from '../background/state';
import type { AuthService } from './auth';
import { LINK_REFUSALS, type Connection, type LinkRequest, type Standing } from './connection';
import { createLinkServer } from './linkServer';
import { openLinkState, type Ending } from './linkState';
import { forgetCode, redeemCode } from './redeemCode';
import { startSync, type Sync } from './startSync';
import { endRounds, noteUse, planRounds } from './syncAlarm';

interface ServerConnectionOptions {
    state: BackgroundState;
    firebase: FirebaseSettings;
    auth: AuthService;
    label: string;
}

/** Someone who is leaving a shared computer does not wait on a bad network. */
const LONGEST_GOODBYE = 10 * SECOND;

/** A desktop browser's link to an account. */
export const openServerConnection = async (options: ServerConnectionOptions): Promise<Connection> => {
    const { state, firebase, auth, label } = options;
    const { records, entitlement, installation } = state;
    const linkState = await openLinkState(browserStorage);
    const server = createLinkServer(firebase, auth, linkState);
    const inTurn = createInTurn();
    let running: Sync | undefined;

    const ownEvents = () => records.all('event').filter(event => event.deviceId === installation.get().deviceId);

    const erase = async (ending: Ending) => {
        running?.scheduler.stop();
        await running?.client.stop();
        running = undefined;
        const syncState = await openSyncState(browserStorage);
        await installation.update(() => ({ deviceId: crypto.randomUUID(), checkSeenAt: null }));
        await Promise.all([records.clear(), entitlement.clear(), syncState.clear(), endRounds()]);
        await linkState.update(() => ({ stage: 'unlinked', ending }));
    };

    /** Each change is stored first and carried out here, so that the next background can finish it. */
    const followStage = async () => {
        const link = linkState.get();
        if (link.stage === 'forgetting') {
            await erase(link.ending);
        } else if (link.stage === 'linked' && !running) {
            const started = (running = await startSync(state, server, link.deviceId));
            started.client.subscribe(
                ({ ended }) => ended && inTurn(async () => running === started && forget('elsewhere')),
            );
        }
    };

    const forget = async (ending: Ending): Promise<void> => {
        await linkState.update(() => ({ stage: 'forgetting', ending }));
        await followStage();
    };

    const sync = async () => {
        const plan = () => inTurn(async () => running && planRounds(running.client.hasChangesToSend()));
        await inTurn(followStage);
        await plan();
        await running?.scheduler.syncNow();
        await plan();
    };

    const join = async ({ code, keepOwnEvents }: LinkRequest) => {
        await followStage();
        if (!running) {
            const { deviceId, customToken } = await redeemCode(server, { code, label });
            const refreshToken = await auth.signIn(firebase.app, customToken);
            const kept = keepOwnEvents ? ownEvents() : [];
            // Events that are all the browser holds stay where they are, so a kill or a full disk cannot lose them.
            if (RECORD_TYPES.flatMap(type => records.all(type)).length > kept.length) {
                await records.clear();
                await records.save(kept);
            }
            await linkState.update(() => ({ stage: 'linked', deviceId, refreshToken, idToken: null }));
            await forgetCode();
        }
    };

    const leave = async ({ scheduler }: Sync) => {
        await Promise.race([scheduler.syncNow(), new Promise(resolve => setTimeout(resolve, LONGEST_GOODBYE))]);
        const told = await server
            .revokeLink({ deviceId: installation.get().deviceId }, AbortSignal.timeout(LONGEST_GOODBYE))
            .catch(error => failedWith(error, 'link-revoked') || failedWith(error, 'account-deleted'));
        await forget(told ? 'here' : 'untold');
    };

    const standing = (): Standing => {
        const link = linkState.get();
        if (link.stage !== 'linked') {
            return { kind: 'unlinked', ending: link.ending, ownEvents: ownEvents().length };
        }
        const status = running?.client.status();
        return {
            kind: 'linked',
            label: records.get('device', link.deviceId)?.label ?? label,
            lastSyncedAt: status?.lastSyncedAt ?? null,
            waiting: status?.waiting ?? 0,
            refused: status?.refused.length ?? 0,
            error: status?.error ?? null,
        };
    };

    // On a full disk the status must still show, and each round tries again.
    await Promise.allSettled([inTurn(followStage)]);

    return {
        standing,
        sync,
        used: async () => {
            if ((await noteUse()).wasIdle) {
                await sync();
            }
        },
        link: async request => {
            const code = readLinkCode(request.code);
            if (!code) {
                return 'code-malformed';
            }
            try {
                await inTurn(() => join({ ...request, code }));
            } catch (error) {
                return LINK_REFUSALS.find(refusal => failedWith(error, refusal)) ?? 'failed';
            }
            await noteUse();
            await sync();
            return null;
        },
        unlink: () =>
            inTurn(async () => {
                await followStage();
                return running && leave(running);
            }),
    };
};

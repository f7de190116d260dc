import * as z from 'zod';
import { MINUTE, SECOND } from '../../src/core/days/units';
import { eventOfPlay, type BegunPlay } from '../../src/core/player/begunPlay';
import { markShown, type Rotation } from '../../src/core/player/plan';
import { begunPlaySchema, rotationSchema } from '../../src/core/player/schemas';
import { markedSuggestion } from '../../src/core/records/suggestion';
import type { InterruptionEvent } from '../../src/core/records/types';
import type { Outcome } from '../../src/core/records/vocabulary';
import { openDocument } from '../../src/core/storage/document';
import { playsInTabs } from '../blocking/tabMemory';
import { createChannel, type Ask } from '../messaging/channel';
import type { Switchboard } from '../messaging/switchboard';
import { browserStorage } from './browserStorage';
import type { BackgroundState } from './state';

interface LedgerMessages {
    begin(play: BegunPlay): void;
    /** Without an outcome, the tab closed or moved on before the user chose. */
    settle(ending: { play: BegunPlay; outcome?: Outcome }): void;
    rotation(): Rotation;
    itemShown(itemId: string): void;
    suggest(domain: string): void;
    checkSeen(): void;
}

/** How either background has an interruption's results stored. */
export type Ledger = Ask<LedgerMessages>;

export const ledgerChannel = createChannel<LedgerMessages>('ledger');

const BRIEF = 2 * SECOND;
const BRIEF_PLAYS_A_MINUTE = 3;

const isBrief = (event: InterruptionEvent): boolean =>
    event.outcome === 'abandoned' && event.endedAt - event.startedAt < BRIEF;

/** A page that opens and closes blocked sites over and over is not a run of urges. */
const isFromLoop = (event: InterruptionEvent, history: readonly InterruptionEvent[]): boolean =>
    isBrief(event) &&
    history.filter(past => isBrief(past) && Math.abs(event.endedAt - past.endedAt) < MINUTE).length >=
        BRIEF_PLAYS_A_MINUTE;

export const serveLedger = (state: Promise<BackgroundState>, switchboard: Switchboard): void => {
    const rotation = openDocument(browserStorage, 'rotation', rotationSchema, []);
    const begunPlays = openDocument(browserStorage, 'begunPlays', z.array(begunPlaySchema), []);

    const close = async (plays: BegunPlay[], events: InterruptionEvent[]) => {
        const { records, appSnapshot, installation } = await state;
        // Linking and unlinking change the id. A play left open under one account must not land in the next.
        const { deviceId } = appSnapshot.get() ?? installation.get();
        await records.save(events.filter(event => event.deviceId === deviceId));
        await (await begunPlays).update(begun => begun.filter(({ id }) => !plays.some(play => play.id === id)));
    };

    const abandonLostPlays = async () => {
        const begun = (await begunPlays).get();
        const live = await playsInTabs();
        const lost = begun.filter(play => !live.has(play.id));
        if (lost.length > 0) {
            // When the browser ended is not known.
            await close(
                lost,
                lost.map(play => ({ ...eventOfPlay(play, 'abandoned', Date.now()), endedAt: play.startedAt })),
            );
        }
    };
    void abandonLostPlays();

    switchboard.serve(ledgerChannel, {
        begin: async play => {
            await (await begunPlays).update(begun => [...begun.filter(({ id }) => id !== play.id), play]);
        },
        settle: async ({ play, outcome }) => {
            const event = eventOfPlay(play, outcome ?? 'abandoned', Date.now());
            const history = (await state).records.all('event');
            await close([play], !outcome && isFromLoop(event, history) ? [] : [event]);
        },
        rotation: async () => (await rotation).get(),
        itemShown: async itemId => {
            await (await rotation).update(shown => markShown(shown, itemId));
        },
        suggest: async domain => {
            const { records } = await state;
            const earlier = records.get('suggestion', domain);
            await records.save([markedSuggestion(earlier, { id: domain, deleted: false }, Date.now())]);
        },
        checkSeen: async () => {
            await (await state).installation.update(current => ({ ...current, checkSeenAt: Date.now() }));
        },
    });
};

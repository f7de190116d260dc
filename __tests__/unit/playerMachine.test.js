import fc from 'fast-check';
import { eventOfPlay } from '../../src/core/player/begunPlay';
import { breathAt } from '../../src/core/player/breath';
import { advance, sceneOf, secondsLocked, startPlay } from '../../src/core/player/machine';
import { begunPlaySchema } from '../../src/core/player/schemas';
import { interruptionEventSchema } from '../../src/core/records/schemas';
import { OUTCOMES, TUNING_RANGES } from '../../src/core/records/vocabulary';

const SEEDED = { seed: 7, numRuns: 300 };

const picture = id => ({ id, style: 'memes', type: 'image', body: id, mediaAsset: 1 });
const words = id => ({ id, style: 'memes', type: 'text', body: id });
const PLAN = { style: 'memes', items: ['a', 'b', 'c'].map(picture), spares: ['x', 'y'].map(words) };

const shown = now => ({ type: 'shown', now });
const ticked = now => ({ type: 'ticked', now });
const hidden = now => ({ type: 'hidden', now });
const chose = outcome => ({ type: 'chose', outcome });
const failed = itemId => ({ type: 'mediaFailed', itemId });
const MINUTE_ADDED = { type: 'minuteAdded' };

const playThrough = (actions, tuning = {}, plan = PLAN) =>
    [shown(0), ...actions].reduce(advance, startPlay(plan, { durationSec: 30, openAnywayDelaySec: 5, ...tuning }));
const sceneAfter = (...args) => sceneOf(playThrough(...args));

describe('the delay', () => {
    test.each(['resisted', 'bypassed'])('refuses %s at 2 s and takes it at 5 s', outcome => {
        expect(playThrough([ticked(2000), chose(outcome)]).outcome).toBeNull();
        expect(playThrough([ticked(5000), chose(outcome)]).outcome).toBe(outcome);
    });

    test('never holds back Close', () => {
        expect(playThrough([chose('abandoned')]).outcome).toBe('abandoned');
    });

    test('has 3 s left after 2 s watched and a minute away', () => {
        expect(secondsLocked(playThrough([hidden(2000), ticked(30_000), shown(62_000)]))).toBe(3);
    });

    test('is filled with breathing when it outlasts the items', () => {
        const tuning = { durationSec: 10, openAnywayDelaySec: 30 };
        expect(sceneAfter([ticked(12_000)], tuning)).toEqual({ kind: 'breathing', elapsed: 2000, secondsLeft: 18 });
        expect(sceneAfter([ticked(30_000)], tuning)).toEqual({ kind: 'choice' });
    });
});

describe('the scenes', () => {
    test('share the duration among the items, and end in the choice', () => {
        const ids = [0, 9999, 10_000, 29_999].map(now => sceneAfter([ticked(now)]).item.id);
        expect(ids).toEqual(['a', 'a', 'b', 'c']);
        expect(sceneAfter([ticked(30_000)])).toEqual({ kind: 'choice' });
    });

    test('are a breathing countdown when there are no items', () => {
        const scene = sceneAfter([ticked(1000)], {}, { ...PLAN, items: [] });
        expect(scene).toEqual({ kind: 'breathing', elapsed: 1000, secondsLeft: 29 });
    });

    test('give each failed item a text of its own, and breathe when none is left', () => {
        expect(sceneAfter([failed('a')]).item.id).toBe('x');
        expect(sceneAfter([failed('a'), ticked(10_000)]).item.id).toBe('b');
        expect(sceneAfter([failed('a'), failed('a'), ticked(10_000), failed('b')]).item.id).toBe('y');
        expect(sceneAfter([...['a', 'b', 'c'].map(failed), ticked(21_000)])).toEqual({
            kind: 'breathing',
            elapsed: 1000,
            secondsLeft: 9,
        });
    });

    test('add a minute of breathing only at the end, as often as asked, with the buttons unlocked', () => {
        expect(sceneAfter([MINUTE_ADDED]).kind).toBe('item');
        const once = [ticked(45_000), MINUTE_ADDED];
        expect(sceneAfter(once).secondsLeft).toBe(60);
        expect(playThrough([...once, chose('resisted')]).outcome).toBe('resisted');
        expect(sceneAfter([...once, ticked(105_000)]).kind).toBe('choice');
        expect(sceneAfter([...once, ticked(105_000), MINUTE_ADDED]).secondsLeft).toBe(60);
    });

    test('breathe in for 4 s and out for 6 s', () => {
        expect([0, 4000, 10_000].map(breathAt)).toEqual([
            { phase: 'in', fullness: 0 },
            { phase: 'out', fullness: 1 },
            { phase: 'in', fullness: 0 },
        ]);
    });
});

test('whatever happens, only visible time counts, the choice is never locked, and the first allowed outcome stands', () => {
    const tunings = fc.record({
        durationSec: fc.integer(TUNING_RANGES.durationSec),
        openAnywayDelaySec: fc.integer(TUNING_RANGES.openAnywayDelaySec),
    });
    const untimed = [...OUTCOMES.map(chose), ...['a', 'b', 'c'].map(failed), MINUTE_ADDED];
    const actions = fc.oneof(
        { arbitrary: fc.constantFrom(shown(), ticked(), hidden()), weight: 3 },
        fc.constantFrom(...untimed),
    );
    const steps = fc.array(fc.tuple(fc.nat(20_000), actions), { minLength: 20, maxLength: 40 });

    fc.assert(
        fc.property(tunings, steps, (tuning, script) => {
            let play = startPlay(PLAN, tuning);
            const model = { now: 0, visible: false, watched: 0, outcome: null };
            for (const [wait, action] of script) {
                model.now += wait;
                play = [ticked(model.now), { ...action, now: model.now }].reduce(advance, play);

                model.watched += model.visible && !model.outcome ? wait : 0;
                model.visible = action.type === 'shown' || (model.visible && action.type !== 'hidden');
                const unlocked = model.watched >= tuning.openAnywayDelaySec * 1000;
                if (action.type === 'chose' && (unlocked || action.outcome === 'abandoned')) {
                    model.outcome ??= action.outcome;
                }
                if (
                    play.watched !== model.watched ||
                    play.outcome !== model.outcome ||
                    (!unlocked && sceneOf(play).kind === 'choice')
                ) {
                    return false;
                }
            }
            return true;
        }),
        SEEDED,
    );
});

test('a begun play becomes a valid event under its own id, even if the clock was set back', () => {
    const begun = begunPlaySchema.parse({
        id: 'play-1',
        source: 'desktop_ext',
        triggerDomain: 'adult.example',
        style: 'ick',
        startedAt: 5000,
        deviceId: 'laptop',
    });
    expect(interruptionEventSchema.parse(eventOfPlay(begun, 'bypassed', 9000))).toMatchObject({
        ...begun,
        outcome: 'bypassed',
        endedAt: 9000,
    });
    expect(eventOfPlay(begun, 'abandoned', 1000).endedAt).toBe(5000);
});

import fc from 'fast-check';
import { chooseStyle, markShown, planPlay } from '../../src/core/player/plan';
import { CONTENT_STYLES, STYLES, TUNING_RANGES } from '../../src/core/records/vocabulary';

const SEEDED = { seed: 7, numRuns: 60 };

const catalogueOf = size =>
    CONTENT_STYLES.flatMap(style =>
        Array.from({ length: size }, (_, index) => ({
            id: `${style}-${index}`,
            style,
            type: index % 2 ? 'image' : 'text',
        })),
    );

const randoms = fc.infiniteStream(fc.noBias(fc.nat(999_999))).map(stream => () => stream.next().value / 1e6);
const counts = fc.integer(TUNING_RANGES.itemCount);
const plays = fc.array(fc.record({ style: fc.constantFrom(...STYLES), itemCount: counts, watchedCount: counts }), {
    minLength: 15,
    maxLength: 30,
});

/** Runs plays that are each left after `watchedCount` items, and checks what they planned and showed. */
const forAnyUse = check =>
    fc.assert(
        fc.property(fc.integer({ min: 2, max: 25 }), plays, randoms, (size, tunings, random) => {
            const catalogue = catalogueOf(size);
            const seen = [];
            let rotation = [];
            const plans = tunings.map(tuning => {
                const plan = planPlay(tuning, catalogue, rotation, random);
                for (const item of plan.items.slice(0, tuning.watchedCount)) {
                    seen.push(item);
                    rotation = markShown(rotation, item.id);
                }
                return { tuning, ...plan };
            });
            check({ size, plans, seen, rotation });
        }),
        SEEDED,
    );

test('every style shows all of its items before it repeats one, however early plays are left', () => {
    forAnyUse(({ size, seen }) => {
        for (const style of CONTENT_STYLES) {
            const items = seen.filter(item => item.style === style);
            expect(items.filter((item, turn) => items.slice(turn + 1, turn + size).includes(item))).toEqual([]);
        }
    });
});

test('no play, surprise included, repeats the previous item', () => {
    forAnyUse(({ seen }) => expect(seen.filter((item, turn) => item === seen[turn - 1])).toEqual([]));
});

test('a plan has the asked number of items, all of the style it reports, and spares that are other texts', () => {
    forAnyUse(({ size, plans }) => {
        const isSound = ({ tuning, style, items, spares }) =>
            [style, 'surprise'].includes(tuning.style) &&
            items.length === Math.min(size, tuning.itemCount) &&
            [...items, ...spares].every(item => item.style === style) &&
            spares.every(spare => spare.type === 'text' && !items.includes(spare));
        expect(plans.filter(plan => !isSound(plan))).toEqual([]);
    });
});

test('there is a spare for every item while texts last', () => {
    expect(planPlay({ style: 'memes', itemCount: 4 }, catalogueOf(20), [], () => 0.5).spares).toHaveLength(4);
});

test('the rotation holds each item once', () => {
    forAnyUse(({ seen, rotation }) => expect(rotation).toHaveLength(new Set(seen).size));
});

test('surprise gives each style a third of the chance', () => {
    const picks = [0, 0.33, 0.34, 0.66, 0.67, 0.999].map(roll => chooseStyle('surprise', () => roll));
    expect(picks).toEqual(['memes', 'memes', 'stoic', 'stoic', 'ick', 'ick']);
});

test('a new device can start on any item', () => {
    const firstOf = random => planPlay({ style: 'ick', itemCount: 1 }, catalogueOf(5), [], random).items[0].id;
    expect(new Set(fc.sample(randoms, SEEDED).map(firstOf)).size).toBe(5);
});

import { disc, fading, ground, line, moving, place, repeat, shape, shift } from '../drawing';
import { inscription } from '../formats';
import { specks, water } from '../props';
import type { Scene } from '../scene';

const GOLD = '#E3C592';

/** Slides by one wavelength, so the loop has no seam. */
const current = (top: number, wavelength: number, swell: number, color: string): string =>
    moving({ 0: shift(0), 100: shift(wavelength) }, [water(top, wavelength, swell, color)], 'linear');

const swelling = (rise: number, parts: string[]): string =>
    moving({ 0: shift(0), 40: shift(0, -rise), 100: shift(0) }, parts);

const leaf = (x: number, y: number): string =>
    place(x, y, [shape('M-6 0q6-6 12 0-6 4-12 0z', GOLD), line('M-8 .6L3-.4', '#9A7A44', 0.4)]);

const passage = (id: string, shows: string, art: string[], words: string, section: string): Scene => {
    const attribution = `Marcus Aurelius, Meditations ${section}`;
    return { id, shows, seconds: 10, attribution, markup: inscription(art, words, attribution) };
};

export const stoicVideos: Scene[] = [
    passage(
        'headland',
        'Waves rise and fall around a rock',
        [
            ground('#22324A'),
            disc(22, 66, 8, GOLD),
            current(70, 25, 2, '#35506E'),
            shape('M48 100l6-32 8-5 5-10 13-3 9 5 11-1v46z', '#131B28'),
            shape('M67 53l13-3-6 16-12 34H48l6-32 8-5z', '#1B2638'),
            fading({ 22: 0, 40: 1, 62: 0 }, [swelling(7, [specks(51, 76, 7, 6, 26, '#DCE8F2', 0.5)])]),
            swelling(5, [current(83, 40, 5, '#47698C')]),
            swelling(3, [current(92, 50, 5, '#6488AB')]),
        ],
        'Be like the headland. The waves keep breaking on it. It stands, and the water around it grows quiet.',
        '4.49',
    ),
    passage(
        'river',
        'Leaves drift past on a river',
        [
            ground('#1F3838'),
            shape('M0 66q20-14 44-4t56-6v44H0z', '#182C2D'),
            current(69, 25, 1.5, '#2F5A5A'),
            moving({ 0: shift(0), 100: shift(60) }, [repeat(3, index => leaf(index * 60 - 40, 75))], 'linear'),
            current(82, 50, 3, '#417574'),
            moving({ 0: shift(0), 100: shift(90) }, [repeat(3, index => leaf(index * 90 - 120, 90))], 'linear'),
        ],
        'Time is a river. A thing is hardly seen before it is carried past. Another comes, and that will be carried off too.',
        '4.43',
    ),
    passage(
        'bay',
        'A small boat rests in a calm bay',
        [
            ground('#352F4A'),
            disc(72, 72, 10, GOLD),
            shape('M0 58q14-2 22 6t18 10H0z', '#221E33'),
            ground('#4C4A70', 73),
            repeat(4, index =>
                moving({ 0: shift(0), 50: shift(index % 2 ? 3 : -3), 100: shift(0) }, [
                    line(`M${62 + index * 2} ${77 + index * 4.5}h${20 - index * 4}`, GOLD, 0.7),
                ]),
            ),
            moving({ 0: shift(38, 85, -3), 50: shift(38, 84, 3), 100: shift(38, 85, -3) }, [
                shape('M-11 0h22l-4 4H-7z', '#17142A'),
                shape('M0-24q9 10 9 22H0zM-1.5-19L-9-2h7.5z', '#F7F1E4'),
            ]),
        ],
        'Let the judgement go whenever you choose. Like a sailor rounding the cape, you find calm, and a bay without waves.',
        '12.22',
    ),
];

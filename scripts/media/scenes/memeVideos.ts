import { emoji, fading, ground, line, moving, shift, slab } from '../drawing';
import { broadcast } from '../formats';
import { meadow, potato, room } from '../props';
import type { Scene } from '../scene';

const cheer = (picture: string, x: number): string =>
    moving({ 52: shift(0), 58: shift(0, -7), 64: shift(0), 70: shift(0, -7), 76: shift(0) }, [
        emoji(picture, x, 66, 20),
    ]);

export const memeVideos: Scene[] = [
    {
        id: 'courier',
        seconds: 8,
        shows: 'A snail crawls toward a letterbox, then turns back for the parcel',
        markup: broadcast(
            [
                meadow(50),
                slab(50, 66, 100, 12, '#E6D3A8'),
                emoji('package', 10, 61, 14),
                emoji('open-mailbox-with-lowered-flag', 86, 50, 28),
                moving(
                    { 0: shift(31, 56), 44: shift(58, 56), 60: shift(58, 56), 97: shift(31, 56) },
                    [
                        fading({ 44: 0, 46: 1, 58: 1, 60: 0 }, [emoji('red-exclamation-mark', 8, -21, 12)]),
                        moving({ 55: 'scaleX(-1)', 59: 'scaleX(1)', 97: 'scaleX(1)', 100: 'scaleX(-1)' }, [
                            emoji('snail', 0, 0, 26),
                        ]),
                    ],
                    'linear',
                ),
            ],
            'Your excitement is out for delivery.',
            'Your driver has forgotten the parcel.',
        ),
    },
    {
        id: 'corner',
        seconds: 8,
        shows: 'A potato bounces around like a screensaver',
        markup: broadcast(
            [
                ground('#15123A'),
                moving(
                    { 0: shift(50), 25: shift(91), 75: shift(9), 100: shift(50) },
                    [
                        moving(
                            {
                                0: shift(0, 53.6),
                                20: shift(0, 12),
                                45: shift(0, 64),
                                70: shift(0, 12),
                                95: shift(0, 64),
                                100: shift(0, 53.6),
                            },
                            [potato(0, 0, 26)],
                            'linear',
                        ),
                    ],
                    'linear',
                ),
            ],
            'Please wait until the potato hits the corner.',
            'He was very close that time.',
        ),
    },
    {
        id: 'paint',
        seconds: 8,
        shows: 'Three animals watch a painted wall, and cheer',
        markup: broadcast(
            [
                room('#F4F0E6', '#8C6547', 62),
                slab(50, 30, 76, 44, '#D6C29A', 2),
                line('M30 50v5M66 50v3', '#D6C29A', 2.4),
                fading({ 10: 1, 50: 0, 94: 0, 100: 1 }, [line('M22 26l10-11M26 31l15-16M68 44l9-10', '#FFF9', 1.4)]),
                cheer('frog', 24),
                cheer('cow-face', 50),
                cheer('hamster', 76),
                fading({ 50: 0, 54: 1, 88: 1, 94: 0 }, [
                    emoji('party-popper', 10, 50, 16),
                    emoji('party-popper', 90, 50, 16, { flip: true }),
                    emoji('trophy', 50, 30, 24),
                ]),
            ],
            'You join us live for the final of the paint drying.',
            'And it’s touch-dry. Absolute scenes here.',
        ),
    },
];

import { above, disc, fading, line, moving, oval, place, repeat, shape, shift, slab } from '../drawing';
import { specimen } from '../formats';
import { drop, mug, puddle, room, specks, tiles } from '../props';
import type { Scene } from '../scene';

const SOCK = 'M52-30h20v72q2 14-12 14H30c-11 0-12-13-2-15l16-4q8-3 8-12z';
const WET_SOLE = 'M21.5 47q8-4 15 0t16-1 19.5-2q1 12-12 12H30q-9 0-8.5-9z';
const TEA = '#A8703C';
const BISCUIT = '#E0AE62';

const clump = (y: number): string =>
    oval(50, y, 3, 6, '#8C8F78') +
    repeat(5, index => line(`M50 ${y - 10}c${index * 5 - 10} 6 ${12 - index * 6} 12 ${index - 2} 21`, '#2A1E16', 0.5));

export const ickVideos: Scene[] = [
    {
        id: 'wet-sock',
        seconds: 6,
        shows: 'A white sock steps in a puddle and soaks it up',
        markup: specimen(
            [
                tiles('#DAD6A4', '#B8A67C', 46),
                puddle(48, 61, 1.2, '#8FA89A'),
                moving({ 8: shift(0, -14), 28: shift(0, 7), 62: shift(0, 7), 80: shift(0, -14) }, [
                    shape(SOCK, '#FFFDF2'),
                    slab(62, 18, 20, 2.4, '#D9534A'),
                    slab(62, 23, 20, 2.4, '#4F8FD0'),
                    fading({ 28: 0, 55: 1, 95: 1, 100: 0 }, [shape(WET_SOLE, '#8A9884')]),
                    fading({ 76: 0, 80: 1, 92: 1, 95: 0 }, [
                        moving(
                            { 78: shift(0), 95: shift(0, 15) },
                            [drop(34, 59, '#6F8A7C'), drop(58, 61, '#6F8A7C')],
                            'ease-in',
                        ),
                    ]),
                ]),
            ],
            'Fresh socks. Kitchen floor. You did not spill anything.',
        ),
    },
    {
        id: 'biscuit',
        seconds: 6,
        shows: 'Half of a dunked biscuit drops into a mug of tea',
        markup: specimen(
            [
                room('#C8CDB4', '#9C8A68', 54),
                mug(48, 39, TEA),
                above(41, [
                    moving({ 6: shift(48, 16), 22: shift(48, 38), 42: shift(48, 38), 56: shift(48, 16) }, [
                        shape('M-12 .3a12 12 0 0 1 24 0z', BISCUIT),
                        specks(0, -5, 7, 3, 6, '#A8763A', 0.5),
                        fading({ 82: 1, 83: 0, 95: 0, 100: 1 }, [
                            moving(
                                {
                                    60: shift(0),
                                    72: shift(0, 2.5, 12),
                                    80: shift(0, 36, 40),
                                    90: shift(0, 36, 40),
                                    91: shift(0),
                                },
                                [
                                    shape('M-12 0a12 12 0 0 0 24 0z', BISCUIT),
                                    specks(0, 5, 7, 3, 6, '#A8763A', 0.5),
                                    fading({ 24: 0, 40: 1, 88: 1, 90: 0 }, [
                                        shape('M-12 0a12 12 0 0 0 24 0z', '#8F5E2ECC'),
                                    ]),
                                ],
                                'ease-in',
                            ),
                        ]),
                    ]),
                ]),
                fading({ 78: 0, 82: 1, 95: 1, 100: 0 }, [specks(48, 40, 13, 2.6, 16, BISCUIT, 0.8)]),
            ],
            'It will be waiting for you in the last mouthful.',
        ),
    },
    {
        id: 'plughole',
        seconds: 6,
        shows: 'An endless rope of hair is pulled from a plughole',
        markup: specimen(
            [
                tiles('#B7D1C4', '#E6E8D8', 40),
                puddle(50, 59, 1.3, '#C3C9AE'),
                oval(50, 59, 16, 6, '#9AA0A6'),
                oval(50, 59, 12, 4, '#23261F'),
                above(61, [
                    moving(
                        { 0: shift(0), 25: shift(1, -18), 50: shift(0, -36), 75: shift(-1, -54), 100: shift(0, -72) },
                        [
                            line('M50-10v160', '#2A1E16', 1.4),
                            repeat(9, index => clump(index * 18)),
                            repeat(5, index =>
                                place(52, index * 36 + 6, [disc(0, 0, 2, '#DAD8B8'), drop(1, 4, '#A9AD8A')]),
                            ),
                        ],
                    ),
                ]),
            ],
            'Just one hair in the plughole. It has brought its family.',
        ),
    },
];

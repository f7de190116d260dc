import { disc, emoji, ground, line, oval, place, repeat, shape, slab } from '../drawing';
import { specimen } from '../formats';
import { drop, fly, mould, mug, night, puddle, room, shadow, specks, tiles, water, whiff } from '../props';
import type { Scene } from '../scene';

const HAIR = '#2A1E16';
const MURK = '#8C8A3E';
const TAP_WATER = '#7DB7C4';
const SOUR_MILK = '#F6F0C8';

const bathroom = tiles('#B7D1C4', '#E6E8D8', 54);
const kitchen = tiles('#DAD6A4', '#A8946A', 54);
const office = room('#C8CDB4', '#9C8A68', 52);

export const ickPictures: Scene[] = [
    {
        id: 'trainers',
        shows: 'A steaming trainer in a puddle',
        markup: specimen(
            [
                office,
                puddle(48, 61, 1.2, '#6E7448'),
                emoji('running-shoe', 50, 39, 52),
                whiff(36, 14),
                drop(80, 50, '#6E7448'),
                fly(80, 20),
            ],
            'Yesterday’s trainers. Still wet. No socks.',
        ),
    },
    {
        id: 'soap',
        shows: 'A bar of soap with a long hair in it',
        markup: specimen(
            [
                bathroom,
                puddle(50, 60, 1.2, '#E3C4C4'),
                slab(50, 47, 56, 26, '#DE93A6', 11),
                slab(50, 42, 56, 24, '#F4B8C6', 11),
                slab(50, 42, 38, 12, '#EBA6B7', 6),
                line('M28 40c8-12 18 8 9 7s6-17 14-8-4 12-2 4 16-8 15 0 14 0 16 16', HAIR, 0.5),
                specks(24, 55, 6, 3, 9, '#fffc', 1.5),
                specks(72, 30, 5, 3, 6, '#fffc', 1.4),
            ],
            'The shared soap has a hair. It will not rinse off.',
        ),
    },
    {
        id: 'bread',
        shows: 'A loaf with furry blue spots',
        markup: specimen(
            [
                kitchen,
                shadow(50, 63, 28),
                emoji('bread', 50, 38, 58),
                mould(61, 42, 7),
                mould(36, 44, 4.5),
                mould(54, 21, 4),
                specks(22, 65, 10, 3, 12, '#F0D29A'),
            ],
            'You notice this after the second slice.',
        ),
    },
    {
        id: 'milk',
        shows: 'Lumps fall from a milk carton into a mug',
        markup: specimen(
            [
                kitchen,
                place(56, 48, [mug(0, 0, '#8A5A34')], { scale: 0.7 }),
                place(
                    30,
                    17,
                    [
                        slab(0, 4, 18, 28, '#fff', 1),
                        shape('M-9-10l4-8h10l4 8z', '#DDE6EE'),
                        slab(0, 5, 18, 11, '#4F8FD0'),
                    ],
                    { turn: 100 },
                ),
                line('M49 21q5 2 6 10', SOUR_MILK, 1),
                specks(53, 26, 2, 2, 5, SOUR_MILK, 1.9),
                specks(56, 38, 2.4, 2.4, 6, SOUR_MILK, 2),
                specks(56, 48, 8, 1.4, 9, SOUR_MILK, 1.2),
                whiff(82, 26),
            ],
            'The milk comes out in instalments.',
        ),
    },
    {
        id: 'sponge',
        shows: 'A stained sponge leaking grey water',
        markup: specimen(
            [
                kitchen,
                puddle(50, 61, 1.2, '#77775A'),
                slab(50, 48, 52, 22, '#CDB24E', 4),
                slab(50, 35, 52, 9, '#3F5A34', 3),
                specks(50, 49, 23, 7, 26, '#8F7830', 1.1),
                oval(63, 52, 10, 5, '#5C4A2266'),
                specks(46, 32, 18, 2, 12, '#E9D9B0', 0.9),
                line('M56 31q6-5 9 1t6 9', '#F0DFA0', 1.4),
                whiff(42, 16),
                fly(82, 22),
            ],
            'The office sponge. Nobody remembers it arriving.',
        ),
    },
    {
        id: 'toothbrush',
        shows: 'A dripping toothbrush with splayed bristles',
        markup: specimen(
            [
                bathroom,
                puddle(34, 62, 0.7, TAP_WATER),
                repeat(9, index => line(`M${19 + index * 2.4} 36l${(index - 4) * 1.3} -13`, '#FFFDEB', 1.7)),
                line('M17 38h24q8 0 14 2h32', '#D9534A', 5),
                specks(29, 26, 8, 2, 4, '#4F7A28', 1),
                drop(24, 46, TAP_WATER, 1.2),
                drop(33, 53, TAP_WATER),
            ],
            'Your toothbrush is already wet. You have not used it.',
        ),
    },
    {
        id: 'plaster',
        shows: 'A used plaster floats in a swimming pool',
        markup: specimen(
            [
                tiles('#D5E6DE', '#D5E6DE', 54),
                water(24, 25, 3, '#6CC0C4'),
                oval(50, 48, 38, 14, '#fff3'),
                oval(50, 48, 30, 10, '#6CC0C4'),
                place(
                    50,
                    46,
                    [
                        slab(0, 0, 50, 14, '#DDA877', 7),
                        slab(0, 0, 16, 11, '#EEDDB0', 2),
                        oval(0, 0, 4, 3, '#C9B36A'),
                        specks(-16, 0, 4, 4, 8, '#B07F50', 0.4),
                        specks(16, 0, 4, 4, 8, '#B07F50', 0.4),
                    ],
                    { turn: -12 },
                ),
                line('M68 42c9-5 6 9 13 5s3 7 9 6', HAIR, 0.4),
            ],
            'A plaster in the pool. It is following you.',
        ),
    },
    {
        id: 'apple',
        shows: 'A bruised apple',
        markup: specimen(
            [
                office,
                shadow(50, 63, 22),
                emoji('red-apple', 50, 37, 56),
                specks(58, 42, 6, 8, 12, '#E3C888', 3.6),
                specks(58, 42, 6, 8, 36, '#B08A48', 0.7),
                oval(37, 49, 5, 6, '#6B2E1E99'),
                fly(82, 24),
            ],
            'The apple makes no sound at all when you bite it.',
        ),
    },
    {
        id: 'bus-egg',
        shows: 'A boiled egg and bits of shell by a steamed-up window',
        markup: specimen(
            [
                room('#B9B79A', '#4C5C94', 50),
                slab(50, 22, 84, 32, '#DDE6DC', 5),
                line('M18 12v14M26 16v18M78 10v20M85 18v10', '#B2C6BE', 1),
                specks(50, 62, 58, 10, 60, '#C8607A', 0.7),
                shadow(50, 65, 16),
                oval(50, 47, 14, 18, '#FFFDF2'),
                shape('M36 47l5 4 4-5 5 6 5-5 4 4 5-4a14 18 0 0 1-28 0z', '#E3B07A'),
                specks(24, 64, 8, 3, 8, '#E3B07A', 1.4),
                specks(76, 64, 8, 3, 8, '#E3B07A', 1.4),
                whiff(50, 18),
            ],
            'A hot bus. No windows open. He is peeling a third egg.',
        ),
    },
    {
        id: 'crumbs',
        shows: 'A bed sheet covered in crumbs',
        markup: specimen(
            [
                ground('#E9E6D2'),
                slab(28, 13, 38, 20, '#0001', 7),
                slab(72, 13, 38, 20, '#0001', 7),
                slab(28, 12, 38, 19, '#FFFDF2', 7),
                slab(72, 12, 38, 19, '#FFFDF2', 7),
                specks(46, 42, 34, 15, 90, '#B9803C', 0.55),
                specks(52, 42, 26, 12, 17, '#7A4E22', 1),
                shape('M0 66Q50 66 100 40v60H0z', '#7E9A8A'),
                line('M0 66Q50 66 100 40', '#A5BDAF', 6),
            ],
            'Toast crumbs in the hotel bed. You have not had toast.',
        ),
    },
    {
        id: 'keyboard',
        shows: 'Crumbs and hair fall from a keyboard',
        markup: specimen(
            [
                office,
                place(
                    50,
                    18,
                    [
                        slab(0, 0, 68, 22, '#4A4D55', 2),
                        repeat(30, index =>
                            slab(
                                -28.8 + (index % 10) * 6.4,
                                -6.4 + Math.floor(index / 10) * 6.4,
                                5.2,
                                5.2,
                                index % 7 ? '#DAD6C4' : '#BDAE7E',
                                1,
                            ),
                        ),
                    ],
                    { turn: -9 },
                ),
                specks(50, 44, 20, 13, 36, '#7A5A2A', 0.5),
                shape('M24 66q26-20 52 0z', '#6F6248'),
                specks(50, 63, 20, 4, 44, '#E3C888', 0.7),
                line('M34 62c4-10 12 2 14-5s10 6 17 0M60 36q6 3 2 9', HAIR, 0.4),
            ],
            'Turn the keyboard over and tap. Some of that is not food.',
        ),
    },
    {
        id: 'salad',
        shows: 'A bag of leaves sinking into brown liquid',
        markup: specimen(
            [
                room('#DCE6E0', '#BFCCC6', 58),
                puddle(54, 65, 0.9, '#66632A'),
                slab(50, 36, 44, 56, '#F4FAF0', 4),
                emoji('leafy-green', 44, 38, 26, { turn: 150 }),
                emoji('herb', 58, 38, 22, { turn: 110 }),
                shape('M28 44q11-4 22 0t22 0v16q0 4-4 4H32q-4 0-4-4z', '#5C5A22E6'),
                specks(50, 54, 17, 6, 14, '#2F3D14', 1.4),
                slab(50, 11, 46, 7, '#5E9A3C', 1),
                line('M33 20v16', '#fff', 1.4),
                whiff(86, 36),
            ],
            'The bag of salad has become a drink.',
        ),
    },
    {
        id: 'spaghetti',
        shows: 'A long hair rises from a plate of spaghetti',
        markup: specimen(
            [
                room('#D8C79A', '#9A5A48', 50),
                shadow(46, 67, 28),
                emoji('spaghetti', 46, 42, 54),
                line('M40 48c-14-8 10-14 0-22s-18 2-10 2 10-16 24-18 22 6 30-11', HAIR, 0.5),
            ],
            'One strand is not spaghetti. You have swallowed half of it.',
        ),
    },
    {
        id: 'slug',
        shows: 'A slug crosses a patio at night',
        markup: specimen(
            [
                night(44),
                disc(18, 16, 7, '#FFF2C2'),
                line('M0 66q16-5 32-3', '#C8E6E088', 3),
                place(
                    -32,
                    -49,
                    [
                        shape('M28 67q12-12 30-10 8-5 12 1 2 9-8 9z', '#B99A44'),
                        line('M66 56l2-7M69 57l5-5', '#B99A44', 1.3),
                        disc(68, 49, 1.1, HAIR),
                        disc(74, 52, 1.1, HAIR),
                        specks(50, 62, 11, 2.4, 14, '#6F5A22'),
                        line('M42 60q6-3 12-2', '#fff9', 0.7),
                    ],
                    { scale: 1.7 },
                ),
            ],
            'Dark patio. No shoes. There used to be two of these.',
        ),
    },
    {
        id: 'coffee-skin',
        shows: 'A wrinkled skin hangs over the rim of a mug',
        markup: specimen(
            [
                office,
                mug(48, 33, '#8A5A34'),
                oval(47, 33.5, 15, 3.6, '#C9A272'),
                shape('M36 35h16c0 6-3 5-4 12s-6 5-6-1-6-5-6-11z', '#C9A272'),
                line('M37 33q4-2 8 0t9-1M43 35q3 4 2 11M48 36l-1 4', '#9A7244', 0.5),
                fly(76, 16),
            ],
            'The coffee has grown a skin. It comes with the first sip.',
        ),
    },
    {
        id: 'bin-juice',
        shows: 'A leaking bin bag',
        markup: specimen(
            [
                kitchen,
                puddle(52, 65, 0.9, MURK),
                shape('M44 12l-5-9 11 3 10-4-4 10c20 8 26 36 10 41q-18 5-34-1C18 46 26 20 44 12z', '#2C2F33'),
                line('M44 12h12', '#E3C23C', 1.8),
                line('M42 19q-9 10-9 22M56 20q6 8 7 16', '#565B63', 1),
                line('M60 54v3', MURK, 1.6),
                drop(60, 61, MURK),
                fly(20, 20),
                fly(84, 32, -50),
            ],
            'The bin bag is dripping. It has found your ankle.',
        ),
    },
    {
        id: 'old-potato',
        shows: 'A potato with long pale shoots',
        markup: specimen(
            [
                room('#4A3A2C', '#6B533C', 52),
                puddle(50, 62, 0.9, '#3A2C18'),
                line(
                    'M40 38C26 30 40 18 26 8M52 34c-4-12 10-14 4-28M64 40c14-2 8-18 22-20M32 50c-10 2-12-8-22-6',
                    '#EDE3C8',
                    1.7,
                ),
                disc(26, 8, 1.7, '#B987B0'),
                disc(56, 6, 1.7, '#B987B0'),
                disc(86, 20, 1.7, '#B987B0'),
                emoji('potato', 50, 47, 46, { turn: 50 }),
                specks(52, 57, 14, 4, 40, '#5A3E1C', 1.8),
                mould(60, 40, 4),
                mould(38, 46, 3),
            ],
            'The potato at the back. It has gone liquid underneath.',
        ),
    },
    {
        id: 'sandwich',
        shows: 'A sandwich in a pink puddle',
        markup: specimen(
            [
                office,
                puddle(50, 61, 1.15, '#D49A7E'),
                emoji('sandwich', 50, 38, 56),
                oval(50, 27, 12, 6, '#E0806A77'),
                oval(58, 30, 7, 4, '#E0806A66'),
                drop(24, 53, '#D9765E'),
                drop(77, 52, '#D9765E'),
                fly(84, 16),
            ],
            'In a warm bag since seven. The bread is now a paste.',
        ),
    },
];

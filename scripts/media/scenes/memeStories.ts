import { disc, emoji, ground, line, oval, repeat, shape, slab } from '../drawing';
import { barChart, comic, documentary, exhibit, news, pieChart, poster } from '../formats';
import { eyes, meadow, night, potato, road, room, shadow, specks, water } from '../props';
import type { Scene } from '../scene';

const stillLife = room('#27301F', '#5C3F26', 54) + oval(50, 34, 36, 30, '#FFE9A81A') + shadow(50, 63, 28);

/** Memes that pose as television, print or art. */
export const memeStories: Scene[] = [
    {
        id: 'road-goose',
        shows: 'A goose holds up a bus and a car',
        markup: news(
            [
                meadow(38),
                road(44, 22),
                emoji('bus', 88, 41, 40),
                emoji('automobile', 10, 48, 30, { flip: true }),
                shadow(46, 61, 11),
                emoji('goose', 46, 43, 38),
            ],
            'Goose enters ninth hour of standing in road',
            'Demands still unknown',
        ),
    },
    {
        id: 'no-comment',
        shows: 'A potato at a press conference',
        markup: news(
            [
                ground('#2D4FA3'),
                repeat(10, index => slab(5 + index * 10, 33, 4, 66, '#27458F')),
                potato(86, 54, 28),
                potato(50, 35, 42),
                emoji('studio-microphone', 33, 48, 15, { turn: 18 }),
                emoji('studio-microphone', 67, 48, 15, { turn: -18 }),
                slab(50, 60, 46, 14, '#7A4E2D', 1),
            ],
            'Local potato declines to comment',
            'Lawyer also a potato',
        ),
    },
    {
        id: 'chase',
        shows: 'Two police cars follow a snail',
        markup: news(
            [
                meadow(38),
                road(44, 22),
                emoji('helicopter', 64, 19, 18),
                emoji('snail', 18, 50, 20),
                emoji('money-bag', 23, 38, 10, { turn: 14 }),
                emoji('police-car', 54, 47, 28),
                emoji('police-car', 86, 47, 28),
            ],
            'Police chase enters its fourth year',
            'Suspect nearing end of street',
        ),
    },
    {
        id: 'printer-works',
        shows: 'People stare in shock at a printer',
        markup: news(
            [
                room('#DCE6F2', '#AEBBD0', 52),
                disc(50, 38, 22, '#FFF6C8'),
                shadow(50, 57, 18),
                emoji('printer', 50, 41, 34),
                emoji('sparkles', 68, 21, 12),
                emoji('face-screaming-in-fear', 14, 52, 24, { turn: -10 }),
                emoji('astonished-face', 86, 52, 24, { turn: 10 }),
            ],
            'Printer works on first attempt',
            'Experts ask what it is planning',
        ),
    },
    {
        id: 'ideas',
        shows: 'A pie chart that is nearly all its first slice',
        markup: pieChart('Good ideas at 2 a.m.', 'owl', [
            ['Going to sleep', 91],
            ['Toast', 9],
            ['Cutting your own hair', 0],
        ]),
    },
    {
        id: 'cables',
        shows: 'A pie chart whose last slice is missing',
        markup: pieChart('The cable drawer', 'electric-plug', [
            ['For a camera lost in 2009', 42],
            ['Unknown, so must be kept', 58],
            ['The one you need', 0],
        ]),
    },
    {
        id: 'forces',
        shows: 'A bar chart whose last bar runs off the page',
        markup: barChart('The strongest forces known to science', [
            ['An urge', 14],
            ['Gravity', 42],
            ['Porridge, dried onto a bowl', 120],
        ]),
    },
    {
        id: 'restraint',
        shows: 'A motivational poster of a tyrannosaur and a phone on the ground',
        markup: poster(
            [
                room('#FFB870', '#8A5A3C', 50),
                disc(22, 26, 12, '#FFE9A8'),
                emoji('volcano', 88, 37, 28),
                shadow(58, 57, 18),
                emoji('t-rex', 56, 33, 50),
                emoji('mobile-phone', 24, 55, 11, { turn: 75 }),
            ],
            'Restraint',
            'No screen time all day. He cannot reach it.',
        ),
    },
    {
        id: 'rock',
        shows: 'A motivational poster of a rock with a medal',
        markup: poster(
            [
                meadow(44, '#8FCBF5'),
                shadow(50, 55, 24),
                emoji('rock', 50, 34, 46),
                eyes(49, 28, 1.1),
                emoji('1st-place-medal', 62, 46, 15),
            ],
            'Humility',
            'On a 400-million-year streak. Has never brought it up.',
        ),
    },
    {
        id: 'chair-ape',
        shows: 'A motivational poster of an orangutan at a desk',
        markup: poster(
            [
                ground('#B9D3E6'),
                emoji('chart-decreasing', 84, 18, 22),
                emoji('orangutan', 48, 34, 54),
                slab(50, 56, 100, 14, '#6B4A36'),
                emoji('hot-beverage', 78, 46, 13),
                emoji('telephone', 16, 44, 17),
            ],
            'Confidence',
            'No idea what this meeting is. He is chairing it.',
        ),
    },
    {
        id: 'chicken',
        shows: 'A motivational poster of a chicken that has crossed a road',
        markup: poster(
            [
                meadow(24, '#FFD9A8'),
                road(27, 14),
                shadow(36, 59, 12),
                emoji('rooster', 36, 41, 38),
                emoji('luggage', 62, 50, 19),
            ],
            'Boundaries',
            'He had his reasons for crossing. Please stop asking.',
        ),
    },
    {
        id: 'trolley',
        shows: 'A nature film of a shopping trolley in water at sunset',
        markup: documentary(
            [
                ground('#FFC48A'),
                disc(72, 36, 15, '#FFF0BE'),
                water(44, 25, 2, '#4E8FA8'),
                emoji('shopping-cart', 42, 47, 50, { turn: -16 }),
                water(62, 30, 4, '#3A7590'),
                emoji('duck', 84, 60, 15),
                water(68, 20, 3, '#2F627B'),
            ],
            'Each spring, the trolley returns to the canal where it was born.',
        ),
    },
    {
        id: 'socks',
        shows: 'A nature film of two socks on the ice',
        markup: documentary(
            [
                ground('#BFE0F5'),
                emoji('snow-capped-mountain', 17, 50, 40),
                ground('#F4FAFF', 56),
                specks(50, 30, 60, 40, 50, '#fff'),
                shadow(52, 70, 22),
                emoji('socks', 52, 47, 50),
                emoji('penguin', 88, 54, 13),
            ],
            'Socks pair for life. Life is about two washes.',
        ),
    },
    {
        id: 'laundry-chair',
        shows: 'A nature film of a chair heaped with clothes on the savannah',
        markup: documentary(
            [
                room('#FFD27A', '#C99A46', 56),
                disc(20, 26, 11, '#FFF3C9'),
                emoji('giraffe', 88, 47, 20),
                shadow(50, 72, 18),
                emoji('chair', 50, 52, 44),
                emoji('jeans', 62, 48, 24, { turn: -20 }),
                emoji('coat', 46, 40, 28, { turn: 70 }),
                emoji('t-shirt', 52, 27, 24, { turn: -25 }),
                emoji('scarf', 47, 16, 16, { turn: 30 }),
            ],
            'The bedroom chair can carry forty times its own weight.',
        ),
    },
    {
        id: 'fax',
        shows: 'A nature film of a fax machine under the moon',
        markup: documentary(
            [
                night(60),
                disc(50, 36, 30, '#FFF2C2'),
                shadow(46, 68, 22),
                emoji('fax-machine', 46, 50, 40),
                emoji('musical-notes', 64, 24, 12),
            ],
            'The last fax machine calls out. Far away, a pharmacy answers.',
        ),
    },
    {
        id: 'urgent',
        shows: 'A comic of a brain and a stone head',
        markup: comic(
            ['Brain', 'brain'],
            ['Stone head', 'moai'],
            ['I need something RIGHT NOW.', 'Give it a minute.', 'Oh. It’s gone.', '800 years. Works every time.'],
        ),
    },
    {
        id: 'interview',
        shows: 'A comic of an owl interviewing a cat',
        markup: comic(
            ['Owl', 'owl'],
            ['Cat', 'black-cat'],
            ['Why did you leave the job?', 'The door was open.', 'And why do you want it back?', 'They shut the door.'],
        ),
    },
    {
        id: 'neck',
        shows: 'A comic of a frog examining a worm',
        markup: comic(
            ['Frog', 'frog'],
            ['Worm', 'worm'],
            ['Where do you hold your stress?', 'In my neck.', 'And where does the neck end?', 'It doesn’t, doctor.'],
        ),
    },
    {
        id: 'bread-plan',
        shows: 'A comic of a badger advising a duck',
        markup: comic(
            ['Badger', 'badger'],
            ['Duck', 'duck'],
            ['What is your five-year plan?', 'Bread.', 'And after the bread?', 'What do you mean, “after”?'],
        ),
    },
    {
        id: 'soak',
        shows: 'An oil painting of a pan of grey water',
        markup: exhibit(
            [
                stillLife,
                line('M72 40l20-7', '#15161A', 4),
                shape('M24 38h52v16q0 9-26 9t-26-9z', '#8A909C'),
                oval(50, 38, 26, 7, '#C3C8D1'),
                oval(50, 38.5, 23, 5.4, '#9A9468'),
                specks(50, 38.5, 18, 3.4, 14, '#E08A3C', 0.8),
                line('M42 38L28 16', '#D8B27A', 2.4),
            ],
            'Pan, Left to Soak',
            'Flatmate, 2019 to present. The artist says he is getting to it.',
        ),
    },
    {
        id: 'bags',
        shows: 'An oil painting of bags inside bags',
        markup: exhibit(
            [
                stillLife,
                emoji('shopping-bags', 56, 15, 16, { turn: 18 }),
                emoji('shopping-bags', 44, 24, 26, { turn: -16 }),
                emoji('shopping-bags', 50, 43, 44),
            ],
            'Bag of Other Bags',
            'On loan from under the sink. Has never once been taken to the shop.',
        ),
    },
    {
        id: 'good-box',
        shows: 'An oil painting of a cardboard box with a halo',
        markup: exhibit(
            [
                stillLife,
                emoji('package', 50, 43, 44),
                line('M36 13a14 3.5 0 1 0 28 0a14 3.5 0 1 0-28 0', '#FFD84D', 1.4),
            ],
            'A Really Good Box',
            'Cardboard, kept just in case. Has outlived the thing that came in it.',
        ),
    },
];

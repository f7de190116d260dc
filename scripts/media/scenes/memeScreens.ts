import { disc, emoji, ground, line, repeat, slab } from '../drawing';
import { TICKED, advert, call, captcha, chat, dialog, meeting, profile, review } from '../formats';
import { eyes, meadow, potato, room, shadow, water } from '../props';
import type { Scene } from '../scene';

const goose = (flip: boolean): string[] => [
    ground('#CDE9FF'),
    ground('#9AD47F', 74),
    emoji('goose', 50, 54, 78, { flip }),
];

/** Memes that pose as something on a screen. */
export const memeScreens: Scene[] = [
    {
        id: 'soup',
        shows: 'A text conversation',
        markup: chat('old-woman-default', 'Grandma', [
            'soup recipes leek',
            '>Grandma, this isn’t the search box',
            'sorry dear',
            'soup recipes leek please',
        ]),
    },
    {
        id: 'tyres',
        shows: 'A text conversation',
        markup: chat('old-man-default', 'Dad', [
            'We need to talk.',
            '>What’s happened??',
            'Are you sitting down',
            'When did you last check your tyre pressure',
        ]),
    },
    {
        id: 'houseplant',
        shows: 'A text conversation with a wilted flower',
        markup: chat('wilted-flower', 'Houseplant', [
            'u up?',
            '>who is this',
            'it has been 19 days',
            'i can see the tap, you know',
        ]),
    },
    {
        id: 'dentist',
        shows: 'A text conversation',
        markup: chat('brain', 'Brain', [
            '>Distract me',
            'In 2016 you ended a call to the dentist with “love you”',
            '>Not that',
            'He said “thank you”',
        ]),
    },
    {
        id: 'patio',
        shows: 'An incoming call with two green buttons',
        markup: call(
            [ground('#FFD9A8'), emoji('brick', 50, 96, 110), emoji('old-man-default', 54, 74, 128, { turn: 10 })],
            'Your uncle',
            'Has 400 photos of the new patio',
            ['Accept', 'Also accept'],
            false,
        ),
    },
    {
        id: 'horse',
        shows: 'An incoming call',
        markup: call([meadow(70), emoji('horse-face', 54, 60, 92)], 'A horse', 'Won’t say how he got this number', [
            'Neigh',
            'Hay',
        ]),
    },
    {
        id: 'posture',
        shows: 'An incoming call from a curled-up prawn',
        markup: call(
            [ground('#CFF3EA'), emoji('chair', 50, 66, 70), emoji('shrimp', 47, 42, 58)],
            'Your spine',
            'Calling about the way you’re sitting',
            ['Pay later', 'Sit up'],
        ),
    },
    {
        id: 'moose',
        shows: 'An error message, surrounded by moose',
        markup: dialog('#1B9C96', 'moose', 'The mood could not be found', 'Did you mean: the moose?', [
            'Yes',
            'More moose',
        ]),
    },
    {
        id: 'cyan',
        shows: 'An error message from a printer',
        markup: dialog(
            '#7FE0F2',
            'printer',
            'Stopped: low on cyan',
            'Nothing here needs cyan. The printer would just like some.',
            ['Give cyan', 'Beg'],
        ),
    },
    {
        id: 'crab',
        shows: 'An update message, surrounded by crabs',
        markup: dialog(
            '#FFD98A',
            'crab',
            'Installing crab 3 of 9,000',
            'Do not turn off your device. Things may go sideways.',
            ['Why', 'Keep crabs'],
        ),
    },
    {
        id: 'raisins',
        shows: 'A cookie notice',
        markup: dialog(
            '#8E6BE8',
            'cookie',
            'This site uses cookies',
            'They look like chocolate chip. They are raisin.',
            ['Accept all', 'Grieve'],
        ),
    },
    {
        id: 'potato-profile',
        shows: 'The dating profile of a sprouting potato',
        markup: profile(
            [
                room('#6B4A36', '#8C6547', 46),
                emoji('canned-food', 15, 37, 24),
                emoji('jar', 86, 36, 26),
                shadow(50, 52, 15),
                line('M46 16q-7-4-4-11M54 16q1-7 9-9M62 36q9-1 9-10', '#EDE6C0', 1.6),
                potato(50, 33, 42),
            ],
            'Potato, 54',
            '2 metres away, in your cupboard',
            'Ready to put down roots. Have already started.',
        ),
    },
    {
        id: 'tortoise-profile',
        shows: 'The dating profile of a tortoise in a sun hat',
        markup: profile(
            [
                meadow(38),
                shadow(50, 51, 24),
                emoji('turtle', 50, 27, 52),
                emoji('womans-hat', 32, 19, 21, { turn: -10 }),
            ],
            'Tortoise, 187',
            '40 metres away (three days)',
            'Taking things slowly. Just got out of a long-term hedge.',
        ),
    },
    {
        id: 'normal-man',
        shows: 'The dating profile of three raccoons in one coat',
        markup: profile(
            [
                room('#C9D8F2', '#9AA9C7', 48),
                emoji('wastebasket', 86, 42, 20),
                emoji('raccoon', 66, 45, 16, { turn: 35 }),
                emoji('coat', 48, 40, 46),
                emoji('raccoon', 48, 14, 23),
                emoji('raccoon', 48, 40, 13, { turn: -12 }),
            ],
            'Normal Man, 34',
            'Just outside',
            'I enjoy job and having one body. When is your bin day?',
        ),
    },
    {
        id: 'outside',
        shows: 'A review by a dog',
        markup: review(
            [
                meadow(36),
                emoji('deciduous-tree', 16, 24, 34),
                shadow(58, 48, 16),
                emoji('dog', 58, 31, 36),
                line('M24 48l14-3m-6 1.4l3 2.6', '#7A4E2D', 1.4),
            ],
            'Outside',
            5,
            'Been 4,000 times. Cannot believe it is still there. Somebody had left a free stick.',
        ),
    },
    {
        id: 'window',
        shows: 'A review by a fly',
        markup: review(
            [
                ground('#F2D9BC'),
                slab(50, 26, 62, 44, '#fff', 1),
                slab(50, 26, 56, 38, '#A9DCFF'),
                emoji('sun', 68, 16, 13),
                slab(50, 26, 2, 40, '#fff'),
                line('M4 44c14 4 16-16 7-14s4 14 17 3', '#221B2E66', 0.5),
                emoji('fly', 37, 26, 20, { turn: 50 }),
                emoji('dizzy', 42, 13, 9),
            ],
            'Window',
            1,
            'Looks exactly like the way out. Tried it 600 times. Staff did nothing. Will try again.',
        ),
    },
    {
        id: 'river',
        shows: 'A review by a beaver',
        markup: review(
            [
                meadow(26),
                water(38, 20, 3, '#4FA8E8'),
                water(46, 25, 3, '#3B8FD4'),
                emoji('wood', 84, 37, 20, { turn: 40 }),
                emoji('beaver', 62, 24, 34),
                emoji('clipboard', 43, 26, 14, { turn: -14 }),
            ],
            'The river',
            1,
            'Somebody has left it running. Again. I suppose I will have to deal with it myself.',
        ),
    },
    {
        id: 'guilty-goose',
        shows: 'A picture test with six geese, one in dark glasses with a stolen baguette',
        markup: captcha('Select the goose who has never seen your baguette', [
            goose(true),
            goose(true),
            goose(false),
            goose(true),
            [...goose(false), emoji('baguette-bread', 58, 56, 52), emoji('sunglasses', 40, 22, 28)],
            goose(false),
        ]),
    },
    {
        id: 'best-potatoes',
        shows: 'A picture test with six potatoes, all ticked',
        markup: captcha(
            'Select every potato that is doing its best',
            [70, 84, 56, 78, 34, 72].map(size => [
                room('#E9E2F7', '#CBBFE6', 76),
                shadow(52, 88, size / 3),
                potato(52, 88 - size * 0.45, size),
                TICKED,
            ]),
        ),
    },
    {
        id: 'beans',
        shows: 'A loud advert with three tins',
        markup: advert(
            '#FFD83D',
            [
                emoji('canned-food', 22, 50, 24, { turn: -12 }),
                emoji('canned-food', 78, 50, 24, { turn: 12 }),
                emoji('beans', 50, 47, 34),
            ],
            'Cold beans in your area',
            'They do not want to meet you. They are beans.',
            'View beans',
        ),
    },
    {
        id: 'onion',
        shows: 'A loud advert with an onion on a plinth',
        markup: advert(
            '#8FE3C0',
            [
                emoji('party-popper', 19, 52, 22),
                emoji('party-popper', 81, 52, 22, { flip: true }),
                slab(50, 66, 30, 6, '#fff', 1),
                emoji('onion', 50, 47, 36),
                eyes(50, 49),
            ],
            'Our millionth visitor',
            'You have won an onion.',
            'Claim onion',
        ),
    },
    {
        id: 'weird-trick',
        shows: 'A loud advert with a sloth',
        markup: advert(
            '#C9B8FF',
            [line('M0 36.5h100', '#5B8A2B', 2), emoji('sloth', 50, 48, 38), emoji('zzz', 20, 50, 13)],
            'Doctors are fine with him',
            'Local sloth feels better with one weird trick: going to bed.',
            'Learn less',
        ),
    },
    {
        id: 'meeting',
        shows: 'A video meeting of a cow, the top of a bald head, a llama and a printer',
        markup: meeting('This urge could have been an email', [
            ['Finance (on moot)', [meadow(56), emoji('cow-face', 50, 50, 58)]],
            ['Grandad', [ground('#E8D9C0'), disc(84, 14, 9, '#FFF8D8'), emoji('old-man-default', 50, 78, 124)]],
            [
                'Legal',
                [
                    ground('#5B7FB8'),
                    repeat(2, index => emoji('books', 14 + index * 72, 56, 24)),
                    emoji('llama', 84, 74, 130),
                ],
            ],
            [
                'Printer (host)',
                [room('#D6EBDD', '#A8C7B2', 62), emoji('printer', 50, 46, 50), emoji('fire', 74, 36, 24)],
            ],
        ]),
    },
];

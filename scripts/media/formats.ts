import { disc, drawing, emoji, ground, line, motion, repeat, shape } from './drawing';
import { shadow } from './props';

// Each format is laid out by the class of the same name in formats.css.

const div = (name: string, ...children: string[]): string => `<div class="${name}">${children.join('')}</div>`;
const heading = (words: string): string => `<h1>${words}</h1>`;
const paragraph = (words: string): string => `<p>${words}</p>`;
/** Breaks its lines between sentences. */
const sentences = (words: string): string =>
    paragraph(
        words
            .split(/(?<=[.?]) /)
            .map(sentence => `<span class="sentence">${sentence}</span>`)
            .join(' '),
    );
const icon = (name: string): string => drawing(100, [emoji(name, 50, 50, 100)]);

export const news = (art: string[], headline: string, ticker: string): string =>
    div('news', drawing(66, art), div('flash', 'Breaking news'), heading(headline), paragraph(ticker));

/** A message that starts with `>` is the reader's own. */
export const chat = (avatar: string, name: string, messages: string[]): string =>
    div(
        'chat',
        div('contact', icon(avatar), heading(name)),
        div(
            'thread',
            ...messages.map(message =>
                message.startsWith('>')
                    ? `<p class="sent" data-speaker="You">${message.slice(1)}</p>`
                    : `<p data-speaker="${name}">${message}</p>`,
            ),
        ),
    );

const HANDSET = 'M22 52q28-20 56 0v9l-15-2v-8q-13-4-26 0v8l-15 2z';

export const call = (
    art: string[],
    caller: string,
    note: string,
    answers: [string, string],
    canDecline = true,
): string =>
    div(
        'call',
        div('portrait', drawing(100, art)),
        heading(caller),
        paragraph(note),
        div(
            'answers',
            ...answers.map((answer, index) => {
                const declines = canDecline && index === 0;
                return div(declines ? 'decline' : 'accept', drawing(100, [shape(HANDSET, '#fff')]), answer);
            }),
        ),
    );

export const dialog = (wallpaper: string, picture: string, title: string, detail: string, buttons: string[]): string =>
    div(
        'dialog',
        drawing(100, [
            ground(wallpaper),
            repeat(25, index =>
                emoji(picture, 10 + (index % 5) * 20, 8 + Math.floor(index / 5) * 21, 12, {
                    turn: index % 2 ? 12 : -12,
                }),
            ),
        ]),
        div(
            'window',
            div('bar'),
            div('message', icon(picture), heading(title)),
            paragraph(detail),
            div('buttons', ...buttons.map(paragraph)),
        ),
    );

export const profile = (art: string[], name: string, distance: string, bio: string): string =>
    div('profile', div('card', drawing(58, art), heading(name), div('distance', distance), paragraph(bio)));

const STAR = 'l2.6 5.6 6 .8-4.4 4.2 1.1 6-5.3-2.9-5.3 2.9 1.1-6-4.4-4.2 6-.8z';

export const review = (art: string[], subject: string, stars: number, verdict: string): string =>
    div(
        'review',
        drawing(52, art),
        div(
            'rating',
            heading(subject),
            `<span hidden>${stars} out of 5 stars</span>`,
            drawing(19, [
                repeat(5, index => shape(`M${10 + index * 20} 1${STAR}`, index < stars ? '#F5A300' : '#D9D6E0')),
            ]),
        ),
        paragraph(verdict),
    );

type Share = [label: string, percent: number];

const CHART_COLORS = ['#6C45D9', '#FFB020', '#12A594'];

export const pieChart = (title: string, picture: string, shares: Share[]): string => {
    let reached = 0;
    const stops = shares.map(([, percent], index) => `${CHART_COLORS[index]} 0 ${(reached += percent)}%`);
    return div(
        'chart',
        heading(title),
        `<div class="pie" style="background: conic-gradient(${stops.join()})">${icon(picture)}</div>`,
        div('legend', ...shares.map(([label], index) => `<p style="--color: ${CHART_COLORS[index]}">${label}</p>`)),
    );
};

export const barChart = (title: string, shares: Share[]): string =>
    div(
        'chart',
        heading(title),
        ...shares.map(
            ([label, percent], index) =>
                `<p class="measure" style="--color: ${CHART_COLORS[index]}; --length: ${percent}%">${label}</p>`,
        ),
    );

export const poster = (art: string[], virtue: string, moral: string): string =>
    div('poster', drawing(62, art), heading(virtue), sentences(moral));

export const documentary = (art: string[], narration: string): string =>
    div('documentary', drawing(100, art), sentences(narration));

/** A video whose subtitle changes halfway. */
export const broadcast = (art: string[], first: string, second: string): string =>
    div(
        'documentary',
        drawing(100, art),
        `<p ${motion('opacity', { 48: 1, 50: 0 })}>${first}</p>`,
        `<p ${motion('opacity', { 50: 0, 52: 1 })}>${second}</p>`,
    );

type Speaker = [name: string, picture: string];

/** Four panels, in which two speakers take turns. The last is a close-up. */
export const comic = (asker: Speaker, answerer: Speaker, lines: [string, string, string, string]): string =>
    div(
        'comic',
        ...lines.map((words, index) => {
            const asks = index % 2 === 0;
            const [name, picture] = asks ? asker : answerer;
            const figure =
                index === 3
                    ? emoji(picture, 58, 84, 92)
                    : shadow(50, 94, 24) + emoji(picture, 50, 72, 48, { flip: asks });
            return div(
                'panel',
                drawing(100, [ground(asks ? '#CDE9FF' : '#FFE7A0'), ground('#0001', 86), figure]),
                `<p data-speaker="${name}">${words}</p>`,
            );
        }),
    );

export const TICKED = disc(17, 17, 12, '#1A63D8') + line('M11 17l4 5 8-10', '#fff', 3);

export const captcha = (instruction: string, squares: string[][]): string =>
    div('captcha', heading(instruction), ...squares.map(square => drawing(100, square)));

export const exhibit = (art: string[], title: string, provenance: string): string =>
    div('exhibit', drawing(72, art), div('label', heading(title), paragraph(provenance)));

const RAYS = repeat(12, index => `<path d="M50 50l-11-90h22z" fill="#fff4" transform="rotate(${index * 30} 50 50)"/>`);

export const advert = (color: string, art: string[], hook: string, smallPrint: string, action: string): string =>
    div(
        'advert',
        drawing(100, [ground(color), RAYS, ...art]),
        heading(hook),
        paragraph(smallPrint),
        div('action', action),
    );

export const meeting = (title: string, guests: [name: string, art: string[]][]): string =>
    div('meeting', heading(title), ...guests.map(([name, art]) => div('guest', drawing(76, art), paragraph(name))));

const OOZE = 'M0 73h7c4 0 1 5 4.5 5s.5-5 4.5-5h44c3 0 1 3 3.5 3s.5-3 3.5-3h17c4 0 1 6.5 4.5 6.5s.5-6.5 4.5-6.5h7v28H0z';

/** The ick's one format. Its art has the top 73 units. */
export const specimen = (art: string[], caption: string): string =>
    div('specimen', drawing(100, [...art, shape(OOZE, '#39451C')]), sentences(caption));

export const inscription = (art: string[], passage: string, source: string): string =>
    div('inscription', drawing(100, art), heading(passage), paragraph(source));

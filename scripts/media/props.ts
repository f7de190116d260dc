import { INK, disc, emoji, ground, line, oval, place, repeat, shape, slab } from './drawing';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export const shadow = (x: number, y: number, radius: number): string => oval(x, y, radius, radius / 7, '#0003');

/** Crumbs, mould or stars, spread over an oval the same way in every render. */
export const specks = (
    x: number,
    y: number,
    rx: number,
    ry: number,
    count: number,
    color: string,
    size = 0.6,
): string =>
    repeat(count, index => {
        const reach = Math.sqrt((index + 0.5) / count);
        const angle = index * GOLDEN_ANGLE + Math.sin(index * 7) / 3;
        return disc(
            x + Math.cos(angle) * reach * rx,
            y + Math.sin(angle) * reach * ry,
            size * (1 + Math.sin(index * 5) / 2),
            color,
        );
    });

export const eyes = (x: number, y: number, scale = 1): string =>
    place(
        x,
        y,
        [
            disc(-3.3, 0, 3, '#fff'),
            disc(3.3, 0, 3, '#fff'),
            disc(-3.9, 0.5, 1.4, INK),
            disc(4, -0.3, 1.4, INK),
            line('M-2 6h4', INK, 0.8),
        ],
        { scale },
    );

export const potato = (x: number, y: number, size: number): string =>
    emoji('potato', x, y, size, { turn: -28 }) + eyes(x, y - size / 10, size / 40);

export const meadow = (horizon: number, sky = '#BFE6FF'): string =>
    ground(sky) +
    emoji('cloud', 84, horizon / 3, 18) +
    oval(15, horizon + 4, 45, 13, '#9AD47F') +
    oval(85, horizon + 4, 40, 9, '#8ACB70') +
    ground('#74BD5E', horizon);

export const road = (top: number, depth: number): string =>
    slab(50, top + depth / 2, 100, depth, '#5B5F6B') +
    repeat(6, index => slab(4 + index * 19, top + depth / 2, 10, 1, '#F4F0DC'));

export const night = (horizon: number): string =>
    ground('#1D2452') +
    specks(50, 20, 64, 36, 46, '#DDE3FF', 0.3) +
    oval(40, horizon + 22, 90, 24, '#3B4A78') +
    ground('#3B4A78', horizon + 12);

export const room = (wall: string, floor: string, horizon: number): string =>
    ground(wall) + ground(floor, horizon) + slab(50, horizon, 100, 1.2, '#0002');

export const tiles = (wall: string, floor: string, horizon: number): string =>
    ground(wall) +
    repeat(9, index => line(`M${index * 12.5} 0v100M0 ${index * 12.5}h100`, '#fff5', 0.5)) +
    ground(floor, horizon);

/** Water from `top` down, wide enough to slide sideways by a wavelength. */
export const water = (top: number, wavelength: number, swell: number, color: string): string =>
    shape(
        `M-100 ${top}q${wavelength / 4} ${-swell} ${wavelength / 2} 0${`t${wavelength / 2} 0`.repeat(600 / wavelength)}V120H-100z`,
        color,
    );

export const puddle = (x: number, y: number, scale: number, color: string): string =>
    place(
        x,
        y,
        [
            oval(0, 0, 26, 4.5, color),
            oval(-13, 3, 15, 3.4, color),
            oval(17, 2, 14, 3, color),
            oval(33, 6, 3, 0.9, color),
            line('M-21 3.5q4 1.4 9 1.2', '#fff8', 0.6),
        ],
        { scale },
    );

export const drop = (x: number, y: number, color: string, scale = 1): string =>
    place(x, y, [shape('M0-3C1-1 2 0 2 1.2a2 2 0 0 1-4 0C-2 0-1-1 0-3z', color)], { scale });

export const whiff = (x: number, y: number, color = '#6F8A24'): string =>
    repeat(3, index => line(`M${x + (index - 1) * 7} ${y + 7 - (index % 2) * 3}q-3-3 0-6t0-6`, color, 1));

export const fly = (x: number, y: number, turn = 40): string => emoji('fly', x, y, 8, { turn });

export const mould = (x: number, y: number, radius: number): string =>
    specks(x, y, radius, radius, 70, '#E9F0DC', radius / 5) +
    specks(x, y, radius * 0.7, radius * 0.7, 40, '#5E9682', radius / 6) +
    specks(x, y, radius / 3, radius / 3, 9, '#2F5648', radius / 8);

/** Placed by the centre of its rim. */
export const mug = (x: number, y: number, drink: string): string =>
    place(x, y, [
        shadow(0, 31, 24),
        line('M18 6c15-2 15 18-2 18', '#E6E0D0', 4),
        shape('M-20 0h40l-2 26q-1 6-18 6t-18-6z', '#F7F3E8'),
        oval(0, 0, 20, 6, '#E6E0D0'),
        oval(0, 0.5, 17.6, 4.6, drink),
    ]);

import { readFileSync } from 'node:fs';

// A drawing is SVG, 100 units wide. Things are placed by their centres.

export const INK = '#221B2E';

export const drawing = (height: number, parts: string[]): string =>
    `<svg viewBox="0 0 100 ${height}" preserveAspectRatio="xMidYMid slice">${parts.join('')}</svg>`;

interface Pose {
    turn?: number;
    flip?: boolean;
    scale?: number;
}

export const place = (x: number, y: number, parts: string[], { turn = 0, flip, scale = 1 }: Pose = {}): string =>
    `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${flip ? -scale : scale} ${scale})">${parts.join('')}</g>`;

/** A picture from Fluent Emoji's flat set. */
export const emoji = (name: string, x: number, y: number, size: number, pose?: Pose): string => {
    const svg = readFileSync(require.resolve(`fluentui-emoji/icons/flat/${name}.svg`), 'base64');
    const box = `x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"`;
    return place(x, y, [`<image ${box} href="data:image/svg+xml;base64,${svg}"/>`], pose);
};

/** Fills everything from `top` down. */
export const ground = (color: string, top = 0): string => `<rect y="${top}" width="100" height="100" fill="${color}"/>`;

export const slab = (x: number, y: number, width: number, height: number, color: string, radius = 0): string =>
    `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, color: string): string =>
    `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${color}"/>`;

export const disc = (x: number, y: number, radius: number, color: string): string => oval(x, y, radius, radius, color);

export const shape = (path: string, color: string): string => `<path d="${path}" fill="${color}"/>`;

export const line = (path: string, color: string, width: number): string =>
    `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const repeat = (count: number, part: (index: number) => string): string =>
    Array.from({ length: count }, (_, index) => part(index)).join('');

/** Hides whatever sinks below `level`. */
export const above = (level: number, parts: string[]): string =>
    `<clipPath id="above-${level}"><rect width="100" height="${level}"/></clipPath>` +
    `<g clip-path="url(#above-${level})">${parts.join('')}</g>`;

/** Keyframes by their offset in the video, from 0 to 100. The first and last are held to its ends. */
type Timeline = Record<number, string | number>;

export const motion = (property: 'transform' | 'opacity', timeline: Timeline, easing = 'ease-in-out'): string => {
    const frames = Object.entries(timeline).map(([at, value]) => ({
        offset: Number(at) / 100,
        [property]: value,
        easing,
    }));
    const held = [{ ...frames[0], offset: 0 }, ...frames, { ...frames.at(-1), offset: 1 }];
    return `data-motion='${JSON.stringify(held)}'`;
};

export const moving = (timeline: Timeline, parts: string[], easing?: string): string =>
    `<g ${motion('transform', timeline, easing)}>${parts.join('')}</g>`;

export const fading = (timeline: Timeline, parts: string[]): string =>
    `<g ${motion('opacity', timeline)}>${parts.join('')}</g>`;

export const shift = (x: number, y = 0, turn = 0): string => `translate(${x}px, ${y}px) rotate(${turn}deg)`;

import type fontFiles from '../assets/fonts.json';
import { dayPalette, nightPalette, type Palette } from './palettes';

// The Restyle theme is built from these values. The player imports them directly: see docs/architecture.md.

export type Scheme = 'dark' | 'light';
export type Hue = keyof Palette;

export const palettes: Record<Scheme, Palette> = { dark: nightPalette, light: dayPalette };

/** One family per weight, under its PostScript name, which iOS, Android and the web all resolve. */
export const fonts = {
    regular: 'Figtree-Regular',
    strong: 'Figtree-SemiBold',
    heavy: 'Figtree-ExtraBold',
    serif: 'Newsreader-Regular',
} satisfies Record<string, keyof typeof fontFiles>;

export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 560;
export const HEADER_HEIGHT = 60;

export const spacing = { none: 0, xs: 4, s: 10, m: 16, l: 20, xl: 28, xxl: 60 };
export const borderRadii = { s: 5, m: 9, l: 16, pill: 999 };

export const textVariants = {
    defaults: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: 'text', maxWidth: '100%' },
    caption: { fontSize: 13, lineHeight: 18, color: 'muted' },
    label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18, color: 'muted' },
    body: {},
    strong: { fontFamily: fonts.strong },
    lead: { fontSize: 17, lineHeight: 25 },
    heading: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 23 },
    title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
    display: { fontFamily: fonts.heavy, fontSize: 88, lineHeight: 92, letterSpacing: -2 },
} as const;

import { createTheme, useTheme } from '@shopify/restyle';
import type fontFiles from '../assets/fonts.json';
import { dayPalette, nightPalette, type Palette } from './palettes';

export type Scheme = 'dark' | 'light';
export type Hue = keyof Palette;
export type Accent = 'coral' | 'blue' | 'green';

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

const night = createTheme({
    scheme: 'dark' as Scheme,
    colors: nightPalette,
    spacing: { none: 0, xs: 4, s: 10, m: 16, l: 20, xl: 28, xxl: 60 },
    borderRadii: { s: 5, m: 9, l: 16, pill: 999 },
    textVariants: {
        defaults: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: 'text', maxWidth: '100%' },
        caption: { fontSize: 13, lineHeight: 18, color: 'muted' },
        label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18, color: 'muted' },
        body: {},
        strong: { fontFamily: fonts.strong },
        lead: { fontSize: 17, lineHeight: 25 },
        heading: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 23 },
        title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
        display: { fontFamily: fonts.heavy, fontSize: 88, lineHeight: 92, letterSpacing: -2 },
    },
});

export type Theme = typeof night;

export const themes: Record<Scheme, Theme> = { dark: night, light: { ...night, scheme: 'light', colors: dayPalette } };

export const useAppTheme = (): Theme => useTheme<Theme>();

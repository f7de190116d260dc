import { createTheme, useTheme } from '@shopify/restyle';
import { borderRadii, palettes, spacing, textVariants, type Scheme } from './tokens';

export { CONTENT_WIDTH, fonts, HEADER_HEIGHT, TOUCH_TARGET, type Hue, type Scheme } from './tokens';

export type Accent = 'coral' | 'blue' | 'green';

const buildTheme = (scheme: Scheme) =>
    createTheme({ scheme, colors: palettes[scheme], spacing, borderRadii, textVariants });

export type Theme = ReturnType<typeof buildTheme>;

export const themes: Record<Scheme, Theme> = { dark: buildTheme('dark'), light: buildTheme('light') };

export const useAppTheme = (): Theme => useTheme<Theme>();

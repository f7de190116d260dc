import { createContext, useContext } from 'react';
import type { Palette } from '../../theme/palettes';
import { palettes } from '../../theme/tokens';

/** `Player` provides the palette of its `scheme` prop. */
export const PaletteContext = createContext<Palette>(palettes.dark);

export const usePalette = (): Palette => useContext(PaletteContext);

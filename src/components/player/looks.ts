import type { ContentStyle } from '../../core/records/vocabulary';
import type { Scheme } from '../../theme/tokens';

export interface Look {
    /** Behind the whole player. The theme's text colours keep their contrast on it. */
    ground: string;
    /** Decoration that text may cross. */
    ornament: string;
    accent: string;
}

export const LOOKS: Record<ContentStyle, Record<Scheme, Look>> = {
    stoic: {
        dark: { ground: '#1B2129', ornament: '#252D38', accent: '#D9BC8C' },
        light: { ground: '#F6F2EA', ornament: '#ECE5D7', accent: '#7A5A24' },
    },
    memes: {
        dark: { ground: '#261F38', ornament: '#33294C', accent: '#FFD84D' },
        light: { ground: '#FFF6D6', ornament: '#FFE9A3', accent: '#5B34B8' },
    },
    ick: {
        dark: { ground: '#1E241A', ornament: '#323E1F', accent: '#C2DB5A' },
        light: { ground: '#F3F6E4', ornament: '#E0EBB3', accent: '#4C6410' },
    },
};

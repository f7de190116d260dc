import type { ContentStyle } from '../../src/core/records/vocabulary';

export interface Scene {
    id: string;
    /** What there is to see. The words in the markup are added to it to make the item's body. */
    shows: string;
    /** A square, 100vw on each side. */
    markup: string;
    /** Makes the scene a looping video of this length. */
    seconds?: number;
    attribution?: string;
}

export interface StyledScene extends Scene {
    style: ContentStyle;
}

export const fileOf = ({ id, seconds }: Scene): string => `${id}.${seconds ? 'mp4' : 'webp'}`;

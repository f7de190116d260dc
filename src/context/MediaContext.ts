import { createContext, useContext } from 'react';
import type { Media } from '../types/media';

export const MediaContext = createContext<Media | null>(null);

export const useMedia = (): Media => {
    const media = useContext(MediaContext);
    if (!media) {
        throw new Error('The entry point must provide MediaContext.');
    }
    return media;
};

import type { ComponentType } from 'react';
import type { MediaAsset } from '../core/player/content';

export interface PictureProps {
    asset: MediaAsset;
    onError: () => void;
}

export interface VideoProps extends PictureProps {
    playing: boolean;
}

export interface SoundProps {
    asset: MediaAsset;
    playing: boolean;
}

/** How a platform shows bundled media. The views fill their parent, which carries the label for screen readers. */
export interface Media {
    Picture: ComponentType<PictureProps>;
    /** Silent and looping. While not playing, it holds its frame. */
    Video: ComponentType<VideoProps>;
    /** Loops and draws nothing. A sound that fails leaves the play silent. */
    Sound: ComponentType<SoundProps>;
    /** Prevents the screen from dimming or locking while mounted. Renders nothing. */
    WakeLock: ComponentType;
}

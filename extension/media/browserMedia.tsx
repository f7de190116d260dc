import { useEffect, useRef, type CSSProperties, type FC, type RefObject } from 'react';
import type { MediaAsset } from '../../src/core/player/content';
import type { Media, PictureProps, SoundProps, VideoProps } from '../../src/types/media';

const usePlayback = <Element extends HTMLMediaElement>(
    asset: MediaAsset,
    playing: boolean,
): RefObject<Element | null> => {
    const ref = useRef<Element>(null);
    useEffect(() => {
        const element = ref.current;
        if (!element || !playing) {
            return;
        }
        // A browser may refuse to play until the page is touched. A broken file reports itself through `error`.
        const play = () => element.play().catch(() => {});
        const listening = new AbortController();
        document.addEventListener('pointerup', play, { signal: listening.signal });
        document.addEventListener('keydown', play, { signal: listening.signal });
        play();
        return () => {
            listening.abort();
            element.pause();
        };
    }, [asset, playing]);
    return ref;
};

const Picture: FC<PictureProps> = ({ asset, onError }) => (
    <img src={String(asset)} alt="" draggable={false} onError={onError} style={fill} />
);

const Video: FC<VideoProps> = ({ asset, playing, onError }) => {
    const ref = usePlayback<HTMLVideoElement>(asset, playing);
    return (
        <video
            ref={ref}
            src={String(asset)}
            preload="auto"
            muted
            loop
            playsInline
            disablePictureInPicture
            aria-hidden
            tabIndex={-1}
            onError={onError}
            style={fill}
        />
    );
};

const Sound: FC<SoundProps> = ({ asset, playing }) => {
    const ref = usePlayback<HTMLAudioElement>(asset, playing);
    return <audio ref={ref} src={String(asset)} loop />;
};

const WakeLock: FC = () => {
    useEffect(() => {
        // `wakeLock` is undefined outside a secure context, and a browser may reject the request to save power.
        const pendingSentinel = navigator.wakeLock?.request('screen').catch(() => null);
        return () => {
            void pendingSentinel?.then(sentinel => sentinel?.release());
        };
    }, []);
    return null;
};

const fill: CSSProperties = { display: 'block', width: '100%', height: '100%', objectFit: 'cover' };

export const browserMedia: Media = { Picture, Video, Sound, WakeLock };

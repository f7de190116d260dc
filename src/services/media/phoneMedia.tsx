import { Image } from 'expo-image';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Media, PictureProps, SoundProps, VideoProps } from '../../types/media';
import MediaWebView from './MediaWebView';

const Picture: FC<PictureProps> = ({ asset, onError }) => (
    <Image source={asset} contentFit="cover" cachePolicy="none" onError={onError} style={StyleSheet.absoluteFill} />
);

const Video: FC<VideoProps> = props => <MediaWebView kind="video" {...props} />;

const Sound: FC<SoundProps> = props => (
    <View aria-hidden style={styles.speaker}>
        <MediaWebView kind="audio" {...props} />
    </View>
);

const WakeLock: FC = () => {
    useKeepAwake();
    return null;
};

const styles = StyleSheet.create({
    speaker: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});

export const phoneMedia: Media = { Picture, Video, Sound: memo(Sound), WakeLock };

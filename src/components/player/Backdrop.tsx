import { memo, type FC } from 'react';
import { StyleSheet, View, useWindowDimensions, type ViewStyle } from 'react-native';
import type { ContentStyle } from '../../core/records/vocabulary';
import { CONTENT_WIDTH } from '../../theme';

interface BackdropProps {
    contentStyle: ContentStyle;
    color: string;
}

type Pattern = (width: number, height: number) => ViewStyle[];

/** Each style's wallpaper, made of rounded views so that it is there in the first frame. */
const Backdrop: FC<BackdropProps> = ({ contentStyle, color }) => {
    const { width, height } = useWindowDimensions();
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.wall]}>
            {patterns[contentStyle](width, height).map((shape, index) => (
                <View key={index} style={[styles.shape, { backgroundColor: color }, shape]} />
            ))}
        </View>
    );
};

const arch: Pattern = (width, height) => {
    const span = Math.min(width * 1.1, CONTENT_WIDTH + 120);
    return [{ top: height * 0.13, width: span, height: height + span }];
};

const confetti: Pattern = (width, height) => {
    const size = Math.min(width, height) * 0.7;
    return [
        { top: -size / 3, left: -size / 3, width: size, height: size },
        { top: '48%', right: -size / 2, width: size, height: size },
    ];
};

const DRIP_LENGTHS = [70, 118, 56, 92, 150, 64, 104, 48, 132, 80, 60];
const DRIP_WIDTH = 44;

const drips: Pattern = width =>
    Array.from({ length: Math.ceil(width / DRIP_WIDTH) }, (_, index) => ({
        top: -DRIP_WIDTH,
        left: index * DRIP_WIDTH,
        width: DRIP_WIDTH,
        height: DRIP_WIDTH + DRIP_LENGTHS[index % DRIP_LENGTHS.length]!,
    }));

const patterns: Record<ContentStyle, Pattern> = { stoic: arch, memes: confetti, ick: drips };

const styles = StyleSheet.create({
    wall: { alignItems: 'center', overflow: 'hidden' },
    shape: { position: 'absolute', borderRadius: 999 },
});

export default memo(Backdrop);

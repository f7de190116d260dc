import { memo, type FC } from 'react';
import { StyleSheet, View, useWindowDimensions, type ViewStyle } from 'react-native';
import type { ContentStyle } from '../../core/records/vocabulary';
import { CONTENT_WIDTH } from '../../theme/tokens';
import type { Look } from './looks';

interface BackdropProps {
    contentStyle: ContentStyle;
    look: Look;
}

type Pattern = (width: number, height: number, look: Look) => ViewStyle[];

/** Each style's wallpaper, made of rounded views so that it is there in the first frame. */
const Backdrop: FC<BackdropProps> = ({ contentStyle, look }) => {
    const { width, height } = useWindowDimensions();
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.wall]}>
            {patterns[contentStyle](width, height, look).map((shape, index) => (
                <View key={index} style={[styles.shape, { backgroundColor: look.ornament }, shape]} />
            ))}
        </View>
    );
};

const arch: Pattern = (width, height) => {
    const span = Math.min(width * 1.1, CONTENT_WIDTH + 240);
    return [{ top: height * 0.11, width: span, height: height + span }];
};

const spots: Pattern = (width, height) => {
    const size = Math.min(width, height) * 0.7;
    return [
        { top: -size / 3, left: -size / 3, width: size, height: size },
        { bottom: 230, right: -size / 2, width: size, height: size },
    ];
};

/** Where the slime ends in each column, in column widths: a drip, then a gap. */
const DRIP_EDGE = [2.8, 0.9, 4, 1.3, 2.5, 0.7, 3.3, 1.2, 4.6, 1, 2.3, 0.8, 3.6, 1.2];
const DRIPS_AND_GAPS = 13;

const drips: Pattern = (width, _, { ground }) => {
    const step = Math.min(36, Math.ceil(width / DRIPS_AND_GAPS));
    const columns = Array.from({ length: Math.ceil(width / step) }, (__, index): ViewStyle => {
        const edge = DRIP_EDGE[index % DRIP_EDGE.length]! * step;
        const column = { left: index * step, width: step };
        return index % 2 === 0
            ? { ...column, top: -step, height: edge + step }
            : { ...column, top: edge, height: step * 4, backgroundColor: ground };
    });
    return [{ top: 0, width, height: step * 1.8, borderRadius: 0 }, ...columns];
};

const patterns: Record<ContentStyle, Pattern> = { stoic: arch, memes: spots, ick: drips };

const styles = StyleSheet.create({
    wall: { alignItems: 'center', overflow: 'hidden' },
    shape: { position: 'absolute', borderRadius: 999 },
});

export default memo(Backdrop);

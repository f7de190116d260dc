import { memo, useId, useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAppTheme } from '../theme';

interface EbbProps {
    /** It takes whatever room the page has to spare, within these. */
    minHeight: number;
    maxHeight?: number;
}

interface Size {
    width: number;
    height: number;
}

const fromZeroToOne = (steps: number) => Array.from({ length: steps + 1 }, (_, step) => step / steps);

const DEPTHS = fromZeroToOne(12);
const POSITIONS = fromZeroToOne(130);

const strand = (depth: number, { width, height }: Size): string => {
    const points = POSITIONS.map(along => {
        const swell = Math.cos((Math.min(along / 0.9, 1) * Math.PI) / 2) ** 2 * (0.8 - 0.56 * depth);
        const level = (1 - swell * Math.sin(13 * along - 0.2 + 1.5 * depth)) / 2;
        return `${(along * width).toFixed(1)} ${(level * height).toFixed(1)}`;
    });
    return `M${points.join('L')}`;
};

/** The mark at full size: a swell that ebbs to one flat line. It runs to a page's edges. */
const Ebb: FC<EbbProps> = heights => {
    const { colors } = useAppTheme();
    const gradient = useId().replace(/\W/g, '');
    const [size, setSize] = useState<Size>({ width: 0, height: 0 });
    return (
        <View aria-hidden style={[styles.picture, heights]} onLayout={event => setSize(event.nativeEvent.layout)}>
            <Svg style={StyleSheet.absoluteFill} width={size.width} height={size.height}>
                <Defs>
                    <LinearGradient id={gradient} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={size.width} y2={0}>
                        <Stop offset={0.18} stopColor={colors.coral} />
                        <Stop offset={0.52} stopColor={colors.blue} />
                        <Stop offset={0.84} stopColor={colors.green} />
                    </LinearGradient>
                </Defs>
                <G fill="none" stroke={`url(#${gradient})`} strokeLinejoin="round" strokeLinecap="square">
                    {DEPTHS.map(depth => (
                        <Path
                            key={depth}
                            d={strand(depth, size)}
                            strokeWidth={depth === 0 ? 4 : 1.25}
                            strokeOpacity={depth === 0 ? 1 : 0.7 - 0.55 * depth}
                        />
                    ))}
                </G>
            </Svg>
        </View>
    );
};

const styles = StyleSheet.create({
    picture: { flexGrow: 1, marginHorizontal: -16, overflow: 'hidden' },
});

export default memo(Ebb);

import { useId, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAppTheme } from '../theme';

interface TideProps {
    /** From 0, low water, to 1, high water. */
    level: number;
}

const LOW_WATER = 94;
const HIGH_WATER = 14;

const wave = (height: number, swell: number, shift: number) => `M${-shift} ${height}q20 ${-swell} 40 0t40 0t40 0t40 0`;

/** Water that fills its parent from the bottom, faint enough to read over. */
const Tide: FC<TideProps> = ({ level }) => {
    const { colors } = useAppTheme();
    const height = LOW_WATER - level * (LOW_WATER - HIGH_WATER);
    const crest = wave(height, 6, 6);
    const depth = useId();
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Defs>
                    <LinearGradient id={depth} x1="0" y1="0" x2="0" y2="1">
                        <Stop offset="0" stopColor={colors.blue} stopOpacity={0.13} />
                        <Stop offset="1" stopColor={colors.green} stopOpacity={0.07} />
                    </LinearGradient>
                </Defs>
                <Path d={`${wave(height - 2, 8, 34)}V100H-34z`} fill={colors.blue} fillOpacity={0.06} />
                <Path d={`${crest}V100H-6z`} fill={`url(#${depth})`} />
                <Path
                    d={crest}
                    fill="none"
                    stroke={colors.blue}
                    strokeOpacity={0.3}
                    strokeWidth={1.5}
                    vectorEffect="non-scaling-stroke"
                />
            </Svg>
        </View>
    );
};

export default Tide;

import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../theme';

interface TideProps {
    /** From 0, low water, to 1, high water. */
    level: number;
}

const LOW_WATER = 90;
const HIGH_WATER = 14;

const wave = (height: number, swell: number, shift: number) =>
    `M${-shift} ${height}q20 ${-swell} 40 0t40 0t40 0t40 0V100H${-shift}z`;

/** Water that fills its parent from the bottom, faint enough to read over. */
const Tide: FC<TideProps> = ({ level }) => {
    const { colors } = useAppTheme();
    const height = LOW_WATER - level * (LOW_WATER - HIGH_WATER);
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Path d={wave(height - 2, 8, 34)} fill={colors.blue} fillOpacity={0.07} />
                <Path d={wave(height, 6, 6)} fill={colors.blue} fillOpacity={0.1} />
            </Svg>
        </View>
    );
};

export default Tide;

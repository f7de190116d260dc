import { useId, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAppTheme } from '../theme';

const WIDTH = 390;
const HEIGHT = 240;
const STRANDS = 13;
const STEP = 3;

const heightAt = (x: number, depth: number): number => {
    const swell = Math.cos((Math.min(x / (0.9 * WIDTH), 1) * Math.PI) / 2) ** 2 * (1 - 0.72 * depth);
    return (HEIGHT / 2) * (1 - swell * Math.sin(x / 27 - 0.2 + 1.5 * depth));
};

const strands = Array.from({ length: STRANDS }, (_, index) => {
    const depth = index / (STRANDS - 1);
    const xs = Array.from({ length: WIDTH / STEP + 1 }, (_x, step) => step * STEP);
    return { depth, path: `M${xs.map(x => `${x} ${heightAt(x, depth).toFixed(1)}`).join('L')}` };
});

/** The mark at full size: a swell that ebbs to one flat line. It fills its parent. */
const Ebb: FC = () => {
    const { colors } = useAppTheme();
    const gradient = useId().replace(/\W/g, '');
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
                <Defs>
                    <LinearGradient id={gradient} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={WIDTH} y2={0}>
                        <Stop offset={0.18} stopColor={colors.coral} />
                        <Stop offset={0.52} stopColor={colors.blue} />
                        <Stop offset={0.84} stopColor={colors.green} />
                    </LinearGradient>
                </Defs>
                <G fill="none" stroke={`url(#${gradient})`} strokeLinejoin="round" strokeLinecap="square">
                    {strands.map(({ depth, path }) => (
                        <Path
                            key={depth}
                            d={path}
                            vectorEffect="non-scaling-stroke"
                            strokeWidth={depth === 0 ? 4 : 1.25}
                            strokeOpacity={depth === 0 ? 1 : 0.7 - 0.55 * depth}
                        />
                    ))}
                </G>
            </Svg>
        </View>
    );
};

export default Ebb;

import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import Box from './Box';
import Text from './Text';

interface BarChartProps {
    bars: { name: string; value: number; stressed: boolean }[];
    /** One label under each bar, or a few spread from edge to edge. */
    axis: string[];
}

const PLOT_HEIGHT = 88;
const MOST_BARS_WITH_VALUES = 8;

const BarChart: FC<BarChartProps> = ({ bars, axis }) => {
    const tallest = Math.max(1, ...bars.map(bar => bar.value));
    const roomy = bars.length <= MOST_BARS_WITH_VALUES;
    return (
        <Box accessible role="img" aria-label={bars.map(bar => `${bar.name}: ${bar.value}`).join(', ')} gap="xs">
            <Box borderColor="border" style={styles.plot}>
                {bars.map(({ name, value, stressed }) => (
                    <Box key={name} flex={1} alignItems="center">
                        {roomy && (
                            <Text variant="caption" maxFontSizeMultiplier={1.2}>
                                {value}
                            </Text>
                        )}
                        <Box
                            height={value === 0 ? 0 : Math.max(2, (value / tallest) * PLOT_HEIGHT)}
                            backgroundColor={stressed ? 'blue' : 'outline'}
                            borderTopLeftRadius="s"
                            borderTopRightRadius="s"
                            style={styles.bar}
                        />
                    </Box>
                ))}
            </Box>
            <Box flexDirection="row" justifyContent="space-between">
                {axis.map((label, index) => (
                    <Text
                        key={index}
                        variant="caption"
                        maxFontSizeMultiplier={1.2}
                        style={axis.length === bars.length ? styles.underBar : styles.spread}>
                        {label}
                    </Text>
                ))}
            </Box>
        </Box>
    );
};

const styles = StyleSheet.create({
    plot: { minHeight: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', borderBottomWidth: 1 },
    bar: { width: '68%', maxWidth: 40 },
    spread: { flexShrink: 1 },
    underBar: { flex: 1, textAlign: 'center' },
});

export default BarChart;

import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { DayState } from '../core/progress/calendar';
import type { Hue } from '../theme';
import Box from './Box';
import Text from './Text';

interface DayChipProps {
    state: DayState;
    today?: boolean;
    /** Without a number the chip is a small key for a legend. */
    number?: number;
}

/** Shape carries the state as well as colour: clean is filled, slipped is dashed, and today has a ring. */
const DayChip: FC<DayChipProps> = ({ state, today, number }) => {
    const { fill, edge, ink } = looks[state];
    return (
        <Box style={[styles.container, number === undefined && styles.key]}>
            <Box borderRadius="pill" borderColor={today ? 'blue' : 'transparent'} style={styles.ring}>
                <Box
                    borderRadius="pill"
                    backgroundColor={fill}
                    borderColor={edge}
                    borderStyle={state === 'slipped' ? 'dashed' : 'solid'}
                    style={styles.chip}>
                    {number !== undefined && (
                        <Text variant="label" color={ink} maxFontSizeMultiplier={1.2} style={styles.number}>
                            {number}
                        </Text>
                    )}
                </Box>
            </Box>
        </Box>
    );
};

const looks: Record<DayState, { fill: Hue; edge: Hue; ink: Hue }> = {
    clean: { fill: 'green', edge: 'green', ink: 'onAccent' },
    slipped: { fill: 'raised', edge: 'muted', ink: 'text' },
    open: { fill: 'transparent', edge: 'transparent', ink: 'text' },
    outside: { fill: 'transparent', edge: 'transparent', ink: 'muted' },
};

const styles = StyleSheet.create({
    // Yoga applies aspectRatio before maxWidth, so one view with both would be taller than it is wide.
    container: { width: '100%', maxWidth: 44 },
    ring: { width: '100%', aspectRatio: 1, borderWidth: 2, padding: 2 },
    key: { width: 22 },
    // Wider than a small phone's chip, so that two enlarged digits never wrap.
    number: { minWidth: 30, textAlign: 'center' },
    chip: { flex: 1, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});

export default DayChip;

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { breathAt } from '../../core/player/breath';
import Box from '../Box';
import Text from '../Text';
import type { Look } from './looks';
import { useStillness } from './useStillness';

interface BreathingProps {
    look: Look;
    elapsed: number;
    secondsLeft: number;
}

/** Each ring's size at an empty and at a full breath, as a share of the outline. */
const RINGS = [
    { empty: 0.44, full: 1, opacity: 0.14 },
    { empty: 0.37, full: 0.76, opacity: 0.22 },
    { empty: 0.3, full: 0.52, opacity: 0.85 },
];

const Breathing: FC<BreathingProps> = ({ look, elapsed, secondsLeft }) => {
    const { t } = useTranslation('player', { keyPrefix: 'breathing' });
    const breath = breathAt(elapsed);
    const fullness = useStillness() ? 0 : breath.fullness;
    return (
        <Box alignItems="center" gap="xs">
            <View style={[styles.outline, { borderColor: look.accent }]}>
                {RINGS.map(({ empty, full, opacity }) => (
                    <View
                        key={full}
                        style={[
                            StyleSheet.absoluteFill,
                            styles.ring,
                            {
                                backgroundColor: look.accent,
                                opacity,
                                transform: [{ scale: empty + (full - empty) * fullness }],
                            },
                        ]}
                    />
                ))}
            </View>
            <Text aria-live="polite" variant="title" textAlign="center">
                {t(breath.phase)}
            </Text>
            <Text role="timer" color="muted" textAlign="center" style={styles.count}>
                {t('left', { count: secondsLeft })}
            </Text>
        </Box>
    );
};

const styles = StyleSheet.create({
    outline: { width: '56%', maxWidth: 240, aspectRatio: 1, borderRadius: 999, borderWidth: 1, marginBottom: 20 },
    ring: { borderRadius: 999 },
    count: { fontVariant: ['tabular-nums'] },
});

export default Breathing;

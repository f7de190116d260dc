import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { breathAt } from '../../core/player/breath';
import Box from '../Box';
import Text from '../Text';
import { useIosAnnouncement } from '../useAnnouncement';
import { useStillness } from './useStillness';

interface BreathingProps {
    elapsed: number;
    secondsLeft: number;
}

const Breathing: FC<BreathingProps> = ({ elapsed, secondsLeft }) => {
    const { t } = useTranslation('player', { keyPrefix: 'breathing' });
    const still = useStillness();
    const phaseLabel = t(breathAt(elapsed).phase);
    useIosAnnouncement(phaseLabel);
    return (
        <Box alignItems="center" gap="xs">
            <Porthole elapsed={still ? HALF_FULL_AT : elapsed} />
            <Box aria-live="polite">
                <Text variant="title" textAlign="center">
                    {phaseLabel}
                </Text>
            </Box>
            <Text role="timer" color="muted" textAlign="center" style={styles.count}>
                {t('left', { count: secondsLeft })}
            </Text>
        </Box>
    );
};

const HALF_FULL_AT = 2000;

const WAVES = [
    { opacity: 0.25, depth: 0, swayMs: -1300 },
    { opacity: 0.35, depth: 0.04, swayMs: 1700 },
    { opacity: 0.7, depth: 0.1, swayMs: -2900 },
];

/** Water in a porthole, which rises with the breath and sways a little. */
const Porthole: FC<Pick<BreathingProps, 'elapsed'>> = ({ elapsed }) => {
    const size = Math.min(240, useWindowDimensions().height * 0.3);
    const level = 0.3 + 0.55 * breathAt(elapsed).fullness;
    return (
        <Box
            width={size}
            height={size}
            marginBottom="l"
            borderRadius="pill"
            borderColor="blue"
            backgroundColor="blueWash"
            style={styles.porthole}>
            {WAVES.map(({ opacity, depth, swayMs }) => (
                <Box
                    key={depth}
                    height={size * (level - depth)}
                    opacity={opacity}
                    backgroundColor="blue"
                    style={[
                        styles.wave,
                        { transform: [{ rotate: `${(6 * Math.sin(elapsed / swayMs)).toFixed(2)}deg` }] },
                    ]}
                />
            ))}
        </Box>
    );
};

const styles = StyleSheet.create({
    porthole: { alignItems: 'center', borderWidth: 2, overflow: 'hidden' },
    wave: { position: 'absolute', bottom: -2, width: '120%' },
    count: { fontVariant: ['tabular-nums'] },
});

export default Breathing;

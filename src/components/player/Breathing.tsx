import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { breathAt } from '../../core/player/breath';
import { borderRadii, spacing } from '../../theme/tokens';
import { useIosAnnouncement } from '../useAnnouncement';
import { usePalette } from './PaletteContext';
import PlayerText from './PlayerText';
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
        <View style={styles.container}>
            <BreathingCircle elapsed={still ? HALF_FULL_AT : elapsed} />
            <View aria-live="polite">
                <PlayerText variant="title" textAlign="center">
                    {phaseLabel}
                </PlayerText>
            </View>
            <PlayerText role="timer" color="muted" textAlign="center" style={styles.count}>
                {t('left', { count: secondsLeft })}
            </PlayerText>
        </View>
    );
};

const HALF_FULL_AT = 2000;

const WAVES = [
    { opacity: 0.25, depth: 0, swayMs: -1300 },
    { opacity: 0.35, depth: 0.04, swayMs: 1700 },
    { opacity: 0.7, depth: 0.1, swayMs: -2900 },
];

/** A circle whose fill level and tilt are functions of `elapsed`. */
const BreathingCircle: FC<Pick<BreathingProps, 'elapsed'>> = ({ elapsed }) => {
    const palette = usePalette();
    const size = Math.min(240, useWindowDimensions().height * 0.3);
    const level = 0.3 + 0.55 * breathAt(elapsed).fullness;
    return (
        <View
            style={[
                styles.circle,
                { width: size, height: size, borderColor: palette.blue, backgroundColor: palette.blueWash },
            ]}>
            {WAVES.map(({ opacity, depth, swayMs }) => (
                <View
                    key={depth}
                    style={[
                        styles.wave,
                        { height: size * (level - depth), opacity, backgroundColor: palette.blue },
                        { transform: [{ rotate: `${(6 * Math.sin(elapsed / swayMs)).toFixed(2)}deg` }] },
                    ]}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: spacing.xs },
    circle: {
        marginBottom: spacing.l,
        borderRadius: borderRadii.pill,
        alignItems: 'center',
        borderWidth: 2,
        overflow: 'hidden',
    },
    wave: { position: 'absolute', bottom: -2, width: '120%' },
    count: { fontVariant: ['tabular-nums'] },
});

export default Breathing;

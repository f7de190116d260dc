import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { borderRadii, spacing } from '../../theme/tokens';
import Tappable from '../Tappable';
import { usePalette } from './PaletteContext';
import PlayerText from './PlayerText';

interface ProgressProps {
    accent: string;
    steps: number;
    progress: number;
}

interface PlayerBarProps extends ProgressProps {
    preview: boolean;
    muted: boolean;
    /** Left out when there is no sound to mute. */
    onToggleSound?: () => void;
    onClose: () => void;
}

const PlayerBar: FC<PlayerBarProps> = ({ preview, muted, onToggleSound, onClose, ...progress }) => {
    const { t } = useTranslation('player');
    const palette = usePalette();
    return (
        <View style={styles.container}>
            <Progress {...progress} />
            <View style={styles.controls}>
                {preview && (
                    <View style={[styles.tag, { borderColor: palette.outline }]}>
                        <PlayerText variant="label" color="text" numberOfLines={1}>
                            {t('preview')}
                        </PlayerText>
                    </View>
                )}
                {onToggleSound && (
                    <Tappable onPress={onToggleSound}>
                        <PlayerText variant="label" color="text" textAlign="center">
                            {t(muted ? 'unmute' : 'mute')}
                        </PlayerText>
                    </Tappable>
                )}
                <Tappable aria-label={t('close')} onPress={onClose} style={styles.close}>
                    {/* Two bars, not a Glyph, which would add the SVG library to the extension's page. */}
                    <View style={[styles.stroke, styles.falling, { backgroundColor: palette.text }]} />
                    <View style={[styles.stroke, styles.rising, { backgroundColor: palette.text }]} />
                </Tappable>
            </View>
        </View>
    );
};

const Progress: FC<ProgressProps> = ({ accent, steps, progress }) => {
    const { t } = useTranslation('player');
    const paint = { backgroundColor: accent };
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('progress')}
            aria-valuemin={0}
            aria-valuemax={steps}
            aria-valuenow={Math.floor(progress * steps)}
            style={styles.steps}>
            {Array.from({ length: steps }, (_, step) => (
                <View key={step} style={styles.step}>
                    <View style={[StyleSheet.absoluteFill, styles.track, paint]} />
                    <View style={[paint, { width: `${Math.min(1, Math.max(0, progress * steps - step)) * 100}%` }]} />
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.xs, paddingHorizontal: spacing.m, paddingTop: spacing.m },
    controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
    steps: { flexDirection: 'row', gap: 4 },
    step: { flex: 1, flexDirection: 'row', height: 3, borderRadius: 2, overflow: 'hidden' },
    track: { opacity: 0.25 },
    tag: {
        paddingHorizontal: spacing.s,
        paddingVertical: spacing.xs,
        borderRadius: borderRadii.s,
        borderWidth: 1,
        marginRight: 'auto',
        flexShrink: 1,
    },
    close: { alignItems: 'center', marginRight: -10 },
    stroke: { position: 'absolute', width: 20, height: 2, borderRadius: 1 },
    falling: { transform: [{ rotate: '45deg' }] },
    rising: { transform: [{ rotate: '-45deg' }] },
});

export default PlayerBar;

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Box from '../Box';
import Tappable from '../Tappable';
import Text from '../Text';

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
    return (
        <Box paddingHorizontal="m" paddingTop="m" gap="xs">
            <Progress {...progress} />
            <Box flexDirection="row" alignItems="center" justifyContent="flex-end" gap="xs">
                {preview && (
                    <Box
                        style={styles.tag}
                        borderColor="outline"
                        borderRadius="s"
                        paddingHorizontal="s"
                        paddingVertical="xs">
                        <Text variant="label" color="text" numberOfLines={1}>
                            {t('preview')}
                        </Text>
                    </Box>
                )}
                {onToggleSound && (
                    <Tappable onPress={onToggleSound}>
                        <Text variant="label" color="text" textAlign="center">
                            {t(muted ? 'unmute' : 'mute')}
                        </Text>
                    </Tappable>
                )}
                <Tappable aria-label={t('close')} onPress={onClose} style={styles.close}>
                    {/* Two bars, not a Glyph, which would add the SVG library to the extension's page. */}
                    <Box backgroundColor="text" style={[styles.stroke, styles.falling]} />
                    <Box backgroundColor="text" style={[styles.stroke, styles.rising]} />
                </Tappable>
            </Box>
        </Box>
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
    steps: { flexDirection: 'row', gap: 4 },
    step: { flex: 1, flexDirection: 'row', height: 3, borderRadius: 2, overflow: 'hidden' },
    track: { opacity: 0.25 },
    tag: { borderWidth: 1, marginRight: 'auto', flexShrink: 1 },
    close: { alignItems: 'center', marginRight: -10 },
    stroke: { position: 'absolute', width: 20, height: 2, borderRadius: 1 },
    falling: { transform: [{ rotate: '45deg' }] },
    rising: { transform: [{ rotate: '-45deg' }] },
});

export default PlayerBar;

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Reason } from '../../core/records/types';
import { borderRadii, spacing } from '../../theme/tokens';
import { usePalette } from './PaletteContext';
import PlayerText from './PlayerText';

export type OwnWords = Pick<Reason, 'text' | 'nextAction'>;

interface ReasonCardProps {
    reason?: OwnWords;
}

/** The user's own line and next action. Draws nothing when they have written neither. */
const ReasonCard: FC<ReasonCardProps> = ({ reason }) => {
    const { t } = useTranslation('player');
    const palette = usePalette();
    const parts = [
        { label: t('ending.reason'), words: reason?.text.trim() },
        { label: t('ending.nextAction'), words: reason?.nextAction.trim() },
    ].filter(({ words }) => words);
    if (parts.length === 0) {
        return null;
    }
    return (
        <View style={[styles.card, { borderColor: palette.border, backgroundColor: palette.card }]}>
            {parts.map(({ label, words }) => (
                <View key={label} style={styles.section}>
                    <PlayerText variant="label">{label}</PlayerText>
                    <PlayerText variant="lead">{words}</PlayerText>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.m, padding: spacing.m, borderRadius: borderRadii.l, borderWidth: 1 },
    section: { gap: spacing.xs },
});

export default ReasonCard;

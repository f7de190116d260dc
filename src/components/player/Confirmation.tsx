import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { borderRadii, spacing } from '../../theme/tokens';
import { useAnnouncement } from '../useAnnouncement';
import { usePalette } from './PaletteContext';
import PlayerButton from './PlayerButton';
import PlayerText from './PlayerText';
import ReasonCard, { type OwnWords } from './ReasonCard';
import Stage from './Stage';

interface ConfirmationProps {
    counted: boolean;
    total?: number;
    reason?: OwnWords;
    onDone: () => void;
}

const Confirmation: FC<ConfirmationProps> = ({ counted, total, reason, onDone }) => {
    const { t } = useTranslation('player', { keyPrefix: 'confirmation' });
    const palette = usePalette();
    const tally = total ? t('total', { count: total }) : t('counted');
    useAnnouncement(t('title'));
    return (
        <>
            <Stage>
                <View role="alert" style={styles.message}>
                    <View style={[styles.badge, { borderColor: palette.green, backgroundColor: palette.greenWash }]}>
                        <View style={[styles.checkmark, { borderColor: palette.green }]} />
                    </View>
                    <PlayerText role="heading" variant="title" textAlign="center">
                        {t('title')}
                    </PlayerText>
                    <PlayerText variant="lead" color="muted" textAlign="center">
                        {counted ? tally : t('notCounted')}
                    </PlayerText>
                </View>
                <ReasonCard reason={reason} />
            </Stage>
            <View style={styles.actions}>
                <PlayerButton variant="positive" label={t('done')} onPress={onDone} />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    message: { alignItems: 'center', gap: spacing.s, marginVertical: spacing.xl },
    actions: { padding: spacing.m },
    badge: {
        width: 88,
        height: 88,
        marginBottom: spacing.s,
        borderRadius: borderRadii.pill,
        borderWidth: 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    checkmark: {
        width: 34,
        height: 18,
        marginTop: -7,
        borderLeftWidth: 3,
        borderBottomWidth: 3,
        transform: [{ rotate: '-45deg' }],
    },
});

export default Confirmation;

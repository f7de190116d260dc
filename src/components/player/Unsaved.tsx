import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useAnnouncement } from '../useAnnouncement';
import PlayerButton from './PlayerButton';
import PlayerText from './PlayerText';
import Stage from './Stage';

interface UnsavedProps {
    retrying: boolean;
    onRetry: () => void;
    /** A full disk must not trap anyone in the player, or take "Open anyway" away. */
    onSkip: () => void;
}

const Unsaved: FC<UnsavedProps> = ({ retrying, onRetry, onSkip }) => {
    const { t } = useTranslation('player', { keyPrefix: 'unsaved' });
    useAnnouncement(t('title'));
    return (
        <>
            <Stage>
                <View role="alert" style={styles.message}>
                    <PlayerText role="heading" variant="title" textAlign="center">
                        {t('title')}
                    </PlayerText>
                    <PlayerText variant="lead" color="muted" textAlign="center">
                        {t('body')}
                    </PlayerText>
                </View>
            </Stage>
            <View style={styles.actions}>
                <PlayerButton variant="primary" label={t('retry')} busy={retrying} onPress={onRetry} />
                <PlayerButton variant="outline" label={t('skip')} disabled={retrying} onPress={onSkip} />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    message: { gap: spacing.s },
    actions: { gap: spacing.s, padding: spacing.m },
});

export default Unsaved;

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useIosAnnouncement } from '../useAnnouncement';
import PlayerButton from './PlayerButton';
import PlayerText from './PlayerText';
import ReasonCard, { type OwnWords } from './ReasonCard';

interface EndingProps {
    reason?: OwnWords;
    onOneMoreMinute: () => void;
}

const Ending: FC<EndingProps> = ({ reason, onOneMoreMinute }) => {
    const { t } = useTranslation('player', { keyPrefix: 'ending' });
    useIosAnnouncement(t('title'));
    return (
        <View style={styles.container}>
            <PlayerText role="heading" variant="title" textAlign="center">
                {t('title')}
            </PlayerText>
            <ReasonCard reason={reason} />
            <PlayerButton variant="quiet" label={t('oneMoreMinute')} onPress={onOneMoreMinute} />
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.m },
});

export default Ending;

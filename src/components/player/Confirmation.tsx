import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Box from '../Box';
import Button from '../Button';
import Text from '../Text';
import { useAnnouncement } from '../useAnnouncement';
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
    const tally = total ? t('total', { count: total }) : t('counted');
    useAnnouncement(t('title'));
    return (
        <>
            <Stage>
                <Box role="alert" alignItems="center" gap="s" marginVertical="xl">
                    <Box
                        style={styles.seal}
                        borderRadius="pill"
                        borderColor="green"
                        backgroundColor="greenWash"
                        marginBottom="s">
                        <Box style={styles.tick} borderColor="green" />
                    </Box>
                    <Text role="heading" variant="title" textAlign="center">
                        {t('title')}
                    </Text>
                    <Text variant="lead" color="muted" textAlign="center">
                        {counted ? tally : t('notCounted')}
                    </Text>
                </Box>
                <ReasonCard reason={reason} />
            </Stage>
            <Box padding="m">
                <Button variant="positive" label={t('done')} onPress={onDone} />
            </Box>
        </>
    );
};

const styles = StyleSheet.create({
    seal: { width: 88, height: 88, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
    tick: {
        width: 34,
        height: 18,
        marginTop: -7,
        borderLeftWidth: 3,
        borderBottomWidth: 3,
        transform: [{ rotate: '-45deg' }],
    },
});

export default Confirmation;

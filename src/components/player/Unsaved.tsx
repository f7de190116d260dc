import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../Box';
import Button from '../Button';
import Text from '../Text';
import { useAnnouncement } from '../useAnnouncement';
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
                <Box role="alert" gap="s">
                    <Text role="heading" variant="title" textAlign="center">
                        {t('title')}
                    </Text>
                    <Text variant="lead" color="muted" textAlign="center">
                        {t('body')}
                    </Text>
                </Box>
            </Stage>
            <Box padding="m" gap="s">
                <Button label={t('retry')} busy={retrying} onPress={onRetry} />
                <Button variant="outline" label={t('skip')} disabled={retrying} onPress={onSkip} />
            </Box>
        </>
    );
};

export default Unsaved;

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../Box';
import Button from '../Button';
import Text from '../Text';
import { useIosAnnouncement } from '../useAnnouncement';
import ReasonCard, { type OwnWords } from './ReasonCard';

interface EndingProps {
    reason?: OwnWords;
    onOneMoreMinute: () => void;
}

const Ending: FC<EndingProps> = ({ reason, onOneMoreMinute }) => {
    const { t } = useTranslation('player', { keyPrefix: 'ending' });
    useIosAnnouncement(t('title'));
    return (
        <Box gap="m">
            <Text role="heading" variant="title" textAlign="center">
                {t('title')}
            </Text>
            <ReasonCard reason={reason} />
            <Button variant="quiet" label={t('oneMoreMinute')} onPress={onOneMoreMinute} />
        </Box>
    );
};

export default Ending;

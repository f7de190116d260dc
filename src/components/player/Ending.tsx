import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../Box';
import Text from '../Text';
import ReasonCard, { type OwnWords } from './ReasonCard';

interface EndingProps {
    reason?: OwnWords;
}

const Ending: FC<EndingProps> = ({ reason }) => {
    const { t } = useTranslation('player');
    return (
        <Box gap="m">
            <Text role="heading" variant="title">
                {t('ending.title')}
            </Text>
            <ReasonCard reason={reason} />
        </Box>
    );
};

export default Ending;

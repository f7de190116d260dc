import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from './Box';
import Button from './Button';

interface DiscardChoicesProps {
    onKeep: () => void;
    onDiscard: () => void;
}

const DiscardChoices: FC<DiscardChoicesProps> = ({ onKeep, onDiscard }) => {
    const { t } = useTranslation();
    return (
        <Box gap="s">
            <Button label={t('discard.keep')} onPress={onKeep} />
            <Button label={t('discard.confirm')} variant="outline" onPress={onDiscard} />
        </Box>
    );
};

export default DiscardChoices;

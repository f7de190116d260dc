import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reason } from '../../core/records/types';
import Box from '../Box';
import Text from '../Text';

export type OwnWords = Pick<Reason, 'text' | 'nextAction'>;

interface ReasonCardProps {
    reason?: OwnWords;
}

/** The user's own line and next action. Draws nothing when they have written neither. */
const ReasonCard: FC<ReasonCardProps> = ({ reason }) => {
    const { t } = useTranslation('player');
    const parts = [
        { label: t('ending.reason'), words: reason?.text.trim() },
        { label: t('ending.nextAction'), words: reason?.nextAction.trim() },
    ].filter(({ words }) => words);
    if (parts.length === 0) {
        return null;
    }
    return (
        <Box gap="m" padding="m" borderRadius="l" borderWidth={1} borderColor="border" backgroundColor="card">
            {parts.map(({ label, words }) => (
                <Box key={label} gap="xs">
                    <Text variant="label">{label}</Text>
                    <Text variant="lead">{words}</Text>
                </Box>
            ))}
        </Box>
    );
};

export default ReasonCard;

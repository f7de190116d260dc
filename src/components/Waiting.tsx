import type { FC } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../theme';
import Box from './Box';
import Text from './Text';

interface WaitingProps {
    label: string;
}

const Waiting: FC<WaitingProps> = ({ label }) => {
    const { colors } = useAppTheme();
    return (
        <Box accessible role="status" aria-live="polite" alignItems="center" gap="s" padding="l">
            <ActivityIndicator aria-hidden size="large" color={colors.blue} />
            <Text variant="strong" textAlign="center">
                {label}
            </Text>
        </Box>
    );
};

export default Waiting;

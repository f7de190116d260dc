import type { FC } from 'react';
import Box from './Box';
import Text from './Text';

interface MeterRowProps {
    title: string;
    /** Says in words what the bar shows. */
    detail: string;
    /** From 0 to 1. */
    share: number;
}

const MeterRow: FC<MeterRowProps> = ({ title, detail, share }) => (
    <Box accessible gap="xs">
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap="s">
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{detail}</Text>
        </Box>
        <Box borderRadius="pill" backgroundColor="raised">
            <Box height={6} borderRadius="pill" backgroundColor="green" width={`${share * 100}%`} />
        </Box>
    </Box>
);

export default MeterRow;

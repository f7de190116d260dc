import type { FC, ReactNode } from 'react';
import Box from '../../src/components/Box';

interface ButtonRowProps {
    children: ReactNode;
}

/** On a wide page, buttons are as wide as their labels. */
const ButtonRow: FC<ButtonRowProps> = ({ children }) => (
    <Box flexDirection="row" flexWrap="wrap" gap="s" marginTop="xs">
        {children}
    </Box>
);

export default ButtonRow;

import type { FC, ReactNode } from 'react';
import Box from './Box';
import Text from './Text';

interface SectionProps {
    title: string;
    footnote?: string;
    children: ReactNode;
}

const Section: FC<SectionProps> = ({ title, footnote, children }) => (
    <Box gap="s">
        <Text variant="heading" role="heading" aria-level={2}>
            {title}
        </Text>
        {children}
        {footnote !== undefined && <Text variant="caption">{footnote}</Text>}
    </Box>
);

export default Section;

import type { FC, ReactNode } from 'react';
import Box from './Box';
import type { GlyphShape } from './Glyph';
import GlyphBadge from './GlyphBadge';
import Text from './Text';

interface EmptyStateProps {
    glyph: GlyphShape;
    title: string;
    body: string;
    /** What to do next. */
    children?: ReactNode;
}

const EmptyState: FC<EmptyStateProps> = ({ glyph, title, body, children }) => (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="s" paddingVertical="xl" paddingHorizontal="m">
        <GlyphBadge large shape={glyph} />
        <Text variant="heading" textAlign="center">
            {title}
        </Text>
        <Text color="muted" textAlign="center">
            {body}
        </Text>
        {children}
    </Box>
);

export default EmptyState;

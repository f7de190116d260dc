import type { FC } from 'react';
import type { Accent } from '../theme';
import Box from './Box';
import type { GlyphShape } from './Glyph';
import GlyphBadge from './GlyphBadge';
import Text from './Text';

interface FactProps {
    glyph: GlyphShape;
    accent?: Accent;
    title: string;
    text: string;
    /** For a disclosure, which must not read as small print. */
    prominent?: boolean;
}

/** Something to read. It has no card, so it is not taken for a row to tap. */
const Fact: FC<FactProps> = ({ glyph, accent, title, text, prominent }) => (
    <Box flexDirection="row" alignItems="flex-start" gap="m">
        <GlyphBadge shape={glyph} color={accent} />
        <Box accessible flex={1}>
            <Text variant="strong">{title}</Text>
            <Text variant={prominent ? 'body' : 'caption'} color="muted">
                {text}
            </Text>
        </Box>
    </Box>
);

export default Fact;

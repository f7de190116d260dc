import type { FC } from 'react';
import type { Accent } from '../theme';
import Box from './Box';
import Glyph, { type GlyphShape } from './Glyph';

interface GlyphBadgeProps {
    shape: GlyphShape;
    color?: Accent | 'muted';
    large?: boolean;
}

const GlyphBadge: FC<GlyphBadgeProps> = ({ shape, color = 'blue', large }) => (
    <Box
        padding={large ? 'm' : 's'}
        borderRadius="pill"
        backgroundColor={color === 'muted' ? 'raised' : `${color}Wash`}>
        <Glyph shape={shape} color={color} size={large ? 28 : 20} />
    </Box>
);

export default GlyphBadge;

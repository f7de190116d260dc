import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC, ReactNode } from 'react';
import type { Hue } from '../theme';
import Box from './Box';
import Card from './Card';
import Glyph, { type GlyphShape } from './Glyph';
import Tappable from './Tappable';
import Text from './Text';

export interface RowCardProps {
    title: string;
    detail?: string;
    glyph?: GlyphShape;
    glyphColor?: Hue;
    detailColor?: Hue;
    /** Replaces the chevron of a row that can be pressed. */
    trailing?: ReactNode;
    onPress?: () => void;
    /** Further lines under the detail. */
    children?: ReactNode;
}

const RowCard: FC<RowCardProps> = props => {
    const { title, detail, glyph, glyphColor = 'muted', detailColor = 'muted', trailing, onPress, children } = props;
    const card = (
        <Card flexDirection="row" alignItems="center" gap="s" paddingVertical="s" minHeight={58}>
            {glyph && (
                <Box marginRight="xs">
                    <Glyph shape={glyph} color={glyphColor} />
                </Box>
            )}
            <Box flex={1}>
                <Text variant="strong">{title}</Text>
                {detail !== undefined && (
                    <Text variant="caption" color={detailColor}>
                        {detail}
                    </Text>
                )}
                {children}
            </Box>
            {trailing ?? (onPress && <Glyph shape={ChevronRight} color="muted" />)}
        </Card>
    );
    return onPress ? <Tappable onPress={onPress}>{card}</Tappable> : card;
};

export default RowCard;

import Info from 'lucide-react-native/icons/info';
import type { FC } from 'react';
import type { Accent } from '../theme';
import Box from './Box';
import Glyph, { type GlyphShape } from './Glyph';
import Tappable from './Tappable';
import Text from './Text';

interface NoticeProps {
    text: string;
    title?: string;
    accent?: Accent;
    glyph?: GlyphShape;
    actions?: { label: string; onPress: () => void }[];
}

const Notice: FC<NoticeProps> = ({ text, title, accent = 'blue', glyph = Info, actions }) => (
    <Box
        flexDirection="row"
        gap="s"
        padding="m"
        paddingBottom={actions ? 'xs' : 'm'}
        borderRadius="m"
        backgroundColor={`${accent}Wash`}>
        <Glyph shape={glyph} color={accent} />
        <Box flex={1}>
            {title !== undefined && <Text variant="strong">{title}</Text>}
            <Text>{text}</Text>
            <Box flexDirection="row" flexWrap="wrap" columnGap="l">
                {actions?.map(({ label, onPress }) => (
                    <Box key={label} flexShrink={1}>
                        <Tappable onPress={onPress}>
                            <Text variant="strong" color={accent}>
                                {label}
                            </Text>
                        </Tappable>
                    </Box>
                ))}
            </Box>
        </Box>
    </Box>
);

export default Notice;

import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';
import { View } from 'react-native';
import { useAppTheme, type Hue } from '../theme';

/** Import shapes one at a time, from `lucide-react-native/icons/<name>`: Metro would bundle the whole set. */
export type GlyphShape = LucideIcon;

interface GlyphProps {
    shape: GlyphShape;
    color?: Hue;
    size?: number;
}

const Glyph: FC<GlyphProps> = ({ shape: Shape, color = 'text', size = 20 }) => {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden>
            <Shape color={colors[color]} size={size} />
        </View>
    );
};

export default Glyph;

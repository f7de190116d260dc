import type { FC } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { textVariants, type Hue } from '../../theme/tokens';
import { usePalette } from './PaletteContext';

interface PlayerTextProps extends TextProps, Pick<TextStyle, 'textAlign'> {
    variant?: keyof typeof textVariants;
    color?: Hue;
}

const PlayerText: FC<PlayerTextProps> = ({ variant = 'body', color, textAlign, style, ...textProps }) => {
    const palette = usePalette();
    const variantStyle = { ...textVariants.defaults, ...textVariants[variant] };
    const themedStyle = { ...variantStyle, color: palette[color ?? variantStyle.color], textAlign };
    return <Text style={[themedStyle, style]} {...textProps} />;
};

export default PlayerText;

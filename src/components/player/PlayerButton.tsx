import type { FC } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { borderRadii, spacing, type textVariants } from '../../theme/tokens';
import { BUTTON_COLORS, type ButtonVariant } from '../buttonColors';
import Tappable from '../Tappable';
import { usePalette } from './PaletteContext';
import PlayerText from './PlayerText';

interface PlayerButtonProps {
    label: string;
    variant: ButtonVariant;
    textVariant?: keyof typeof textVariants;
    disabled?: boolean;
    busy?: boolean;
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
}

const PlayerButton: FC<PlayerButtonProps> = ({
    label,
    variant,
    textVariant = 'strong',
    disabled,
    busy,
    style,
    onPress,
}) => {
    const palette = usePalette();
    const { background, text, border } = BUTTON_COLORS[variant];
    return (
        <Tappable
            disabled={disabled || busy}
            aria-busy={busy}
            onPress={onPress}
            style={[styles.button, { backgroundColor: palette[background], borderColor: palette[border] }, style]}>
            {busy && <ActivityIndicator aria-hidden color={palette[text]} style={styles.spinner} />}
            <PlayerText variant={textVariant} color={text} textAlign="center">
                {label}
            </PlayerText>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        paddingHorizontal: spacing.m,
        paddingVertical: spacing.xs,
        borderWidth: 1,
        borderRadius: borderRadii.m,
    },
    spinner: { position: 'absolute', left: spacing.m },
});

export default PlayerButton;

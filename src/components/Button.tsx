import type { FC } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme, type Hue } from '../theme';
import Box from './Box';
import Glyph, { type GlyphShape } from './Glyph';
import Tappable from './Tappable';
import Text from './Text';

export type ButtonVariant = 'primary' | 'positive' | 'danger' | 'outline' | 'quiet';

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: ButtonVariant;
    glyph?: GlyphShape;
    disabled?: boolean;
    busy?: boolean;
    /** For screen readers, where the label alone does not say what it acts on. */
    spokenLabel?: string;
}

const Button: FC<ButtonProps> = ({ label, onPress, variant = 'primary', glyph, disabled, busy, spokenLabel }) => {
    const { colors } = useAppTheme();
    const { fill, ink, edge = fill } = looks[variant];
    return (
        <Tappable onPress={onPress} disabled={disabled || busy} aria-busy={busy} aria-label={spokenLabel}>
            <Box
                style={styles.body}
                gap="s"
                paddingHorizontal="m"
                paddingVertical="s"
                borderRadius="m"
                borderColor={edge}
                backgroundColor={fill}>
                {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
                {glyph && !busy && <Glyph shape={glyph} color={ink} size={18} />}
                {/* Yoga does not shrink a Text that has reached its maxWidth. */}
                <Box flexShrink={1}>
                    <Text variant="strong" color={ink} textAlign="center">
                        {label}
                    </Text>
                </Box>
            </Box>
        </Tappable>
    );
};

const looks: Record<ButtonVariant, { fill: Hue; ink: Hue; edge?: Hue }> = {
    primary: { fill: 'blue', ink: 'onAccent' },
    positive: { fill: 'green', ink: 'onAccent' },
    danger: { fill: 'coral', ink: 'onAccent' },
    outline: { fill: 'transparent', ink: 'text', edge: 'outline' },
    quiet: { fill: 'transparent', ink: 'blue' },
};

const styles = StyleSheet.create({
    body: { minHeight: 48, borderWidth: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});

export default Button;

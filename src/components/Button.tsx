import type { FC } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../theme';
import Box from './Box';
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import Glyph, { type GlyphShape } from './Glyph';
import Tappable from './Tappable';
import Text from './Text';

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
    const { background, text, border } = BUTTON_COLORS[variant];
    return (
        <Tappable onPress={onPress} disabled={disabled || busy} aria-busy={busy} aria-label={spokenLabel}>
            <Box
                style={styles.body}
                gap="s"
                paddingHorizontal="m"
                paddingVertical="s"
                borderRadius="m"
                borderColor={border}
                backgroundColor={background}>
                {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
                {glyph && !busy && <Glyph shape={glyph} color={text} size={18} />}
                {/* Yoga does not shrink a Text that has reached its maxWidth. */}
                <Box flexShrink={1}>
                    <Text variant="strong" color={text} textAlign="center">
                        {label}
                    </Text>
                </Box>
            </Box>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    body: { minHeight: 48, borderWidth: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});

export default Button;

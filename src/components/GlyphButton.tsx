import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { Hue } from '../theme';
import Glyph, { type GlyphShape } from './Glyph';
import Tappable from './Tappable';

interface GlyphButtonProps {
    glyph: GlyphShape;
    label: string;
    onPress: () => void;
    color?: Hue;
    disabled?: boolean;
}

const GlyphButton: FC<GlyphButtonProps> = ({ glyph, label, onPress, color, disabled }) => (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
        <Glyph shape={glyph} color={color} size={22} />
    </Tappable>
);

const styles = StyleSheet.create({
    button: { alignItems: 'center' },
});

export default GlyphButton;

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
    repeats?: boolean;
}

const GlyphButton: FC<GlyphButtonProps> = ({ glyph, label, color, ...control }) => (
    <Tappable aria-label={label} {...control} style={styles.button}>
        <Glyph shape={glyph} color={color} size={22} />
    </Tappable>
);

const styles = StyleSheet.create({
    button: { alignItems: 'center' },
});

export default GlyphButton;

import type { FC } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../theme';

interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
const Tappable: FC<TappableProps> = ({ style, disabled, role = 'button', ...rest }) => (
    <Pressable
        role={role}
        disabled={disabled}
        style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
        {...rest}
    />
);

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.5 },
});

export default Tappable;

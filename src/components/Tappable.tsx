import { useContext, type FC } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DoubleTapContext } from '../context/DoubleTapContext';
import { TOUCH_TARGET } from '../theme/tokens';

interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
    /** It is meant to be tapped several times running. */
    repeats?: boolean;
}

/**
 * The base of every control: large enough for a thumb, and it shows that it was pressed. A double tap counts once,
 * since its second half lands on whatever the first brought up, which may be a confirmation.
 */
const Tappable: FC<TappableProps> = ({ style, disabled, role = 'button', repeats, onPress, ...rest }) => {
    const isDoubleTap = useContext(DoubleTapContext);
    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={tap => (repeats || !isDoubleTap(tap)) && onPress?.(tap)}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
            {...rest}
        />
    );
};

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.5 },
});

export default Tappable;

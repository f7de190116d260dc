import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Tappable from '../../../src/components/Tappable';
import Text from '../../../src/components/Text';
import type { AppleButtonProps } from '../../../src/types/account';

const FRUIT =
    'M9 5.8C7.5 5.8 7 4.9 5.4 5 2.6 5.1 1 7.4 1 10.5 1 14.5 3.7 19 6 19c1.2 0 1.7-.7 3.1-.7s1.8.7 3.1.7c1.9 0 3.6-3 4.3-4.8-3.2-1.4-3.4-5.5-.5-7.4C15.2 5.6 13.9 5 12.7 5 11 5 10.2 5.8 9 5.8zM8.8 4.6C8.7 2.5 10.5.6 12.5.5 12.6 2.6 11 4.6 8.8 4.6z';

const AppleButton: FC<AppleButtonProps> = ({ label, scheme, radius, onPress }) => {
    const [backgroundColor, color] = scheme === 'dark' ? ['#FFFFFF', '#000000'] : ['#000000', '#FFFFFF'];
    return (
        <Tappable onPress={onPress} style={[styles.button, { backgroundColor, borderRadius: radius }]}>
            <Svg aria-hidden width={18} height={20} viewBox="0 0 18 22">
                <Path d={FRUIT} fill={color} />
            </Svg>
            <Text variant="strong" textAlign="center" style={{ color }}>
                {label}
            </Text>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    button: { minHeight: 48, padding: 10, gap: 10, flexDirection: 'row', alignItems: 'center' },
});

export default AppleButton;

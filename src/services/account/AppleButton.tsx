import { AppleButton as SystemButton } from '@invertase/react-native-apple-authentication';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { AppleButtonProps } from '../../types/account';

/** Apple's own button, which brings its own label. */
const AppleButton: FC<AppleButtonProps> = ({ scheme, radius, onPress }) => (
    <SystemButton
        buttonType={SystemButton.Type.CONTINUE}
        buttonStyle={scheme === 'dark' ? SystemButton.Style.WHITE : SystemButton.Style.BLACK}
        cornerRadius={radius}
        style={styles.button}
        onPress={onPress}
    />
);

const styles = StyleSheet.create({
    button: { width: '100%', height: 48 },
});

export default AppleButton;

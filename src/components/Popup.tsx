import { useIsFocused } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../context/ServicesContext';
import { useAppTheme } from '../theme';
import Box from './Box';
import Card from './Card';
import FormScrollView from './FormScrollView';
import Text from './Text';

interface PopupProps {
    title: string;
    /** Android's Back, and Escape on a keyboard. */
    onClose: () => void;
    children: ReactNode;
}

/** Open for as long as it is mounted. */
const Popup: FC<PopupProps> = ({ title, onClose, children }) => {
    const { Blur } = useServices().views;
    const { scheme } = useAppTheme();
    const { top, bottom } = useSafeAreaInsets();
    // A modal outranks every screen, so it steps aside when the player opens over its own.
    const onTop = useIsFocused();
    return (
        <Modal
            visible={onTop}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}>
            <Blur scheme={scheme} />
            <Box flex={1} backgroundColor="scrim" style={{ paddingTop: top, paddingBottom: bottom }}>
                <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                    <FormScrollView contentContainerStyle={styles.centred}>
                        <Card backgroundColor="background" borderRadius="l" padding="l" gap="m" style={styles.card}>
                            <Text variant="title" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
                                {title}
                            </Text>
                            {children}
                        </Card>
                    </FormScrollView>
                </KeyboardAvoidingView>
            </Box>
        </Modal>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    centred: { alignItems: 'center', justifyContent: 'center', padding: 16 },
    card: { width: '100%', maxWidth: 400 },
});

export default Popup;

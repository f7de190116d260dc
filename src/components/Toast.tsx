import X from 'lucide-react-native/icons/x';
import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '../core/days/units';
import { HEADER_HEIGHT } from '../theme';
import Box from './Box';
import Card from './Card';
import GlyphButton from './GlyphButton';
import Text from './Text';

interface ToastProps {
    text: string;
    /** A problem stays until it is dismissed. */
    tone: 'neutral' | 'problem';
    onDismiss: () => void;
}

/** Hangs under the header, clear of Back and Close above it and of the main action below. */
const Toast: FC<ToastProps> = ({ text, tone, onDismiss }) => {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    const accent = tone === 'problem' ? 'coral' : 'blue';

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text);
        const timer = tone === 'neutral' ? setTimeout(onDismiss, 6 * SECOND) : undefined;
        return () => clearTimeout(timer);
    }, [text, tone, onDismiss]);

    return (
        <Card
            backgroundColor={`${accent}Wash`}
            borderColor={accent}
            padding="xs"
            paddingLeft="m"
            marginTop="s"
            style={[styles.toast, { top: top + HEADER_HEIGHT }]}>
            <Box flex={1} paddingVertical="xs">
                <Text variant="strong" role="alert">
                    {text}
                </Text>
            </Box>
            <GlyphButton glyph={X} label={t('dismiss')} onPress={onDismiss} />
        </Card>
    );
};

const styles = StyleSheet.create({
    toast: { position: 'absolute', left: 16, right: 16, flexDirection: 'row', alignItems: 'center' },
});

export default Toast;

import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Box from '../../components/Box';
import Glyph from '../../components/Glyph';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';

interface PanicPillProps {
    onPress: () => void;
}

const PanicPill: FC<PanicPillProps> = ({ onPress }) => {
    const { t } = useTranslation('home');
    return (
        <Tappable accessibilityHint={t('panicHint')} onPress={onPress}>
            <Box backgroundColor="coral" borderRadius="pill" gap="s" style={styles.pill}>
                <Glyph shape={LifeBuoy} color="onAccent" size={26} />
                <Text variant="title" color="onAccent" maxFontSizeMultiplier={1.4}>
                    {t('panic')}
                </Text>
            </Box>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    pill: { minHeight: 68, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});

export default PanicPill;

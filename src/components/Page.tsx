import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, useState, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, HEADER_HEIGHT } from '../theme';
import Box from './Box';
import FormScrollView from './FormScrollView';
import GlyphButton from './GlyphButton';
import Text from './Text';

interface PageProps {
    /** Without a title there is no header. */
    title?: string;
    onBack?: () => void;
    headerAction?: ReactNode;
    /** Stays above the content, to choose what it shows. */
    switcher?: ReactNode;
    /** When this changes, the content starts again from its top. */
    contentKey?: string;
    /** Stays in reach below the content, and above the keyboard. */
    footer?: ReactNode;
    /** False for a page whose content is a list that scrolls, and pads, itself. */
    scrolls?: boolean;
    children: ReactNode;
}

const Page: FC<PageProps> = props => {
    const { title, onBack, headerAction, switcher, contentKey, footer, scrolls = true, children } = props;
    const { top, left, right, bottom } = useSafeAreaInsets();
    const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const insets = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: aboveTabBar ? 0 : bottom };
    const [room, setRoom] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const passesUnderFooter = !scrolls || contentHeight > room + 1;
    return (
        <Box flex={1} backgroundColor="background" style={insets}>
            {/* Inside the insets, so that the bottom inset is not added to the keyboard's height. */}
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {title !== undefined && <Header title={title} onBack={onBack} headerAction={headerAction} />}
                {switcher && (
                    <Box paddingHorizontal="m" paddingVertical="s" style={styles.column}>
                        {switcher}
                    </Box>
                )}
                {scrolls ? (
                    <FormScrollView
                        key={contentKey}
                        onLayout={event => setRoom(event.nativeEvent.layout.height)}
                        onContentSizeChange={(_, height) => setContentHeight(height)}>
                        <Box flexGrow={1} padding="m" paddingTop={switcher ? 'xs' : 'm'} gap="l" style={styles.column}>
                            {children}
                        </Box>
                    </FormScrollView>
                ) : (
                    <Box flex={1} style={styles.column}>
                        {children}
                    </Box>
                )}
                {footer && (
                    <Box borderTopWidth={1} borderColor={passesUnderFooter ? 'border' : 'transparent'}>
                        <Box paddingHorizontal="m" paddingVertical="s" gap="xs" style={styles.column}>
                            {footer}
                        </Box>
                    </Box>
                )}
            </KeyboardAvoidingView>
        </Box>
    );
};

const Header: FC<Pick<PageProps, 'title' | 'onBack' | 'headerAction'>> = ({ title, onBack, headerAction }) => {
    const { t } = useTranslation();
    return (
        <Box borderBottomWidth={1} borderColor="border">
            <Box paddingLeft={onBack ? 'xs' : 'm'} paddingRight="xs" style={[styles.column, styles.header]}>
                {onBack && <GlyphButton glyph={ChevronLeft} label={t('back')} onPress={onBack} />}
                <Text variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.4} style={styles.fill}>
                    {title}
                </Text>
                {headerAction}
            </Box>
        </Box>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
    header: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
});

export default Page;

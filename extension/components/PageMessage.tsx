import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Box from '../../src/components/Box';
import Glyph, { type GlyphShape } from '../../src/components/Glyph';
import Text from '../../src/components/Text';
import type { Accent } from '../../src/theme';

interface PageMessageProps {
    glyph: GlyphShape;
    accent: Accent;
    title: string;
    body: string;
    /** The page's buttons. */
    children: ReactNode;
}

const PageMessage: FC<PageMessageProps> = ({ glyph, accent, title, body, children }) => {
    const { t } = useTranslation();
    return (
        <ScrollView role="main" contentContainerStyle={styles.page}>
            <Box style={styles.card} padding="xl" gap="s" borderRadius="l" borderColor="border" backgroundColor="card">
                <Box style={styles.badge} borderRadius="pill" backgroundColor={`${accent}Wash`} marginBottom="xs">
                    <Glyph shape={glyph} color={accent} size={26} />
                </Box>
                <Text role="heading" variant="title">
                    {title}
                </Text>
                <Text variant="lead" color="muted">
                    {body}
                </Text>
                <Box gap="s" marginTop="m">
                    {children}
                </Box>
            </Box>
            <Text variant="caption" marginTop="l">
                {t('appName')} · {t('tagline')}
            </Text>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
    card: { width: '100%', maxWidth: 460, borderWidth: 1 },
    badge: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
});

export default PageMessage;

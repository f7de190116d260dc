import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions, type TextProps } from 'react-native';
import type { TextItem } from '../../core/player/content';
import type { ContentStyle } from '../../core/records/vocabulary';
import { fonts } from '../../theme';
import { dayPalette } from '../../theme/palettes';
import Box from '../Box';
import Text from '../Text';
import type { Look } from './looks';

interface TextCardProps {
    item: TextItem;
    look: Look;
}

interface SettingProps extends TextCardProps {
    size: Pick<TextProps, 'maxFontSizeMultiplier'> & { fontSize: number; lineHeight: number };
}

/** Over twice the body size. Past it, on a small phone with large text, single words would break. */
const LARGEST_TYPE = 36;

const TextCard: FC<TextCardProps> = ({ item, look }) => {
    const { width, height } = useWindowDimensions();
    const fontSize = Math.round(Math.max(20, Math.min(LARGEST_TYPE, width / 14, height / 22)));
    const size = { fontSize, lineHeight: Math.round(fontSize * 1.28), maxFontSizeMultiplier: LARGEST_TYPE / fontSize };
    const Setting = settings[item.style];
    return <Setting item={item} look={look} size={size} />;
};

const Inscription: FC<SettingProps> = ({ item, look, size }) => (
    <Box alignItems="center" gap="l" paddingHorizontal="s">
        <Text textAlign="center" {...size} style={[styles.serif, styles.words]}>
            {item.body}
        </Text>
        <View style={[styles.rule, { backgroundColor: look.accent }]} />
        <Text variant="label" textAlign="center" style={[styles.words, { color: look.accent }]}>
            {item.attribution}
        </Text>
    </Box>
);

const Sticker: FC<SettingProps> = ({ item, look, size }) => {
    const { t } = useTranslation('player');
    return (
        <Box margin="s">
            <Box
                borderRadius="l"
                style={[StyleSheet.absoluteFill, styles.underlay, { backgroundColor: look.accent }]}
            />
            <Box borderRadius="l" padding="l" gap="s" style={styles.paper}>
                <Text variant="label" style={[styles.kicker, styles.faintInk]}>
                    {t('kicker.memes')}
                </Text>
                <Text {...size} style={[styles.heavy, styles.ink]}>
                    {item.body}
                </Text>
            </Box>
        </Box>
    );
};

const Prompt: FC<SettingProps> = ({ item, look, size }) => {
    const { t } = useTranslation('player');
    return (
        <Box gap="s" paddingHorizontal="s">
            <Text variant="label" style={[styles.kicker, { color: look.accent }]}>
                {t('kicker.ick')}
            </Text>
            <Text variant="strong" {...size}>
                {item.body}
            </Text>
        </Box>
    );
};

const settings: Record<ContentStyle, FC<SettingProps>> = { stoic: Inscription, memes: Sticker, ick: Prompt };

const styles = StyleSheet.create({
    words: { alignSelf: 'stretch' },
    serif: { fontFamily: fonts.serif },
    heavy: { fontFamily: fonts.heavy, letterSpacing: -0.4 },
    kicker: { textTransform: 'uppercase', letterSpacing: 1.2 },
    rule: { width: 40, height: 1 },
    underlay: { transform: [{ rotate: '-3deg' }] },
    // A sticker is white paper in both themes.
    paper: { backgroundColor: dayPalette.card, borderColor: dayPalette.text, borderWidth: 2 },
    ink: { color: dayPalette.text },
    faintInk: { color: dayPalette.muted },
});

export default TextCard;

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { TextItem } from '../../core/player/content';
import type { ContentStyle } from '../../core/records/vocabulary';
import { dayPalette } from '../../theme/palettes';
import { borderRadii, fonts, spacing } from '../../theme/tokens';
import type { Look } from './looks';
import PlayerText from './PlayerText';

interface TextCardProps {
    item: TextItem;
    look: Look;
}

interface SettingProps extends TextCardProps {
    sizeStyle: { fontSize: number; lineHeight: number };
    maxFontSizeMultiplier: number;
}

/** Over twice the body size. Past it, on a small phone with large text, single words would break. */
const LARGEST_TYPE = 36;

const TextCard: FC<TextCardProps> = ({ item, look }) => {
    const { width, height } = useWindowDimensions();
    const fontSize = Math.round(Math.max(20, Math.min(LARGEST_TYPE, width / 14, height / 22)));
    const sizeStyle = { fontSize, lineHeight: Math.round(fontSize * 1.28) };
    const Setting = settings[item.style];
    return <Setting item={item} look={look} sizeStyle={sizeStyle} maxFontSizeMultiplier={LARGEST_TYPE / fontSize} />;
};

const Inscription: FC<SettingProps> = ({ item, look, sizeStyle, maxFontSizeMultiplier }) => (
    <View style={styles.stoicContainer}>
        <PlayerText
            textAlign="center"
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={[sizeStyle, styles.serif, styles.words]}>
            {item.body}
        </PlayerText>
        <View style={[styles.rule, { backgroundColor: look.accent }]} />
        <PlayerText variant="label" textAlign="center" style={[styles.words, { color: look.accent }]}>
            {item.attribution}
        </PlayerText>
    </View>
);

const Sticker: FC<SettingProps> = ({ item, look, sizeStyle, maxFontSizeMultiplier }) => {
    const { t } = useTranslation('player');
    return (
        <View style={styles.memeContainer}>
            <View style={[StyleSheet.absoluteFill, styles.underlay, { backgroundColor: look.accent }]} />
            <View style={styles.memeCard}>
                <PlayerText variant="label" style={[styles.kicker, styles.faintInk]}>
                    {t('kicker.memes')}
                </PlayerText>
                <PlayerText maxFontSizeMultiplier={maxFontSizeMultiplier} style={[sizeStyle, styles.heavy, styles.ink]}>
                    {item.body}
                </PlayerText>
            </View>
        </View>
    );
};

const Prompt: FC<SettingProps> = ({ item, look, sizeStyle, maxFontSizeMultiplier }) => {
    const { t } = useTranslation('player');
    return (
        <View style={styles.ickContainer}>
            <PlayerText variant="label" style={[styles.kicker, { color: look.accent }]}>
                {t('kicker.ick')}
            </PlayerText>
            <PlayerText variant="strong" maxFontSizeMultiplier={maxFontSizeMultiplier} style={sizeStyle}>
                {item.body}
            </PlayerText>
        </View>
    );
};

const settings: Record<ContentStyle, FC<SettingProps>> = { stoic: Inscription, memes: Sticker, ick: Prompt };

const styles = StyleSheet.create({
    stoicContainer: { alignItems: 'center', gap: spacing.l, paddingHorizontal: spacing.s },
    memeContainer: { margin: spacing.s },
    ickContainer: { gap: spacing.s, paddingHorizontal: spacing.s },
    words: { alignSelf: 'stretch' },
    serif: { fontFamily: fonts.serif },
    heavy: { fontFamily: fonts.heavy, letterSpacing: -0.4 },
    kicker: { textTransform: 'uppercase', letterSpacing: 1.2 },
    rule: { width: 40, height: 1 },
    underlay: { borderRadius: borderRadii.l, transform: [{ rotate: '-3deg' }] },
    // The meme card uses the light palette in both themes.
    memeCard: {
        gap: spacing.s,
        padding: spacing.l,
        borderRadius: borderRadii.l,
        backgroundColor: dayPalette.card,
        borderColor: dayPalette.text,
        borderWidth: 2,
    },
    ink: { color: dayPalette.text },
    faintInk: { color: dayPalette.muted },
});

export default TextCard;

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dices from 'lucide-react-native/icons/dices';
import Droplets from 'lucide-react-native/icons/droplets';
import Landmark from 'lucide-react-native/icons/landmark';
import Sticker from 'lucide-react-native/icons/sticker';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STYLES, type Style } from '../core/records/vocabulary';
import Box from './Box';
import Card from './Card';
import Glyph from './Glyph';
import Grid from './Grid';
import Tappable from './Tappable';
import Text from './Text';

interface StylePickerProps {
    label: string;
    value: Style;
    onChange: (style: Style) => void;
}

const StylePicker: FC<StylePickerProps> = ({ label, value, onChange }) => (
    <Box role="radiogroup" aria-label={label}>
        <Grid>
            {STYLES.map(style => (
                <StyleOption key={style} name={style} chosen={style === value} onPress={() => onChange(style)} />
            ))}
        </Grid>
    </Box>
);

const StyleOption: FC<{ name: Style; chosen: boolean; onPress: () => void }> = ({ name, chosen, onPress }) => {
    const { t } = useTranslation('styles');
    return (
        <Tappable role="radio" aria-checked={chosen} onPress={onPress} style={styles.option}>
            <Card
                flexGrow={1}
                padding="s"
                gap="xs"
                borderColor={chosen ? 'blue' : 'border'}
                backgroundColor={chosen ? 'blueWash' : 'card'}>
                <Box flexDirection="row" justifyContent="space-between">
                    <Glyph shape={glyphs[name]} color={chosen ? 'blue' : 'muted'} size={24} />
                    {chosen && <Glyph shape={CircleCheck} color="blue" size={18} />}
                </Box>
                <Box>
                    <Text variant="strong">{t(`names.${name}`)}</Text>
                    <Text variant="caption">{t(`blurbs.${name}`)}</Text>
                </Box>
            </Card>
        </Tappable>
    );
};

const glyphs = { memes: Sticker, stoic: Landmark, ick: Droplets, surprise: Dices };

const styles = StyleSheet.create({
    option: { flexGrow: 1 },
});

export default StylePicker;

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Box from './Box';
import Card from './Card';
import GlyphButton from './GlyphButton';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

interface StepperProps {
    title: string;
    detail?: string;
    value: number;
    /** The value with its unit. */
    text: string;
    range: { min: number; max: number };
    step?: number;
    onChange: (value: number) => void;
}

const MIN_TITLE_WIDTH = 105;

const Stepper: FC<StepperProps> = ({ title, detail, value, text, range: { min, max }, step = 1, onChange }) => {
    const { t } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const [requestedValue, setRequestedValue] = useState<number | null>(null);
    useAnnouncement(value === requestedValue && text);

    const requestValue = (nextValue: number) => {
        setRequestedValue(nextValue);
        onChange(nextValue);
    };

    return (
        <Card flexDirection="row" flexWrap="wrap" alignItems="center" gap="s" paddingVertical="s" paddingRight="s">
            {/* No flexShrink: Yoga ignores the flexBasis of a row's only child that both grows and shrinks. */}
            <Box flexGrow={1} flexBasis={MIN_TITLE_WIDTH * fontScale} maxWidth="100%">
                <Text variant="strong">{title}</Text>
                {detail !== undefined && <Text variant="caption">{detail}</Text>}
            </Box>
            <Box flexDirection="row" alignItems="center" backgroundColor="raised" borderRadius="m">
                <GlyphButton
                    repeats
                    glyph={Minus}
                    label={t('less', { what: title })}
                    disabled={value <= min}
                    onPress={() => requestValue(Math.max(min, value - step))}
                />
                <Box minWidth={44} alignItems="center">
                    <Text variant="strong" aria-live="polite">
                        {text}
                    </Text>
                </Box>
                <GlyphButton
                    repeats
                    glyph={Plus}
                    label={t('more', { what: title })}
                    disabled={value >= max}
                    onPress={() => requestValue(Math.min(max, value + step))}
                />
            </Box>
        </Card>
    );
};

export default Stepper;

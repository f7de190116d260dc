import { useContext, useRef, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, type View } from 'react-native';
import { FocusedFieldContext } from '../context/FocusedFieldContext';
import { textLength } from '../core/records/vocabulary';
import { fonts, useAppTheme } from '../theme';
import Box from './Box';
import Problem from './Problem';
import Text from './Text';

interface FieldProps extends Omit<TextInputProps, 'style' | 'maxLength' | 'onFocus' | 'onBlur'> {
    label: string;
    value: string;
    error?: string | null;
    /** Shows a count, and an error past it. Text is never cut off, so a long paste can be trimmed by hand. */
    limit?: number;
}

const Field: FC<FieldProps> = ({ label, error, limit, ...input }) => {
    const { t } = useTranslation();
    const { colors, borderRadii, scheme } = useAppTheme();
    const setFocusedField = useContext(FocusedFieldContext);
    const containerRef = useRef<View>(null);
    const length = limit === undefined ? 0 : textLength(input.value);
    const problem = limit !== undefined && length > limit ? t('tooLong', { count: length - limit }) : error;
    const look = {
        color: colors.text,
        backgroundColor: colors.card,
        borderColor: problem ? colors.coral : colors.outline,
        borderRadius: borderRadii.m,
    };
    return (
        <Box ref={containerRef} gap="xs">
            <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="s">
                <Text variant="label">{label}</Text>
                {limit !== undefined && <Text variant="caption">{`${length}/${limit}`}</Text>}
            </Box>
            <TextInput
                aria-label={label}
                placeholderTextColor={colors.muted}
                keyboardAppearance={scheme}
                style={[styles.input, input.multiline && styles.tall, look]}
                onFocus={() => setFocusedField(containerRef.current)}
                onBlur={() => setFocusedField(null)}
                {...input}
            />
            <Problem text={problem} />
        </Box>
    );
};

const styles = StyleSheet.create({
    input: { minHeight: 48, padding: 12, borderWidth: 1, fontFamily: fonts.regular, fontSize: 17 },
    tall: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});

export default Field;

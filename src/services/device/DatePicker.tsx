import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { FC } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { MINUTE } from '../../core/days/units';
import type { DatePickerProps } from '../../types/views';

// Every UTC offset is a multiple of this interval, so an interval never spans midnight.
const QUARTER_HOUR = 15 * MINUTE;

/** Rounds the current time up, because each new `maximumDate` makes an open iOS picker reset its range. */
const getMaximumDate = (): Date => new Date((Math.floor(Date.now() / QUARTER_HOUR) + 1) * QUARTER_HOUR - 1);

/** iOS draws its own compact control. Android only has a dialog, which the value's text opens. */
const DatePicker: FC<DatePickerProps> = ({ mode, label, value, text, timeZone, scheme, textStyle, onChange }) => {
    const picker = {
        mode,
        value: new Date(value),
        maximumDate: mode === 'date' ? getMaximumDate() : undefined,
        minimumDate: mode === 'date' ? new Date(1971, 0) : undefined,
        timeZoneName: timeZone,
        onValueChange: (_event: unknown, picked: Date) => onChange(picked.getTime()),
    };
    return Platform.OS === 'ios' ? (
        <DateTimePicker
            {...picker}
            display="compact"
            themeVariant={scheme}
            accessibilityLabel={label}
            style={styles.compact}
        />
    ) : (
        <Pressable
            role="button"
            aria-label={`${label}: ${text}`}
            android_ripple={{ borderless: false }}
            onPress={() => DateTimePickerAndroid.open(picker)}
            style={styles.opener}>
            <Text style={textStyle}>{text}</Text>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    compact: { alignSelf: 'flex-start' },
    opener: { minHeight: 46, justifyContent: 'center' },
});

export default DatePicker;

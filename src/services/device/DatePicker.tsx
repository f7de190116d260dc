import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type FC } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import type { DatePickerProps } from '../../types/views';

/** iOS draws its own compact control. Android only has a dialog, which the value's text opens. */
const DatePicker: FC<DatePickerProps> = ({ mode, label, value, text, timeZone, scheme, textStyle, onChange }) => {
    // Constant across renders: each new maximumDate makes the iOS picker reset its range, even while it is open.
    const [maximumDate] = useState(() => new Date());
    const picker = {
        mode,
        value: new Date(value),
        maximumDate: mode === 'date' ? maximumDate : undefined,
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

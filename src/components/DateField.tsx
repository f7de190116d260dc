import type { FC } from 'react';
import { useServices } from '../context/ServicesContext';
import { fonts, useAppTheme } from '../theme';
import type { DatePickerProps } from '../types/views';
import { formatInstant } from '../utils/formatTime';
import Box from './Box';
import Card from './Card';
import Text from './Text';

type DateFieldProps = Pick<DatePickerProps, 'mode' | 'label' | 'value' | 'timeZone' | 'onChange'>;

const DateField: FC<DateFieldProps> = props => {
    const { DatePicker } = useServices().views;
    const { colors, scheme } = useAppTheme();
    return (
        <Box gap="xs" flexGrow={1} flexShrink={1}>
            <Text variant="label">{props.label}</Text>
            <Card borderColor="outline" padding="none" paddingHorizontal="s" minHeight={48} justifyContent="center">
                <DatePicker
                    {...props}
                    scheme={scheme}
                    text={formatInstant(props.value, props.timeZone, props.mode)}
                    textStyle={{ color: colors.text, ...face }}
                />
            </Card>
        </Box>
    );
};

const face = { fontFamily: fonts.regular, fontSize: 17 };

export default DateField;

import type { ChangeEvent, CSSProperties, FC } from 'react';
import { DAY } from '../../../src/core/days/units';
import { fromWallTime, toWallTime } from '../../../src/core/days/wallClock';
import type { DatePickerProps } from '../../../src/types/views';

const DatePicker: FC<DatePickerProps> = ({ mode, label, value, timeZone, scheme, textStyle, onChange }) => {
    const wallTime = toWallTime(value, timeZone);
    const iso = new Date(wallTime).toISOString();
    const otherPart = mode === 'date' ? wallTime % DAY : wallTime - (wallTime % DAY);

    // A half-typed year is not a date yet.
    const report = ({ target }: ChangeEvent<HTMLInputElement>) =>
        target.validity.valid && onChange(fromWallTime(target.valueAsNumber + otherPart, timeZone));

    return (
        <input
            type={mode}
            required
            min={mode === 'date' ? '1971-01-01' : undefined}
            aria-label={label}
            defaultValue={mode === 'date' ? iso.slice(0, 10) : iso.slice(11, 16)}
            onChange={report}
            style={{ ...bare, ...textStyle, colorScheme: scheme }}
        />
    );
};

const bare: CSSProperties = { minHeight: 46, border: 0, padding: 0, background: 'none' };

export default DatePicker;

// The phones' pickers speak in Dates on the device's clock; the app in plain
// wall-clock text.
import dayjs from 'dayjs';

import type { DateTimeInputProps } from './contract';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
// A day on which no zone changes its clocks, so that every time exists.
const PLAIN_DAY = '2020-06-10';

/** The props that the iOS control and the Android dialog have in common. */
export function pickerValues({
    mode,
    value,
    min,
    max,
    onChange,
}: DateTimeInputProps) {
    const shown = mode === 'date' ? `${value} 12:00` : `${PLAIN_DAY} ${value}`;
    return {
        mode,
        value: dayjs(shown).toDate(),
        minimumDate: min ? dayjs(min).toDate() : undefined,
        maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
        onValueChange: (_event: unknown, picked: Date) =>
            onChange(dayjs(picked).format(FORMATS[mode])),
    };
}

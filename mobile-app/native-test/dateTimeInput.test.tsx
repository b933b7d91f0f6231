import { expect, it, jest } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeInput } from '@/device/DateTimeInput';

const LOOK = {
    admitsTap: () => true,
    dark: false,
    textColour: 'black',
    fillColour: 'white',
    onFault() {},
};

/** Picks in the system's control, and returns what the control first showed. */
function pick(picked: Date): Date {
    const control = screen.getByLabelText('Start');
    const event = {
        nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 },
    };
    if (Platform.OS === 'ios') {
        fireEvent(control, 'change', event);
        return new Date(control.props.date);
    }
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    fireEvent.press(control);
    const dialog = open.mock.lastCall?.[0];
    dialog?.onValueChange?.(event, picked);
    return dialog?.value ?? new Date(NaN);
}

it('shows and returns a date on the wall', () => {
    const onChange = jest.fn();
    render(
        <DateTimeInput
            {...LOOK}
            label="Start"
            mode="date"
            value="2026-09-28"
            onChange={onChange}
        />
    );
    expect(pick(new Date(2026, 9, 4, 23, 30)).toDateString()).toBe(
        'Mon Sep 28 2026'
    );
    expect(onChange.mock.calls).toEqual([['2026-10-04']]);
});

it('shows and returns a time on the wall', () => {
    const onChange = jest.fn();
    render(
        <DateTimeInput
            {...LOOK}
            label="Start"
            mode="time"
            value="15:00"
            onChange={onChange}
        />
    );
    expect(pick(new Date(2020, 5, 10, 0, 5)).toTimeString()).toMatch(/^15:00/);
    expect(onChange.mock.calls).toEqual([['00:05']]);
});

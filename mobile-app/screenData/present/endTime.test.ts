import { instantAt, MINUTE_MS } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { earlierEnd, forgottenEnd } from './endTime';

const ZONE = 'Australia/Sydney';

function span(date: string, time: string, minutes: number) {
    const startedAt = instantAt(date, time, ZONE) + 40_000;
    return { startedAt, endedAt: startedAt + minutes * MINUTE_MS, pauses: [] };
}

test('the minutes are those between the two times that she sees', () => {
    expect(
        earlierEnd(span('2027-01-05', '16:00', 180), '16:42', ZONE)
    ).toMatchObject({ minutes: 42 });
});

test('a time after midnight means the next day', () => {
    expect(
        earlierEnd(span('2027-01-05', '23:30', 120), '00:15', ZONE)
    ).toMatchObject({ minutes: 45 });
});

test('the night that clocks go forward loses its hour', () => {
    expect(
        earlierEnd(span('2027-10-03', '01:30', 120), '03:15', ZONE)
    ).toMatchObject({ minutes: 45 });
});

test('a session cannot be made longer, or end before it began', () => {
    const hour = span('2027-01-05', '16:00', 60);
    expect(earlierEnd(hour, '17:00', ZONE)).toMatchObject({
        endedAt: hour.endedAt,
    });
    for (const time of ['17:01', '15:59']) {
        expect(earlierEnd(hour, time, ZONE).problem).toBe(
            'Choose a time between 16:00 and 17:00.'
        );
    }
});

test('a forgotten timer gives 1 to 600 minutes', () => {
    const overnight = span('2027-01-05', '14:00', 20 * 60);
    expect(forgottenEnd(overnight, '00:00', ZONE)).toMatchObject({
        minutes: 600,
    });
    for (const time of ['14:00', '00:01']) {
        expect(forgottenEnd(overnight, time, ZONE).problem).toMatch(/1 to 600/);
    }
});

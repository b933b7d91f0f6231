import { instantAt, MINUTE_MS } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { earlierEnd, forgottenEnd, withBreak } from './endTime';

const ZONE = 'Australia/Sydney';

function span(date: string, time: string, minutes: number) {
    const startedAt = instantAt(date, time, ZONE) + 40_000;
    return { startedAt, endedAt: startedAt + minutes * MINUTE_MS, pauses: [] };
}

test('the minutes are those between the two times that the user sees', () => {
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

test('"I stopped earlier" must leave a minute', () => {
    const hour = span('2027-01-05', '16:00', 60);
    expect(earlierEnd(hour, '16:00', ZONE).problem).toMatch(
        /less than a minute/
    );
    expect(earlierEnd(hour, '16:01', ZONE)).toMatchObject({ minutes: 1 });
});

test('a break comes out of the middle, and a useless one says why', () => {
    const hour = span('2027-01-05', '23:30', 60);
    const outcome = (from: string, to: string) =>
        withBreak(hour, { from, to }, ZONE);
    expect(outcome('23:50', '00:15')).toMatchObject({ minutes: 35 });
    expect(outcome('00:15', '23:50').problem).toMatch(/must end after/);
    expect(outcome('23:00', '23:40').problem).toMatch(
        /between 23:30 and 00:30/
    );
    expect(outcome('23:30', '00:30').problem).toMatch(/less than a minute/);
});

import { instantAt, MINUTE_MS } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { earlierEnd, forgottenEnd, proposedEnd } from './endTime';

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

test('a forgotten timer’s proposed end is never before the user’s last tap', () => {
    const evening = span('2027-01-05', '16:00', 365);
    const after = (minutes: number) => evening.startedAt + minutes * MINUTE_MS;
    const resumedAt = (minutes: number) =>
        proposedEnd({
            ...evening,
            pauses: [{ from: after(minutes - 20), to: after(minutes) }],
        });
    expect(proposedEnd(evening)).toBe(after(60));
    expect(resumedAt(200)).toBe(after(260));
    expect(resumedAt(350)).toBe(evening.endedAt);
});

import { HOUR_MS } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { dayTitle, ordinal, timeLeft } from './wording';

test('ranks', () => {
    expect([1, 2, 3, 4, 11, 12, 21, 113, 4000].map(ordinal)).toEqual([
        '1st',
        '2nd',
        '3rd',
        '4th',
        '11th',
        '12th',
        '21st',
        '113th',
        '4,000th',
    ]);
});

test('days are named from today, with the year only when it differs', () => {
    const dates = ['2027-01-06', '2027-01-05', '2027-01-04', '2026-12-31'];
    expect(dates.map((date) => dayTitle(date, '2027-01-06'))).toEqual([
        'Today',
        'Yesterday',
        'Monday 4 January',
        'Thu 31 December 2026',
    ]);
});

test('the time to Monday never reads zero while there is some', () => {
    expect(
        [1, 1.5 * HOUR_MS, 24 * HOUR_MS, 79.9 * HOUR_MS].map(timeLeft)
    ).toEqual(['1 min', '1 h 30 min', '1 day', '3 days 7 h']);
});

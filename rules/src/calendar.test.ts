import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyInstant, anyZone, at, SEEDED, SYDNEY } from '../test/sydney';
import {
    addDays,
    canChangeZone,
    datesOfWeek,
    instantAt,
    isTimeZone,
    localDate,
    localTime,
    mondayOfWeekKey,
    monthAround,
    shiftWeekKey,
    weekEndsAt,
    weekKeyAt,
    weekKeyOf,
} from './calendar';
import { DAY_MS, HOUR_MS } from './duration';

/** ISO 8601's own definition: a week belongs to the year of its Thursday. */
function isoWeek(date: string): string {
    const day = Date.parse(date);
    const thursday = new Date(
        day + (3 - ((new Date(day).getUTCDay() + 6) % 7)) * DAY_MS
    );
    const year = thursday.getUTCFullYear();
    const week =
        Math.floor((+thursday - Date.UTC(year, 0, 1)) / (7 * DAY_MS)) + 1;
    return `${year}-W${String(week).padStart(2, '0')}`;
}

test('week keys are ISO weeks on every day for twelve years', () => {
    for (let date = '2024-01-01'; date < '2036'; date = addDays(date, 1)) {
        expect(weekKeyOf(date)).toBe(isoWeek(date));
        expect(mondayOfWeekKey(weekKeyOf(date))).toBe(datesOfWeek(date)[0]);
    }
});

test('the last days of 2026 and first of 2027 share a week', () => {
    expect(weekKeyOf('2026-12-31')).toBe('2026-W53');
    expect(weekKeyOf('2027-01-03')).toBe('2026-W53');
    expect(shiftWeekKey('2026-W53', 1)).toBe('2027-W01');
});

test('the week in which clocks go back has 169 hours, seven days and one reset', () => {
    const start = at('2027-03-29 00:00');
    const end = weekEndsAt('2027-03-29', SYDNEY);
    expect((end - start) / HOUR_MS).toBe(169);
    expect(datesOfWeek('2027-04-04')).toHaveLength(7);
    const keys = Array.from({ length: 200 }, (_, hour) =>
        weekKeyAt(start + hour * HOUR_MS, SYDNEY)
    );
    expect(keys.lastIndexOf('2027-W13')).toBe(168);
    expect([...new Set(keys)]).toEqual(['2027-W13', '2027-W14']);
});

test('a wall time from before daylight saving reads the same', () => {
    const instant = instantAt('2027-09-28', '15:00', SYDNEY);
    expect(new Date(instant).toISOString()).toBe('2027-09-28T05:00:00.000Z');
    expect(localTime(instant, SYDNEY)).toBe('15:00');
});

test.each([
    ['2027-04-04', '02:30', SYDNEY, '+11:00'],
    ['2027-04-04', '03:00', SYDNEY, '+10:00'],
    ['2027-10-03', '02:30', SYDNEY, '+10:00'],
    ['2027-10-03', '03:00', SYDNEY, '+11:00'],
    ['2027-10-03', '02:30', 'Australia/Lord_Howe', '+11:00'],
    ['2027-11-07', '01:30', 'America/New_York', '-04:00'],
])('as the clocks change, %s %s in %s is at %s', (date, time, zone, offset) => {
    expect(instantAt(date, time, zone)).toBe(
        Date.parse(`${date}T${time}${offset}`)
    );
});

test('midnight and noon read as on a 24-hour clock', () => {
    for (const time of ['00:05', '11:59', '12:00', '23:59']) {
        expect(localTime(at(`2027-01-05 ${time}`), SYDNEY)).toBe(time);
    }
});

test('in any zone, the week turns at exactly one instant', () => {
    fc.assert(
        fc.property(anyInstant, anyZone, (instant, zone) => {
            const key = weekKeyAt(instant, zone);
            const end = weekEndsAt(localDate(instant, zone), zone);
            expect(end).toBeGreaterThan(instant);
            expect(weekKeyAt(end - 1, zone)).toBe(key);
            expect(weekKeyAt(end, zone)).toBe(shiftWeekKey(key, 1));
        }),
        SEEDED
    );
});

test('in any zone, a wall time leads back to an instant that shows it', () => {
    fc.assert(
        fc.property(anyInstant, anyZone, (instant, zone) => {
            const wall = [
                localDate(instant, zone),
                localTime(instant, zone),
            ] as const;
            const back = instantAt(...wall, zone);
            expect([localDate(back, zone), localTime(back, zone)]).toEqual(
                wall
            );
        }),
        SEEDED
    );
});

test('a zone change waits while the two zones are in different weeks', () => {
    const perth = 'Australia/Perth';
    expect(canChangeZone(SYDNEY, perth, at('2027-01-11 01:00'))).toBe(false);
    expect(canChangeZone(SYDNEY, perth, at('2027-01-11 03:00'))).toBe(true);
});

test('months and zones', () => {
    expect(monthAround('2028-02-10')).toEqual({
        from: '2028-02-01',
        to: '2028-02-29',
    });
    expect([SYDNEY, 'Mars/Olympus', ''].map(isTimeZone)).toEqual([
        true,
        false,
        false,
    ]);
});

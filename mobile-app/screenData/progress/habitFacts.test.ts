import { expect, test } from 'vitest';

import { habitOf } from './habitFacts';

test('weeks run from Monday across a new year, and a day counts once', () => {
    const studied = Object.entries({
        '2026-10-25': [500],
        '2026-10-26': [10],
        '2026-12-16': [20],
        '2026-12-17': [30],
        '2026-12-31': [40],
        '2027-01-03': [5, 6],
        '2027-01-12': [0],
        '2027-01-13': [70],
    }).flatMap(([localDate, lengths]) =>
        lengths.map((minutes) => ({ localDate, minutes }))
    );
    const { weeks, daysStudied } = habitOf(studied, '2027-01-13');
    expect(weeks[0]!.monday).toBe('2026-10-26');
    expect(weeks.map(({ minutes }) => minutes)).toEqual([
        10, 0, 0, 0, 0, 0, 0, 50, 0, 51, 0, 70,
    ]);
    expect(daysStudied).toBe(4);
});

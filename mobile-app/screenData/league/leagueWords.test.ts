import { expect, test } from 'vitest';

import { raceWords, rankChangeWords, weekDates } from './leagueWords';

const RIVALS = [
    { nickname: 'Wattle', points: 20 },
    { nickname: 'Banksia', points: 12 },
];

test.each([
    [60, '18 min to pass Banksia'],
    [72, '54 min to pass Wattle'],
    [122, 'Level with Wattle: 4 min to lead'],
    [190, 'About 1 h 6 min ahead of Wattle'],
])('%i minutes: %s', (minutes, text) => {
    expect(raceWords(minutes, RIVALS)?.text).toBe(text);
});

test.each([
    [5, 20, [20, 12, 8], 'Up 3 places to 1st'],
    [5, 9, [20, 12, 8], 'Up 1 place to 3rd'],
    [5, 7, [20, 12, 8], null],
    [null, 9, [20, 12, 8], 'Into your division at 3rd of 4'],
    [null, 9, [], null],
])('from %s points to %i among %j: %s', (before, after, rivals, text) => {
    expect(rankChangeWords(before, after, rivals)).toBe(text);
});

test('a week is named by its dates', () => {
    expect(
        ['2027-W01', '2026-W53', '2026-W52'].map((week) =>
            weekDates(week, '2027-01-12')
        )
    ).toEqual(['4 to 10 Jan', '28 Dec to 3 Jan', '21 to 27 Dec 2026']);
});

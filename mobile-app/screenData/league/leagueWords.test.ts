import { expect, test } from 'vitest';

import type { WeekResult } from '@/viewModels';

import {
    climbWords,
    closingWords,
    raceWords,
    rankChangeWords,
    resultHeadline,
    resultPlace,
    weekDates,
} from './leagueWords';

const RIVALS = [
    { nickname: 'Wattle', points: 20 },
    { nickname: 'Banksia', points: 12 },
];

test.each([
    [60, '18 min to pass Banksia'],
    [72, '54 min to pass Wattle'],
    [122, 'Level with Wattle: 5 min to lead'],
    [190, 'About 1 h 6 min ahead of Wattle'],
])('%i minutes: %s', (minutes, text) => {
    expect(raceWords({ minutes, isTiming: false }, RIVALS)?.text).toBe(text);
});

test('no target is under the 5 minutes that count, unless a timer is running', () => {
    expect(climbWords({ minutes: 178, isTiming: false })).toBe(
        '5 min to Silver'
    );
    expect(climbWords({ minutes: 178, isTiming: true })).toBe(
        '2 min to Silver'
    );
    expect(raceWords({ minutes: 122, isTiming: true }, RIVALS)?.text).toBe(
        'Level with Wattle: 4 min to lead'
    );
});

test.each([
    [20, 45, '26 min to beat your last week'],
    [20, 600, undefined],
    [20, undefined, undefined],
    [300, 200, '1 h 12 min to pass Wattle'],
    [330, 340, '42 min to pass Wattle'],
])(
    'at %i minutes, after a week of %s, a rival on 61 points gives way to: %s',
    (minutes, lastWeekMinutes, text) => {
        const rivals = [{ nickname: 'Wattle', points: 61 }];
        expect(
            raceWords({ minutes, lastWeekMinutes, isTiming: false }, rivals)
                ?.text
        ).toBe(text);
    }
);

const WON: WeekResult = {
    weekKey: '2027-W01',
    points: 56,
    minutes: 340,
    tier: 'Silver',
    rank: 1,
    size: 5,
    final: true,
    closesAt: '2027-01-11T04:00:00.000Z',

    hidden: false,
    offBoards: null,
    personalBest: false,
};

test.each<[Partial<WeekResult>, string, string]>([
    [{}, 'You won in Silver', '1st of 5'],
    [{ final: false }, 'Silver so far', '1st of 5 so far'],
    [{ points: 0, tier: 'Bronze' }, 'You finished in Bronze', 'No place'],
    [{ offBoards: 'long_day' }, 'You finished in Silver', 'Off the boards'],
])('a first place with %j reads %s', (changes, headline, place) => {
    const result = { ...WON, ...changes };
    expect([resultHeadline(result), resultPlace(result)]).toEqual([
        headline,
        place,
    ]);
});

test('a result says when it will be final, in the user’s zone', () => {
    expect(closingWords({ ...WON, final: false }, 'Australia/Sydney')).toBe(
        'Final on Monday at 15:00'
    );
    expect(closingWords(WON, 'Australia/Sydney')).toBeNull();
});

test('nobody wears a crown on no points', () => {
    const rivals = [{ nickname: 'Wattle', points: 0 }];
    expect(raceWords({ minutes: 5, isTiming: false }, rivals)?.leading).toBe(
        false
    );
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

import { expect, test } from 'vitest';

import type { PracticePaper } from '@/api/types';

import { lastOutOf, trendsOf } from './practiceLog';

const sat = (paper: string | null, score: number | null, outOf: number) =>
    ({
        subjectId: 'methods',
        paper,
        mark: score === null ? null : { score, outOf },
    }) as PracticePaper;

const BOTH = ['Exam 1', 'Exam 2'];
const NEWEST_FIRST = [
    sat('Exam 2', 54, 80),
    sat('Exam 1', 33, 40),
    sat('Exam 1', null, 40),
    sat('Exam 2', 49, 80),
    sat('Exam 1', 30, 40),
    sat('Exam 2', 42, 80),
    sat('Exam 1', 29, 40),
];

test('each kind of paper has its own series, oldest first', () => {
    expect(trendsOf(NEWEST_FIRST, BOTH)).toEqual([
        { title: 'Exam 1', count: 3, percents: [73, 75, 83] },
        { title: 'Exam 2', count: 3, percents: [53, 61, 68] },
    ]);
});

test('marks of no kind are told apart by their totals, unless the subject has one paper', () => {
    const unnamed = NEWEST_FIRST.map((one) => ({ ...one, paper: null }));
    expect(trendsOf(unnamed, BOTH).map(({ title }) => title)).toEqual([
        'Out of 40',
        'Out of 80',
    ]);
    expect(
        trendsOf([sat('Written exam', 9, 10), ...unnamed], ['Written exam'])
    ).toMatchObject([{ count: 7 }]);
});

test('"Out of" is remembered for that paper of that subject', () => {
    expect(lastOutOf(NEWEST_FIRST, 'methods', 'Exam 1')).toBe(40);
    expect(lastOutOf(NEWEST_FIRST, 'specialist', 'Exam 1')).toBeUndefined();
});

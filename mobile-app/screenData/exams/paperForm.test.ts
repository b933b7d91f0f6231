import { expect, test } from 'vitest';

import { readDraft, readMark } from './paperForm';

const DRAFT = {
    name: ' Trial ',
    date: '2026-08-03',
    startTime: null,
    reading: '',
    working: '90 min',
};

test('a paper’s lengths are optional, and a wrong one is named', () => {
    expect(readDraft(DRAFT)).toMatchObject({
        name: 'Trial',
        readingMin: null,
        workingMin: 90,
    });
    expect(() => readDraft({ ...DRAFT, working: '3 hours' })).toThrow(
        /working time in whole minutes/
    );
    expect(() => readDraft({ ...DRAFT, name: '' })).toThrow(/name/);
});

test.each([
    [' 78 ', '100', 78, 100],
    ['78,5', ' 80', 78.5, 80],
    ['33/40', '100', 33, 40],
    ['33 out of 40', '', 33, 40],
    ['７８%', '80', 78, 100],
])('the mark %j of %j is %d out of %d', (score, outOf, ...expected) => {
    expect(Object.values(readMark(score, outOf))).toEqual(expected);
});

test.each([
    ['B+', '100', /as a number/],
    ['101', '100', /from 0 to 100/],
    ['5', '', /out of a whole number/],
])('the mark %j of %j says why not', (score, outOf, reason) => {
    expect(() => readMark(score, outOf)).toThrow(reason);
});

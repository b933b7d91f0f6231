import { expect, test } from 'vitest';

import type { PaperDraft } from '@/components/exams/PaperSheet';

import { readDraft } from './paperForm';
import { readMark } from './typedMark';

const TODAY = '2026-08-03';
const DRAFT: PaperDraft = {
    kind: 'trial',
    sat: true,
    mark: { score: '', outOf: '100' },
    name: ' Trial ',
    date: '2026-08-03',
    startTime: null,
    reading: '',
    working: '90 min',
};

test('a paper’s lengths are optional, and a wrong one is named', () => {
    expect(readDraft(DRAFT, TODAY)).toMatchObject({
        name: 'Trial',
        readingMin: null,
        workingMin: 90,
        mark: null,
        sat: true,
    });
    expect(() => readDraft({ ...DRAFT, working: '3 hours' }, TODAY)).toThrow(
        /working time in whole minutes/
    );
    expect(() => readDraft({ ...DRAFT, name: '' }, TODAY)).toThrow(/name/);
});

test('a paper that is moved to a later day is no longer sat', () => {
    expect(readDraft({ ...DRAFT, date: '2026-08-04' }, TODAY).sat).toBe(false);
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

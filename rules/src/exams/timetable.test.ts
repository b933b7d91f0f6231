import fc from 'fast-check';
import { expect, test } from 'vitest';

import { at, SEEDED, SYDNEY } from '../../test/sydney';
import { addDays, localDate, localTime } from '../calendar';
import type { ExamKind } from './kinds';
import { markProblem } from './marks';
import {
    examEndsAt,
    examEveAt,
    type ExamSitting,
    examStartsAt,
    finalThatEndsYear,
    splitExams,
    suggestNext,
} from './timetable';

const paper = (
    subjectId: string,
    date: string,
    startTime: string | null = null,
    readingMin: number | null = null,
    workingMin: number | null = null
): ExamSitting => ({ subjectId, date, startTime, readingMin, workingMin });

const ENGLISH_1 = paper('english', '2026-10-13', '09:50', 10, 90);
const ENGLISH_2 = paper('english', '2026-10-14', '09:25', 5, 120);
const HISTORY = paper('history', '2026-10-16', '09:25', 5, 180);
const CHEMISTRY = paper('chemistry', '2026-10-30', '09:25', 5, 180);
const HSC = [CHEMISTRY, ENGLISH_2, HISTORY, ENGLISH_1];

const suggested = (now: string, minutes: Record<string, number>, exams = HSC) =>
    suggestNext(exams, new Map(Object.entries(minutes)), at(now), SYDNEY)?.exam;

test.each([
    [ENGLISH_1, '11:30'],
    [paper('art', '2026-10-13', '09:00'), '12:00'],
    [paper('art', '2026-10-13'), '18:00'],
])('%j is done at %s', (exam, time) => {
    expect(examEndsAt(exam, SYDNEY)).toBe(at(`2026-10-13 ${time}`));
});

test('in the evening, tomorrow’s trial comes before today’s test with no time', () => {
    const exams = [
        paper('chemistry', '2026-10-13'),
        paper('physics', '2026-10-14', '09:00'),
    ];
    expect(suggested('2026-10-13 07:00', {}, exams)).toBe(exams[0]);
    expect(suggested('2026-10-13 16:00', {}, exams)).toBe(exams[1]);
    expect(suggested('2026-10-13 19:00', {}, exams)).toBe(exams[1]);
});

test('a paper that the user has marked as sat is done at once', () => {
    const sat = { ...ENGLISH_1, sat: true };
    expect(splitExams([sat], at('2026-10-13 07:00'), SYDNEY).done).toEqual([
        sat,
    ]);
});

test('on any day, a reminder comes at 18:00 the day before, and ahead of the paper', () => {
    const zones = fc.constantFrom(
        SYDNEY,
        'Australia/Perth',
        'Australia/Lord_Howe'
    );
    fc.assert(
        fc.property(fc.nat(730), zones, (days, zone) => {
            const exam = paper('art', addDays('2026-01-02', days), '00:00');
            const eve = examEveAt(exam, zone);
            expect([localDate(eve, zone), localTime(eve, zone)]).toEqual([
                addDays('2026-01-01', days),
                '18:00',
            ]);
            expect(eve).toBeLessThan(examStartsAt(exam, zone));
        }),
        SEEDED
    );
});

test.each([
    ['2026-10-13 11:29', ENGLISH_1],
    ['2026-10-13 11:30', ENGLISH_2],
    ['2026-10-14 12:00', HISTORY],
    ['2026-10-30 12:30', undefined],
])('at %s the next paper follows the clock', (now, next) => {
    expect(splitExams(HSC, at(now), SYDNEY).ahead[0]).toBe(next);
});

test('only the last final ends the year', () => {
    const sac = { date: '2027-02-20', kind: 'assessment' as ExamKind };
    const trial = { date: '2027-09-20', kind: 'trial' as ExamKind };
    const final = { date: '2027-11-03', kind: 'final' as ExamKind };
    const ending = (
        done: (typeof sac)[],
        ahead: (typeof sac)[] = [],
        today = '2027-12-31'
    ) => finalThatEndsYear({ done, ahead }, today);
    expect(ending([sac])).toBeUndefined();
    expect(ending([sac, trial])).toBeUndefined();
    expect(ending([sac, final], [final])).toBeUndefined();
    expect(ending([sac, trial, final])).toBe(final);
    expect(ending([final, { ...sac, date: '2027-11-05' }])).toBe(final);
    expect(ending([final, { ...sac, date: '2027-12-01' }])).toBeUndefined();
    expect(ending([final], [], '2028-01-01')).toBeUndefined();
});

test('last week’s hours still count on Monday', () => {
    const exams = [ENGLISH_1, paper('chemistry', '2026-10-16')];
    expect(
        suggested('2026-10-05 09:00', { english: 360, chemistry: 20 }, exams)
    ).toBe(exams[1]);
});

test('tomorrow’s paper comes first, and one under way does not', () => {
    expect(suggested('2026-10-12 18:00', { english: 900 })).toBe(ENGLISH_1);
    expect(suggested('2026-10-16 10:00', {})).toBe(CHEMISTRY);
    expect(suggested('2026-10-31 10:00', {})).toBeUndefined();
});

test('studying another subject, or bringing its own paper nearer, never unseats the suggestion', () => {
    const subjects = fc.array(
        fc.tuple(fc.integer({ min: 3, max: 60 }), fc.nat(2000)),
        { minLength: 2, maxLength: 7 }
    );
    fc.assert(
        fc.property(
            subjects,
            fc.integer({ min: 1, max: 600 }),
            (list, extra) => {
                const exams = list.map(([days], index) =>
                    paper(`s${index}`, addDays('2026-09-01', days))
                );
                const minutes = Object.fromEntries(
                    list.map(([, recent], index) => [`s${index}`, recent])
                );
                const first = suggested('2026-09-01 12:00', minutes, exams)!;
                const other = exams.find((exam) => exam !== first)!;
                minutes[other.subjectId]! += extra;
                first.date = addDays(first.date, -1);
                expect(suggested('2026-09-01 12:00', minutes, exams)).toBe(
                    first
                );
            }
        ),
        SEEDED
    );
});

test('a mark lies within its total', () => {
    expect(markProblem({ score: 78.5, outOf: 100 })).toBeNull();
    expect(markProblem({ score: 101, outOf: 100 })).toMatch(/0 to 100/);
    expect(markProblem({ score: 0, outOf: 0 })).toMatch(/out of/);
});

import { addDays, type DateRange, weekKeyOf } from '@study-timer-friends/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { studiedDays } from '@/api/resources/progress/studiedDays';
import { totalMinutes } from '@/api/resources/sessions/known';

import { yearFacts } from './yearFacts';

const studied = fc.record({
    subjectId: fc.constantFrom('art', 'law', 'maths'),
    localDate: fc.nat(364).map((days) => addDays('2027-01-01', days)),
    minutes: fc.integer({ min: 1, max: 300 }),
});

test('a year’s subjects add up to it, and its best week is the best ISO week', () => {
    fc.assert(
        fc.property(
            fc.array(studied, { minLength: 1, maxLength: 60 }),
            (all) => {
                const { minutes, days, subjects, bestWeek } = yearFacts(
                    all,
                    () => undefined
                );
                const weekTotal = (date: string) =>
                    totalMinutes(
                        all.filter(
                            (one) =>
                                weekKeyOf(one.localDate) === weekKeyOf(date)
                        )
                    );
                expect([minutes, totalMinutes(subjects)]).toEqual([
                    totalMinutes(all),
                    totalMinutes(all),
                ]);
                expect(days).toBe(
                    new Set(all.map((one) => one.localDate)).size
                );
                expect(bestWeek!.minutes).toBe(
                    Math.max(...all.map((one) => weekTotal(one.localDate)))
                );
                expect(weekTotal(bestWeek!.monday)).toBe(bestWeek!.minutes);
            }
        ),
        { seed: 1, numRuns: 50 }
    );
});

test('the device’s own days replace the server’s, and unsent study counts on any day', () => {
    const art = (id: string, localDate: string, minutes: number) => ({
        id,
        subjectId: 'art',
        localDate,
        minutes,
    });
    const saved = {
        art: { '2027-03-01': 60, '2027-09-20': 30, '2027-09-21': 99 },
    };
    const sessions = [
        art('saved', '2027-09-20', 30),
        art('new', '2027-09-20', 20),
        art('neighbour', '2027-03-01', 60),
        art('old', '2027-03-01', 5),
    ];
    const total = (whole: DateRange | null) =>
        totalMinutes(
            studiedDays(saved, {
                sessions,
                whole,
                unsentIds: new Set(['new', 'old']),
            })
        );
    // The session of the 21st has been deleted on this device.
    expect(total({ from: '2027-09-06', to: '2027-09-26' })).toBe(115);
    expect(total(null)).toBe(214);
});

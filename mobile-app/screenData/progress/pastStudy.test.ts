import { MINUTE_MS } from '@study-timer-friends/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { KnownSession } from '@/api/resources/sessions/known';

import { at, SYDNEY } from '../../../testing/clock';
import { clashText, proposedStart, readEntry } from './pastStudy';

const DATE = '2027-01-05';
const on = (time: string) => at(`${DATE} ${time}`);

const timed = (startedAt: number, minutes: number) =>
    ({
        id: String(startedAt),
        source: 'timed',
        subjectName: 'Chemistry',
        startedAt,
        endedAt: startedAt + minutes * MINUTE_MS,
        pauses: [],
    }) as unknown as KnownSession;

const propose = (minutes: string, busy: KnownSession[], now: number) =>
    proposedStart({ date: DATE, minutes }, busy, SYDNEY, now);

test('the proposed start is the latest free one, for the length typed', () => {
    const busy = [timed(on('16:00'), 30)];
    expect(propose('', busy, on('16:43'))).toBe('15:00');
    expect(propose('10', busy, on('16:43'))).toBe('16:33');
    expect(propose('', [], at('2027-01-06 00:10'))).toBe('23:10');
    expect(propose('', busy, at('2027-01-08 09:00'))).toBe('17:00');
});

test('a proposed start never clashes while the morning is free', () => {
    const sessions = fc.array(
        fc.tuple(
            fc.integer({ min: on('09:00'), max: on('20:00') }),
            fc.nat(120)
        ),
        { maxLength: 8 }
    );
    fc.assert(
        fc.property(
            sessions,
            fc.integer({ min: 1, max: 300 }),
            (list, length) => {
                const busy = list.map((one) => timed(...one));
                const minutes = String(length);
                const time = propose(minutes, busy, on('22:00'));
                const { span } = readEntry(
                    { date: DATE, time, minutes },
                    SYDNEY,
                    on('22:00')
                );
                expect(clashText(span!, busy, SYDNEY)).toBeNull();
            }
        ),
        { seed: 2027, numRuns: 200 }
    );
});

test('a clash is named, with what the entry would still add', () => {
    const busy = [timed(on('16:00'), 30)];
    expect(clashText(timed(on('15:43'), 60), busy, SYDNEY)).toBe(
        'This overlaps Chemistry, 16:00–16:30. Time counts once, so it adds 30 min to your totals.'
    );
    expect(clashText(timed(on('16:10'), 10), busy, SYDNEY)).toMatch(
        /adds nothing/
    );
});

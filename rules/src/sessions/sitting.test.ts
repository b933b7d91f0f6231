import fc from 'fast-check';
import { expect, test } from 'vitest';

import { at, SYDNEY } from '../../test/sydney';
import { HOUR_MS, MINUTE_MS } from '../duration';
import { scoreWeek } from '../league/scoring';
import { mergeNotes } from './notes';
import { judgeSession } from './session';
import { standingsInSitting } from './sitting';

/** One stretch from `start`, cut into sessions of those lengths. */
function split(start: string, lengthsMs: number[]) {
    const sitting = { id: '0', startedAt: at(start) };
    let endedAt = sitting.startedAt;
    const arrivedAt = lengthsMs.reduce((sum, ms) => sum + ms, endedAt);
    const parts = lengthsMs.map((ms, index) => {
        const span = {
            startedAt: endedAt,
            endedAt: (endedAt += ms),
            pauses: [],
        };
        const judged = judgeSession(
            { ...span, sitting, source: 'timed' },
            arrivedAt,
            SYDNEY
        );
        return {
            ...judged,
            id: String(index),
            subjectId: 'any',
            sitting,
            timezone: SYDNEY,
            arrivedAt,
        };
    });
    const standings = standingsInSitting(parts);
    return parts.map((part) => {
        const standing = standings.get(part.id)!;
        return {
            ...part,
            ...standing,
            counted: standing.uncountedReason === null,
        };
    });
}

test('sessions that begin in a sitting’s first six hours score as it would whole', () => {
    const earlier = fc.array(fc.nat(70 * MINUTE_MS), { maxLength: 5 });
    const starts = fc.constantFrom('2027-01-05 16:00', '2027-01-10 22:30');
    fc.assert(
        fc.property(
            starts,
            earlier,
            fc.nat(5 * HOUR_MS),
            (start, lengths, lastMs) => {
                const parts = split(start, [...lengths, lastMs]);
                const whole = split(start, [
                    lengths.reduce((sum, ms) => sum + ms, lastMs),
                ]);
                expect(scoreWeek(parts, '2027-W01').minutes).toBe(
                    scoreWeek(whole, '2027-W01').minutes
                );
                expect(
                    parts.reduce((sum, part) => sum + part.durationMin, 0)
                ).toBe(whole[0]!.durationMin);
            }
        ),
        { seed: 2027, numRuns: 300 }
    );
});

test('one that begins later has its own day, week and cap', () => {
    const parts = split('2027-01-10 19:00', [6 * HOUR_MS, 2 * HOUR_MS]);
    expect(parts.map(({ localDate }) => localDate)).toEqual([
        '2027-01-10',
        '2027-01-11',
    ]);
    expect(scoreWeek(parts, '2027-W01').minutes).toBe(360);
    expect(scoreWeek(parts, '2027-W02').minutes).toBe(120);
});

test.each([
    ['Old', 'Old', 'New', 'New'],
    ['Theirs', '', 'Mine', 'Theirs\n\nMine'],
    ['Theirs\n\nMine', '', 'Mine', 'Theirs\n\nMine'],
    ['Theirs\n\nMine', 'Mine', 'Mine too', 'Theirs\n\nMine too'],
    ['Theirs', 'Old', '', 'Theirs'],
    ['', 'Old', 'Mine', 'Mine'],
])(
    'a note of %j, edited from %j to %j, becomes %j',
    (stored, previous, edited, merged) => {
        expect(mergeNotes(stored, previous, edited)).toBe(merged);
    }
);

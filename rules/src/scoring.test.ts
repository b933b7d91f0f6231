import fc from 'fast-check';
import { expect, test } from 'vitest';

import { at, lasting, SEEDED } from '../test/sydney';
import { MINUTE_MS } from './duration';
import { withRanks } from './ranks';
import { type ScoredSpan, scoreWeek } from './scoring';
import type { Span } from './span';
import { climbFrom, tierFor } from './tiers';

const WEEK = '2027-W01';

const counted = (spans: Span[]): ScoredSpan[] =>
    spans.map((span, index) => ({
        ...span,
        id: `s${index}`,
        subjectId: `subject ${index % 2}`,
        weekKey: WEEK,
        counted: true,
    }));

test('case 5: spare minutes carry, so three tens earn +1, +2, +2', () => {
    const spans = ['16:00', '17:00', '18:00'].map((time) =>
        lasting(`2027-01-05 ${time}`, 10)
    );
    const { points, credits } = scoreWeek(counted(spans), WEEK);
    expect(points).toBe(5);
    expect(
        [...credits.values()].map((one) => one.pointsAfter - one.pointsBefore)
    ).toEqual([1, 2, 2]);
});

test('case 15: shared time counts once, for the session that started first', () => {
    const both = counted([
        lasting('2027-01-05 16:00', 60),
        lasting('2027-01-05 16:30', 60),
    ]);
    for (const order of [both, [...both].reverse()]) {
        const score = scoreWeek(order, WEEK);
        expect(score).toMatchObject({ minutes: 90, points: 15 });
        expect(score.credits.get('s1')).toMatchObject({
            minutes: 30,
            overlapMin: 30,
        });
    }
});

test('at most 360 minutes of a session count', () => {
    expect(
        scoreWeek(counted([lasting('2027-01-05 08:00', 400)]), WEEK).minutes
    ).toBe(360);
});

test('Sunday’s last session covers the Monday time that it ran into', () => {
    const [sunday, monday] = counted([
        lasting('2027-01-03 23:30', 60),
        lasting('2027-01-04 00:00', 60),
    ]);
    expect(
        scoreWeek([{ ...sunday!, weekKey: '2026-W53' }, monday!], WEEK).minutes
    ).toBe(30);
});

test('the score equals a minute-by-minute count, in any order', () => {
    const base = at('2027-01-05 08:00');
    const minute = (offset: number) => base + offset * MINUTE_MS;
    const shape = fc.tuple(fc.nat(600), fc.nat(300), fc.nat(60), fc.nat(200));
    fc.assert(
        fc.property(fc.array(shape, { maxLength: 8 }), (shapes) => {
            const covered = new Set<number>();
            const spans = shapes.map(([start, first, pause, second]) => {
                for (
                    let step = 0;
                    step < Math.min(first + second, 360);
                    step += 1
                ) {
                    covered.add(start + step + (step < first ? 0 : pause));
                }
                return {
                    startedAt: minute(start),
                    endedAt: minute(start + first + pause + second),
                    pauses: [
                        {
                            from: minute(start + first),
                            to: minute(start + first + pause),
                        },
                    ],
                };
            });
            const score = scoreWeek(counted(spans), WEEK);
            expect(score.minutes).toBe(covered.size);
            expect(score.points).toBe(Math.floor(covered.size / 6));
            expect(
                [...score.minutesBySubject.values()].reduce((a, b) => a + b, 0)
            ).toBe(covered.size);
            expect(scoreWeek(counted(spans).reverse(), WEEK)).toEqual(score);
        }),
        SEEDED
    );
});

test('tiers begin at the spec’s thresholds', () => {
    const edges = [30, 80, 150, 250, 400];
    expect(edges.map((points) => tierFor(points - 1))).toEqual([
        'Bronze',
        'Silver',
        'Gold',
        'Platinum',
        'Diamond',
    ]);
    expect(edges.map(tierFor)).toEqual([
        'Silver',
        'Gold',
        'Platinum',
        'Diamond',
        'Legend',
    ]);
    expect(climbFrom(135)).toEqual({
        next: 'Silver',
        minutesLeft: 45,
        fraction: 0.75,
    });
    expect(climbFrom(2400)).toBeNull();
});

test('ties share a rank', () => {
    const rows = [5, 9, 1, 5].map((points) => ({ points }));
    expect(
        withRanks(rows, (row) => row.points).map(({ rank }) => rank)
    ).toEqual([1, 2, 2, 4]);
});

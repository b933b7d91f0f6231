import fc from 'fast-check';
import { expect, test } from 'vitest';

import { at, lasting, SEEDED } from '../../test/sydney';
import { MINUTE_MS, SECOND_MS } from '../duration';
import { SESSION_SOURCES, type SessionSource } from '../sessions/session';
import { focusIntervals, type Span } from '../sessions/span';
import { withRanks } from './ranks';
import { countOnce, type ScoredSpan, scoreWeek } from './scoring';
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

test('spare minutes carry, so three tens earn +1, +2, +2', () => {
    const spans = ['16:00', '17:00', '18:00'].map((time) =>
        lasting(`2027-01-05 ${time}`, 10)
    );
    const { points, credits } = scoreWeek(counted(spans), WEEK);
    expect(points).toBe(5);
    expect(
        [...credits.values()].map((one) => one.pointsAfter - one.pointsBefore)
    ).toEqual([1, 2, 2]);
});

test('shared time counts once, for the session that started first', () => {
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

const sourced = (source: SessionSource, spans: Span[]) =>
    counted(spans).map((span) => ({ ...span, id: source + span.id, source }));

const totalOf = (sessions: Parameters<typeof countOnce>[0]) =>
    [...countOnce(sessions).values()].reduce(
        (sum, one) => sum + one.minutes,
        0
    );

test.each([
    [2, SECOND_MS],
    [1150, 1],
])('%i sessions of 5 minutes, %i ms apart, make 5', (length, gapMs) => {
    const first = lasting('2027-01-05 16:00', 5);
    const sessions = sourced(
        'timed',
        Array.from({ length }, (_, index) => ({
            startedAt: first.startedAt + index * gapMs,
            endedAt: first.endedAt + index * gapMs,
            pauses: [],
        }))
    );
    expect(scoreWeek(sessions, WEEK).minutes).toBe(5);
    expect(totalOf(sessions)).toBe(5);
});

test('timed study comes before added, which also counts once', () => {
    const shares = countOnce([
        ...sourced('added', [lasting('2027-01-05 15:43', 60)]),
        ...sourced('timed', [lasting('2027-01-05 16:00', 30)]),
    ]);
    expect(Object.fromEntries(shares)).toEqual({
        timeds0: { minutes: 30, overlapMin: 0 },
        addeds0: { minutes: 30, overlapMin: 30 },
    });
    const thrice = Array(3).fill(lasting('2027-01-05 08:00', 600));
    expect(totalOf(sourced('added', thrice))).toBe(600);
});

test('a capped session counts its first minutes, and covers no others', () => {
    const [capped, next] = counted([
        lasting('2027-01-05 16:00', 60),
        lasting('2027-01-05 16:30', 30),
    ]);
    const score = scoreWeek([{ ...capped!, countableMin: 20 }, next!], WEEK);
    expect([...score.credits.values()]).toMatchObject([
        { minutes: 20, overlapMin: 0 },
        { minutes: 30, overlapMin: 0 },
    ]);
});

test('no total exceeds the union of its sessions, in any order of arrival', () => {
    // A session's start, pauses and end, in seconds.
    const taps = fc.array(fc.nat(1800), { minLength: 2, maxLength: 8 });
    const sessions = fc
        .array(fc.tuple(taps, fc.constantFrom(...SESSION_SOURCES)))
        .map((drawn) =>
            drawn.map(([seconds, source], index) => {
                const times = seconds
                    .map((second) => second * SECOND_MS)
                    .sort((a, b) => a - b);
                const [startedAt, endedAt] = [times.shift()!, times.pop()!];
                const pauses = times.flatMap((to, place) =>
                    place % 2 ? [{ from: times[place - 1]!, to }] : []
                );
                const [span] = counted([{ startedAt, endedAt, pauses }]);
                const id = `s${index}`;
                return { ...span!, id, source, counted: source === 'timed' };
            })
        );
    const withShuffle = sessions.chain((all) =>
        fc.tuple(
            fc.constant(all),
            fc.shuffledSubarray(all, { minLength: all.length })
        )
    );
    function unionMin(spans: Span[]) {
        const seconds = new Set<number>();
        for (const { from, to } of spans.flatMap(focusIntervals)) {
            for (let ms = from; ms < to; ms += SECOND_MS) seconds.add(ms);
        }
        return seconds.size / 60;
    }
    fc.assert(
        fc.property(withShuffle, ([all, shuffled]) => {
            const timed = all.filter((session) => session.counted);
            for (const [total, spans] of [
                [totalOf(all), all],
                [scoreWeek(all, WEEK).minutes, timed],
            ] as const) {
                expect(total).toBeLessThanOrEqual(unionMin(spans));
                // Each session loses less than a minute to rounding.
                expect(total).toBeGreaterThanOrEqual(
                    unionMin(spans) - spans.length
                );
            }
            expect(countOnce(shuffled)).toEqual(countOnce(all));
            expect(scoreWeek(shuffled, WEEK)).toEqual(scoreWeek(all, WEEK));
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

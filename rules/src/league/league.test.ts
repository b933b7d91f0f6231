import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MINUTE_MS } from '../duration';
import {
    countedByDay,
    offBoardsReason,
    raceAgainst,
    rankAmong,
} from './league';
import { withRanks } from './ranks';
import { isWhollyVoided, scoreWeek, voidedMinutes } from './scoring';
import { pointsFor } from './tiers';

const SEEDED = { seed: 20270104 };
const WEEK = '2027-W01';

const minutes = fc.nat(600);
const rivals = fc.array(fc.record({ points: fc.nat(100) }), {
    minLength: 1,
    maxLength: 29,
});
const pointsOf = (rows: { points: number }[]) =>
    rows.map(({ points }) => points);

it('ranks one student as the whole board would', () => {
    const property = fc.property(fc.nat(100), rivals, (points, others) => {
        const board = withRanks([{ points }, ...others], (row) => row.points);
        expect(rankAmong(points, pointsOf(others))).toBe(
            board.find((row) => row.points === points)!.rank
        );
    });
    fc.assert(property, SEEDED);
});

it('names the least study that passes the nearest rival', () => {
    const property = fc.property(minutes, rivals, (own, others) => {
        const race = raceAgainst(own, others)!;
        const { points } = race.rival;
        const rank = rankAmong(pointsFor(own), pointsOf(others));
        expect(race.position === 'behind').toBe(rank > 1);
        if (race.position === 'ahead') {
            expect(points).toBe(Math.max(...pointsOf(others)));
            expect(pointsFor(own - race.minutes)).toBe(points);
            return;
        }
        expect(pointsFor(own + race.minutes)).toBeGreaterThan(points);
        expect(pointsFor(own + race.minutes - 1)).toBe(points);
        expect(
            others.filter(
                (other) =>
                    other.points > pointsFor(own) && other.points < points
            )
        ).toEqual([]);
    });
    fc.assert(property, SEEDED);
    expect(raceAgainst(60, [])).toBeNull();
});

it('takes a week off the boards past 18 hours in a day, unless a moderator rules', () => {
    expect(offBoardsReason(1080, null)).toBeNull();
    expect(offBoardsReason(1081, null)).toBe('long_day');
    expect(offBoardsReason(1081, 'on')).toBeNull();
    expect(offBoardsReason(60, 'off')).toBe('moderator');
});

const stretch = fc.record({
    start: fc.nat(600),
    length: fc.integer({ min: 5, max: 200 }),
});
type Stretch = { start: number; length: number };
const minutesIn = ({ start, length }: Stretch) =>
    Array.from({ length }, (_, at) => start + at);

it('counts each minute outside voided time once, and its days add up to the week', () => {
    const few = fc.array(stretch, { maxLength: 5 });
    const property = fc.property(few, few, (studied, voided) => {
        const lost = new Set(voided.flatMap(minutesIn));
        const voidedTime = voided.map(({ start, length }) => ({
            from: start * MINUTE_MS,
            to: (start + length) * MINUTE_MS,
        }));
        const sessions = studied.map((one, index) => {
            const session = {
                id: String(index),
                subjectId: 'chemistry',
                weekKey: WEEK,
                localDate: one.start < 300 ? '2027-01-04' : '2027-01-05',
                counted: true,
                startedAt: one.start * MINUTE_MS,
                endedAt: (one.start + one.length) * MINUTE_MS,
                pauses: [],
                voidedTime,
            };
            const covered = minutesIn(one).filter((at) => lost.has(at));
            expect(voidedMinutes(session)).toBe(covered.length);
            expect(isWhollyVoided(session)).toBe(covered.length === one.length);
            return session;
        });
        const score = scoreWeek(sessions, WEEK);
        const kept = studied.flatMap(minutesIn).filter((at) => !lost.has(at));
        expect(score.minutes).toBe(new Set(kept).size);
        const days = [...countedByDay(sessions, score).values()];
        expect(days.reduce((sum, day) => sum + day, 0)).toBe(score.minutes);
    });
    fc.assert(property, SEEDED);
});

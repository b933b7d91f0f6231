import {
    type Band,
    LIMITS,
    type Ruling,
    type Segment,
} from '@study-timer-friends/rules';
import { and, count, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { divisions, seatCounters, users, weeklyScores } from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import {
    bare,
    epochMs,
    excluded,
    insertSelect,
    named,
    setting,
} from '@/repositories/sqlParts';

import type { Seat, UserWeek } from './seats';

interface SegmentWeek {
    weekKey: string;
    segment: Segment;
}

/** Deleting sessions once a week has closed lowers nothing. */
const PLACING_MINUTES = sql<number>`greatest(${weeklyScores.settledMinutes}, ${weeklyScores.minutes})`;

/**
 * Holds the segment's week until the transaction ends, so that racing posts
 * cannot overfill. `lastMinutes` are of the user's latest week since `sinceWeek`.
 */
export const takeTurn = prepared<
    SegmentWeek & { userId: string; sinceWeek: string },
    { taken: number; bands: number[]; lastMinutes: number | null }
>(
    'take_seating_turn',
    ({ userId, weekKey, segment, sinceWeek }) => sql`
        ${insertSelect(seatCounters, { weekKey, segment, taken: sql`1` })}
        on conflict (${bare(seatCounters.weekKey, seatCounters.segment)})
        do update ${setting(seatCounters, { taken: sql`${seatCounters.taken} + 1` })}
        returning ${named({
            taken: seatCounters.taken,
            bands: seatCounters.bands,
            lastMinutes: sql`(
                select ${PLACING_MINUTES} from ${weeklyScores}
                where ${weeklyScores.userId} = ${userId}
                    and ${weeklyScores.weekKey} >= ${sinceWeek}
                    and ${weeklyScores.weekKey} < ${weekKey}
                order by ${weeklyScores.weekKey} desc limit 1)`,
        })}`
);

export function countByMinutes(
    database: Database,
    { weekKey, segment }: SegmentWeek
) {
    return database.sql
        .select({ minutes: PLACING_MINUTES, people: count() })
        .from(weeklyScores)
        .where(
            and(
                eq(weeklyScores.weekKey, weekKey),
                eq(weeklyScores.segment, segment)
            )
        )
        .groupBy(PLACING_MINUTES);
}

/** Stores the bands, with their divisions empty. */
export async function openBands(
    database: Database,
    week: SegmentWeek,
    bands: Band[]
) {
    await database.sql
        .update(seatCounters)
        .set({ bands: bands.map(({ lowestTier }) => lowestTier) })
        .where(
            and(
                eq(seatCounters.weekKey, week.weekKey),
                eq(seatCounters.segment, week.segment)
            )
        );
    const bandOfEach = bands.flatMap((band) =>
        Array<number>(band.divisions).fill(band.lowestTier)
    );
    await database.sql
        .insert(divisions)
        .values(
            bandOfEach.map((band, division) => ({ ...week, division, band }))
        );
}

const SEATS = sql.raw(String(LIMITS.divisionSeats));
const UNDER_HALF = sql.raw(String(LIMITS.divisionSeats / 2 - 1));

/**
 * A band's divisions are each half filled in turn, and then filled evenly. So
 * nobody waits alone, and none is left with a few if fewer come than last week.
 * Another is opened only when all are full or closed.
 */
export const takeSeat = prepared<
    UserWeek & Seat & { band: number; now: string; closesAt: string },
    { closesAt: number; ruling: Ruling | null }
>('take_seat', (seat) => {
    const { userId, weekKey, segment, band } = seat;
    const { division, taken, closesAt } = divisions;
    const ofSegmentWeek = sql`${divisions}
        where ${divisions.weekKey} = ${weekKey} and ${divisions.segment} = ${segment}`;
    const chosen = sql`coalesce(
        (select ${division} from ${ofSegmentWeek}
            and ${divisions.band} = ${band} and ${taken} < ${SEATS}
            and (${closesAt} is null or ${closesAt} > ${seat.now})
        order by greatest(${taken}, ${UNDER_HALF}), ${division} limit 1),
        (select max(${division}) + 1 from ${ofSegmentWeek}), 0)`;
    return sql`
        with joined as (
            ${insertSelect(divisions, { weekKey, segment, band, division: chosen, taken: sql`1`, closesAt: seat.closesAt })}
            on conflict (${bare(divisions.weekKey, divisions.segment, division)})
            do update ${setting(divisions, {
                taken: sql`${taken} + 1`,
                closesAt: sql`greatest(${closesAt}, ${excluded(closesAt)})`,
            })}
            returning ${named({ division, closesAt: epochMs(closesAt) })})
        ${insertSelect(weeklyScores, {
            userId,
            weekKey,
            segment,
            universityId: seat.universityId,
            division: sql`joined.division`,
            ruling: sql`(select 'off' from ${users} where ${users.id} = ${userId}
                and ${weekKey} = any (${users.weeksOffBoards}))`,
        })}
        from joined
        returning ${named({ ruling: weeklyScores.ruling, closesAt: sql`(select "closesAt" from joined)` })}`;
});

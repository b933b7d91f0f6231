// A finished week is ranked among the rivals whom the student saw as it ended.
// Whatever could later change who those were records the answer first.
import type { OffBoardsReason } from '@study-timer-friends/rules';
import { type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { blocks, pastRivals, weeklyScores } from '@/db/schema';
import { type Params, prepared } from '@/repositories/prepared';
import { insertSelect, named, setting } from '@/repositories/sqlParts';
import { isBlockBetween } from '@/repositories/squads/safety';

import { hiddenFrom, rival, RIVAL_IS_SHOWN, SHARE_A_DIVISION } from './boards';
import { CLOSES_AT, type UserWeek } from './seats';

const earlier = alias(weeklyScores, 'earlier');

const rankedMinutes = (seat: typeof weeklyScores | typeof rival) =>
    sql`coalesce(${seat.settledMinutes}, ${seat.minutes})`;

const NO_BLOCK_BETWEEN = sql`not exists (select from ${blocks}
    where ${isBlockBetween(weeklyScores.userId, rival.userId)})`;

const rivalsRecordedAs = (seen: SQL) => sql`array(
    select ${pastRivals.rivalId} from ${pastRivals}
    where ${pastRivals.userId} = ${weeklyScores.userId}
        and ${pastRivals.weekKey} = ${weeklyScores.weekKey} and ${seen})`;

// Each list depends on the week alone, so it is read once and not for each rival.
const SAW_RIVAL = sql`${SHARE_A_DIVISION}
    and ${rival.userId} <> ${weeklyScores.userId} and ${RIVAL_IS_SHOWN}
    and ${rival.userId} <> all (${rivalsRecordedAs(sql`not ${pastRivals.seen}`)})
    and (${rival.userId} <> all (${hiddenFrom(weeklyScores.userId)})
        or ${rival.userId} = any (${rivalsRecordedAs(sql`${pastRivals.seen}`)}))`;

export interface FinishedWeek {
    weekKey: string;
    minutes: number;
    offBoards: OffBoardsReason | null;
    listed: boolean;
    seen: boolean;
    closesAt: number;
    rankedMinutes: number;
    rivalMinutes: number[];
    /** The most in any of the user's weeks before it that was on the boards. */
    earlierBest: number | null;
}

/** Newest first. The limit is in the SQL, or each call would be planned anew. */
export const weeksBefore = (limit: number) =>
    prepared<UserWeek, FinishedWeek>(
        `list_${limit}_finished_weeks`,
        ({ userId, weekKey }) => sql`
            with page as (
                select ${named({
                    weekKey: weeklyScores.weekKey,
                    minutes: weeklyScores.minutes,
                    offBoards: weeklyScores.offBoards,
                    listed: weeklyScores.listed,
                    seen: weeklyScores.recapSeen,
                    closesAt: CLOSES_AT,
                    rankedMinutes: rankedMinutes(weeklyScores),
                    rivalMinutes: sql`to_json(array(
                        select ${rankedMinutes(rival)}
                        from ${weeklyScores} ${rival} where ${SAW_RIVAL})
                        || ${weeklyScores.departedMinutes})`,
                })}
                from ${weeklyScores}
                where ${weeklyScores.userId} = ${userId}
                    and ${weeklyScores.weekKey} < ${weekKey}
                order by ${weeklyScores.weekKey} desc
                limit ${sql.raw(String(limit))})
            select *, greatest(
                max(minutes) filter (where "offBoards" is null) over (
                    order by "weekKey"
                    rows between unbounded preceding and 1 preceding),
                (select max(${earlier.minutes}) from ${weeklyScores} ${earlier}
                    where ${earlier.userId} = ${userId}
                        and ${earlier.weekKey} < (select min("weekKey") from page)
                        and ${earlier.offBoards} is null)) as "earlierBest"
            from page order by "weekKey" desc`
    );

/** The user's own week, and the time. */
interface Present {
    weekKey: string;
    now: number;
}

// This week's division has closed if the user has since moved far to the west.
const isOver = ({ weekKey, now }: Params<Present>) =>
    sql`(${weeklyScores.weekKey} < ${weekKey} or ${CLOSES_AT} <= ${now})`;

/** Records, both ways, whether two people saw each other in the weeks that are over. */
export const recordRivalry = prepared<
    Present & { userId: string; otherId: string }
>(
    'record_rivalry',
    ({ userId, otherId, weekKey, now }) => sql`
        ${insertSelect(pastRivals, {
            userId: weeklyScores.userId,
            weekKey: weeklyScores.weekKey,
            rivalId: rival.userId,
            seen: NO_BLOCK_BETWEEN,
        })}
        from ${weeklyScores} join ${weeklyScores} ${rival} on ${SHARE_A_DIVISION}
        where ${isOver({ weekKey, now })}
            and (${weeklyScores.userId}, ${rival.userId}) in (
                (${userId}::uuid, ${otherId}::uuid),
                (${otherId}::uuid, ${userId}::uuid))
        on conflict do nothing`
);

/** Leaves the user's minutes, with no name, to those who saw them in the weeks that are over. */
export const recordDeparture = prepared<Present & { userId: string }>(
    'record_departure',
    ({ userId, weekKey, now }) => sql`
        update ${weeklyScores} ${setting(weeklyScores, {
            departedMinutes: sql`${weeklyScores.departedMinutes} || ${rankedMinutes(rival)}`,
        })}
        from ${weeklyScores} ${rival}
        where ${rival.userId} = ${userId} and ${isOver({ weekKey, now })}
            and ${SAW_RIVAL}`
);

// A finished week is ranked among the rivals whom the student saw as it ended.
// Whatever could later change who those were records the answer first.
import type { OffBoardsReason } from '@study-timer-friends/rules';
import { sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { blocks, pastRivals, weeklyScores } from '@/db/schema';

import { rival, RIVAL_IS_SHOWN, SHARE_A_DIVISION } from './boards';
import { isBlockBetween } from './safety';
import { insertSelect, setting } from './sqlParts';
import { statement } from './statement';

const earlier = alias(weeklyScores, 'earlier');

const rankedMinutes = (seat: typeof weeklyScores | typeof rival) =>
    sql`coalesce(${seat.settledMinutes}, ${seat.minutes})`;

const NO_BLOCK_BETWEEN = sql`not exists (select from ${blocks}
    where ${isBlockBetween(weeklyScores.userId, rival.userId)})`;

const SAW_RIVAL = sql`${SHARE_A_DIVISION}
    and ${rival.userId} <> ${weeklyScores.userId} and ${RIVAL_IS_SHOWN}
    and coalesce(
        (select ${pastRivals.seen} from ${pastRivals}
            where ${pastRivals.userId} = ${weeklyScores.userId}
                and ${pastRivals.weekKey} = ${weeklyScores.weekKey}
                and ${pastRivals.rivalId} = ${rival.userId}),
        ${NO_BLOCK_BETWEEN})`;

export interface FinishedWeek {
    weekKey: string;
    minutes: number;
    offBoards: OffBoardsReason | null;
    rankedMinutes: number;
    rivalMinutes: number[];
    /** The most in any of her weeks before it, if she had one on the boards. */
    earlierBest: number | null;
}

/** Newest first. */
export const listWeeksBefore = statement<
    { userId: string; weekKey: string; limit: number },
    FinishedWeek
>(
    'list_finished_weeks',
    ({ userId, weekKey, limit }) => sql`
        select ${weeklyScores.weekKey} as "weekKey",
            ${weeklyScores.minutes} as minutes,
            ${weeklyScores.offBoards} as "offBoards",
            ${rankedMinutes(weeklyScores)} as "rankedMinutes",
            array(select ${rankedMinutes(rival)} from ${weeklyScores} ${rival}
                where ${SAW_RIVAL})
                || ${weeklyScores.departedMinutes} as "rivalMinutes",
            (select max(${earlier.minutes}) from ${weeklyScores} ${earlier}
                where ${earlier.userId} = ${userId}
                    and ${earlier.weekKey} < ${weeklyScores.weekKey}
                    and ${earlier.offBoards} is null) as "earlierBest"
        from ${weeklyScores}
        where ${weeklyScores.userId} = ${userId}
            and ${weeklyScores.weekKey} < ${weekKey}
        order by ${weeklyScores.weekKey} desc
        limit ${limit}`
);

/** Records, both ways, whether two people saw each other in weeks before that one. */
export const recordRivalry = statement<{
    userId: string;
    otherId: string;
    weekKey: string;
}>(
    'record_rivalry',
    ({ userId, otherId, weekKey }) => sql`
        ${insertSelect(pastRivals, {
            userId: weeklyScores.userId,
            weekKey: weeklyScores.weekKey,
            rivalId: rival.userId,
            seen: NO_BLOCK_BETWEEN,
        })}
        from ${weeklyScores} join ${weeklyScores} ${rival} on ${SHARE_A_DIVISION}
        where ${weeklyScores.weekKey} < ${weekKey}
            and (${weeklyScores.userId}, ${rival.userId}) in (
                (${userId}::uuid, ${otherId}::uuid),
                (${otherId}::uuid, ${userId}::uuid))
        on conflict do nothing`
);

/** Leaves her minutes, with no name, to those who saw her in weeks before that one. */
export const recordDeparture = statement<{ userId: string; weekKey: string }>(
    'record_departure',
    ({ userId, weekKey }) => sql`
        update ${weeklyScores} ${setting(weeklyScores, {
            departedMinutes: sql`${weeklyScores.departedMinutes} || ${rankedMinutes(rival)}`,
        })}
        from ${weeklyScores} ${rival}
        where ${rival.userId} = ${userId} and ${rival.weekKey} < ${weekKey}
            and ${SAW_RIVAL}`
);

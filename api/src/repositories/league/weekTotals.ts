import { type SQL, sql } from 'drizzle-orm';

import { subjectMinutes, universityWeeks, weeklyScores } from '@/db/schema';
import { type Params, prepared } from '@/repositories/prepared';
import { bare, excluded, insertSelect, setting } from '@/repositories/sqlParts';

import {
    type HeldSeat,
    isUserWeek,
    seatJson,
    type SeatTotals,
    type UserWeek,
} from './seats';

/** What the last recount wrote: the user's seat, and their minutes by board key. */
export const readTotals = prepared<
    UserWeek,
    { seat: HeldSeat | null; boards: Record<string, number> | null }
>(
    'read_totals',
    (week) => sql`
        select ${seatJson(week)} as seat, json_object_agg(
            ${subjectMinutes.boardKey}, ${subjectMinutes.minutes}) as boards
        from ${subjectMinutes} where ${isUserWeek(subjectMinutes, week)}`
);

export interface WeekTotals extends UserWeek, SeatTotals {
    visible: boolean;
    boardKeys: string[];
    boardMinutes: number[];
    universityId: string | null;
    sharedMinutesChange: number;
    activeStudentsChange: number;
}

type TotalsParams = Params<WeekTotals>;

function upsertBoards(week: TotalsParams, isDue: SQL) {
    const { userId, weekKey, boardKey, minutes, visible } = subjectMinutes;
    return sql`
        ${insertSelect(subjectMinutes, {
            userId: week.userId,
            weekKey: week.weekKey,
            boardKey: sql`board.key`,
            minutes: sql`board.minutes`,
            visible: week.visible,
        })}
        from unnest(${week.boardKeys}::text[], ${week.boardMinutes}::int[])
            as board (key, minutes)
        where ${isDue}
        on conflict (${bare(userId, weekKey, boardKey)})
        do update ${setting(subjectMinutes, {
            minutes: excluded(minutes),
            visible: excluded(visible),
        })}
        where (${minutes}, ${visible})
            <> (${excluded(minutes)}, ${excluded(visible)})`;
}

function addToUniversity(week: TotalsParams, isDue: SQL) {
    const { weekKey, universityId, minutes, activeStudents } = universityWeeks;
    return sql`
        ${insertSelect(universityWeeks, {
            weekKey: week.weekKey,
            universityId: week.universityId,
            minutes: week.sharedMinutesChange,
            activeStudents: week.activeStudentsChange,
        })}
        where ${week.sharedMinutesChange}::int <> 0 and ${isDue}
        on conflict (${bare(weekKey, universityId)})
        do update ${setting(universityWeeks, {
            minutes: sql`${minutes} + ${excluded(minutes)}`,
            activeStudents: sql`${activeStudents} + ${excluded(activeStudents)}`,
        })}`;
}

/**
 * The parts of a `with` that write a score, its subject rows and its share of a
 * university's total, if `isDue`. Deleting an account takes a university's row
 * before any seat, so the score reads `university` to keep that order.
 */
export const weekWrites = (week: TotalsParams, isDue: SQL) => sql`
    university as (${addToUniversity(week, isDue)} returning true),
    score as (
        update ${weeklyScores} ${setting(weeklyScores, {
            minutes: week.minutes,
            sharedMinutes: week.sharedMinutes,
            longestDayMin: week.longestDayMin,
            offBoards: week.offBoards,
            listed: week.listed,
            settledMinutes: week.settledMinutes,
        })}
        where ${isUserWeek(weeklyScores, week)} and ${isDue}
            and (select count(*) from university) >= 0),
    emptied as (
        delete from ${subjectMinutes}
        where ${isUserWeek(subjectMinutes, week)} and ${isDue}
            and ${subjectMinutes.boardKey} <> all (${week.boardKeys}::text[])),
    boards as (${upsertBoards(week, isDue)})`;

export const writeWeek = prepared<WeekTotals>(
    'write_week',
    (week) => sql`with ${weekWrites(week, sql`true`)} select`
);

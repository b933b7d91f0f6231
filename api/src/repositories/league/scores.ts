import {
    DAY_MS,
    LIMITS,
    type OffBoardsReason,
    type Ruling,
    type ScoredSpan,
    type Segment,
    toIso,
    weekInAnyZone,
} from '@study-timer-friends/rules';
import { and, eq, gt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
    markedWeeks,
    seatCounters,
    sessions,
    subjectMinutes,
    subjects,
    universityWeeks,
    weeklyScores,
} from '@/db/schema';
import {
    bare,
    epochMs,
    excluded,
    insertSelect,
    jsonObject,
    named,
    setting,
} from '@/repositories/sqlParts';
import { type Params, statement } from '@/repositories/statement';

export interface UserWeek {
    userId: string;
    weekKey: string;
}

/** Where a student competes for one week. */
export interface Seat {
    segment: Segment;
    universityId: string | null;
}

/** What a recount stores on a seat. */
export interface SeatTotals {
    minutes: number;
    sharedMinutes: number;
    longestDayMin: number;
    offBoards: OffBoardsReason | null;
    listed: boolean;
    settledMinutes: number | null;
}

export interface HeldSeat extends Seat, SeatTotals {
    ruling: Ruling | null;
}

export interface CountedSession extends ScoredSpan {
    localDate: string;
    /** Set if she named the subject herself. */
    ownName: string | null;
}

export interface WeekRecords {
    seat: HeldSeat | null;
    sessions: CountedSession[];
}

type WeekParams = Params<UserWeek>;

export type WeekBounds = ReturnType<typeof boundsOf>;

/** The instants that keep a scan of the week's sessions on its index. */
export function boundsOf({ userId, weekKey }: UserWeek) {
    const { from, to } = weekInAnyZone(weekKey);
    return {
        userId,
        weekKey,
        earliestStart: toIso(from - 7 * DAY_MS),
        weekFrom: toIso(from),
        weekTo: toIso(to),
    };
}

export const isUserWeek = (
    table: typeof weeklyScores | typeof subjectMinutes,
    { userId, weekKey }: WeekParams
) => sql`${table.userId} = ${userId} and ${table.weekKey} = ${weekKey}`;

const seatJson = (week: WeekParams) => sql`(
    select ${jsonObject({
        segment: weeklyScores.segment,
        universityId: weeklyScores.universityId,
        minutes: weeklyScores.minutes,
        sharedMinutes: weeklyScores.sharedMinutes,
        longestDayMin: weeklyScores.longestDayMin,
        offBoards: weeklyScores.offBoards,
        listed: weeklyScores.listed,
        settledMinutes: weeklyScores.settledMinutes,
        ruling: weeklyScores.ruling,
    })}
    from ${weeklyScores} where ${isUserWeek(weeklyScores, week)})`;

export const ownNameOf = (subjectId: SQLWrapper) => sql`(
    select ${subjects.name} from ${subjects}
    where ${subjects.id} = ${subjectId} and ${subjects.ownerUserId} is not null)`;

const COUNTED_SESSION = named({
    id: sessions.id,
    pauses: sessions.pauses,
    counted: sql`true`,
    countableMin: sessions.countableMin,
    voidedTime: sessions.voidedTime,
    localDate: sessions.localDate,
    subjectId: sessions.subjectId,
    weekKey: sessions.weekKey,
    startedAt: epochMs(sessions.startedAt),
    endedAt: epochMs(sessions.endedAt),
    ownName: ownNameOf(sessions.subjectId),
});

/** Her seat, and each counted session that touches the week in any zone. */
export const weekRecords = (week: Params<WeekBounds>) => sql`
    ${seatJson(week)} as seat, (
        select coalesce(json_agg(session), '[]') from (
            select ${COUNTED_SESSION} from ${sessions}
            where ${sessions.userId} = ${week.userId}
                and ${sessions.uncountedReason} is null
                and ${sessions.startedAt}
                    between ${week.earliestStart} and ${week.weekTo}
                and ${sessions.endedAt} >= ${week.weekFrom}) session) as sessions`;

const readWeekStatement = statement<WeekBounds, WeekRecords>(
    'read_week',
    (week) => sql`select ${weekRecords(week)}`
);

export async function readWeek(database: Database, week: UserWeek) {
    const [records] = await readWeekStatement(database, boundsOf(week));
    return records!;
}

/** What the last recount wrote: her seat, and her minutes by board key. */
export const readTotals = statement<
    UserWeek,
    { seat: HeldSeat | null; boards: Record<string, number> | null }
>(
    'read_totals',
    (week) => sql`
        select ${seatJson(week)} as seat, json_object_agg(
            ${subjectMinutes.boardKey}, ${subjectMinutes.minutes}) as boards
        from ${subjectMinutes} where ${isUserWeek(subjectMinutes, week)}`
);

/** One counter hands out the seats, so that racing posts cannot overfill. */
export const takeSeat = statement<UserWeek & Seat>(
    'take_seat',
    ({ userId, weekKey, segment, universityId }) => sql`
        with counter as (
            ${insertSelect(seatCounters, { weekKey, segment, taken: sql`1` })}
            on conflict (${bare(seatCounters.weekKey, seatCounters.segment)})
            do update ${setting(seatCounters, {
                taken: sql`${seatCounters.taken} + 1`,
            })}
            returning ${seatCounters.taken} as taken)
        ${insertSelect(weeklyScores, {
            userId,
            weekKey,
            segment,
            universityId,
            division: sql`(counter.taken - 1) / ${LIMITS.divisionSeats}`,
        })}
        from counter`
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
 * The parts of a `with` that write her score, her subject rows and her share of
 * a university's total, if `isDue`. PostgreSQL runs the last first, so that, as
 * in an account's deletion, a university's row is taken before any seat.
 */
export const weekWrites = (week: TotalsParams, isDue: SQL) => sql`
    score as (
        update ${weeklyScores} ${setting(weeklyScores, {
            minutes: week.minutes,
            sharedMinutes: week.sharedMinutes,
            longestDayMin: week.longestDayMin,
            offBoards: week.offBoards,
            listed: week.listed,
            settledMinutes: week.settledMinutes,
        })}
        where ${isUserWeek(weeklyScores, week)} and ${isDue}),
    emptied as (
        delete from ${subjectMinutes}
        where ${isUserWeek(subjectMinutes, week)} and ${isDue}
            and ${subjectMinutes.boardKey} <> all (${week.boardKeys}::text[])),
    boards as (${upsertBoards(week, isDue)}),
    university as (${addToUniversity(week, isDue)})`;

export const writeWeek = statement<WeekTotals>(
    'write_week',
    (week) => sql`with ${weekWrites(week, sql`true`)} select`
);

/**
 * Changes that span several weeks or universities take turns, or they would
 * wait for each other's rows. Take this after her row, and before any squad's.
 */
export const takeTurnAtTotals = statement<object>(
    'take_turn_at_totals',
    () => sql`select pg_advisory_xact_lock(hashtext('league_totals'))`
);

/** Takes back her part of each week's total, or only of that week's. */
export async function withdrawFromUniversities(
    database: Database,
    userId: string,
    weekKey?: string
) {
    await database.sql
        .update(universityWeeks)
        .set({
            minutes: sql`${universityWeeks.minutes} - ${weeklyScores.sharedMinutes}`,
            activeStudents: sql`${universityWeeks.activeStudents} - 1`,
        })
        .from(weeklyScores)
        .where(
            and(
                eq(weeklyScores.userId, userId),
                weekKey ? eq(weeklyScores.weekKey, weekKey) : undefined,
                gt(weeklyScores.sharedMinutes, 0),
                eq(universityWeeks.weekKey, weeklyScores.weekKey),
                eq(universityWeeks.universityId, weeklyScores.universityId)
            )
        );
}

/** Reseats her with nothing shared, so a recount must follow in the transaction. */
export async function moveToUniversity(
    database: Database,
    { userId, weekKey }: UserWeek,
    universityId: string | null
) {
    await takeTurnAtTotals(database, {});
    await withdrawFromUniversities(database, userId, weekKey);
    await database.sql
        .update(weeklyScores)
        .set({ universityId, sharedMinutes: 0 })
        .where(
            and(
                eq(weeklyScores.userId, userId),
                eq(weeklyScores.weekKey, weekKey)
            )
        );
}

export function listMarkedWeeks(database: Database) {
    return database.sql.select().from(markedWeeks);
}

/** False if another call has already dealt with that mark. */
export async function unmarkWeek(database: Database, week: UserWeek) {
    const removed = await database.sql
        .delete(markedWeeks)
        .where(
            and(
                eq(markedWeeks.userId, week.userId),
                eq(markedWeeks.weekKey, week.weekKey)
            )
        )
        .returning();
    return removed.length > 0;
}

import type {
    OffBoardsReason,
    Ruling,
    Segment,
} from '@study-timer-friends/rules';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { divisions, subjectMinutes, weeklyScores } from '@/db/schema';
import type { Params } from '@/repositories/prepared';
import { epochMs, jsonObject } from '@/repositories/sqlParts';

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
    /** When its division's result is final. */
    closesAt: number;
}

type WeekParams = Params<UserWeek>;

export const isUserWeek = (
    table: typeof weeklyScores | typeof subjectMinutes,
    { userId, weekKey }: WeekParams
) => sql`${table.userId} = ${userId} and ${table.weekKey} = ${weekKey}`;

export const CLOSES_AT = sql`(
    select ${epochMs(divisions.closesAt)} from ${divisions}
    where ${divisions.weekKey} = ${weeklyScores.weekKey}
        and ${divisions.segment} = ${weeklyScores.segment}
        and ${divisions.division} = ${weeklyScores.division})`;

export const seatJson = (week: WeekParams) => sql`(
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
        closesAt: CLOSES_AT,
    })}
    from ${weeklyScores} where ${isUserWeek(weeklyScores, week)})`;

export async function markRecapSeen(database: Database, week: UserWeek) {
    await database.sql
        .update(weeklyScores)
        .set({ recapSeen: true })
        .where(
            and(
                eq(weeklyScores.userId, week.userId),
                eq(weeklyScores.weekKey, week.weekKey)
            )
        );
}

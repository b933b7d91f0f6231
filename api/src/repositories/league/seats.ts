import {
    LIMITS,
    type OffBoardsReason,
    type Ruling,
    type Segment,
} from '@study-timer-friends/rules';
import { sql } from 'drizzle-orm';

import { seatCounters, subjectMinutes, weeklyScores } from '@/db/schema';
import { type Params, prepared } from '@/repositories/prepared';
import {
    bare,
    insertSelect,
    jsonObject,
    setting,
} from '@/repositories/sqlParts';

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

type WeekParams = Params<UserWeek>;

export const isUserWeek = (
    table: typeof weeklyScores | typeof subjectMinutes,
    { userId, weekKey }: WeekParams
) => sql`${table.userId} = ${userId} and ${table.weekKey} = ${weekKey}`;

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
    })}
    from ${weeklyScores} where ${isUserWeek(weeklyScores, week)})`;

/** One counter hands out the seats, so that racing posts cannot overfill. */
export const takeSeat = prepared<UserWeek & Seat>(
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

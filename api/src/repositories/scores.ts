import {
    DAY_MS,
    LIMITS,
    mondayOfWeekKey,
    type ScoredSpan,
    type Segment,
    toIso,
} from '@study-timer-friends/rules';
import { and, eq, type Placeholder, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { markedWeeks } from '@/db/schema';

import { epochMs, statement } from './statement';

export interface UserWeek {
    userId: string;
    weekKey: string;
}

/** Where a student competes for one week. */
export interface Seat {
    segment: Segment;
    universityId: string | null;
}

export interface CountedSession extends ScoredSpan {
    /** Set if she named the subject herself. */
    ownName: string | null;
}

export interface WeekRecords {
    seat: (Seat & { sharedMinutes: number }) | null;
    sessions: CountedSession[];
}

export const seatJson = (userId: Placeholder, weekKey: Placeholder) => sql`(
    select json_build_object('segment', segment, 'universityId', university_id,
        'sharedMinutes', shared_minutes)
    from weekly_scores where user_id = ${userId} and week_key = ${weekKey})`;

const readWeekStatement = statement<
    UserWeek & { earliestStart: string; from: string; to: string },
    WeekRecords
>(
    'read_week',
    ({ userId, weekKey, earliestStart, from, to }) => sql`
        select ${seatJson(userId, weekKey)} as seat, (
            select coalesce(json_agg(session), '[]') from (
                select id, pauses, true as counted,
                    subject_id as "subjectId", week_key as "weekKey",
                    ${epochMs('started_at')} as "startedAt",
                    ${epochMs('ended_at')} as "endedAt",
                    (select name from subjects where id = subject_id
                        and owner_user_id is not null) as "ownName"
                from sessions
                where user_id = ${userId} and uncounted_reason is null
                    and started_at between ${earliestStart} and ${to}
                    and ended_at >= ${from}) session) as sessions`
);

/** Her seat, and each counted session that touches the week in any zone. */
export async function readWeek(database: Database, week: UserWeek) {
    const monday = Date.parse(mondayOfWeekKey(week.weekKey));
    const [records] = await readWeekStatement(database, {
        earliestStart: toIso(monday - 8 * DAY_MS),
        from: toIso(monday - DAY_MS),
        to: toIso(monday + 8 * DAY_MS),
        ...week,
    });
    return records!;
}

/** One counter hands out the seats, so that racing posts cannot overfill. */
export const takeSeat = statement<UserWeek & Seat>(
    'take_seat',
    ({ userId, weekKey, segment, universityId }) => sql`
        with counter as (
            insert into seat_counters (week_key, segment, taken)
            values (${weekKey}, ${segment}, 1)
            on conflict (week_key, segment)
                do update set taken = seat_counters.taken + 1
            returning week_key, segment, taken)
        insert into weekly_scores
            (user_id, week_key, segment, university_id, division)
        select ${userId}, week_key, segment, ${universityId},
            (taken - 1) / ${LIMITS.divisionSeats}
        from counter`
);

interface WeekTotals extends UserWeek {
    minutes: number;
    visible: boolean;
    boardKeys: string[];
    boardMinutes: number[];
    universityId: string | null;
    sharedMinutes: number;
    sharedMinutesChange: number;
    activeStudentsChange: number;
}

/** Writes her score, her subject rows and her part of a university's total. */
export const writeWeek = statement<WeekTotals>(
    'write_week',
    (week) => sql`
        with score as (
            update weekly_scores
            set minutes = ${week.minutes}, shared_minutes = ${week.sharedMinutes}
            where user_id = ${week.userId} and week_key = ${week.weekKey}),
        emptied as (
            delete from subject_minutes
            where user_id = ${week.userId} and week_key = ${week.weekKey}
                and board_key <> all (${week.boardKeys}::text[])),
        boards as (
            insert into subject_minutes as old
                (user_id, week_key, board_key, minutes, visible)
            select ${week.userId}, ${week.weekKey}, key, minutes, ${week.visible}
            from unnest(${week.boardKeys}::text[], ${week.boardMinutes}::int[])
                as board (key, minutes)
            on conflict (user_id, week_key, board_key) do update
                set minutes = excluded.minutes, visible = excluded.visible
                where (old.minutes, old.visible)
                    <> (excluded.minutes, excluded.visible))
        insert into university_weeks as old
            (week_key, university_id, minutes, active_students)
        select ${week.weekKey}, ${week.universityId},
            ${week.sharedMinutesChange}, ${week.activeStudentsChange}
        where ${week.sharedMinutesChange}::int <> 0
        on conflict (week_key, university_id) do update
            set minutes = old.minutes + excluded.minutes,
                active_students = old.active_students + excluded.active_students`
);

export async function withdrawFromUniversities(
    database: Database,
    userId: string
) {
    await database.sql.execute(sql`
        update university_weeks total
        set minutes = total.minutes - score.shared_minutes,
            active_students = total.active_students - 1
        from weekly_scores score
        where score.user_id = ${userId} and score.shared_minutes > 0
            and total.week_key = score.week_key
            and total.university_id = score.university_id`);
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

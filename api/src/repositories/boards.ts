import { LIMITS, type Segment } from '@study-timer-friends/rules';
import { and, eq, gt, type Placeholder, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { universities, universityWeeks } from '@/db/schema';

import { type Seat, seatJson, type UserWeek } from './scores';
import { statement } from './statement';
import { usableSubject } from './subjects';

export interface Standing {
    userId: string;
    nickname: string;
    minutes: number;
}

const blockedBy = (viewerId: Placeholder) =>
    sql`array(select blocked_id from blocks where blocker_id = ${viewerId})`;

/**
 * Those in her division whom she may see, herself included, or no row if she
 * has no seat. One JSON value is cheaper for the driver than 30 rows.
 */
export const readDivision = statement<
    UserWeek,
    { segment: Segment; standings: Standing[] }
>(
    'read_division',
    ({ userId, weekKey }) => sql`
        select segment, (
            select json_agg(standing) from (
                select user_id as "userId", nickname, minutes
                from weekly_scores join users on users.id = user_id
                where (week_key, weekly_scores.segment, division)
                        = (own.week_key, own.segment, own.division)
                    and (user_id = own.user_id or share_leaderboards
                        and user_id <> all (${blockedBy(userId)}))
                order by minutes desc, user_id) standing) as standings
        from weekly_scores own
        where user_id = ${userId} and week_key = ${weekKey}`
);

export interface BoardView {
    /** Her name for the subject, if it is her own. */
    ownName: string | null;
    seat: Seat | null;
    /** The leaders whom she may see. */
    top: Standing[];
    ownMinutes: number | null;
    /** The minutes of each person on the board whom she has blocked. */
    blockedMinutes: number[];
}

/** No row unless the subject is one that she may use. */
export const readSubjectBoard = statement<
    UserWeek & { subjectId: string; boardKey: string },
    BoardView
>(
    'read_subject_board',
    ({ userId, weekKey, subjectId, boardKey }) => sql`
        select case when own then name end as "ownName",
            ${seatJson(userId, weekKey)} as seat,
            (select coalesce(json_agg(leader), '[]') from (
                select user_id as "userId", minutes,
                    (select nickname from users where id = user_id)
                from subject_minutes
                where board_key = ${boardKey} and visible
                    and user_id <> all (${blockedBy(userId)})
                order by minutes desc, user_id
                limit ${sql.raw(String(LIMITS.boardRows))}) leader) as top,
            (select minutes from subject_minutes
                where user_id = ${userId} and week_key = ${weekKey}
                    and board_key = ${boardKey}) as "ownMinutes",
            array(select minutes from subject_minutes
                where user_id = any (${blockedBy(userId)})
                    and week_key = ${weekKey} and board_key = ${boardKey}
                    and visible) as "blockedMinutes"
        from (${usableSubject(userId, subjectId)}) subject`
);

export type Histogram = { minutes: number; people: number }[];

export const readHistogram = statement<{ boardKey: string }, Histogram[number]>(
    'read_histogram',
    ({ boardKey }) => sql`
        select minutes, count(*)::int as people from subject_minutes
        where board_key = ${boardKey} and visible group by minutes`
);

export function readUniversities(database: Database, weekKey: string) {
    return database.sql
        .select({
            universityId: universities.id,
            name: universities.name,
            shortName: universities.shortName,
            minutes: universityWeeks.minutes,
            activeStudents: universityWeeks.activeStudents,
        })
        .from(universityWeeks)
        .innerJoin(
            universities,
            eq(universities.id, universityWeeks.universityId)
        )
        .where(
            and(
                eq(universityWeeks.weekKey, weekKey),
                gt(universityWeeks.minutes, 0)
            )
        )
        .orderBy(universities.name);
}

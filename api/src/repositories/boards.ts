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

/** Those in her division whom she may see, herself included. */
export const readDivision = statement<
    UserWeek,
    Standing & { segment: Segment }
>(
    'read_division',
    ({ userId, weekKey }) => sql`
        select rival.user_id as "userId", nickname, rival.minutes, own.segment
        from weekly_scores own
        join weekly_scores rival using (week_key, segment, division)
        join users on users.id = rival.user_id
        where own.user_id = ${userId} and own.week_key = ${weekKey}
            and (rival.user_id = own.user_id or share_leaderboards
                and rival.user_id <> all (${blockedBy(userId)}))
        order by rival.minutes desc, rival.user_id`
);

export const findSubjectAndSeat = statement<
    UserWeek & { subjectId: string },
    { id: string; name: string; own: boolean; seat: Seat | null }
>(
    'find_subject_and_seat',
    ({ userId, weekKey, subjectId }) => sql`
        select subject.*, ${seatJson(userId, weekKey)} as seat
        from (${usableSubject(userId, subjectId)}) subject`
);

export interface BoardView {
    /** The leaders whom she may see. */
    top: Standing[];
    ownMinutes: number | null;
    /** The minutes of each person on the board whom she has blocked. */
    blockedMinutes: number[];
}

export const readSubjectBoard = statement<
    UserWeek & { boardKey: string },
    BoardView
>(
    'read_subject_board',
    ({ userId, weekKey, boardKey }) => sql`
        select (
            select coalesce(json_agg(leader), '[]') from (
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
                    and visible) as "blockedMinutes"`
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

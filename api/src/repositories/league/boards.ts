import {
    LIMITS,
    type OffBoardsReason,
    type Segment,
} from '@study-timer-friends/rules';
import { and, eq, gt, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '@/db/database';
import {
    blocks,
    subjectMinutes,
    universities,
    universityWeeks,
    users,
    userSubjects,
    weeklyScores,
} from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import { jsonObject } from '@/repositories/sqlParts';
import { usableSubject } from '@/repositories/studies/subjects';

import { isUserWeek, type Seat, type UserWeek } from './seats';

export interface Standing {
    userId: string;
    nickname: string;
    minutes: number;
}

/** Everyone with a block between them and the viewer, whoever made it. */
export const hiddenFrom = (viewerId: SQLWrapper) => sql`array(
    select ${blocks.blockedId} from ${blocks}
        where ${blocks.blockerId} = ${viewerId}
    union all
    select ${blocks.blockerId} from ${blocks}
        where ${blocks.blockedId} = ${viewerId})`;

export const rival = alias(weeklyScores, 'rival');

export const SHARE_A_DIVISION = sql`
    ${rival.weekKey} = ${weeklyScores.weekKey}
    and ${rival.segment} = ${weeklyScores.segment}
    and ${rival.division} = ${weeklyScores.division}`;

export const RIVAL_IS_SHOWN = sql`${rival.listed} and ${rival.offBoards} is null`;

/**
 * Those in the user's division who are visible, the user included, or no row if the user
 * has no seat. One JSON value is cheaper for the driver than 30 rows.
 */
export const readDivision = prepared<
    UserWeek,
    {
        segment: Segment;
        offBoards: OffBoardsReason | null;
        standings: Standing[];
    }
>(
    'read_division',
    ({ userId, weekKey }) => sql`
        select ${weeklyScores.segment} as segment,
            ${weeklyScores.offBoards} as "offBoards", (
            select json_agg(standing) from (
                select ${rival.userId} as "userId",
                    ${users.nickname} as nickname, ${rival.minutes} as minutes
                from ${weeklyScores} ${rival}
                    join ${users} on ${users.id} = ${rival.userId}
                where ${SHARE_A_DIVISION}
                    and (${rival.userId} = ${weeklyScores.userId}
                        or ${RIVAL_IS_SHOWN} and ${users.shareLeaderboards}
                        and not ${users.suspended}
                        and ${rival.userId} <> all (${hiddenFrom(userId)}))
                order by ${rival.minutes} desc, ${rival.userId}
            ) standing) as standings
        from ${weeklyScores}
        where ${isUserWeek(weeklyScores, { userId, weekKey })}`
);

export interface BoardView {
    /** The user's name for the subject, if it is their own. */
    ownName: string | null;
    seat: (Seat & { offBoards: OffBoardsReason | null }) | null;
    /** The leaders whom the user may see. */
    top: Standing[];
    ownMinutes: number | null;
    /** The minutes of each person on the board whom a block hides. */
    blockedMinutes: number[];
}

/** No row unless the subject is on the user's list. */
export const readSubjectBoard = prepared<
    UserWeek & { subjectId: string; boardKey: string },
    BoardView
>('read_subject_board', ({ userId, weekKey, subjectId, boardKey }) => {
    const { userId: entrant, minutes, visible } = subjectMinutes;
    const onBoard = sql`${subjectMinutes.boardKey} = ${boardKey}`;
    return sql`
        select case when subject.own then subject.name end as "ownName",
            (select ${jsonObject({
                segment: weeklyScores.segment,
                universityId: weeklyScores.universityId,
                offBoards: weeklyScores.offBoards,
            })} from ${weeklyScores}
                where ${isUserWeek(weeklyScores, { userId, weekKey })}) as seat,
            (select coalesce(json_agg(leader), '[]') from (
                select ${entrant} as "userId", ${minutes} as minutes,
                    (select ${users.nickname} from ${users}
                        where ${users.id} = ${entrant}) as nickname
                from ${subjectMinutes}
                where ${onBoard} and ${visible}
                    and ${entrant} <> all (${hiddenFrom(userId)})
                order by ${minutes} desc, ${entrant}
                limit ${sql.raw(String(LIMITS.boardRows))}) leader) as top,
            (select ${minutes} from ${subjectMinutes}
                where ${isUserWeek(subjectMinutes, { userId, weekKey })}
                    and ${onBoard}) as "ownMinutes",
            array(select ${minutes} from ${subjectMinutes}
                where ${entrant} = any (${hiddenFrom(userId)})
                    and ${subjectMinutes.weekKey} = ${weekKey}
                    and ${onBoard} and ${visible}) as "blockedMinutes"
        from (${usableSubject(userId, subjectId)}) subject
        where exists (select from ${userSubjects}
            where ${userSubjects.userId} = ${userId}
                and ${userSubjects.subjectId} = subject.id
                and not ${userSubjects.dropped})`;
});

export type Histogram = { minutes: number; people: number }[];

export const readHistogram = prepared<{ boardKey: string }, Histogram[number]>(
    'read_histogram',
    ({ boardKey }) => sql`
        select ${subjectMinutes.minutes} as minutes, count(*)::int as people
        from ${subjectMinutes}
        where ${subjectMinutes.boardKey} = ${boardKey}
            and ${subjectMinutes.visible}
        group by ${subjectMinutes.minutes}`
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

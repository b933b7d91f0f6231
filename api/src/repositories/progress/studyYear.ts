import type { SessionSource, Span } from '@study-timer-friends/rules';
import { desc, eq, sql, type SQLWrapper } from 'drizzle-orm';

import { sessions, userSubjects } from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import { sittingIdOf } from '@/repositories/sessions/sittings';
import { epochMs, named } from '@/repositories/sqlParts';

export interface CountedSpan extends Span {
    id: string;
    sittingId: string;
    subjectId: string;
    source: SessionSource;
    localDate: string;
    weekKey: string;
}

/** Only what it takes to count each minute once. */
export const listSpans = prepared<
    { userId: string; from: string; to: string },
    CountedSpan
>(
    'list_spans',
    ({ userId, from, to }) => sql`
        select ${named({
            id: sessions.id,
            sittingId: sittingIdOf(sessions),
            subjectId: sessions.subjectId,
            source: sessions.source,
            startedAt: epochMs(sessions.startedAt),
            endedAt: epochMs(sessions.endedAt),
            pauses: sessions.pauses,
            localDate: sessions.localDate,
            weekKey: sessions.weekKey,
        })}
        from ${sessions}
        where ${sessions.userId} = ${userId}
            and ${sessions.startedAt} between ${from} and ${to}`
);

const studiedDate = (
    userId: SQLWrapper,
    filter: SQLWrapper,
    order: SQLWrapper
) => sql`(
    select ${sessions.localDate} from ${sessions}
    where ${sessions.userId} = ${userId} and ${sessions.durationMin} > 0 and ${filter}
    order by ${order} limit 1)`;

/** The user's first day of study, and the last in each subject that they take. */
export const findBounds = prepared<
    { userId: string },
    { firstDate: string | null; lastDates: Record<string, string> }
>(
    'find_study_bounds',
    ({ userId }) => sql`
        select ${studiedDate(userId, sql`true`, sessions.startedAt)} as "firstDate",
            json_strip_nulls(coalesce(json_object_agg(${userSubjects.subjectId}, ${studiedDate(
                userId,
                eq(sessions.subjectId, userSubjects.subjectId),
                desc(sessions.startedAt)
            )}), '{}')) as "lastDates"
        from ${userSubjects}
        where ${userSubjects.userId} = ${userId} and not ${userSubjects.dropped}`
);

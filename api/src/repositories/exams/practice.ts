import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { loggedPapers, practicePapers, sessions } from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import { bare, epochMs, named } from '@/repositories/sqlParts';

export type LoggedPaperRow = typeof loggedPapers.$inferSelect;

export interface ListedPaper extends Pick<
    LoggedPaperRow,
    'id' | 'subjectId' | 'paper' | 'date' | 'minutes' | 'score' | 'outOf'
> {
    name: string | null;
    /** Null for one that was not timed. */
    startedAt: number | null;
}

// A paper that was taken up again has later sessions in its sitting.
const LATER_MINUTES = sql`(
    select coalesce(sum(later.${bare(sessions.durationMin)}), 0)::int from ${sessions} later
    where later.${bare(sessions.userId)} = ${practicePapers.userId}
        and later.${bare(sessions.sittingId)} = ${practicePapers.sessionId})`;

/** Timed and logged alike, newest first. A null limit lists them all. */
export const list = prepared<
    { userId: string; limit: number | null },
    ListedPaper
>(
    'list_practice_papers',
    ({ userId, limit }) => sql`
        select ${named({
            id: sessions.id,
            subjectId: sessions.subjectId,
            name: practicePapers.name,
            paper: practicePapers.paper,
            date: sessions.localDate,
            startedAt: epochMs(sessions.startedAt),
            minutes: sql`${sessions.durationMin} + ${LATER_MINUTES}`,
            score: practicePapers.score,
            outOf: practicePapers.outOf,
        })}
        from ${practicePapers}, lateral (
            -- The limit keeps this to one look-up a paper, however many sessions the user has.
            select * from ${sessions}
            where ${sessions.userId} = ${practicePapers.userId}
                and ${sessions.id} = ${practicePapers.sessionId}
            limit 1) ${sessions}
        where ${practicePapers.userId} = ${userId}
        union all
        select ${loggedPapers.id}, ${loggedPapers.subjectId}, ${loggedPapers.name},
            ${loggedPapers.paper}, ${loggedPapers.date}, null,
            ${loggedPapers.minutes}, ${loggedPapers.score}, ${loggedPapers.outOf}
        from ${loggedPapers} where ${loggedPapers.userId} = ${userId}
        order by date desc, "startedAt" desc nulls last, id desc
        limit ${limit}`
);

/** Fields that are left out keep what is stored. */
export async function saveTimed(
    database: Database,
    row: typeof practicePapers.$inferInsert
) {
    await database.sql
        .insert(practicePapers)
        .values(row)
        .onConflictDoUpdate({
            target: [practicePapers.userId, practicePapers.sessionId],
            set: row,
        });
}

export async function removeTimed(
    database: Database,
    userId: string,
    sessionId: string
) {
    await database.sql
        .delete(practicePapers)
        .where(
            and(
                eq(practicePapers.userId, userId),
                eq(practicePapers.sessionId, sessionId)
            )
        );
}

const isLogged = (userId: string, id: string) =>
    and(eq(loggedPapers.userId, userId), eq(loggedPapers.id, id));

export async function findLogged(
    database: Database,
    userId: string,
    id: string
) {
    const [paper] = await database.sql
        .select()
        .from(loggedPapers)
        .where(isLogged(userId, id));
    return paper;
}

export const countLogged = (database: Database, userId: string) =>
    database.sql.$count(loggedPapers, eq(loggedPapers.userId, userId));

export async function saveLogged(database: Database, paper: LoggedPaperRow) {
    await database.sql
        .insert(loggedPapers)
        .values(paper)
        .onConflictDoUpdate({
            target: [loggedPapers.userId, loggedPapers.id],
            set: paper,
        });
}

export async function removeLogged(
    database: Database,
    userId: string,
    id: string
) {
    await database.sql.delete(loggedPapers).where(isLogged(userId, id));
}

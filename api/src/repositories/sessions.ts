import {
    DAY_MS,
    type Interval,
    LIMITS,
    toIso,
    weekInAnyZone,
} from '@study-timer-friends/rules';
import {
    and,
    desc,
    eq,
    getTableColumns,
    gte,
    lt,
    lte,
    type Placeholder,
    sql,
} from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
    activeTimers,
    deletedSessions,
    seenPauses,
    seenStarts,
    sessions,
    subjects,
    takeOvers,
    tasks,
    voidedTime,
} from '@/db/schema';

import { epochMs, insertSelect, jsonObject, named } from './sqlParts';
import { statement } from './statement';
import { usableSubject } from './subjects';

export type SessionRow = typeof sessions.$inferSelect;
export type StoredSession = SessionRow & { subjectName: string };
export type NewSession = Omit<
    SessionRow,
    'takenOverAt' | 'interimEdits' | 'voidedTime' | 'arrivedAt' | 'timerSeenAt'
>;

export interface HistoryQuery {
    /** The last session of the page before. */
    cursor?: { startedAt: number; id: string };
    from?: string;
    to?: string;
    limit: number;
}

const isSession = (userId: string, id: string) =>
    and(eq(sessions.userId, userId), eq(sessions.id, id));

const selectStored = (database: Database) =>
    database.sql
        .select({ ...getTableColumns(sessions), subjectName: subjects.name })
        .from(sessions)
        .innerJoin(subjects, eq(subjects.id, sessions.subjectId));

const voidedDuring = (
    span: Record<'userId' | 'startedAt' | 'endedAt', Placeholder>
) => sql`(
    select jsonb_agg(${jsonObject({
        from: epochMs(voidedTime.startedAt),
        to: epochMs(voidedTime.endedAt),
    })})
    from ${voidedTime}
    where ${voidedTime.userId} = ${span.userId}
        and ${voidedTime.startedAt} < ${span.endedAt}
        and ${voidedTime.endedAt} > ${span.startedAt})`;

const isStartOf = (row: Record<'userId' | 'id', Placeholder>) =>
    sql`${seenStarts.userId} = ${row.userId} and ${seenStarts.timerId} = ${row.id}`;

const insertStatement = statement<
    Record<
        keyof NewSession | 'arrivedAt' | 'weekFrom' | 'weekTo' | 'weekLimit',
        string | number | null
    >,
    {
        subjectName: string;
        taskId: string | null;
        voidedTime: Interval[] | null;
        endedTimer: boolean;
    }
>(
    'insert_session',
    (row) => sql`
        with subject as (${usableSubject(row.userId, row.subjectId)}),
        saved as (
            ${insertSelect(sessions, {
                userId: row.userId,
                id: row.id,
                subjectId: sql`subject.id`,
                taskId: sql`(select ${tasks.id} from ${tasks}
                    where ${tasks.userId} = ${row.userId}
                        and ${tasks.id} = ${row.taskId})`,
                startedAt: row.startedAt,
                endedAt: row.endedAt,
                pauses: row.pauses,
                pausedMs: row.pausedMs,
                durationMin: row.durationMin,
                source: row.source,
                uncountedReason: row.uncountedReason,
                countableMin: row.countableMin,
                voidedTime: voidedDuring(row),
                arrivedAt: row.arrivedAt,
                timerSeenAt: sql`(select ${seenStarts.seenAt}
                    from ${seenStarts} where ${isStartOf(row)})`,
                note: row.note,
                localDate: row.localDate,
                weekKey: row.weekKey,
                timezone: row.timezone,
            })}
            from subject
            where not exists (select from ${deletedSessions}
                where ${deletedSessions.userId} = ${row.userId}
                    and ${deletedSessions.id} = ${row.id})
                and ${row.weekLimit} > (select count(*) from ${sessions}
                    where ${sessions.userId} = ${row.userId}
                        and ${sessions.weekKey} = ${row.weekKey}
                        and ${sessions.startedAt}
                            between ${row.weekFrom} and ${row.weekTo})
            on conflict do nothing
            returning ${named({ id: sessions.id, taskId: sessions.taskId, voidedTime: sessions.voidedTime })}),
        timer as (
            delete from ${activeTimers}
            where ${activeTimers.userId} = ${row.userId}
                and ${activeTimers.id} = (select id from saved)
            returning true),
        pause as (
            delete from ${seenPauses}
            where ${seenPauses.userId} = ${row.userId}
                and ${seenPauses.timerId} = (select id from saved)),
        sighting as (
            delete from ${seenStarts}
            where ${isStartOf(row)} and exists (select from saved)
                and not exists (select from ${takeOvers}
                    where ${takeOvers.userId} = ${row.userId}
                        and ${takeOvers.timerId} = ${row.id}))
        select subject.name as "subjectName", saved."taskId", saved."voidedTime",
            exists (select from timer) as "endedTimer"
        from saved, subject`
);

/**
 * Saves a session, less a stale task link, and clears the timer of its id.
 * Does nothing if the id is known, the subject is not one that she may use, or
 * its week already holds `weekLimit` sessions.
 */
export async function insertIfNew(
    database: Database,
    session: NewSession,
    arrivedAt: number,
    weekLimit: number = LIMITS.sessionsPerWeek
) {
    const week = weekInAnyZone(session.weekKey);
    const [saved] = await insertStatement(database, {
        ...session,
        weekLimit,
        arrivedAt: toIso(arrivedAt),
        weekFrom: toIso(week.from),
        weekTo: toIso(week.to),
        startedAt: toIso(session.startedAt),
        endedAt: toIso(session.endedAt),
        pauses: JSON.stringify(session.pauses),
    });
    return saved;
}

export async function find(database: Database, userId: string, id: string) {
    const [session] = await selectStored(database).where(isSession(userId, id));
    return session;
}

/** Newest first. */
export function list(
    database: Database,
    userId: string,
    { cursor, from, to, limit }: HistoryQuery
) {
    // The bounds on the start fit any zone, and keep the scan on its index.
    const conditions = [eq(sessions.userId, userId)];
    if (from) {
        conditions.push(
            gte(sessions.localDate, from),
            gte(sessions.startedAt, Date.parse(from) - DAY_MS)
        );
    }
    if (to) {
        conditions.push(
            lte(sessions.localDate, to),
            lt(sessions.startedAt, Date.parse(to) + 2 * DAY_MS)
        );
    }
    if (cursor) {
        conditions.push(
            sql`(${sessions.startedAt}, ${sessions.id}) < (${toIso(cursor.startedAt)}, ${cursor.id})`
        );
    }
    return selectStored(database)
        .where(and(...conditions))
        .orderBy(desc(sessions.startedAt), desc(sessions.id))
        .limit(limit);
}

export async function update(
    database: Database,
    { userId, id }: Pick<SessionRow, 'userId' | 'id'>,
    changes: Partial<SessionRow>
) {
    await database.sql
        .update(sessions)
        .set(changes)
        .where(isSession(userId, id));
}

export async function unlinkTask(
    database: Database,
    userId: string,
    taskId: string
) {
    await database.sql
        .update(sessions)
        .set({ taskId: null })
        .where(and(eq(sessions.userId, userId), eq(sessions.taskId, taskId)));
}

export async function remove(database: Database, userId: string, id: string) {
    await database.sql.delete(sessions).where(isSession(userId, id));
}

const isTombstone = (userId: string, id: string) =>
    and(eq(deletedSessions.userId, userId), eq(deletedSessions.id, id));

export async function insertTombstone(
    database: Database,
    tombstone: typeof deletedSessions.$inferInsert
) {
    await database.sql.insert(deletedSessions).values(tombstone);
}

export async function findTombstone(
    database: Database,
    userId: string,
    id: string
) {
    const [tombstone] = await database.sql
        .select()
        .from(deletedSessions)
        .where(isTombstone(userId, id));
    return tombstone;
}

export async function removeTombstone(
    database: Database,
    userId: string,
    id: string
) {
    await database.sql.delete(deletedSessions).where(isTombstone(userId, id));
}

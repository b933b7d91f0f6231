import {
    DAY_MS,
    type Interval,
    type Sitting,
    toIso,
} from '@study-timer-friends/rules';
import {
    and,
    desc,
    eq,
    getTableColumns,
    gte,
    isNotNull,
    isNull,
    lt,
    lte,
    not,
    sql,
    type SQLWrapper,
} from 'drizzle-orm';

import type { Database } from '@/db/database';
import { deletedSessions, sessions, subjects } from '@/db/schema';

import { BUDGETED_PAUSES } from './budgetedPauses';
import { isInSitting, withSitting } from './sittings';

export type SessionRow = typeof sessions.$inferSelect;
export type StoredSession = SessionRow & {
    subjectName: string;
    sitting: Sitting;
};

export interface HistoryQuery {
    /** The last session of the page before. */
    cursor?: { startedAt: number; id: string };
    from?: string;
    to?: string;
    limit: number;
}

type Key = Pick<SessionRow, 'userId' | 'id'>;

const isSession = ({ userId, id }: Key) =>
    and(eq(sessions.userId, userId), eq(sessions.id, id));

// Not a join, for which a long history makes the planner read every subject.
const SUBJECT_NAME = sql`select ${subjects.name} from ${subjects}
    where ${subjects.id} = ${sessions.subjectId}`;

const selectStored = (
    database: Database,
    pauses: SQLWrapper = sessions.pauses
) =>
    database.sql
        .select({
            ...getTableColumns(sessions),
            pauses: sql<Interval[]>`${pauses}`,
            subjectName: sql<string>`(${SUBJECT_NAME})`,
        })
        .from(sessions);

export async function find(database: Database, key: Key) {
    const [session] = await selectStored(database).where(isSession(key));
    return session && withSitting(session);
}

/** For their lengths, since their pauses may be merged. */
export async function listInSitting(
    database: Database,
    userId: string,
    sittingId: string
) {
    const rows = await selectStored(database, BUDGETED_PAUSES).where(
        isInSitting(userId, sittingId)
    );
    return rows.map(withSitting);
}

const startedWithin = (userId: string, { from, to }: Interval) =>
    and(
        eq(sessions.userId, userId),
        gte(sessions.startedAt, from),
        lte(sessions.startedAt, to)
    );

export async function listTimedWithin(
    database: Database,
    userId: string,
    starts: Interval
) {
    const rows = await selectStored(database).where(
        and(startedWithin(userId, starts), eq(sessions.source, 'timed'))
    );
    return rows.map(withSitting);
}

/** That device's own records which a Take over has cut, newest first. */
export async function listCutWithin(
    database: Database,
    userId: string,
    deviceId: string,
    starts: Interval
) {
    const rows = await selectStored(database)
        .where(
            and(
                startedWithin(userId, starts),
                eq(sessions.deviceId, deviceId),
                isNotNull(sessions.uncut),
                isNull(sessions.interimEdits)
            )
        )
        .orderBy(desc(sessions.startedAt));
    return rows.map(withSitting);
}

/** Nothing is left of it, and its row stays only for what its device or its sitting may yet need. */
export const isEmptied = (row: Omit<SessionRow, 'timerSeenAt'>) =>
    row.endedAt === row.startedAt &&
    (row.takenOverAt ?? row.interimRemovals ?? row.sittingId) !== null;

const IS_EMPTIED = sql`(${sessions.endedAt} = ${sessions.startedAt}
    and num_nonnulls(${sessions.takenOverAt}, ${sessions.interimRemovals}, ${sessions.sittingId}) > 0)`;

/** Newest first. */
export async function list(
    database: Database,
    userId: string,
    { cursor, from, to, limit }: HistoryQuery
) {
    // The bounds on the start fit any zone, and keep the scan on its index.
    const conditions = [eq(sessions.userId, userId), not(IS_EMPTIED)];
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
    const rows = await selectStored(database)
        .where(and(...conditions))
        .orderBy(desc(sessions.startedAt), desc(sessions.id))
        .limit(limit);
    return rows.map(withSitting);
}

export async function update(
    database: Database,
    session: Key,
    changes: Partial<SessionRow>
) {
    await database.sql.update(sessions).set(changes).where(isSession(session));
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
    await database.sql.delete(sessions).where(isSession({ userId, id }));
}

const isTombstone = ({ userId, id }: Key) =>
    and(eq(deletedSessions.userId, userId), eq(deletedSessions.id, id));

export async function insertTombstone(
    database: Database,
    tombstone: typeof deletedSessions.$inferInsert
) {
    await database.sql.insert(deletedSessions).values(tombstone);
}

export async function findTombstone(database: Database, key: Key) {
    const [tombstone] = await database.sql
        .select()
        .from(deletedSessions)
        .where(isTombstone(key));
    return tombstone;
}

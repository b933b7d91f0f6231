import { getTableColumns, sql } from 'drizzle-orm';

import {
    activeTimers,
    seenPauses,
    seenStarts,
    sessions,
    tasks,
} from '@/db/schema';
import { lockIfUnchanged } from '@/repositories/account/users';
import { type WeekTotals, weekWrites } from '@/repositories/league/weekTotals';
import { type Params, prepared } from '@/repositories/prepared';
import {
    bare,
    excluded,
    insertSelect,
    named,
    setting,
} from '@/repositories/sqlParts';

import type { SessionRow } from './sessions';

/** A session as it is decided on. The database knows when its timer was seen. */
export type DecidedSession = Omit<SessionRow, 'timerSeenAt'>;

/** Each of these is written as it was decided. */
const COLUMNS = Object.entries(getTableColumns(sessions)).filter(
    ([key]) => key !== 'timerSeenAt'
);

/** `version` is that of the user's row when the records were read, or null under its lock. */
type Values = Record<keyof DecidedSession, unknown> & {
    version: number | null;
};

export function valuesOf(
    session: DecidedSession,
    version: number | null
): Values {
    const values: Record<string, unknown> = { version };
    for (const [key, column] of COLUMNS) {
        const value = session[key as keyof DecidedSession];
        values[key] = value === null ? null : column.mapToDriverValue(value);
    }
    return values as Values;
}

const OR_REPLACE = sql`
        on conflict (${bare(sessions.userId, sessions.id)}) do update ${setting(
            sessions,
            Object.fromEntries(
                COLUMNS.map(([key, column]) => [key, excluded(column)])
            )
        )}`;

/**
 * The parts of a `with` that save a session, less a stale task link.
 * A device's own record also clears its timer.
 */
const sessionWrites = (row: Params<Values>, onConflict = sql``) => sql`
    unchanged as (${lockIfUnchanged(row.userId, row.version)}),
    saved as (
        ${insertSelect(sessions, {
            ...Object.fromEntries(
                COLUMNS.map(([key]) => [key, row[key as keyof typeof row]])
            ),
            taskId: sql`(select ${tasks.id} from ${tasks}
                where ${tasks.userId} = ${row.userId}
                    and ${tasks.id} = ${row.taskId})`,
            timerSeenAt: sql`(select ${seenStarts.seenAt} from ${seenStarts}
                where ${seenStarts.userId} = ${row.userId}
                    and ${seenStarts.timerId} = ${row.id})`,
        })}
        from unchanged
        ${onConflict}
        returning ${named({ id: sessions.id, taskId: sessions.taskId, isOwn: sql`${sessions.interimEdits} is null` })}),
    timer as (
        delete from ${activeTimers}
        where ${activeTimers.userId} = ${row.userId}
            and ${activeTimers.id} = (select id from saved where "isOwn")
        returning true),
    pause as (
        delete from ${seenPauses}
        where ${seenPauses.userId} = ${row.userId}
            and ${seenPauses.timerId} = (select id from saved where "isOwn")),
    sighting as (
        delete from ${seenStarts}
        where ${seenStarts.userId} = ${row.userId}
            and ${seenStarts.timerId} = (select id from saved))`;

export interface Saved {
    taskId: string | null;
    endedTimer: boolean;
}

const SELECT_SAVED = sql`
    select "taskId", exists (select from timer) as "endedTimer" from saved`;

/** Also in place of an interim one. The caller holds the user's row. */
export const save = prepared<Values, Saved>(
    'save_session',
    (row) => sql`with ${sessionWrites(row, OR_REPLACE)} ${SELECT_SAVED}`
);

/**
 * Saves a new one with its week's totals, unless the user's row has changed.
 * Being one statement, it needs no transaction.
 */
export const saveWithTotals = prepared<
    Omit<Values, keyof WeekTotals> & WeekTotals,
    Saved
>(
    'save_session_with_totals',
    (row) => sql`
        with ${sessionWrites(row)},
        ${weekWrites(row, sql`exists (select from saved)`)}
        ${SELECT_SAVED}`
);

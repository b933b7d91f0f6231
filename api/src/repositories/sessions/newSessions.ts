import { type Interval, toIso } from '@study-timer-friends/rules';
import { sql } from 'drizzle-orm';

import {
    activeTimers,
    deletedSessions,
    seenPauses,
    seenStarts,
    sessions,
    takeOvers,
    tasks,
    voidedTime,
} from '@/db/schema';
import { merged } from '@/merged';
import { lockIfUnchanged } from '@/repositories/account/users';
import { batched } from '@/repositories/batched';
import {
    boundsOf,
    type WeekRecords,
    weekRecords,
} from '@/repositories/league/weekRecords';
import { type WeekTotals, weekWrites } from '@/repositories/league/weekTotals';
import { type Params, prepared } from '@/repositories/prepared';
import {
    epochMs,
    insertSelect,
    jsonObject,
    jsonRows,
    named,
} from '@/repositories/sqlParts';
import { usableSubject } from '@/repositories/studies/subjects';

import type { NewSession } from './sessions';

/** A judged session at the moment of its arrival, as these statements take it. */
export type Arrival = ReturnType<typeof arrivalOf>;

export function arrivalOf(session: NewSession, arrivedAt: number) {
    return merged(merged(session, boundsOf(session)), {
        arrivedAt: toIso(arrivedAt),
        startedAt: toIso(session.startedAt),
        endedAt: toIso(session.endedAt),
        pauses: JSON.stringify(session.pauses),
    });
}

interface ArrivalRecords extends WeekRecords {
    /** Null unless the user may use it. */
    subject: { name: string; own: boolean } | null;
    voidedTime: Interval[] | null;
    /** Its id is a session's, or a deleted one's. */
    isKnown: boolean;
    sessionsInWeek: number;
}

const voidedDuring = (span: Asked) => sql`(
    select jsonb_agg(${jsonObject({
        from: epochMs(voidedTime.startedAt),
        to: epochMs(voidedTime.endedAt),
    })})
    from ${voidedTime}
    where ${voidedTime.userId} = ${span.userId}
        and ${voidedTime.startedAt} < ${span.endedAt}
        and ${voidedTime.endedAt} > ${span.startedAt})`;

const holdsId = (
    table: typeof sessions | typeof deletedSessions,
    row: Asked
) => sql`
    exists (select from ${table}
        where ${table.userId} = ${row.userId} and ${table.id} = ${row.id})`;

const ASKED = {
    userId: 'uuid',
    id: 'uuid',
    weekKey: 'text',
    subjectId: 'text',
    startedAt: 'timestamptz',
    endedAt: 'timestamptz',
    earliestStart: 'timestamptz',
    weekFrom: 'timestamptz',
    weekTo: 'timestamptz',
};
type Asked = Params<typeof ASKED>;

const listRecords = prepared<{ arrivals: string }, { records: ArrivalRecords }>(
    'list_arrival_records',
    ({ arrivals }) => {
        const { table, row } = jsonRows(arrivals, ASKED);
        return sql`
            select (select to_json(records) from (
                select ${weekRecords(row)}, ${named({
                    subject: sql`(select to_json(subject)
                from (${usableSubject(row.userId, row.subjectId)}) subject)`,
                    voidedTime: voidedDuring(row),
                    isKnown: sql`${holdsId(sessions, row)} or ${holdsId(deletedSessions, row)}`,
                    sessionsInWeek: sql`(select count(*) from ${sessions}
                where ${sessions.userId} = ${row.userId}
                    and ${sessions.weekKey} = ${row.weekKey}
                    and ${sessions.startedAt}
                        between ${row.weekFrom} and ${row.weekTo})`,
                })}) records) as records
            from ${table} order by ordinality`;
    }
);

/** All that it takes to decide on a new session, and to score its week. */
export const readRecords = batched(
    async (database, asked: readonly Arrival[]) => {
        const arrivals = JSON.stringify(asked, Object.keys(ASKED));
        const rows = await listRecords(database, { arrivals });
        return rows.map(({ records }) => records);
    }
);

/** `version` is the user's row's when the records were read, or null under its lock. */
type Guarded = Arrival & { version: number | null };

const isStartOf = (row: Params<Arrival>) =>
    sql`${seenStarts.userId} = ${row.userId} and ${seenStarts.timerId} = ${row.id}`;

/** The parts of a `with` that save a session, less a stale task link, and clear its timer. */
const sessionWrites = (row: Params<Guarded>) => sql`
    unchanged as (${lockIfUnchanged(row.userId, row.version)}),
    saved as (
        ${insertSelect(sessions, {
            userId: row.userId,
            id: row.id,
            subjectId: row.subjectId,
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
        from unchanged
        returning ${named({ id: sessions.id, taskId: sessions.taskId })}),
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
                    and ${takeOvers.timerId} = ${row.id}))`;

export interface Inserted {
    taskId: string | null;
    endedTimer: boolean;
}

const SELECT_INSERTED = sql`
    select "taskId", exists (select from timer) as "endedTimer" from saved`;

/** No row, and nothing saved, if the user's row has changed. */
export const insert = prepared<Guarded, Inserted>(
    'insert_session',
    (row) => sql`with ${sessionWrites(row)} ${SELECT_INSERTED}`
);

/** The same, with its week's totals. Being one statement, it needs no transaction. */
export const insertWithTotals = prepared<Guarded & WeekTotals, Inserted>(
    'insert_session_with_totals',
    (row) => sql`
        with ${sessionWrites(row)},
        ${weekWrites(row, sql`exists (select from saved)`)}
        ${SELECT_INSERTED}`
);

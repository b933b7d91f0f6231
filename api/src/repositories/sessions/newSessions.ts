import { type Interval, LIMITS, toIso } from '@study-timer-friends/rules';
import { type SQL, sql } from 'drizzle-orm';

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
import { gatheredRead } from '@/repositories/gatheredRead';
import {
    boundsOf,
    ownNameOf,
    type WeekBounds,
    type WeekRecords,
    weekRecords,
    type WeekTotals,
    weekWrites,
} from '@/repositories/league/scores';
import {
    epochMs,
    insertSelect,
    jsonObject,
    named,
} from '@/repositories/sqlParts';
import { type Params, statement } from '@/repositories/statement';
import { usableSubject } from '@/repositories/studies/subjects';

import type { NewSession } from './sessions';

/** A judged session at the moment of its arrival, as these statements take it. */
export type Arrival = ReturnType<typeof arrivalOf>;

export function arrivalOf(
    session: NewSession,
    arrivedAt: number,
    weekLimit: number = LIMITS.sessionsPerWeek
) {
    return merged(merged(session, boundsOf(session)), {
        weekLimit,
        arrivedAt: toIso(arrivedAt),
        startedAt: toIso(session.startedAt),
        endedAt: toIso(session.endedAt),
        pauses: JSON.stringify(session.pauses),
    });
}

/** What only the database knew of a session that it has saved. */
export interface Inserted {
    subjectName: string;
    taskId: string | null;
    voidedTime: Interval[] | null;
    endedTimer: boolean;
}

type Placing = WeekBounds &
    Pick<Arrival, 'subjectId' | 'startedAt' | 'endedAt'>;

const voidedDuring = (span: Params<Placing>) => sql`(
    select jsonb_agg(${jsonObject({
        from: epochMs(voidedTime.startedAt),
        to: epochMs(voidedTime.endedAt),
    })})
    from ${voidedTime}
    where ${voidedTime.userId} = ${span.userId}
        and ${voidedTime.startedAt} < ${span.endedAt}
        and ${voidedTime.endedAt} > ${span.startedAt})`;

/** The week that a session is about to join, and the rest that scoring it takes. */
export const readWeekFor = gatheredRead<
    Placing,
    WeekRecords & { ownName: string | null; voidedTime: Interval[] | null }
>(
    'read_week_for_session',
    {
        userId: 'uuid',
        weekKey: 'text',
        subjectId: 'text',
        startedAt: 'timestamptz',
        endedAt: 'timestamptz',
        earliestStart: 'timestamptz',
        weekFrom: 'timestamptz',
        weekTo: 'timestamptz',
    },
    (row) => sql`
        select ${weekRecords(row)}, ${named({
            ownName: ownNameOf(row.subjectId),
            voidedTime: voidedDuring(row),
        })}`
);

const isStartOf = (row: Params<Arrival>) =>
    sql`${seenStarts.userId} = ${row.userId} and ${seenStarts.timerId} = ${row.id}`;

/** The parts of a `with` that save a session as `saved`, if `isDue`. */
const sessionWrites = (row: Params<Arrival>, isDue: SQL) => sql`
    subject as (${usableSubject(row.userId, row.subjectId)}),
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
        where ${isDue}
            and not exists (select from ${deletedSessions}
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
                    and ${takeOvers.timerId} = ${row.id}))`;

const SELECT_INSERTED = sql`
    select subject.name as "subjectName", saved."taskId", saved."voidedTime",
        exists (select from timer) as "endedTimer"
    from saved, subject`;

/**
 * Saves a session, less a stale task link, and clears the timer of its id.
 * Does nothing if the id is known, the subject is not one that she may use, or
 * its week already holds `weekLimit` sessions. The caller holds her row.
 */
export const insertIfNew = statement<Arrival, Inserted>(
    'insert_session',
    (row) => sql`with ${sessionWrites(row, sql`true`)} ${SELECT_INSERTED}`
);

/**
 * As `insertIfNew`, together with the week's totals, and only if her row is
 * still at that version. Being one statement, it needs no transaction.
 */
export const insertWithTotals = statement<
    Arrival & WeekTotals & { version: number },
    Inserted
>(
    'insert_session_with_totals',
    (row) => sql`
        with unchanged as (${lockIfUnchanged(row.userId, row.version)}),
        ${sessionWrites(row, sql`exists (select from unchanged)`)},
        ${weekWrites(row, sql`exists (select from saved)`)}
        ${SELECT_INSERTED}`
);

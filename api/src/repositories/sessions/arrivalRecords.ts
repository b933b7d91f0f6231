import {
    type Interval,
    type SittingPart,
    type TakeOver,
    toIso,
} from '@study-timer-friends/rules';
import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { deletedSessions, seenPauses, sessions, voidedTime } from '@/db/schema';
import { answerEach, batched } from '@/repositories/batched';
import type { UserWeek } from '@/repositories/league/seats';
import {
    boundsOf,
    type WeekRecords,
    weekRecords,
} from '@/repositories/league/weekRecords';
import { type Params, prepared } from '@/repositories/prepared';
import { BUDGETED_PAUSES } from '@/repositories/sessions/budgetedPauses';
import { epochMs, jsonObject, named } from '@/repositories/sqlParts';
import { subjectToFile } from '@/repositories/studies/subjects';
import { tapsSince } from '@/repositories/timer/takeOvers';

/** A session that is about to be saved, as its records are asked for. */
export interface Arrival extends UserWeek {
    id: string;
    sittingId: string;
    subjectId: string;
    startedAt: number;
    endedAt: number;
}

export interface ArrivalRecords extends WeekRecords {
    /** Where it is filed. Null unless the user may use it. */
    subject: { id: string; name: string; own: boolean } | null;
    voidedTime: Interval[] | null;
    /** Its id is a session's, or a deleted one's. */
    isKnown: boolean;
    sessionsInWeek: number;
    takeOvers: TakeOver[];
    /** Its timer's focus at the last pause that came in time. */
    seenFocusMs: number | null;
    /** The stored sessions of its sitting. */
    sitting: (SittingPart & { savedUntil: number | null })[];
}

const ASKED = {
    userId: 'uuid',
    id: 'uuid',
    sittingId: 'uuid',
    weekKey: 'text',
    subjectId: 'text',
    startedAt: 'timestamptz',
    endedAt: 'timestamptz',
    earliestStart: 'timestamptz',
    weekFrom: 'timestamptz',
    weekTo: 'timestamptz',
};
type Asked = Params<typeof ASKED>;

const voidedDuring = (span: Asked) => sql`(
    select jsonb_agg(${jsonObject({
        from: epochMs(voidedTime.startedAt),
        to: epochMs(voidedTime.endedAt),
    })})
    from ${voidedTime}
    where ${voidedTime.userId} = ${span.userId}
        and ${voidedTime.startedAt} < ${span.endedAt}
        and ${voidedTime.endedAt} > ${span.startedAt})`;

const PART = named({
    id: sessions.id,
    startedAt: epochMs(sessions.startedAt),
    endedAt: epochMs(sessions.endedAt),
    pauses: BUDGETED_PAUSES,
    durationMin: sessions.durationMin,
    uncountedReason: sessions.uncountedReason,
    countableMin: sessions.countableMin,
    localDate: sessions.localDate,
    weekKey: sessions.weekKey,
    timezone: sessions.timezone,
    arrivedAt: epochMs(sessions.arrivedAt),
    closedAt: epochMs(sessions.closedAt),
    savedUntil: epochMs(sessions.savedUntil),
});

// A union, so that each side is planned on its own index.
const partsOf = ({ userId, sittingId }: Asked) => sql`(
    select coalesce(json_agg(part), '[]') from (
        select ${PART} from ${sessions}
        where ${sessions.userId} = ${userId} and ${sessions.id} = ${sittingId}
        union all
        select ${PART} from ${sessions}
        where ${sessions.userId} = ${userId} and ${sessions.sittingId} = ${sittingId}
    ) part)`;

const holdsId = (
    table: typeof sessions | typeof deletedSessions,
    { userId, id }: Asked
) =>
    sql`exists (select from ${table} where ${table.userId} = ${userId} and ${table.id} = ${id})`;

const recordsOf = (row: Asked) => sql`
    select ${weekRecords(row)}, ${named({
        subject: sql`(select to_json(subject)
            from (${subjectToFile(row.userId, row.subjectId)}) subject)`,
        voidedTime: voidedDuring(row),
        isKnown: sql`${holdsId(deletedSessions, row)} or ${holdsId(sessions, row)}`,
        sessionsInWeek: sql`(select count(*) from ${sessions}
            where ${sessions.userId} = ${row.userId}
                and ${sessions.weekKey} = ${row.weekKey}
                and ${sessions.startedAt}
                    between ${row.weekFrom} and ${row.weekTo})`,
        takeOvers: tapsSince(row.userId, row.startedAt),
        seenFocusMs: sql`(select ${seenPauses.focusMs} from ${seenPauses}
            where ${seenPauses.userId} = ${row.userId}
                and ${seenPauses.timerId} = ${row.id}
                and ${seenPauses.weekKey} = ${row.weekKey})`,
        sitting: partsOf(row),
    })}`;

const readOne = batched<Record<keyof typeof ASKED, string>, ArrivalRecords>(
    prepared('list_arrival_records', ({ questions }) =>
        answerEach(questions, ASKED, recordsOf)
    )
);

/** All that it takes to decide on a session, and to score its week. */
export const read = (database: Database, arrival: Arrival) =>
    readOne(
        database,
        Object.assign(boundsOf(arrival), arrival, {
            startedAt: toIso(arrival.startedAt),
            endedAt: toIso(arrival.endedAt),
        })
    );

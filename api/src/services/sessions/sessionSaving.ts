import { datedAt, LIMITS, weekKeyAt } from '@study-timer-friends/rules';

import * as arrivalRecords from '@/repositories/sessions/arrivalRecords';
import * as newSessionRows from '@/repositories/sessions/newSessions';
import * as sessionRows from '@/repositories/sessions/sessions';
import { withSitting } from '@/repositories/sessions/sittings';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { staysInItsWeek } from '@/services/league/scores';
import { countWeek } from '@/services/league/weekTotals';
import { noteTotal } from '@/services/squads/noteTotal';

import { decideSession, inPlaceOf, type TimedRecord } from './sessionDecision';
import { restatedParts, settleSitting } from './sittings';

// A full week must not cost the user a timer, nor a timer be a way round the limit.
const INTERIM_WEEK_LIMIT = LIMITS.sessionsPerWeek + 100;

interface Terms {
    /** Whether the caller holds the user's row. */
    isLocked: boolean;
    /** The server's interim record of the same timer. */
    replaced?: sessionRows.StoredSession;
}

/** Null if its id is taken, its subject is unusable or its week is full. */
async function decide(
    context: ServiceContext,
    account: Account,
    given: TimedRecord,
    replaced: Terms['replaced']
) {
    const now = context.clock();
    const record = replaced ? inPlaceOf(replaced, given) : given;
    const { id, subjectId, startedAt, endedAt } = record;
    const { timezone } = replaced ?? account;
    const userId = account.id;
    const records = await arrivalRecords.read(context.database, {
        userId,
        id,
        subjectId,
        startedAt,
        endedAt,
        sittingId: record.sitting?.id ?? id,
        weekKey: weekKeyAt(datedAt(record), timezone),
    });
    const { subject, isKnown, sessionsInWeek } = records;
    const others = records.sitting.filter((part) => part.id !== id);

    const isFull =
        sessionsInWeek >=
        (record.interim ? INTERIM_WEEK_LIMIT : LIMITS.sessionsPerWeek);
    if (!subject || (!replaced && (isKnown || isFull))) return null;

    const row = decideSession(record, {
        userId,
        timezone,
        now,
        records,
        replaced,
    });
    row.subjectId = subject.id;
    const restated = restatedParts([...others, row]);
    Object.assign(row, restated.find(({ part }) => part === row)?.standing);
    const changesOthers = restated.some(({ part }) => part !== row);
    return { row, subject, records, changesOthers };
}

type Decision = NonNullable<Awaited<ReturnType<typeof decide>>>;

/** The usual commit: one statement, if the user's row has not changed since it was read. */
async function commitIfUnchanged(
    context: ServiceContext,
    account: Account,
    { row, subject, records: { seat, sessions }, changesOthers }: Decision
) {
    const isUsual =
        seat &&
        !row.uncountedReason &&
        !changesOthers &&
        staysInItsWeek(account, row, sessions);
    if (!isUsual) return undefined;
    const counted = Object.assign(row, {
        ownName: subject.own ? subject.name : null,
        counted: true,
    });
    const week = { seat, sessions: [...sessions, counted] };
    const { totals, minutesGained } = countWeek(
        context,
        account,
        row.weekKey,
        week,
        'student'
    );
    const [saved] = await newSessionRows.saveWithTotals(
        context.database,
        Object.assign(newSessionRows.valuesOf(row, account.version), totals)
    );
    if (saved) noteTotal(context, account, row.weekKey, minutesGained);
    return saved;
}

async function commitUnderLock(
    context: ServiceContext,
    account: Account,
    { row }: Decision,
    replaced: Terms['replaced']
) {
    const [saved] = await newSessionRows.save(
        context.database,
        newSessionRows.valuesOf(row, null)
    );
    await settleSitting(
        context,
        account,
        row.sittingId ?? row.id,
        replaced ? [replaced, row] : [row]
    );
    return saved;
}

/** Decides on a record and saves it, with its points. Null if nothing was saved. */
export async function saveRecord(
    context: ServiceContext,
    account: Account,
    record: TimedRecord,
    { isLocked, replaced }: Terms
) {
    const decision = await decide(context, account, record, replaced);
    if (!decision) return null;
    const saved = isLocked
        ? await commitUnderLock(context, account, decision, replaced)
        : await commitIfUnchanged(context, account, decision);
    if (!saved) return null;
    const found = { subjectName: decision.subject.name, taskId: saved.taskId };
    return {
        session: withSitting(Object.assign(decision.row, found)),
        endedTimer: saved.endedTimer,
    };
}

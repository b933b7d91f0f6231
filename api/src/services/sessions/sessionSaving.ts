import {
    isWhollyVoided,
    LIMITS,
    type SessionSource,
    type Span,
} from '@study-timer-friends/rules';

import { merged } from '@/merged';
import { lockLeagueTotals } from '@/repositories/league/universityTotals';
import * as newSessionRows from '@/repositories/sessions/newSessions';
import * as sessionRows from '@/repositories/sessions/sessions';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import {
    joinDivision,
    neighboursOf,
    recountOpenWeeks,
    runsIntoNextWeek,
} from '@/services/league/scores';
import { countWeek } from '@/services/league/weekTotals';
import { noteTotal } from '@/services/squads/noteTotal';

export interface PostedSession extends Span {
    id: string;
    subjectId: string;
    source: SessionSource;
    taskId: string | null;
    note: string | null;
}

interface Terms {
    /** Whether the caller holds the user's row. */
    isLocked: boolean;
    weekLimit?: number;
}

/**
 * Decides on a judged session from its week's records, and saves it with the
 * week's totals. Null, with nothing saved, if its id is known, its subject is
 * unusable or its week is full. Without the lock, also if the user's row has
 * changed since `account` was read, or it takes a seat or touches another week.
 */
export async function saveIfNew(
    context: ServiceContext,
    account: Account,
    judged: sessionRows.NewSession,
    { isLocked, weekLimit = LIMITS.sessionsPerWeek }: Terms
) {
    const { database, clock } = context;
    const arrival = newSessionRows.arrivalOf(judged, clock());
    const records = await newSessionRows.readRecords(database, arrival);
    const { subject, voidedTime, isKnown, sessionsInWeek, ...week } = records;
    if (isKnown || !subject || sessionsInWeek >= weekLimit) return null;

    const session = merged(judged, { subjectName: subject.name, voidedTime });
    session.uncountedReason ??= isWhollyVoided(session) ? 'voided' : null;
    const { uncountedReason, weekKey } = session;
    const row = Object.assign(arrival, {
        uncountedReason,
        version: isLocked ? null : account.version,
    });
    const outcome = (saved?: newSessionRows.Inserted) =>
        saved
            ? {
                  session: merged(session, { taskId: saved.taskId }),
                  endedTimer: saved.endedTimer,
              }
            : null;
    if (uncountedReason)
        return outcome((await newSessionRows.insert(database, row))[0]);

    const neighbours = neighboursOf(session, week.sessions);
    const spansWeeks = runsIntoNextWeek(account, session);
    if (!isLocked && (!week.seat || spansWeeks || neighbours.length > 0))
        return null;
    if (spansWeeks) await lockLeagueTotals(database, {});

    const seat = week.seat ?? (await joinDivision(context, account, weekKey));
    const ownName = subject.own ? subject.name : null;
    const sessions = [
        ...week.sessions,
        merged(session, { ownName, counted: true }),
    ];
    const { totals, minutesGained } = countWeek(
        context,
        account,
        weekKey,
        { seat, sessions },
        'student'
    );
    const [saved] = await newSessionRows.insertWithTotals(
        database,
        Object.assign(row, totals)
    );
    if (!saved) return null;
    noteTotal(context, account, weekKey, minutesGained);
    await recountOpenWeeks(context, account, neighbours);
    return outcome(saved);
}

import {
    isWhollyVoided,
    type SessionSource,
    type Span,
} from '@study-timer-friends/rules';

import { merged } from '@/merged';
import * as newSessionRows from '@/repositories/sessions/newSessions';
import * as sessionRows from '@/repositories/sessions/sessions';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { recountAround, staysInItsWeek } from '@/services/league/scores';
import { countWeek } from '@/services/league/weekTotals';
import { noteTotal } from '@/services/squads/totalsNews';

export interface PostedSession extends Span {
    id: string;
    subjectId: string;
    source: SessionSource;
    taskId: string | null;
    note: string | null;
}

/**
 * Saves and scores a judged session. The caller holds her row. Null if nothing
 * could be inserted.
 */
export async function saveIfNew(
    context: ServiceContext,
    account: Account,
    row: sessionRows.NewSession,
    weekLimit?: number
) {
    const { database, clock } = context;
    const arrival = newSessionRows.arrivalOf(row, clock(), weekLimit);
    const [saved] = await newSessionRows.insertIfNew(database, arrival);
    if (!saved) return null;
    const { endedTimer, ...found } = saved;
    const session = { ...row, ...found };
    if (!session.uncountedReason && isWhollyVoided(session)) {
        session.uncountedReason = 'voided';
        await sessionRows.update(database, row, { uncountedReason: 'voided' });
    }
    if (!session.uncountedReason) await recountAround(context, account, row);
    return { session, endedTimer };
}

/**
 * Does the same for the usual post with one read and one write, and no lock
 * between them. Null, with nothing saved, if her row has changed since `account`
 * was read or the post needs more than its week's totals: a seat, say.
 */
export async function saveIfUnchanged(
    context: ServiceContext,
    account: Account,
    row: sessionRows.NewSession
) {
    if (row.uncountedReason) return null;
    const { database, clock } = context;
    const arrival = newSessionRows.arrivalOf(row, clock());
    const week = await newSessionRows.readWeekFor(database, arrival);
    const { seat, sessions, ownName, voidedTime } = week!;
    const isRetry = sessions.some(({ id }) => id === row.id);
    if (!seat || voidedTime || isRetry) return null;
    if (!staysInItsWeek(account, row, sessions)) return null;

    sessions.push(merged(row, { ownName, counted: true }));
    const { totals, minutesGained } = countWeek(
        context,
        account,
        row.weekKey,
        { seat, sessions },
        'student'
    );
    const [saved] = await newSessionRows.insertWithTotals(
        database,
        Object.assign(arrival, totals, { version: account.version })
    );
    if (!saved) return null;
    noteTotal(context, account, row.weekKey, minutesGained);
    const { endedTimer, ...found } = saved;
    return { session: merged(row, found), endedTimer };
}

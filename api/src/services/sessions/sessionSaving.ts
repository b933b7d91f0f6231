import {
    isWhollyVoided,
    type SessionSource,
    type Span,
} from '@study-timer-friends/rules';

import * as sessionRows from '@/repositories/sessions';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { recountAround } from '@/services/league/scores';

export interface PostedSession extends Span {
    id: string;
    subjectId: string;
    source: SessionSource;
    taskId: string | null;
    note: string | null;
}

/** Saves and scores a judged session. Null if nothing could be inserted. */
export async function saveIfNew(
    context: ServiceContext,
    account: Account,
    row: sessionRows.NewSession,
    weekLimit?: number
) {
    const { database, clock } = context;
    const saved = await sessionRows.insertIfNew(
        database,
        row,
        clock(),
        weekLimit
    );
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

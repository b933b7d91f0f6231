import type { SessionSource, Span } from '@study-timer-friends/rules';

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
    const saved = await sessionRows.insertIfNew(
        context.database,
        row,
        weekLimit
    );
    if (!saved) return null;
    if (!row.uncountedReason) await recountAround(context, account, row);
    const { endedTimer, ...links } = saved;
    return { session: { ...row, ...links }, endedTimer };
}

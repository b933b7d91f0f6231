import {
    DAY_MS,
    judgeSession,
    type SessionSource,
    type Span,
    spanFocusMs,
    spanUntil,
    weekKeyAt,
} from '@study-timer-friends/rules';

import * as pauseRows from '@/repositories/timer/seenPauses';
import * as startRows from '@/repositories/timer/seenStarts';
import type { TimerRow } from '@/repositories/timer/timers';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';

// A start or pause seen as its week opens is of use until noon on the next Monday.
const SIGHTING_OF_USE_MS = 8 * DAY_MS;

/** Keeps the focus at a pause that has just arrived, if its week is open. */
export async function notePause(
    { database, clock }: ServiceContext,
    { timezone }: Account,
    timer: TimerRow
) {
    const seenAt = clock();
    if (weekKeyAt(seenAt, timezone) !== weekKeyAt(timer.startedAt, timezone)) {
        return;
    }
    await pauseRows.save(database, {
        userId: timer.userId,
        timerId: timer.id,
        focusMs: spanFocusMs(spanUntil(timer, seenAt)),
        seenAt,
    });
}

/** Judges a session now. Only a late one costs a look for a pause seen in time. */
export async function judgeOnArrival(
    { database, clock }: ServiceContext,
    { id: userId, timezone }: Account,
    session: Span & { id: string; source: SessionSource }
) {
    const now = clock();
    const judged = judgeSession(session, now, timezone);
    if (judged.uncountedReason !== 'synced_late') return judged;
    const pause = await pauseRows.find(database, userId, session.id);
    return pause && weekKeyAt(pause.seenAt, timezone) === judged.weekKey
        ? judgeSession(session, now, timezone, pause.focusMs)
        : judged;
}

export async function forgetOldSightings({ database, clock }: ServiceContext) {
    const before = clock() - SIGHTING_OF_USE_MS;
    await pauseRows.removeSeenBefore(database, before);
    await startRows.removeSeenBefore(database, before);
}

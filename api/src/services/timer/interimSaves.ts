import {
    isPaper,
    liveUntil,
    spanFocusMs,
    spanUntil,
    spanUntilLastPause,
    type Stopwatch,
    tapCount,
    untilLastFocus,
    wholeMinutes,
} from '@study-timer-friends/rules';

import type { Account } from '@/repositories/account/users';
import * as practiceRows from '@/repositories/exams/practice';
import * as sessionRows from '@/repositories/sessions/sessions';
import { isStorageFull } from '@/repositories/sqlState';
import * as timerRows from '@/repositories/timer/timers';
import { withAccount } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { saveRecord } from '@/services/sessions/sessionSaving';

// The server's own records of timers, which each device's record replaces.

const SAVED_AT_ONCE = 200;

/** When a timer that nobody touches again is to be saved. Null if it would have no pause. */
export const saveDueAt = (timer: Stopwatch, now: number) =>
    tapCount(timer) === 0 ? null : Math.max(liveUntil(timer), now);

/** Saves what is known of a timer. The caller holds the user's row. */
export async function saveInterim(
    context: ServiceContext,
    account: Account,
    timer: timerRows.StoredTimer,
    takenOverAt: number | null
) {
    const { database } = context;
    const { userId, id, deviceId, subjectId, sitting, progress } = timer;
    const span = untilLastFocus(
        takenOverAt === null
            ? spanUntilLastPause(timer)
            : spanUntil(timer, takenOverAt)
    );
    const carriedMs = progress?.carriedMs ?? 0;
    const addsMinute =
        wholeMinutes(carriedMs + spanFocusMs(span)) > wholeMinutes(carriedMs);
    if (takenOverAt === null && !addsMinute) return;

    const record = {
        ...{ id, deviceId, subjectId, ...span },
        sitting: progress ? sitting : undefined,
        source: 'timed' as const,
        closedAt: liveUntil(timer),
        taskId: progress?.taskId ?? null,
        note: null,
        round: progress?.round ?? 1,
        interim: { takenOverAt },
    };
    const replaced = await sessionRows.find(database, { userId, id });
    const saved = await saveRecord(context, account, record, {
        isLocked: true,
        replaced,
    });
    if (
        saved &&
        !replaced &&
        id === sitting.id &&
        isPaper(progress?.length ?? null)
    ) {
        await practiceRows.saveTimed(database, {
            userId,
            sessionId: id,
            paper: progress?.length?.paper,
        });
    }
    database.afterCommit(() =>
        context.publisher.publish([userId], 'sessions:changed', {})
    );
}

/** The timer stays, since its device may have resumed it offline. */
export async function saveIfDue(context: ServiceContext, account: Account) {
    const timer = await timerRows.find(context.database, account.id);
    const dueAt = timer?.saveAt ?? Infinity;
    if (!timer || dueAt > context.clock()) return;
    // As of that moment, however long the server took to get to it.
    await saveInterim({ ...context, clock: () => dueAt }, account, timer, null);
    await timerRows.save(context.database, { ...timer, saveAt: null });
}

export async function saveLongPause(context: ServiceContext, userId: string) {
    try {
        await withAccount(context, userId, (account) =>
            saveIfDue(context, account)
        );
    } catch (error) {
        // Everyone can still read, and the timer waits until there is room.
        if (!isStorageFull(error)) throw error;
    }
}

/** For those who have no device open. One that fails does not hold up the rest. */
export async function saveLongPauses(
    context: ServiceContext,
    onFailure: (error: unknown) => void
) {
    const { database, clock } = context;
    for (const userId of await timerRows.listDue(
        database,
        clock(),
        SAVED_AT_ONCE
    )) {
        await saveLongPause(context, userId).catch(onFailure);
    }
}

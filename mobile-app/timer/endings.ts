import {
    canDiscard,
    cutSpan,
    hasLapsed,
    isDueToSplit,
    LIMITS,
    liveUntil,
    sittingFocusMs,
    type Span,
    spanUntil,
    spanUntilLastPause,
    stopStopwatch,
    wholeMinutes,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Write } from '@/api/queue/writes';
import type { Ended, Timer } from '@/stores/ledger';

import { commit } from './commit';
import { splitAtLastResume } from './joins';
import { isFirstPart, writesToSave } from './records';

// Each way in which a sitting ends on this device.

/** A last few seconds that change no total would only leave a row of no minutes. */
export const isWorthSaving = (timer: Timer, at: number) =>
    isFirstPart(timer) ||
    wholeMinutes(sittingFocusMs(timer, at)) > wholeMinutes(timer.carriedMs);

/** Queues those writes, and opens the summary. */
export function end(
    account: AccountData,
    ended: Omit<Ended, 'tappedAt'>,
    writes: Write[]
) {
    const { timer } = ended;
    account.status.setState({ summaryOf: timer.id });
    commit(
        account,
        { timer: null, ended: { ...ended, tappedAt: account.clock.now() } },
        writes,
        timer.id
    );
}

/** Even an empty record is sent, to replace whatever the server has saved. */
function save(
    account: AccountData,
    timer: Timer,
    span: Span,
    { by, closedAt }: { by: Ended['by']; closedAt: number }
) {
    const at = span.endedAt;
    const kept = isWorthSaving(timer, at)
        ? span
        : cutSpan(span, span.startedAt);
    end(account, { timer, at, by }, writesToSave(timer, kept, { closedAt }));
}

export const finishAt = (account: AccountData, timer: Timer, at: number) =>
    save(account, timer, stopStopwatch(timer, at), {
        by: 'finish',
        closedAt: account.clock.now(),
    });

/** For a forgotten timer, whose end is the user's guess. */
export function finishAsAdded(account: AccountData, timer: Timer, at: number) {
    const writes = writesToSave(timer, spanUntil(timer, at), {
        source: 'added',
    });
    end(account, { timer, at, by: 'answer' }, writes);
}

/** Returns false, and keeps the timer, once there is a minute to lose. */
export function discardIfEmpty(account: AccountData, timer: Timer): boolean {
    const { id } = timer;
    const at = account.clock.now();
    if (!canDiscard(timer, at)) return false;
    const writes: Write[] = [
        { kind: 'timer.discard', id, at },
        // A Take over that we have not heard of may have saved it.
        { kind: 'session.delete', id },
    ];
    commit(account, { timer: null }, writes, id);
    return true;
}

/** Applies what the passing of time has decided, whether or not the app was open. */
export function settle(account: AccountData, touchedAt = 0) {
    const { timer } = account.ledger.getState();
    const now = account.clock.now();
    if (!timer) return;
    if (!hasLapsed(timer, now)) {
        if (isDueToSplit(timer, now)) splitAtLastResume(account, timer);
    } else if (!discardIfEmpty(account, timer)) {
        const closedAt = Math.max(liveUntil(timer), touchedAt);
        save(account, timer, spanUntilLastPause(timer), {
            by: 'pause',
            closedAt,
        });
    }
}

/** A launch soon after Finish comes back to its summary. */
export function reopenSummary({ ledger, status, clock }: AccountData) {
    const { ended } = ledger.getState();
    const isRecent = ended && clock.now() - ended.tappedAt < LIMITS.longPauseMs;
    if (isRecent) status.setState({ summaryOf: ended.timer.id });
}

// Each way in which a timer leaves the ledger.
import {
    canDiscard,
    hasLapsed,
    type SessionSource,
    type Span,
    spanFocusMs,
    spanUntil,
    untilLastFocus,
    wholeMinutes,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Write } from '@/api/queue/writes';
import type { Timer } from '@/stores/ledger';

import { commit } from './commit';
import { sessionOf, writesToSave } from './records';

/** Saves the session that the user has just ended, and opens its summary. */
export function saveByHand(
    account: AccountData,
    timer: Timer,
    span: Span,
    source: SessionSource
) {
    const session = sessionOf(timer, span, source);
    commit(account, { timer: null }, writesToSave(timer, session), timer.id);
    account.status.setState({
        justFinished: { timer, endedAt: span.endedAt },
    });
    return session;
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

/** A long pause has ended the session where the user paused, app open or not. */
export function endIfLapsed(account: AccountData) {
    const { timer } = account.ledger.getState();
    const now = account.clock.now();
    if (!timer || !hasLapsed(timer, now)) return;
    if (discardIfEmpty(account, timer)) return;
    const span = spanUntil(timer, timer.pausedAt ?? now);
    commit(
        account,
        { timer: null, lapsed: timer },
        writesToSave(timer, sessionOf(timer, span, 'timed')),
        timer.id
    );
}

/** Another device took over: our own record ends at that moment. */
export function yieldAt(account: AccountData, timer: Timer, endedAt: number) {
    const { id, startedAt, subjectName } = timer;
    const span = untilLastFocus(spanUntil(timer, endedAt));
    const empty = wholeMinutes(spanFocusMs(span)) === 0;
    const takenOver = {
        ...{ id, startedAt, subjectName },
        learnedAt: account.clock.now(),
        outcome: empty ? 'empty' : 'saved',
    } as const;
    const writes: Write[] = empty
        ? // The server may have counted through a pause that it never heard of.
          [{ kind: 'session.delete', id }]
        : writesToSave(timer, sessionOf(timer, span, 'timed'));
    commit(account, { timer: null, takenOver }, writes, id);
}

import {
    carryOn,
    cutByTakeOvers,
    cutSpan,
    focusMs,
    LIMITS,
    sinceLastResume,
    type Span,
    spanFocusMs,
    spanUntil,
    spanUntilLastPause,
    type TakeOver,
    wholeMinutes,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { SubjectChoice, Timer } from '@/stores/ledger';

import { commit } from './commit';
import { clearingOf, isFirstPart, startOf, writesToSave } from './records';

// Where one session of a sitting ends and the next begins, while the timer goes on.

/** What the server heard was about the timer before. */
export const unheard = (timer: Timer): Timer => ({
    ...timer,
    seenFocusMs: undefined,
});

/** Saves `span` of the timer, and makes `next` the timer, in one write. */
function handOn(
    account: AccountData,
    timer: Timer,
    span: Span,
    next: Timer,
    takeOvers?: TakeOver[]
) {
    const saving = writesToSave(
        timer,
        spanFocusMs(span) > 0 ? span : cutSpan(span, span.startedAt),
        {
            takeOvers,
            next: { id: next.id, startedAt: next.startedAt },
        }
    );
    commit(
        account,
        { timer: unheard(next) },
        [...saving, startOf(next)],
        timer.id
    );
}

/** Saves all before the last Resume, less what those Take overs cut from it. */
export function splitAtLastResume(
    account: AccountData,
    timer: Timer,
    takeOvers: TakeOver[] = []
) {
    const span = spanUntilLastPause({ ...timer, pausedAt: null });
    const cut = cutByTakeOvers(
        { ...timer, ...span, deviceId: account.deviceId },
        takeOvers
    );
    const next = sinceLastResume(timer);
    next.carriedMs -= spanFocusMs(span) - spanFocusMs(cut.span);
    handOn(account, timer, span, next, takeOvers);
}

/** Time that is too little to keep apart goes with the user: they picked the wrong subject. */
export const movesWhole = (timer: Timer, now: number) =>
    wholeMinutes(focusMs(timer, now)) <
    (isFirstPart(timer) ? LIMITS.minCountedMin : 1);

export function switchSubject(
    account: AccountData,
    timer: Timer,
    subject: SubjectChoice,
    at: number
) {
    const change = { ...subject, taskId: null, taskTitle: null };
    if (movesWhole(timer, at)) {
        const moved = { ...timer, ...change };
        return commit(
            account,
            { timer: moved },
            [clearingOf(timer, at), startOf(moved)],
            timer.id
        );
    }
    const next = { ...carryOn(timer, account.newId(), at), ...change };
    handOn(account, timer, spanUntil(timer, next.startedAt), next);
}

import {
    focusMs,
    LIMITS,
    stopStopwatch,
    wholeMinutes,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { SubjectChoice, Timer } from '@/stores/ledger';

import { commit } from './commit';
import { openingOf, pausesOf, sessionOf } from './records';
import { sequelTo, timerFor } from './topics';

/** A first part too short for points goes with the user, so that it still earns them. */
export const movesWhole = (timer: Timer, now: number) =>
    wholeMinutes(focusMs(timer, now)) < LIMITS.minCountedMin;

/** Saves the part so far, and starts the next at that instant, in one write. */
export function switchSubject(
    account: AccountData,
    timer: Timer,
    subject: SubjectChoice
) {
    const at = account.clock.now();
    const change = { ...subject, taskId: null, taskTitle: null };
    if (movesWhole(timer, at)) {
        const moved = { ...timer, ...change };
        // The server takes a new subject only from a new start.
        return commit(
            account,
            { timer: moved },
            [
                { kind: 'timer.finish', id: timer.id, at },
                { kind: 'timer.start', ...openingOf(moved) },
                ...pausesOf(moved),
            ],
            timer.id
        );
    }
    const span = stopStopwatch(timer, at);
    const next = timerFor(
        { ...sequelTo(timer, at), ...change },
        account.newId(),
        span.endedAt
    );
    commit(
        account,
        { timer: next },
        [
            sessionOf(timer, span, 'timed'),
            { kind: 'timer.start', ...openingOf(next) },
        ],
        timer.id
    );
}

import {
    canDiscard,
    carryOn,
    focusMs,
    LIMITS,
    localDate,
    MINUTE_MS,
    nextTimer,
    paperLeftMs,
    pauseStopwatch,
    resumeStopwatch,
    startStopwatch,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Write } from '@/api/queue/writes';
import { zoneOf } from '@/api/resources/account/profileStore';
import { findCachedSession } from '@/api/resources/sessions/cache';
import { knownSessions } from '@/api/resources/sessions/known';
import type { Ended, Timer } from '@/stores/ledger';

import { isWorthSaving } from './endings';
import { unheard } from './joins';
import { isFirstPart, startOf } from './records';
import { timerFor, topicAfter } from './topics';

// A Finish undone this soon was a slip, and the user never stopped studying.
const SLIP_MS = MINUTE_MS;

/** The ended timer's session, with whatever the user has changed on its summary. */
function sessionOf(
    { cache, ledger, clock, profile }: AccountData,
    { id }: Timer
) {
    const saved = findCachedSession(cache.queryClient, id);
    const known = knownSessions(
        saved ? [saved] : [],
        ledger.getState().queue,
        clock.now(),
        zoneOf(profile.getState())
    );
    return known.find((session) => session.id === id);
}

/** Whether going on now would be the same sitting. */
export function canCarryOn(
    { clock, profile }: AccountData,
    { timer, at, tappedAt, by, wasCorrected }: Ended
): boolean {
    if (by === 'answer' || wasCorrected) return false;
    const now = clock.now();
    const stoppedAt = timer.pausedAt ?? at;
    if (paperLeftMs(timer.length, focusMs(timer, at)) > 0) {
        const zone = zoneOf(profile.getState());
        // A paper can be taken up all day, and over midnight.
        if (localDate(stoppedAt, zone) === localDate(now, zone)) return true;
        return now - timer.sitting.startedAt < LIMITS.timerLifeMs;
    }
    return (
        now - stoppedAt < LIMITS.longPauseMs &&
        (by === 'pause' || now - tappedAt <= LIMITS.keepGoingMs)
    );
}

/** The sitting's next timer. A break goes on, since a round never starts itself. */
export function timerAfter(
    { timer, at }: Ended,
    id: string,
    now: number
): Timer {
    if (timer.breakMs !== null) return unheard(carryOn(timer, id, at));
    const slipped = timer.pausedAt === null && now - at <= SLIP_MS;
    return unheard(
        nextTimer(
            timer,
            id,
            focusMs(timer, at),
            startStopwatch(slipped ? at : now)
        )
    );
}

/** The same stopwatch under a new id, for seconds that are no session of their own. */
function timerAgain({ timer, at }: Ended, id: string, now: number): Timer {
    const stopped = now - at <= SLIP_MS ? timer : pauseStopwatch(timer, at);
    const sitting = isFirstPart(timer)
        ? { ...timer.sitting, id }
        : timer.sitting;
    return unheard({
        ...(timer.breakMs === null ? resumeStopwatch(stopped, now) : stopped),
        id,
        sitting,
    });
}

/** The timer that undoes a Finish if it still can, and otherwise starts the same again. */
export function planToKeepGoing(account: AccountData, ended: Ended) {
    const { timer, at } = ended;
    const [id, now] = [account.newId(), account.clock.stampStart()];
    const session = sessionOf(account, timer);
    const subject = session && {
        subjectId: session.subjectId,
        subjectName: session.subjectName,
    };
    const hasNote = Boolean(
        session?.note || account.noteDrafts.getState().bySession[timer.id]
    );
    const isOwn = ended.by !== 'elsewhere';
    const isBareStart = isOwn && canDiscard(timer, at) && !hasNote;

    const isSame = canCarryOn(account, ended);
    const goOn =
        isBareStart || (isOwn && !isWorthSaving(timer, at))
            ? timerAgain
            : timerAfter;
    const next = {
        ...(isSame
            ? goOn(ended, id, now)
            : timerFor(topicAfter(timer, at), id, now)),
        ...subject,
    };
    const undoing: Write[] =
        isSame && isBareStart ? [{ kind: 'session.delete', id: timer.id }] : [];
    return { timer: next, writes: [...undoing, startOf(next)] };
}

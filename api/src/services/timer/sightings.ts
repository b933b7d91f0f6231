import {
    cutSpan,
    datedAt,
    DAY_MS,
    focusSeenInTime,
    spanUntilLastPause,
    weekKeyAt,
} from '@study-timer-friends/rules';

import type { Account } from '@/repositories/account/users';
import * as pauseRows from '@/repositories/timer/seenPauses';
import * as startRows from '@/repositories/timer/seenStarts';
import * as takeOverRows from '@/repositories/timer/takeOvers';
import * as timerRows from '@/repositories/timer/timers';
import { TOKEN_LIFE_MS } from '@/services/account/tokens';
import type { ServiceContext } from '@/services/context';

// What the server has heard of timers, kept only while it can be of use.

// Its timer has been saved long before, by its device or by the server.
const SIGHTING_OF_USE_MS = 8 * DAY_MS;

/** Keeps the focus at a pause that has just arrived, if that is in time for its week. */
export async function notePause(
    { database, clock }: ServiceContext,
    { timezone }: Account,
    timer: timerRows.StoredTimer
) {
    const seenAt = clock();
    const timed = {
        ...cutSpan(spanUntilLastPause(timer), seenAt),
        sitting: timer.sitting,
    };
    const focusMs = focusSeenInTime(timed, seenAt, timezone);
    if (focusMs === null) return;
    const weekKey = weekKeyAt(datedAt(timer), timezone);
    await pauseRows.save(database, {
        userId: timer.userId,
        timerId: timer.id,
        weekKey,
        focusMs,
        seenAt,
    });
}

export async function forgetOldSightings({ database, clock }: ServiceContext) {
    const before = clock() - SIGHTING_OF_USE_MS;
    await pauseRows.removeSeenBefore(database, before);
    await startRows.removeSeenBefore(database, before);
    // A device may stay away, with a session to cut, for as long as its token lasts.
    await takeOverRows.removeBefore(database, clock() - TOKEN_LIFE_MS);
}

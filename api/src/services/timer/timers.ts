import {
    isLive,
    LIMITS,
    pauseStopwatch,
    resumeStopwatch,
    startStopwatch,
} from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as cheerRows from '@/repositories/squads/cheers';
import * as startRows from '@/repositories/timer/seenStarts';
import * as timerRows from '@/repositories/timer/timers';
import { type Account, withAccount } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { notePause } from '@/services/sessions/grace';
import { findTimerEnd } from '@/services/sessions/sessionHistory';
import { announceTimer } from '@/services/squads/presence';
import { requireSubject } from '@/services/studies/subjects';

import { saveInterim, wasTakenOver } from './takenOverPart';

type Timer = timerRows.StoredTimer;
type Start = Pick<Timer, 'id' | 'deviceId' | 'subjectId' | 'startedAt'>;
type Tap = { id: string; at?: number };
type TakeOverTap = Start & Tap & { runningSince?: number };

function withState(timer: Timer) {
    const state = timer.pausedAt === null ? 'running' : 'paused';
    return { ...timer, state } as const;
}

/** A time from the future would keep a timer from ever expiring. */
function believable(at: number, now: number) {
    return at > now + LIMITS.clockToleranceMs ? now : at;
}

export async function read(
    context: ServiceContext,
    userId: string,
    id?: string
) {
    // The timer is read first: one that has gone has then left its session.
    const timer = await timerRows.find(context.database, userId);
    const live = timer && isLive(timer, context.clock());
    return {
        timer: live ? withState(timer) : null,
        endedAt: id ? await findTimerEnd(context, userId, id) : null,
    };
}

/** Makes this the user's timer, in place of any that is stored. */
async function begin(
    context: ServiceContext,
    userId: string,
    { id, deviceId, subjectId, startedAt }: Start
) {
    const subject = await requireSubject(context, userId, subjectId);
    const timer = {
        ...startStopwatch(believable(startedAt, context.clock())),
        userId,
        id,
        deviceId,
        subjectId,
        subjectName: subject.name,
    };
    await timerRows.save(context.database, timer);
    const sighting = { userId, timerId: id, seenAt: context.clock() };
    await startRows.insert(context.database, sighting);
    return timer;
}

const hasEnded = async (context: ServiceContext, userId: string, id: string) =>
    (await findTimerEnd(context, userId, id)) !== null;

export async function start(
    context: ServiceContext,
    userId: string,
    tap: Start
) {
    const { timer, isRepeat } = await withAccount(context, userId, async () => {
        const stored = await timerRows.find(context.database, userId);
        if (stored?.id === tap.id) return { timer: stored, isRepeat: true };
        if (await hasEnded(context, userId, tap.id)) {
            throw new Refusal('timer_ended');
        }
        if (stored && isLive(stored, context.clock())) {
            throw new Refusal('timer_running');
        }
        return { timer: await begin(context, userId, tap) };
    });
    if (!isRepeat) await announceTimer(context, userId);
    return withState(timer);
}

/** When the other timer ends, or null if this choice does not end it. */
function endOfOther(other: Timer, tap: TakeOverTap, now: number) {
    const tappedAt = Math.min(tap.at ?? now, now);
    const otherStart = Math.min(other.startedAt, now);
    // A choice that waited offline must not end a timer begun since.
    if (otherStart > tappedAt) return null;
    // One begun during this timer's pause keeps the time until it resumed.
    const handOverAt =
        otherStart <= tap.startedAt
            ? tap.startedAt
            : (tap.runningSince ?? tap.startedAt);
    const endedAt = Math.max(otherStart, Math.min(handOverAt, tappedAt));
    return isLive(other, endedAt) ? endedAt : null;
}

async function applyTakeOver(
    context: ServiceContext,
    account: Account,
    tap: TakeOverTap
) {
    const { id: userId } = account;
    const now = context.clock();
    const other = await timerRows.find(context.database, userId);
    if (other?.id === tap.id) return { timer: other, isRepeat: true };

    const ended = await hasEnded(context, userId, tap.id);
    // A late copy must not undo the later choice that took this timer over.
    if (ended && (await wasTakenOver(context, userId, tap.id))) {
        throw new Refusal('timer_ended');
    }
    const endedAt = other ? endOfOther(other, tap, now) : null;
    if (other && endedAt !== null) {
        await saveInterim(context, account, other, endedAt);
    } else if (ended) {
        throw new Refusal('timer_ended');
    } else if (other && isLive(other, now)) {
        throw new Refusal('timer_running');
    }
    return {
        timer: ended ? null : await begin(context, userId, tap),
        endedOther: endedAt !== null,
    };
}

/** Ends the other timer even if this one has finished since the user chose. */
export async function takeOver(
    context: ServiceContext,
    userId: string,
    tap: TakeOverTap
) {
    const { timer, endedOther, isRepeat } = await withAccount(
        context,
        userId,
        (account) => applyTakeOver(context, account, tap)
    );
    if (endedOther) context.publisher.publish([userId], 'sessions:changed', {});
    if (!isRepeat) await announceTimer(context, userId);
    if (!timer) throw new Refusal('timer_ended');
    return withState(timer);
}

async function change(
    context: ServiceContext,
    userId: string,
    tap: Tap,
    apply: (timer: Timer, at: number) => Timer
) {
    const { database, clock } = context;
    const { timer, isRepeat } = await withAccount(
        context,
        userId,
        async (account) => {
            const stored = await timerRows.find(database, userId);
            if (stored?.id !== tap.id) throw new Refusal('timer_ended');
            const changed = apply(
                stored,
                believable(tap.at ?? clock(), clock())
            );
            if (changed === stored) return { timer: stored, isRepeat: true };
            await timerRows.save(database, changed);
            if (changed.pausedAt !== null)
                await notePause(context, account, changed);
            return { timer: changed };
        }
    );
    if (!isRepeat) await announceTimer(context, userId);
    return withState(timer);
}

// On bad wifi, a tap's first copy can land after its retry and the next tap.

export function pause(context: ServiceContext, userId: string, tap: Tap) {
    return change(context, userId, tap, (timer, at) =>
        timer.pauses.some(({ from, to }) => from === at && to > at)
            ? timer
            : pauseStopwatch(timer, at)
    );
}

export function resume(context: ServiceContext, userId: string, tap: Tap) {
    return change(context, userId, tap, (timer, at) =>
        timer.pauses.some(({ to }) => to === at) && timer.pausedAt !== at
            ? timer
            : resumeStopwatch(timer, at)
    );
}

/** Only clears the timer: posting the session is what saves it. */
export async function finish(
    context: ServiceContext,
    userId: string,
    id: string
) {
    const cleared = await withAccount(context, userId, () =>
        timerRows.remove(context.database, userId, id)
    );
    if (cleared) await announceTimer(context, userId);
}

export async function discard(
    context: ServiceContext,
    userId: string,
    id: string
) {
    await finish(context, userId, id);
    if (!(await hasEnded(context, userId, id))) {
        await cheerRows.removeForTimer(context.database, userId, id);
    }
}

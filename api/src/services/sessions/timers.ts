import {
    hasExpired,
    LIMITS,
    pauseStopwatch,
    resumeStopwatch,
    spanUntil,
    startStopwatch,
} from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as cheerRows from '@/repositories/cheers';
import * as sessionRows from '@/repositories/sessions';
import * as timerRows from '@/repositories/timers';
import { type Account, withAccount } from '@/services/account/accounts';
import { requireSubject } from '@/services/account/subjects';
import type { ServiceContext } from '@/services/context';
import { announceTimer } from '@/services/squads/presence';

import { saveIfNew } from './sessionArrival';
import { findTimerEnd } from './sessionHistory';

type Timer = timerRows.StoredTimer;
type Start = Pick<Timer, 'id' | 'deviceId' | 'subjectId' | 'startedAt'>;
type Tap = { id: string; at?: number };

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
    const live = timer && !hasExpired(timer, context.clock());
    return {
        timer: live ? withState(timer) : null,
        endedAt: id ? await findTimerEnd(context, userId, id) : null,
    };
}

/** Starts a timer, once `clearWay` has dealt with any other that is live. */
async function begin(
    context: ServiceContext,
    userId: string,
    { id, deviceId, subjectId, startedAt }: Start,
    clearWay: (account: Account, other: Timer) => Promise<void>
) {
    const { database, clock } = context;
    const timer = await withAccount(context, userId, async (account) => {
        const stored = await timerRows.find(database, userId);
        if (stored?.id === id) return stored;
        if ((await findTimerEnd(context, userId, id)) !== null) {
            throw new Refusal('timer_ended');
        }
        const subject = await requireSubject(context, userId, subjectId);
        if (stored && !hasExpired(stored, clock())) {
            await clearWay(account, stored);
        }
        const started = {
            ...startStopwatch(believable(startedAt, clock())),
            userId,
            id,
            deviceId,
            subjectId,
            subjectName: subject.name,
        };
        await timerRows.save(database, started);
        return started;
    });
    await announceTimer(context, userId);
    return withState(timer);
}

export function start(context: ServiceContext, userId: string, timer: Start) {
    return begin(context, userId, timer, () => {
        throw new Refusal('timer_running');
    });
}

export async function takeOver(
    context: ServiceContext,
    userId: string,
    { at = Infinity, ...timer }: Start & Tap
) {
    let savedOther = false;
    const started = await begin(
        context,
        userId,
        timer,
        async (account, other) => {
            const now = context.clock();
            const takenOverAt = Math.min(at, now);
            // A choice that waited offline must not end a timer begun since.
            if (Math.min(other.startedAt, now) > takenOverAt) {
                throw new Refusal('timer_running');
            }
            await saveIfNew(context, account, {
                ...spanUntil(other, takenOverAt),
                id: other.id,
                subjectId: other.subjectId,
                source: 'timed',
                taskId: null,
                note: null,
            });
            await sessionRows.update(context.database, other, {
                takenOverAt,
                interimEdits: [],
            });
            savedOther = true;
        }
    );
    if (savedOther) context.publisher.publish([userId], 'sessions:changed', {});
    return started;
}

async function change(
    context: ServiceContext,
    userId: string,
    tap: Tap,
    apply: (timer: Timer, at: number) => Timer
) {
    const { database, clock } = context;
    const timer = await withAccount(context, userId, async () => {
        const stored = await timerRows.find(database, userId);
        if (stored?.id !== tap.id) throw new Refusal('timer_ended');
        const changed = apply(stored, believable(tap.at ?? clock(), clock()));
        if (changed !== stored) await timerRows.save(database, changed);
        return changed;
    });
    await announceTimer(context, userId);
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
    if ((await findTimerEnd(context, userId, id)) === null) {
        await cheerRows.removeForTimer(context.database, userId, id);
    }
}

import {
    type Interval,
    isLive,
    LIMITS,
    pauseStopwatch,
    resumeStopwatch,
    type Sitting,
    sittingProblem,
    startStopwatch,
    type Stopwatch,
    tapCount,
} from '@study-timer-friends/rules';

import type { TimerProgress } from '@/db/schema';
import { Refusal, refuseProblem } from '@/errors';
import * as sessionRows from '@/repositories/sessions/sessions';
import {
    sittingColumnsOf,
    withSitting,
} from '@/repositories/sessions/sittings';
import * as cheerRows from '@/repositories/squads/cheers';
import * as startRows from '@/repositories/timer/seenStarts';
import * as takeOverRows from '@/repositories/timer/takeOvers';
import * as timerRows from '@/repositories/timer/timers';
import { type Account, withAccount } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import {
    findTimerEnd,
    listShortened,
} from '@/services/sessions/sessionHistory';
import { announceTimer } from '@/services/squads/presence';
import { requireSubject } from '@/services/studies/subjects';

import { saveDueAt, saveIfDue } from './interimSaves';
import { notePause } from './sightings';

type Timer = timerRows.StoredTimer;

export interface Start extends Pick<
    Timer,
    'id' | 'deviceId' | 'subjectId' | 'startedAt'
> {
    /** These describe a timer that is already under way, or carries a sitting on. */
    pauses?: Interval[];
    pausedAt?: number | null;
    sitting?: Sitting;
    progress?: TimerProgress;
}

interface Tap {
    id: string;
    at?: number;
    progress?: TimerProgress;
}

export function withState(timer: Timer) {
    const state = timer.pausedAt === null ? 'running' : 'paused';
    return { ...timer, state } as const;
}

/** A time from the future would keep a timer from ever expiring. */
export function believable(at: number, now: number) {
    return at > now + LIMITS.clockToleranceMs ? now : at;
}

export async function read(
    context: ServiceContext,
    userId: string,
    { id, deviceId, since }: { id?: string; deviceId?: string; since?: number }
) {
    const { database } = context;
    const now = context.clock();
    // The timer is read first: one that has gone has then left its session.
    const timer = await timerRows.find(database, userId);
    // Its own device may have failed to store it, or its latest pause.
    const isShown =
        timer && (isLive(timer, now) || timer.deviceId === deviceId);
    return {
        timer: isShown ? withState(timer) : null,
        endedAt:
            id && id !== timer?.id
                ? await findTimerEnd(context, userId, id)
                : null,
        takeOvers:
            since === undefined
                ? undefined
                : await takeOverRows.listSince(database, userId, since),
        shortened:
            deviceId === undefined
                ? undefined
                : await listShortened(context, userId, deviceId),
    };
}

/** Its taps are played in turn, which keeps them in order and out of the future. */
export function watchOf(
    { startedAt, pauses = [], pausedAt }: Start,
    now: number
): Stopwatch {
    const resumed = pauses.reduce(
        (watch, { from, to }) =>
            resumeStopwatch(
                pauseStopwatch(watch, believable(from, now)),
                believable(to, now)
            ),
        startStopwatch(believable(startedAt, now))
    );
    return pausedAt
        ? pauseStopwatch(resumed, believable(pausedAt, now))
        : resumed;
}

/** Whether it tells of pauses that the stored timer has missed. */
export const isNewerThan = (stored: Timer, start: Start, now: number) =>
    tapCount(watchOf(start, now)) > tapCount(stored);

async function store(context: ServiceContext, account: Account, timer: Timer) {
    const stored = { ...timer, saveAt: saveDueAt(timer, context.clock()) };
    await timerRows.save(context.database, stored);
    if (timer.pausedAt !== null) await notePause(context, account, timer);
    return stored;
}

/** Makes this the user's timer, in place of any that is stored. */
export async function begin(
    context: ServiceContext,
    account: Account,
    start: Start
) {
    const { database, clock } = context;
    const { id, deviceId, progress = null } = start;
    const userId = account.id;
    refuseProblem(sittingProblem(start));
    const subject = await requireSubject(context, userId, start.subjectId);
    await saveIfDue(context, account);
    await startRows.insert(database, { userId, timerId: id, seenAt: clock() });

    const watch = watchOf(start, clock());
    const sitting = start.sitting ?? { id, startedAt: watch.startedAt };
    const timer = withSitting({
        ...{ userId, id, deviceId, progress, ...watch },
        ...sittingColumnsOf({ id, ...watch, sitting }),
        subjectId: subject.id,
        subjectName: subject.name,
        saveAt: null,
    });
    return store(context, account, timer);
}

export async function start(
    context: ServiceContext,
    userId: string,
    tap: Start
) {
    const { timer, isRepeat } = await withAccount(
        context,
        userId,
        async (account) => {
            const now = context.clock();
            const stored = await timerRows.find(context.database, userId);
            if (stored?.id === tap.id) {
                if (!isNewerThan(stored, tap, now))
                    return { timer: stored, isRepeat: true };
            } else if ((await findTimerEnd(context, userId, tap.id)) !== null) {
                throw new Refusal('timer_ended');
            } else if (stored && isLive(stored, now)) {
                throw new Refusal('timer_running');
            }
            return { timer: await begin(context, account, tap) };
        }
    );
    if (!isRepeat) await announceTimer(context, userId);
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
            const progress = tap.progress ?? stored.progress;
            return {
                timer: await store(context, account, { ...changed, progress }),
            };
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
    if (!(await sessionRows.find(context.database, { userId, id }))) {
        await cheerRows.removeForTimer(context.database, userId, id);
    }
}

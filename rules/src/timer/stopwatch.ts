import { LIMITS } from '../limits';
import {
    cutSpan,
    type Interval,
    type Span,
    spanFocusMs,
    totalMs,
} from '../sessions/span';

/** All that a timer needs to tell the time: it holds no ticks. */
export interface Stopwatch {
    startedAt: number;
    pauses: Interval[];
    pausedAt: number | null;
}

export function startStopwatch(at: number): Stopwatch {
    return { startedAt: at, pauses: [], pausedAt: null };
}

/** A clock that went backwards must not put events out of order. */
function notBeforeLastEvent(watch: Stopwatch, at: number): number {
    const last = watch.pausedAt ?? lastResumedAt(watch);
    return Math.max(at, last);
}

export function canPause(watch: Stopwatch): boolean {
    return (
        watch.pausedAt === null && watch.pauses.length < LIMITS.pausesPerSession
    );
}

/** Returns the same object when there is nothing to do. */
export function pauseStopwatch<T extends Stopwatch>(watch: T, at: number): T {
    if (!canPause(watch)) return watch;
    return { ...watch, pausedAt: notBeforeLastEvent(watch, at) };
}

/** Returns the same object when there is nothing to do. */
export function resumeStopwatch<T extends Stopwatch>(watch: T, at: number): T {
    if (watch.pausedAt === null) return watch;
    const pause = { from: watch.pausedAt, to: notBeforeLastEvent(watch, at) };
    return { ...watch, pauses: [...watch.pauses, pause], pausedAt: null };
}

/**
 * The span that Finish saves. A pause runs on to the end, so that a timer
 * paused over Sunday midnight gets the same grace as one that was running.
 */
export function stopStopwatch(watch: Stopwatch, at: number): Span {
    const { startedAt, pauses } = resumeStopwatch(watch, at);
    return { startedAt, endedAt: notBeforeLastEvent(watch, at), pauses };
}

/** The span up to an instant in the past, dropping whatever came after. */
export function spanUntil(watch: Stopwatch, at: number): Span {
    return cutSpan(stopStopwatch(watch, at), at);
}

export function focusMs(watch: Stopwatch, now: number): number {
    return spanFocusMs(stopStopwatch(watch, now));
}

/** When a running timer reads that much focus, if it is not paused again. */
export function instantOfFocus(watch: Stopwatch, atFocusMs: number): number {
    return watch.startedAt + totalMs(watch.pauses) + atFocusMs;
}

/** When its latest stretch of focus began: at its start, or its last Resume. */
export const lastResumedAt = (watch: Pick<Stopwatch, 'startedAt' | 'pauses'>) =>
    watch.pauses.at(-1)?.to ?? watch.startedAt;

/** Rises with every Pause and Resume, so the higher of two copies is the newer. */
export const tapCount = ({ pauses, pausedAt }: Stopwatch) =>
    2 * pauses.length + Number(pausedAt !== null);

/** When a timer that is left running can no longer say where its study ended. */
export const expiresAt = (watch: Stopwatch) =>
    lastResumedAt(watch) + LIMITS.timerLifeMs;

export const hasExpired = (watch: Stopwatch, now: number) =>
    watch.pausedAt === null && now > expiresAt(watch);

/** When it stops being live, unless the user acts first. */
export const liveUntil = (watch: Stopwatch) =>
    watch.pausedAt === null
        ? expiresAt(watch)
        : watch.pausedAt + LIMITS.longPauseMs;

/** Whether a pause has gone on long enough to end the sitting. */
export const hasLapsed = (watch: Stopwatch, now: number) =>
    watch.pausedAt !== null && now >= liveUntil(watch);

export const isLive = (watch: Stopwatch, now: number) =>
    !hasExpired(watch, now) && !hasLapsed(watch, now);

/** The study whose end is known: all of it up to the latest pause. */
export const spanUntilLastPause = (watch: Stopwatch): Span =>
    spanUntil(
        watch,
        watch.pausedAt ?? watch.pauses.at(-1)?.from ?? watch.startedAt
    );

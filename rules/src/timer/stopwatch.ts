import { wholeMinutes } from '../duration';
import { pointsFor } from '../league/tiers';
import { LIMITS } from '../limits';
import {
    cutSpan,
    type Interval,
    shiftIntervals,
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
    const last = watch.pausedAt ?? watch.pauses.at(-1)?.to ?? watch.startedAt;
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

export function shiftStopwatch<T extends Stopwatch>(watch: T, byMs: number): T {
    return {
        ...watch,
        startedAt: watch.startedAt + byMs,
        pauses: shiftIntervals(watch.pauses, byMs),
        pausedAt: watch.pausedAt === null ? null : watch.pausedAt + byMs,
    };
}

export function focusMs(watch: Stopwatch, now: number): number {
    return spanFocusMs(stopStopwatch(watch, now));
}

/** When a running timer reads that much focus, if it is not paused again. */
export function instantOfFocus(watch: Stopwatch, atFocusMs: number): number {
    return watch.startedAt + totalMs(watch.pauses) + atFocusMs;
}

export function canDiscard(watch: Stopwatch, now: number): boolean {
    return focusMs(watch, now) < LIMITS.discardWithinMs;
}

export function expiresAt(watch: Pick<Stopwatch, 'startedAt'>): number {
    return watch.startedAt + LIMITS.timerLifeMs;
}

export function hasExpired(
    watch: Pick<Stopwatch, 'startedAt'>,
    now: number
): boolean {
    return now > expiresAt(watch);
}

/** When a pause ends the session by its length. Null while the timer runs. */
export function pauseLapsesAt(watch: Stopwatch): number | null {
    if (watch.pausedAt === null) return null;
    return Math.min(watch.pausedAt + LIMITS.longPauseMs, expiresAt(watch));
}

export function hasLapsed(watch: Stopwatch, now: number): boolean {
    return now >= (pauseLapsesAt(watch) ?? Infinity);
}

/** When it stops being live, unless the user acts first. */
export function liveUntil(watch: Stopwatch): number {
    return pauseLapsesAt(watch) ?? expiresAt(watch);
}

export function isLive(watch: Stopwatch, now: number): boolean {
    return !hasExpired(watch, now) && !hasLapsed(watch, now);
}

/** What it adds to a week that has `weekMinutes` already. Null until it counts. */
export function pointsSoFar(
    watch: Stopwatch,
    now: number,
    weekMinutes: number
) {
    const minutes = Math.min(
        wholeMinutes(focusMs(watch, now)),
        LIMITS.maxCountedMin
    );
    if (minutes < LIMITS.minCountedMin) return null;
    return pointsFor(weekMinutes + minutes) - pointsFor(weekMinutes);
}

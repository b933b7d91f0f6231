import { LIMITS } from './limits';
import { cutSpan, type Interval, type Span, spanFocusMs } from './span';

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

/** The span that Finish saves. A paused timer ends where it was paused. */
export function stopStopwatch(watch: Stopwatch, at: number): Span {
    return {
        startedAt: watch.startedAt,
        endedAt: watch.pausedAt ?? notBeforeLastEvent(watch, at),
        pauses: watch.pauses,
    };
}

/** The span up to an instant in the past, dropping whatever came after. */
export function spanUntil(watch: Stopwatch, at: number): Span {
    return cutSpan(stopStopwatch(watch, at), at);
}

export function focusMs(watch: Stopwatch, now: number): number {
    return spanFocusMs(stopStopwatch(watch, now));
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

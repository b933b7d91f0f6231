import { MINUTE_MS } from '../duration';
import { LIMITS } from '../limits';
import { datedAt, type Sitting } from '../sessions/session';
import { type Length, lengthEndMs } from './length';
import {
    expiresAt,
    focusMs,
    instantOfFocus,
    lastResumedAt,
    startStopwatch,
    stopStopwatch,
    type Stopwatch,
} from './stopwatch';

/** How far a sitting has got, as one of its timers sees it. */
export interface Progress {
    /** The sitting's focus before this timer began. */
    carriedMs: number;
    /** Null for an open timer, which counts up. */
    length: Length | null;
    round: number;
    /** Set while its pause is a break between rounds, which counts this down. */
    breakMs: number | null;
}

/** The part of a sitting that is under way. Once it ends it is one session. */
export interface SittingTimer extends Stopwatch, Progress {
    id: string;
    sitting: Sitting;
}

// So that the warning does not sound over the signal for pens down.
const WARNING_AFTER_END_MS = 5 * MINUTE_MS;

export function startSitting(
    id: string,
    at: number,
    length: Length | null
): SittingTimer {
    const sitting = { id, startedAt: at };
    const progress = { carriedMs: 0, length, round: 1, breakMs: null };
    return { id, sitting, ...startStopwatch(at), ...progress };
}

export const sittingFocusMs = (timer: SittingTimer, now: number) =>
    timer.carriedMs + focusMs(timer, now);

export const canDiscard = (timer: SittingTimer, now: number) =>
    timer.id === timer.sitting.id &&
    focusMs(timer, now) < LIMITS.discardWithinMs;

/** The sitting's next timer, once `doneMs` of this one's focus is behind it. */
export function nextTimer<T extends SittingTimer>(
    timer: T,
    id: string,
    doneMs: number,
    watch: Stopwatch
): T {
    const { length, carriedMs } = timer;
    return {
        ...timer,
        ...watch,
        id,
        carriedMs: carriedMs + doneMs,
        length: length && { ...length, carriedMs: length.carriedMs + doneMs },
    };
}

/**
 * The next timer, which takes up exactly where this one stands. A paused one
 * begins with that same pause, whose 30 minutes so run on.
 */
export function carryOn<T extends SittingTimer>(
    timer: T,
    id: string,
    at: number
): T {
    const { pausedAt } = timer;
    const startedAt = pausedAt ?? stopStopwatch(timer, at).endedAt;
    return nextTimer(timer, id, focusMs(timer, at), {
        startedAt,
        pauses: [],
        pausedAt,
    });
}

/** The same progress, less focus that turns out not to have happened. */
export function withoutCarried<T extends Progress>(
    progress: T,
    sittingMs: number,
    roundMs = sittingMs
): T {
    const { length, carriedMs } = progress;
    return {
        ...progress,
        carriedMs: carriedMs - sittingMs,
        length: length && { ...length, carriedMs: length.carriedMs - roundMs },
    };
}

/** An id that any tab or launch would work out alike. */
export function idAfter(id: string): string {
    const last = (parseInt(id.slice(-8), 16) + 1) % 2 ** 32;
    return id.slice(0, -8) + last.toString(16).padStart(8, '0');
}

/** What follows its last Resume, as the sitting's next timer. */
export function sinceLastResume<T extends SittingTimer>(timer: T): T {
    const startedAt = lastResumedAt(timer);
    return nextTimer(
        timer,
        idAfter(timer.id),
        focusMs({ ...timer, pausedAt: null }, startedAt),
        {
            startedAt,
            pauses: [],
            pausedAt: timer.pausedAt,
        }
    );
}

/** Past six hours, what follows a Resume is a session of its own. */
export const isDueToSplit = (timer: SittingTimer, now: number) =>
    timer.pauses.length > 0 && now >= datedAt(timer) + LIMITS.timerLifeMs;

/** When a running timer's study stops counting, unless it is paused first. */
export function countsUntil(timer: SittingTimer): number {
    const usedMs =
        datedAt(timer) === timer.sitting.startedAt ? timer.carriedMs : 0;
    const cappedAt = instantOfFocus(
        timer,
        LIMITS.maxCountedMin * MINUTE_MS - usedMs
    );
    return Math.min(cappedAt, expiresAt(timer));
}

/** Whether it has run so long, untouched and past any length, that its end is in doubt. */
export function isUnattended(timer: SittingTimer, now: number): boolean {
    const lengthEndsAt = timer.length
        ? instantOfFocus(timer, lengthEndMs(timer.length))
        : 0;
    const since = Math.max(lastResumedAt(timer), lengthEndsAt);
    return timer.pausedAt === null && now - since > LIMITS.unattendedMs;
}

/** Add it to the timer's focus for the sitting's since its last break. */
export const carriedSinceBreakMs = ({ length, round, carriedMs }: Progress) =>
    length && round > 1 ? length.carriedMs : carriedMs;

/** The timer's focus at which to suggest a break. It waits for the length to end. */
export function breakWarningMs(progress: Progress): number {
    const { length } = progress;
    const afterEnd = length
        ? lengthEndMs(length) + WARNING_AFTER_END_MS
        : -Infinity;
    return Math.max(
        LIMITS.longSessionWarningMs - carriedSinceBreakMs(progress),
        afterEnd
    );
}

import { MINUTE_MS, SECOND_MS } from '../duration';
import { LIMITS } from '../limits';
import {
    isPaper,
    type Length,
    lengthEndMs,
    type LengthReading,
    readLength,
} from './length';
import { sittingFocusMs, type SittingTimer } from './progress';
import {
    canPause,
    focusMs,
    pauseStopwatch,
    resumeStopwatch,
} from './stopwatch';

const ROUNDS_TO_A_LONG_BREAK = 4;
// Leaves time to tap Start before the pause ends the sitting.
const LONGEST_BREAK_MIN = 28;

export type TimerReading =
    | LengthReading
    /** `shownMs` stays at zero once the break is over. */
    | { state: 'break'; shownMs: number; fraction: number };

/** A paper has no rounds, and nor has an open timer. */
export const hasRounds = (length: Length | null): length is Length =>
    length !== null && !isPaper(length);

export function breakMinutes(
    { phases, breakMin }: Length,
    round: number
): number {
    const fifth = Math.max(1, Math.round(phases[0]!.minutes / 5));
    const usual = Math.min(breakMin ?? fifth, LIMITS.maxBreakMin);
    if (round % ROUNDS_TO_A_LONG_BREAK > 0) return usual;
    const long = Math.max(Math.min(3 * usual, LIMITS.maxBreakMin), usual + 3);
    return Math.min(long, LONGEST_BREAK_MIN);
}

export const canTakeBreak = (timer: SittingTimer, now: number) =>
    hasRounds(timer.length) &&
    canPause(timer) &&
    focusMs(timer, now) >= lengthEndMs(timer.length);

/** Before the length is over, this is a plain pause. */
export function takeBreak<T extends SittingTimer>(timer: T, at: number): T {
    const paused = pauseStopwatch(timer, at);
    if (!timer.length || !canTakeBreak(timer, at)) return paused;
    return {
        ...paused,
        breakMs: breakMinutes(timer.length, timer.round) * MINUTE_MS,
    };
}

/** After a break, this starts the next round. */
export function resumeTimer<T extends SittingTimer>(timer: T, at: number): T {
    const resumed = resumeStopwatch(timer, at);
    if (timer.breakMs === null || !timer.length) return resumed;
    const length = { ...timer.length, carriedMs: -focusMs(timer, at) };
    return { ...resumed, length, round: timer.round + 1, breakMs: null };
}

export const breakEndsAt = ({ pausedAt, breakMs }: SittingTimer) =>
    pausedAt === null || breakMs === null ? null : pausedAt + breakMs;

/** What the digits show. An open timer's are the whole sitting's. */
export function readTimer(timer: SittingTimer, now: number): TimerReading {
    const endsAt = breakEndsAt(timer);
    if (endsAt === null || !timer.breakMs) {
        const doneMs = timer.length
            ? focusMs(timer, now)
            : sittingFocusMs(timer, now);
        return readLength(timer.length, doneMs);
    }
    const leftMs = Math.min(Math.max(0, endsAt - now), timer.breakMs);
    const shownMs = Math.ceil(leftMs / SECOND_MS) * SECOND_MS;
    return { state: 'break', shownMs, fraction: 1 - leftMs / timer.breakMs };
}

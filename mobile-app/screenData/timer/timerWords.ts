import {
    breakWarningMs,
    canDiscard,
    countsUntil,
    focusMs,
    formatMinutes,
    formatStopwatch,
    isPaper,
    isUnattended,
    LIMITS,
    liveUntil,
    MINUTE_MS,
    paperLeftMs,
    readTimer,
} from '@study-timer-friends/rules';

import { timeText } from '@/device/clockText';
import type { Timer } from '@/stores/ledger';
import type { DayTotal } from '@/viewModels';
import { counted, LONG_SESSION, MOST_COUNTED } from '@/wording';

const PHASE_TITLES = {
    focus: null,
    reading: 'Reading time',
    writing: 'Writing time',
};

/** Such as "Paused", "Reading time" or "Overtime". */
export function stateTitle(timer: Timer, now: number): string | null {
    const reading = readTimer(timer, now);
    if (reading.state === 'break')
        return reading.shownMs > 0 ? 'Break' : 'Break’s over';
    if (timer.pausedAt !== null) return 'Paused';
    if (reading.state === 'counting') return PHASE_TITLES[reading.phase];
    if (reading.state === 'open') return null;
    return isPaper(timer.length) ? 'Pens down' : 'Overtime';
}

/** Null until the first break, so that a user who takes none never meets rounds. */
export function roundTitle({ round, breakMs }: Timer): string | null {
    if (breakMs !== null) return `Round ${round} done`;
    return round > 1 ? `Round ${round}` : null;
}

/** The sitting as it would be saved now. `points` is null until it counts. */
export interface SittingSoFar {
    minutes: number;
    points: number | null;
}

/** What the time is worth, or while paused what will become of it. */
export function progressLine(
    timer: Timer,
    now: number,
    zone: string,
    { minutes, points }: SittingSoFar
): string {
    if (timer.pausedAt !== null) {
        const fate = `${canDiscard(timer, now) ? 'Discarded' : 'Saved'} at ${timeText(liveUntil(timer), zone)}`;
        if (timer.breakMs !== null)
            return `${formatMinutes(minutes)} so far\n${fate} unless you start round ${timer.round + 1}`;
        return `Break ${formatStopwatch(Math.max(0, now - timer.pausedAt))}\n${fate} unless you resume`;
    }
    if (isUnattended(timer, now))
        return 'When you finish, it will ask when you stopped';
    if (points === null)
        return `Counts for points from ${LIMITS.minCountedMin} minutes`;
    const worth =
        points === 0
            ? 'This session counts'
            : `+${counted(points, 'point')} so far`;
    // The digits of a countdown do not say how long the user has studied.
    return timer.length ? `${formatMinutes(minutes)} · ${worth}` : worth;
}

export function dayLine({ minutes, goalMin, lastNightMin }: DayTotal): string {
    return [
        lastNightMin > 0 && `Last night ${formatMinutes(lastNightMin)}`,
        `Today ${formatMinutes(minutes)}${goalMin ? ` of ${formatMinutes(goalMin)}` : ''}`,
    ]
        .filter(Boolean)
        .join(' · ');
}

export function finishWarning(timer: Timer, now: number): string | null {
    const leftMs = paperLeftMs(timer.length, focusMs(timer, now));
    if (leftMs === 0) return null;
    return `This paper has ${formatMinutes(Math.ceil(leftMs / MINUTE_MS))} to go. Your time so far is saved.`;
}

/** Null while there is nothing to warn of. A paused timer saves itself. */
export function longSessionTitle(timer: Timer, now: number): string | null {
    if (timer.pausedAt !== null) return null;
    if (isUnattended(timer, now)) return 'Still studying?';
    const isLong = focusMs(timer, now) >= breakWarningMs(timer);
    if (isLong) return `Over ${LONG_SESSION} of focus. Take a break?`;
    return now >= countsUntil(timer) - LIMITS.lastCallLeadMs
        ? 'Time for a break'
        : null;
}

/** It names no points, since the user may have stopped long ago. */
export function longSessionLine(
    timer: Timer,
    now: number,
    zone: string
): string {
    const until = countsUntil(timer);
    const time = timeText(until, zone);
    return now < until
        ? `Pause or finish by ${time}. At most ${MOST_COUNTED} count in one go.`
        : `Time after ${time} earns no points. Pause, and what follows counts afresh.`;
}

/** Such as "Physics, since 09:00". */
export const otherTimerText = ({ subjectName, sitting }: Timer, zone: string) =>
    `${subjectName}, since ${timeText(sitting.startedAt, zone)}`;

/** The summary's way back to the timer, which is the same sitting only if it `carriesOn`. */
export function carryOnWords(afterLongPause: boolean, carriesOn: boolean) {
    if (!afterLongPause)
        return {
            title: carriesOn ? 'Keep going' : 'Start again',
            explanation: null,
        };
    return {
        title: 'Resume',
        explanation: `Your break ran on, so this session ended where you paused. Resume ${carriesOn ? 'carries it on' : 'starts a new one'}.`,
    };
}

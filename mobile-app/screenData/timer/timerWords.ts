import {
    breakWarningMs,
    canDiscard,
    expiresAt,
    focusMs,
    formatMinutes,
    formatStopwatch,
    hasExpired,
    isPaper,
    LIMITS,
    liveUntil,
    MINUTE_MS,
    paperLeftMs,
    pointsSoFar,
    readLength,
    wholeMinutes,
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

export function phaseTitle(timer: Timer, now: number): string | null {
    const reading = readLength(timer.length, focusMs(timer, now));
    if (reading.state === 'counting') return PHASE_TITLES[reading.phase];
    if (reading.state === 'open') return null;
    return isPaper(timer.length) ? 'Pens down' : 'Overtime';
}

/** What the time is worth, or while paused how the break stands. */
export function progressLine(
    timer: Timer,
    now: number,
    zone: string,
    weekMinutes: number
): string {
    if (timer.pausedAt !== null) {
        const rested = formatStopwatch(Math.max(0, now - timer.pausedAt));
        const fate = canDiscard(timer, now) ? 'Discarded' : 'Saved';
        return `Break ${rested}\n${fate} at ${timeText(liveUntil(timer), zone)} unless you resume`;
    }
    const points = pointsSoFar(timer, now, weekMinutes);
    if (points === null)
        return `Counts for points from ${LIMITS.minCountedMin} minutes`;
    const worth =
        points === 0
            ? 'This session counts'
            : `+${counted(points, 'point')} so far`;
    // The digits of a countdown do not say how long the user has studied.
    const studied = formatMinutes(wholeMinutes(focusMs(timer, now)));
    return timer.length ? `${studied} · ${worth}` : worth;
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
    if (now - timer.startedAt >= LIMITS.lastCallMs) return 'Time to finish';
    const long = focusMs(timer, now) >= breakWarningMs(timer.length);
    return long ? `Over ${LONG_SESSION} of focus. Take a break?` : null;
}

export function finishByLine(
    timer: Timer,
    now: number,
    zone: string,
    weekMinutes: number
): string {
    const points = counted(pointsSoFar(timer, now, weekMinutes) ?? 0, 'point');
    return hasExpired(timer, now)
        ? `Finish now to keep your ${points}. At most ${MOST_COUNTED} count.`
        : `Finish by ${timeText(expiresAt(timer), zone)} to keep your ${points}.`;
}

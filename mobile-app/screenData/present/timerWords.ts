import {
    focusMs,
    LIMITS,
    pointsFor,
    type Stopwatch,
} from '@study-timer-friends/rules';

import { counted, LONG_SESSION } from '@/wording';

/** What the minutes so far add to the week. */
export function worthOf(minutes: number, weekMinutes: number): string {
    if (minutes < LIMITS.minCountedMin) {
        return `Counts for points from ${LIMITS.minCountedMin} minutes`;
    }
    const after = weekMinutes + Math.min(minutes, LIMITS.maxCountedMin);
    const points = pointsFor(after) - pointsFor(weekMinutes);
    return points === 0
        ? 'This session counts'
        : `+${counted(points, 'point')} so far`;
}

export function longSessionTitle(timer: Stopwatch, now: number): string | null {
    if (now - timer.startedAt >= LIMITS.lastCallMs) return 'Time to finish';
    const long = focusMs(timer, now) >= LIMITS.longSessionWarningMs;
    return long ? `Over ${LONG_SESSION} of focus. Take a break?` : null;
}

// What the student really did, worked out from the user's taps and apart from the app.
import { type Interval, MINUTE_MS } from '@study-timer-friends/rules';

const LONG_PAUSE_MS = 30 * MINUTE_MS;
const LIFE_MS = 360 * MINUTE_MS;

export interface Sitting {
    id: string;
    startedAt: number;
    /** The last one runs to Infinity while the user is still studying. */
    focus: Interval[];
    /** The user threw it away, or deleted its session. */
    erased: boolean;
    /** The user answered "When did you stop?" for it. */
    answered: boolean;
}

export const focusUntil = (focus: Interval[], at: number) =>
    focus
        .filter(({ from }) => from < at)
        .map(({ from, to }) => ({ from, to: Math.min(to, at) }));

/** Slowly and plainly, unlike the sweep that it checks. */
export function minutesCovered(intervals: Interval[]): number {
    let reached = -Infinity;
    let coveredMs = 0;
    for (const { from, to } of [...intervals].sort((a, b) => a.from - b.from)) {
        coveredMs += Math.max(0, to - Math.max(from, reached));
        reached = Math.max(reached, to);
    }
    return Math.floor(coveredMs / MINUTE_MS);
}

export function pausedSince({ focus }: Sitting): number | null {
    const { to } = focus.at(-1)!;
    return to === Infinity ? null : to;
}

export function isOverByPause(sitting: Sitting, now: number): boolean {
    const since = pausedSince(sitting);
    if (since === null) return false;
    return now - since >= LONG_PAUSE_MS || now - sitting.startedAt >= LIFE_MS;
}

export function stop(sitting: Sitting, at: number) {
    const last = sitting.focus.at(-1)!;
    last.to = Math.min(last.to, at);
}

import { type Interval, MINUTE_MS } from '@study-timer-friends/rules';

// What the student really did on one device, worked out from their taps and apart from the app.

const LONG_PAUSE_MS = 30 * MINUTE_MS;

/** From a tap that runs the timer to the next that stops or switches it. */
export interface Stretch extends Interval {
    /** The user threw it away, deleted its session, or guessed at its end. */
    waived: boolean;
}

export function createDiary() {
    const stretches: Stretch[] = [];
    const diary = {
        stretches,
        /** What the user believes of the timer. */
        state: 'idle' as 'idle' | 'running' | 'paused',
        /** How many times the timer has stopped for good. */
        endings: 0,
        run(from: number) {
            diary.pause(from);
            stretches.push({ from, to: Infinity, waived: false });
            diary.state = 'running';
        },
        pause(at: number) {
            if (diary.state === 'running') stretches.at(-1)!.to = at;
            diary.pausedAt = at;
            diary.state = 'paused';
        },
        pausedAt: 0,
        end(at: number) {
            if (diary.state === 'idle') return;
            diary.pause(at);
            diary.state = 'idle';
            diary.endings += 1;
        },
        hasLapsed: (now: number) =>
            diary.state === 'paused' && now - diary.pausedAt >= LONG_PAUSE_MS,
        waive({ from, to }: Interval) {
            for (const one of stretches)
                one.waived ||= one.from < to && one.to > from;
        },
    };
    return diary;
}

export type Diary = ReturnType<typeof createDiary>;

/** Slowly and plainly, unlike the sweep that it checks. */
export function msCovered(intervals: Interval[]): number {
    let reached = -Infinity;
    let coveredMs = 0;
    for (const { from, to } of [...intervals].sort((a, b) => a.from - b.from)) {
        coveredMs += Math.max(0, to - Math.max(from, reached));
        reached = Math.max(reached, to);
    }
    return coveredMs;
}

/** How much of the intervals lies outside the others. */
export const msOutside = (intervals: Interval[], others: Interval[]) =>
    msCovered([...intervals, ...others]) - msCovered(others);

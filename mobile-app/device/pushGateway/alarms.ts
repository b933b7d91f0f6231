import { MINUTE_MS, SECOND_MS } from '@study-timer-friends/rules';

import type { Notice, NoticePlan } from './notices';
import { isSignal } from './signals';

// A corrected clock can bring a moment that has just passed round again.
const SAME_MOMENT_MS = 10 * SECOND_MS;
// After the device has slept, "10 minutes left" would mislead.
const STALE_SIGNAL_MS = MINUTE_MS;

/** Rings each notice once, in this process. Returns what replaces the plan. */
export function createAlarms(ring: (notice: Notice) => void) {
    let waiting = new Map<Notice, ReturnType<typeof setTimeout>>();
    const rungFor = new Map<string, number>();

    function fire(notice: Notice) {
        const { kind, at } = notice;
        waiting.delete(notice);
        if (Math.abs(at - (rungFor.get(kind) ?? 0)) < SAME_MOMENT_MS) return;
        if (isSignal(kind) && Date.now() - at > STALE_SIGNAL_MS) return;
        rungFor.set(kind, at);
        ring(notice);
    }

    return ({ scheduled, withdrawn }: NoticePlan) => {
        for (const [notice, timeout] of waiting) {
            clearTimeout(timeout);
            // A plan made at the very moment leaves out what has yet to ring.
            const isDue = notice.at <= Date.now();
            if (isDue && !withdrawn.includes(notice.kind)) fire(notice);
        }
        waiting = new Map(
            scheduled.map((notice) => [
                notice,
                setTimeout(() => fire(notice), notice.at - Date.now()),
            ])
        );
    };
}

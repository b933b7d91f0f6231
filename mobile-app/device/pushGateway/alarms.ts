import { MINUTE_MS, SECOND_MS } from '@study-timer-friends/rules';

import type { Reminder, ReminderPlan } from './reminders';
import { isSignal } from './signals';

// A corrected clock can bring a moment that has just passed round again.
const SAME_MOMENT_MS = 10 * SECOND_MS;
// After the device has slept, "10 minutes left" would mislead.
const STALE_SIGNAL_MS = MINUTE_MS;

/** Rings each reminder once, in this process. Returns what replaces the plan. */
export function createAlarms(ring: (reminder: Reminder) => void) {
    let waiting = new Map<Reminder, ReturnType<typeof setTimeout>>();
    const rungFor = new Map<string, number>();

    function fire(reminder: Reminder) {
        const { kind, at } = reminder;
        waiting.delete(reminder);
        if (Math.abs(at - (rungFor.get(kind) ?? 0)) < SAME_MOMENT_MS) return;
        if (isSignal(kind) && Date.now() - at > STALE_SIGNAL_MS) return;
        rungFor.set(kind, at);
        ring(reminder);
    }

    return ({ scheduled, withdrawn }: ReminderPlan) => {
        for (const [reminder, timeout] of waiting) {
            clearTimeout(timeout);
            // A plan made at the very moment leaves out what has yet to ring.
            const isDue = reminder.at <= Date.now();
            if (isDue && !withdrawn.includes(reminder.kind)) fire(reminder);
        }
        waiting = new Map(
            scheduled.map((reminder) => [
                reminder,
                setTimeout(() => fire(reminder), reminder.at - Date.now()),
            ])
        );
    };
}

import { hasLapsed, isLive, liveUntil } from '@study-timer-friends/rules';

import {
    actSoonFrom,
    type CardSound,
    faceOf,
    type LockScreenFace,
} from './lockScreen/face';
import {
    NO_REMINDERS,
    planReminders,
    type ReminderFacts,
    type ReminderPlan,
} from './pushGateway/reminders';
import { signalDrafts } from './pushGateway/signals';

export interface DeviceFacts extends ReminderFacts {
    /** Server time minus device time. */
    clockOffsetMs: number;
    /** Null when signed out: everything is cleared. */
    timezone: string | null;
    appBlockingOn: boolean;
    /** Only a phone's browser has one, once the user has turned it on. */
    cardSound?: CardSound | null;
}

/**
 * `needs-permission` is mended by `pushGateway.register()`, `disabled` only
 * in the phone's own settings.
 */
export type LockScreenStatus =
    'showing' | 'idle' | 'disabled' | 'needs-permission';

/** What the device should show. Its instants are on the device's own clock. */
export interface Display {
    lockScreen: LockScreenFace | null;
    reminders: ReminderPlan;
    /** When the shields must lift by themselves; null for no shields. */
    shieldUntil: number | null;
}

// Each reply from the server measures the offset a little differently.
// Rounding keeps that jitter from redrawing the Lock Screen.
const OFFSET_STEP_MS = 250;

const offsetOf = ({ clockOffsetMs }: DeviceFacts) =>
    Math.round(clockOffsetMs / OFFSET_STEP_MS) * OFFSET_STEP_MS;

export function deriveDisplay(facts: DeviceFacts, deviceNow: number): Display {
    const { timer, timezone, appBlockingOn } = facts;
    if (timezone === null) {
        return { lockScreen: null, reminders: NO_REMINDERS, shieldUntil: null };
    }

    const offsetMs = offsetOf(facts);
    const now = deviceNow + offsetMs;
    const { scheduled, withdrawn } = planReminders(facts, timezone, now);
    const shielded = timer && appBlockingOn && isLive(timer, now);

    return {
        lockScreen:
            timer && !hasLapsed(timer, now)
                ? faceOf(
                      timer,
                      { now, offsetMs, zone: timezone },
                      facts.cardSound
                  )
                : null,
        reminders: {
            scheduled: scheduled.map((reminder) => ({
                ...reminder,
                at: reminder.at - offsetMs,
            })),
            withdrawn,
        },
        shieldUntil: shielded ? liveUntil(timer) - offsetMs : null,
    };
}

/** When the display next changes by itself: each phase ends in a signal. */
export function nextChangeAt(facts: DeviceFacts, deviceNow: number) {
    const { timer, timezone } = facts;
    if (!timer || timezone === null) return undefined;
    return [
        actSoonFrom(timer),
        ...signalDrafts(timer, timezone).map(({ at }) => at),
    ]
        .map((at) => at - offsetOf(facts))
        .sort((a, b) => a - b)
        .find((at) => at > deviceNow);
}

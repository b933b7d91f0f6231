import { hasLapsed, isLive, liveUntil } from '@study-timer-friends/rules';

import { faceOf, type LockScreenFace } from './lockScreen/face';
import {
    NO_NOTICES,
    type NoticeFacts,
    type NoticePlan,
    planNotices,
} from './pushGateway/notices';
import { signalDrafts } from './pushGateway/signals';

export interface DeviceFacts extends NoticeFacts {
    /** Server time minus device time. */
    clockOffsetMs: number;
    /** Null when signed out: everything is cleared. */
    timezone: string | null;
    appBlockingOn: boolean;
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
    notices: NoticePlan;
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
        return { lockScreen: null, notices: NO_NOTICES, shieldUntil: null };
    }

    const offsetMs = offsetOf(facts);
    const now = deviceNow + offsetMs;
    const { scheduled, withdrawn } = planNotices(facts, timezone, now);
    const shielded = timer && appBlockingOn && isLive(timer, now);

    return {
        lockScreen:
            timer && !hasLapsed(timer, now)
                ? faceOf(timer, { now, offsetMs, zone: timezone })
                : null,
        notices: {
            scheduled: scheduled.map((notice) => ({
                ...notice,
                at: notice.at - offsetMs,
            })),
            withdrawn,
        },
        shieldUntil: shielded ? liveUntil(timer) - offsetMs : null,
    };
}

/** When a countdown next changes the display by itself: each phase ends in a signal. */
export function nextSignalAt(facts: DeviceFacts, deviceNow: number) {
    if (facts.timezone === null) return undefined;
    return signalDrafts(facts.timer, facts.timezone)
        .map(({ at }) => at - offsetOf(facts))
        .find((at) => at > deviceNow);
}

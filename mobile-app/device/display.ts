import {
    focusMs,
    hasLapsed,
    isLive,
    liveUntil,
    totalMs,
} from '@study-timer-friends/rules';

import { timeText } from './clockText';
import {
    NO_NOTICES,
    type NoticedTimer,
    type NoticeFacts,
    type NoticePlan,
    planNotices,
} from './pushGateway/notices';

type Timer = NoticedTimer & { id: string };

export interface DeviceFacts extends NoticeFacts {
    /** Stamped in server time. */
    timer: Timer | null;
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

export type LockScreenFace = {
    timerId: string;
    subjectName: string;
    /** The time by which to finish if running, or to resume if paused. */
    actBy: string;
} & (
    | { state: 'running'; countsFrom: number }
    | { state: 'paused'; focusMs: number; savedAt: number }
);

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

function faceOf(timer: Timer, offsetMs: number, zone: string): LockScreenFace {
    const names = {
        timerId: timer.id,
        subjectName: timer.subjectName,
        actBy: timeText(liveUntil(timer), zone),
    };
    if (timer.pausedAt !== null) {
        return {
            ...names,
            state: 'paused',
            focusMs: focusMs(timer, timer.pausedAt),
            savedAt: liveUntil(timer) - offsetMs,
        };
    }
    // The system counts up from here by itself, with the app suspended.
    const countsFrom = timer.startedAt + totalMs(timer.pauses) - offsetMs;
    return { ...names, state: 'running', countsFrom };
}

export function deriveDisplay(facts: DeviceFacts, deviceNow: number): Display {
    const { timer, timezone, appBlockingOn } = facts;
    if (timezone === null) {
        return { lockScreen: null, notices: NO_NOTICES, shieldUntil: null };
    }

    const offsetMs =
        Math.round(facts.clockOffsetMs / OFFSET_STEP_MS) * OFFSET_STEP_MS;
    const now = deviceNow + offsetMs;
    const { scheduled, withdrawn } = planNotices(facts, timezone, now);
    const shielded = timer && appBlockingOn && isLive(timer, now);

    return {
        lockScreen:
            timer && !hasLapsed(timer, now)
                ? faceOf(timer, offsetMs, timezone)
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

import { SECOND_MS } from '@study-timer-friends/rules';

// Clocks are set by the minute. Anything less is drift.
export const LEAST_CHANGE_MS = 30 * SECOND_MS;
export const SAME_CHANGE_MS = 90 * SECOND_MS;

export interface Timepieces {
    /** The device's clock, which anyone can set. */
    deviceNow(): number;
    /** Cannot be set, but may stand still while the device sleeps. */
    steadyNow(): number;
}

/**
 * Notices the device's clock being set back, with no server to ask. A jump
 * forward looks the same as sleep, so it is believed, unless it undoes the
 * jump before it.
 */
export function watchClockChanges(
    { deviceNow, steadyNow }: Timepieces,
    lastDeviceTime: number
) {
    let last = {
        device: Math.max(lastDeviceTime, deviceNow()),
        steady: steadyNow(),
    };
    let lastJumpMs = 0;

    return {
        /**
         * `errorMs` is how far it has been put wrong since the last reading.
         * `believedMs` is a jump forward, or if negative the undoing of one.
         */
        read() {
            const next = { device: deviceNow(), steady: steadyNow() };
            const jumpMs = Math.round(
                next.device - last.device - (next.steady - last.steady)
            );
            last = next;
            if (Math.abs(jumpMs) < LEAST_CHANGE_MS) {
                return { time: next.device, errorMs: 0, believedMs: 0 };
            }
            const undoes =
                jumpMs * lastJumpMs < 0 &&
                Math.abs(jumpMs + lastJumpMs) < SAME_CHANGE_MS;
            // Undoing takes back what the first jump was counted as.
            const errorMs = undoes
                ? Math.max(0, -lastJumpMs)
                : Math.min(0, jumpMs);
            lastJumpMs = undoes ? 0 : jumpMs;
            const isBelieved = undoes ? jumpMs < 0 : jumpMs > 0;
            return {
                time: next.device,
                errorMs,
                believedMs: isBelieved ? jumpMs : 0,
            };
        },
        /** The server has given the time, so earlier jumps are accounted for. */
        forget() {
            lastJumpMs = 0;
        },
    };
}

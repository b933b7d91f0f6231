import { SECOND_MS } from '@study-timer-friends/rules';

import { type Timepieces, watchClockChanges } from './clockChanges';
import { type KeyValueStorage, openPersisted } from './persisted';

const DRIFT_ALLOWED_MS = SECOND_MS;

export type Clock = Awaited<ReturnType<typeof openClock>>;

/** The device's clock, corrected by its last known offset from the server. */
export async function openClock(storage: KeyValueStorage, time: Timepieces) {
    const store = await openPersisted({
        storage,
        key: 'clock',
        initial: { offsetMs: 0, lastServerTime: 0, lastDeviceTime: 0 },
        migrations: [],
    });
    const changes = watchClockChanges(time, store.getState().lastDeviceTime);
    let unstoredMs = 0;

    const offsetMs = () => store.getState().offsetMs + unstoredMs;

    function deviceNow() {
        const reading = changes.read();
        if (reading.errorMs !== 0) {
            unstoredMs -= reading.errorMs;
            // Screens read the time as they render, when no store may change.
            void Promise.resolve().then(() => remember());
        }
        return reading.time;
    }

    function remember(
        measured: { offsetMs?: number; lastServerTime?: number } = {}
    ) {
        const lastDeviceTime = deviceNow();
        const known = { offsetMs: offsetMs(), lastDeviceTime };
        unstoredMs = 0;
        store.setState({ ...known, ...measured });
    }

    const now = () => deviceNow() + offsetMs();

    return {
        store,
        now,
        /** Call on leaving the app, so that a launch can tell a clock set back. */
        remember: () => remember(),
        /** Winding the clock back must not buy an earlier start. */
        stampStart: () => Math.max(now(), store.getState().lastServerTime),
        /** Call when a request leaves; call the result with the reply's time. */
        timeRequest() {
            const sentAt = deviceNow();
            return (serverTime: number, longestTripMs: number) => {
                const tripMs = deviceNow() - sentAt;
                const measured = Math.round(serverTime - sentAt - tripMs / 2);
                // A longer trip means that the app slept or the clock moved.
                const usable = tripMs >= 0 && tripMs <= longestTripMs;
                // Slow wifi must not make the digits jump.
                const doubtMs = tripMs / 2 + DRIFT_ALLOWED_MS;
                const wrong =
                    usable && Math.abs(measured - offsetMs()) > doubtMs;
                if (wrong) changes.forget();
                remember({
                    lastServerTime: serverTime,
                    ...(wrong && { offsetMs: measured }),
                });
            };
        },
    };
}

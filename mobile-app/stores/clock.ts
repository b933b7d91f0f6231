import { SECOND_MS } from '@study-timer-friends/rules';

import { type KeyValueStorage, openPersisted } from './persisted';

const DRIFT_ALLOWED_MS = SECOND_MS;

export type Clock = Awaited<ReturnType<typeof openClock>>;

/** The device's clock, corrected by its last known offset from the server. */
export async function openClock(
    storage: KeyValueStorage,
    deviceNow: () => number
) {
    const store = await openPersisted({
        storage,
        key: 'clock',
        initial: { offsetMs: 0, lastServerTime: 0 },
        migrations: [],
    });
    const now = () => deviceNow() + store.getState().offsetMs;

    return {
        store,
        now,
        /** Winding the clock back must not buy an earlier start. */
        stampStart: () => Math.max(now(), store.getState().lastServerTime),
        /** Call when a request leaves; call the result with the reply's time. */
        timeRequest() {
            const sentAt = deviceNow();
            return (serverTime: number, longestTripMs: number) => {
                const tripMs = deviceNow() - sentAt;
                let { offsetMs } = store.getState();
                const measured = Math.round(serverTime - sentAt - tripMs / 2);
                // A longer trip means that the app slept or the clock moved.
                const usable = tripMs >= 0 && tripMs <= longestTripMs;
                // Slow wifi must not make the digits jump.
                const doubtMs = tripMs / 2 + DRIFT_ALLOWED_MS;
                if (usable && Math.abs(measured - offsetMs) > doubtMs) {
                    offsetMs = measured;
                }
                store.setState({ offsetMs, lastServerTime: serverTime });
            };
        },
    };
}

import { SECOND_MS } from '@study-timer-friends/rules';
import { createStore } from 'zustand/vanilla';

import {
    LEAST_CHANGE_MS,
    SAME_CHANGE_MS,
    type Timepieces,
    watchClockChanges,
} from './clockChanges';
import { type KeyValueStorage, openPersisted } from './persisted';

const DRIFT_ALLOWED_MS = SECOND_MS;
const LEAPS_KEPT = 100;

/** Time that passed unwatched. The device slept, or else its clock was set ahead. */
interface Leap {
    to: number;
    ms: number;
}

/** Every stamp from `since` on was made by a clock that was `aheadMs` fast. */
export interface ClockCorrection {
    since: number;
    aheadMs: number;
    /** When the server had last been heard. */
    heardAt: number;
}

/** A leap of that very size, or else the first that could have hidden it. */
function findFault(
    leaps: Leap[],
    aheadMs: number,
    heardAt: number
): ClockCorrection {
    const leap =
        leaps.find(({ ms }) => Math.abs(ms - aheadMs) < SAME_CHANGE_MS) ??
        leaps.find(({ ms }) => ms > aheadMs);
    return { since: leap?.to ?? heardAt + aheadMs, aheadMs, heardAt };
}

export type Clock = Awaited<ReturnType<typeof openClock>>;

/** The device's clock, corrected by its last known offset from the server. */
export async function openClock(storage: KeyValueStorage, time: Timepieces) {
    const store = await openPersisted({
        storage,
        key: 'clock',
        initial: {
            offsetMs: 0,
            lastServerTime: 0,
            lastDeviceTime: 0,
            leaps: [] as Leap[],
        },
        migrations: [],
    });
    const corrections = createStore<ClockCorrection | null>(() => null);
    const { lastDeviceTime } = store.getState();
    const changes = watchClockChanges(time, lastDeviceTime);
    let { offsetMs, leaps } = store.getState();

    function noteLeap(deviceTime: number, ms: number) {
        if (ms < LEAST_CHANGE_MS) return;

        leaps = [
            ...leaps.slice(0, LEAPS_KEPT),
            { to: deviceTime + offsetMs, ms },
        ];
    }

    function correct(aheadMs: number) {
        if (aheadMs < LEAST_CHANGE_MS) return;
        corrections.setState(
            findFault(leaps, aheadMs, store.getState().lastServerTime),
            true
        );
    }

    function deviceNow() {
        const { time: deviceTime, errorMs, believedMs } = changes.read();
        if (errorMs === 0 && believedMs === 0) return deviceTime;
        offsetMs -= errorMs;
        noteLeap(deviceTime, believedMs);
        // Screens read the time as they render, when no store may change.
        void Promise.resolve().then(() => {
            correct(-believedMs);
            remember();
        });
        return deviceTime;
    }

    function remember(heard: { lastServerTime?: number } = {}) {
        const deviceTime = deviceNow();
        store.setState({
            offsetMs,
            leaps,
            lastDeviceTime: deviceTime,
            ...heard,
        });
    }

    const now = () => deviceNow() + offsetMs;

    const launchedAt = deviceNow();
    noteLeap(launchedAt, launchedAt - lastDeviceTime);
    remember();

    return {
        store,
        corrections,
        now,
        /** Whether the clock may have been set ahead since the server was last heard. */
        isInDoubt: () => leaps.length > 0,
        /** The device has slept, or its clock has been set ahead. Returns what stops it. */
        onLeap: (listener: () => void) =>
            store.subscribe((state, before) => {
                if (state.leaps.length > before.leaps.length) listener();
            }),
        /** Call on leaving the app, so that a launch can tell a clock set back. */
        remember: () => remember(),
        /** Winding the clock back must not buy an earlier start. */
        stampStart: () => Math.max(now(), store.getState().lastServerTime),
        /** Call when a request leaves; call the result with the reply's time. */
        timeRequest() {
            const sentAt = deviceNow();
            return (serverTime: number, longestTripMs: number) => {
                const tripMs = deviceNow() - sentAt;
                // A longer trip means that the app slept or the clock moved.
                if (tripMs < 0 || tripMs > longestTripMs)
                    return remember({ lastServerTime: serverTime });

                const aheadMs =
                    offsetMs - Math.round(serverTime - sentAt - tripMs / 2);
                // Slow wifi must not make the digits jump.
                if (Math.abs(aheadMs) > tripMs / 2 + DRIFT_ALLOWED_MS) {
                    offsetMs -= aheadMs;
                    changes.forget();
                    correct(aheadMs);
                }
                leaps = [];
                remember({ lastServerTime: serverTime });
            };
        },
    };
}

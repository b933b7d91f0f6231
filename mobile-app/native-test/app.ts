// The app as the device layer sees it: facts that survive a kill, and a call to
// the reconciler at each change, launch and foreground.
import { jest } from '@jest/globals';
import {
    focusMs,
    hasLapsed,
    type Length,
    lengthEndMs,
    pauseStopwatch,
    readLength,
    resumeTimer,
    startSitting,
} from '@study-timer-friends/rules';

import type { DeviceFacts, LockScreenStatus } from '@/device/display';
import type { Occasion } from '@/device/reconciler';

import { ZONE } from './phone';

/** For packages that hold none of the app's state, and are slow to load. */
export function shareAcrossLaunches(names: string[]) {
    for (const name of names) {
        // eslint-disable-next-line @typescript-eslint/no-require-imports
        const loaded: unknown = require(name);
        jest.doMock(name, () => loaded);
    }
}

shareAcrossLaunches([
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@study-timer-friends/rules',
    'expo-audio',
    'expo-crypto',
    'expo-haptics',
    'expo-live-activity',
    'expo-localization',
    'expo-notifications',
    'react',
    'react-native',
    'react-native/Libraries/Utilities/Platform',
    'react-native-device-activity',
    'react-native-notify-kit',
]);

// React Native loads each part when it is asked for, so a launch would get a
// new one, which the fakes know nothing of.
const reactNative = jest.requireActual<Record<string, unknown>>('react-native');
for (const part of [
    'AppState',
    'DeviceEventEmitter',
    'Linking',
    'NativeEventEmitter',
]) {
    Object.defineProperty(reactNative, part, { value: reactNative[part] });
}

/** Loads the device layer with nothing in memory, as a new process does. */
function loadDeviceLayer(hasScreenTime: boolean) {
    jest.resetModules();
    jest.doMock('expo-constants', () => ({
        expoConfig: { extra: { hasScreenTime } },
    }));
    return {
        ...jest.requireActual<typeof import('@/device/reconciler')>(
            '@/device/reconciler'
        ),
        ...jest.requireActual<typeof import('@/device/appShield')>(
            '@/device/appShield'
        ),
        ...jest.requireActual<typeof import('@/device/pushGateway')>(
            '@/device/pushGateway'
        ),
    };
}

export async function openApp(
    settings: Partial<DeviceFacts> = {},
    { hasScreenTime = true } = {}
) {
    let timersStarted = 0;
    const serverNow = (): number => Date.now() + app.facts.clockOffsetMs;
    async function reconcile(occasion: Occasion): Promise<LockScreenStatus> {
        if (app.hasLapsed()) app.facts = { ...app.facts, timer: null };
        app.stageLastDrawn = app.reading().stage;
        const status = await app.device.reconcileDevice(app.facts, occasion);
        app.shields = status.shields;
        return status.lockScreen;
    }

    const app = {
        device: loadDeviceLayer(hasScreenTime),
        shields: 'down',
        stageLastDrawn: 'open',
        facts: {
            timer: null,
            clockOffsetMs: 0,
            timezone: ZONE,
            hasWaitingPoints: false,
            notificationsOn: false,
            appBlockingOn: false,
            ...settings,
        } as DeviceFacts,

        /** The app's own running screen, before it rounds to a second. */
        reading(): { stage: string; shownMs: number; toEndMs?: number } {
            const { timer } = app.facts;
            const doneMs = timer ? focusMs(timer, serverNow()) : 0;
            const reading = readLength(timer?.length ?? null, doneMs);
            return reading.state === 'counting'
                ? {
                      stage: reading.phase,
                      shownMs: reading.endsAtFocusMs - doneMs,
                      toEndMs: lengthEndMs(timer!.length!) - doneMs,
                  }
                : { stage: reading.state, shownMs: reading.shownMs };
        },

        hasLapsed: (): boolean =>
            app.facts.timer !== null && hasLapsed(app.facts.timer, serverNow()),

        change(changes: Partial<DeviceFacts>) {
            app.facts = { ...app.facts, ...changes };
            return reconcile('change');
        },
        start(subjectName = 'Chemistry', length: Length | null = null) {
            const id = `timer-${++timersStarted}`;
            return app.change({
                timer: {
                    ...startSitting(id, serverNow(), length),
                    subjectName,
                },
            });
        },
        pause() {
            const { timer } = app.facts;
            return app.change({
                timer: timer && pauseStopwatch(timer, serverNow()),
            });
        },
        resume() {
            const { timer } = app.facts;
            return app.change({
                timer: timer && resumeTimer(timer, serverNow()),
            });
        },
        finish: (): Promise<LockScreenStatus> => app.change({ timer: null }),
        foreground: () => reconcile('foreground'),
        killAndRelaunch() {
            app.device = loadDeviceLayer(hasScreenTime);
            return reconcile('launch');
        },
    };
    await reconcile('launch');
    return app;
}

export type App = Awaited<ReturnType<typeof openApp>>;

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { playChime } from '@/device/chime/phoneChime';
import { isAway, onBackground } from '@/device/lifecycle';
import { logFault } from '@/log';

import { createAlarms } from './alarms';
import type { PushGateway } from './contract';
import {
    MIN_LEAD_MS,
    NO_REMINDERS,
    type Reminder,
    REMINDER_KINDS,
} from './reminders';
import { CHANNEL, ensureChannels, post, scheduler } from './scheduler';
import { isSignal } from './signals';
import { signalScheduler } from './signalScheduler';

// Android's INTERRUPTION_FILTER_ALL. Those above it are Do Not Disturb.
const UNDISTURBED = 1;

let withdrawnKinds: string[] = [];
let plannedSignals: Reminder[] = [];

/** The app's own chime follows the media volume, which may be at zero. */
async function chimeUnlessNotified() {
    const { granted, android, ios } = await Notifications.getPermissionsAsync();
    const isMuted =
        ios?.allowsSound === false ||
        (android?.interruptionFilter ?? 0) > UNDISTURBED;
    if (!granted || isMuted) await playChime();
}

const setChimes = createAlarms(() => {
    chimeUnlessNotified().catch((error) =>
        logFault('Playing the chime', error)
    );
});
onBackground(() => setChimes(NO_REMINDERS));

// Without a handler, whatever arrives while the app is open is dropped.
Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a notification that may not sound.
        shouldPlaySound:
            Platform.OS === 'android' || isSignal(request.identifier),
        shouldSetBadge: false,
    }),
});

const schedulerOf = (kind: string) =>
    isSignal(kind) ? signalScheduler : scheduler;

function schedule(reminder: Reminder) {
    const at = Math.max(reminder.at, Date.now() + MIN_LEAD_MS);
    return schedulerOf(reminder.kind).schedule({ ...reminder, at });
}

export const pushGateway: PushGateway = {
    reachesLockedPhone: true,

    async register() {
        // Android 13 shows no prompt until a channel exists.
        await ensureChannels();
        const { granted } = await Notifications.requestPermissionsAsync({
            ios: { allowAlert: true, allowSound: true },
        });
        return granted;
    },

    async permission() {
        // Android's `status` reads denied before the first prompt too.
        const { granted, canAskAgain } =
            await Notifications.getPermissionsAsync();
        if (granted) return 'granted';
        return canAskAgain ? 'undetermined' : 'denied';
    },

    onMessage(handler) {
        function deliver(tap: Notifications.NotificationResponse) {
            Notifications.clearLastNotificationResponse();
            handler({ kind: tap.notification.request.identifier });
        }
        // The tap that launched the app came before anyone was listening.
        const launchTap = Notifications.getLastNotificationResponse();
        if (launchTap) deliver(launchTap);
        const listener =
            Notifications.addNotificationResponseReceivedListener(deliver);
        return () => listener.remove();
    },

    async notify(message) {
        if (withdrawnKinds.includes(message.kind)) return;
        try {
            await ensureChannels();
            await post(message, { channelId: CHANNEL.audible });
        } catch (error) {
            // The app shows the same news on its own screens.
            logFault('Showing a notification', error);
        }
    },

    async follow({ scheduled, withdrawn }) {
        withdrawnKinds = withdrawn;
        const signals = scheduled.filter(({ kind }) => isSignal(kind));
        setChimes({ scheduled: isAway() ? [] : signals, withdrawn });

        // A phase's end brings a new plan, a moment before the system has sounded it.
        plannedSignals = [
            ...plannedSignals.filter(
                ({ kind, at }) => at <= Date.now() && !withdrawn.includes(kind)
            ),
            ...signals,
        ];
        const kept = [...scheduled, ...plannedSignals].map(({ kind }) => kind);
        const unplanned = REMINDER_KINDS.filter((kind) => !kept.includes(kind));
        await Promise.all([
            ...unplanned.map((kind) => schedulerOf(kind).cancel(kind)),
            ...withdrawn.map((kind) => schedulerOf(kind).dismiss(kind)),
        ]);

        if (scheduled.length === 0) return true;
        if ((await pushGateway.permission()) !== 'granted') return false;

        await ensureChannels();
        await Promise.all(scheduled.map(schedule));
        return true;
    },
};

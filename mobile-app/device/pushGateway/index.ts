import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { playChime } from '@/device/chime/phoneChime';
import { isAway, onBackground } from '@/device/lifecycle';
import { logFault } from '@/log';

import { createAlarms } from './alarms';
import type { PushGateway, PushMessage } from './contract';
import {
    MIN_LEAD_MS,
    NO_REMINDERS,
    type Reminder,
    REMINDER_KINDS,
} from './reminders';
import { isSignal } from './signals';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

const CHANNEL = {
    audible: 'reminders',
    quiet: 'overnight-reminders',
    signals: 'countdown-signals',
};
// app.config.ts has the plugin copy it into each project.
const CHIME = 'chime.wav';

let withdrawnKinds: string[] = [];

// With the app open it sounds a signal itself, which needs no permission and is
// never late. Otherwise the notification does.
const setChimes = createAlarms(() => {
    playChime().catch((error) => logFault('Playing the chime', error));
});
onBackground(() => setChimes(NO_REMINDERS));

// Without a handler, whatever arrives while the app is open is dropped.
Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a notification that may not sound.
        shouldPlaySound:
            Platform.OS === 'android' && !isSignal(request.identifier),
        shouldSetBadge: false,
    }),
});

async function ensureChannels() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL.audible, {
        name: 'Reminders and cheers',
        importance: AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync(CHANNEL.quiet, {
        name: 'Overnight reminders',
        importance: AndroidImportance.DEFAULT,
        sound: null,
        enableVibrate: false,
    });
    await Notifications.setNotificationChannelAsync(CHANNEL.signals, {
        name: 'Countdown signals',
        importance: AndroidImportance.HIGH,
        sound: CHIME,
    });
}

function post(
    { kind, title, body }: PushMessage,
    trigger: Notifications.NotificationTriggerInput,
    manner: Notifications.NotificationContentInput = { sound: true }
) {
    return Notifications.scheduleNotificationAsync({
        identifier: kind,
        content: { title, body, ...manner },
        trigger,
    });
}

function schedule(reminder: Reminder) {
    const through = (channelId: string) =>
        ({
            type: SchedulableTriggerInputTypes.DATE,
            date: Math.max(reminder.at, Date.now() + MIN_LEAD_MS),
            channelId,
        }) as const;
    if (isSignal(reminder.kind)) {
        return post(reminder, through(CHANNEL.signals), {
            sound: CHIME,
            interruptionLevel: 'timeSensitive',
        });
    }
    return reminder.quiet
        ? post(reminder, through(CHANNEL.quiet), { sound: false })
        : post(reminder, through(CHANNEL.audible));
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
        const away = isAway();
        const signals = scheduled.filter(({ kind }) => isSignal(kind));
        setChimes({ scheduled: away ? [] : signals, withdrawn });
        // One that is overdue stays on its way, unless the user is here to see it.
        const unplanned = (away ? withdrawn : REMINDER_KINDS).filter(
            (kind) => !scheduled.some((reminder) => reminder.kind === kind)
        );
        await Promise.all([
            ...unplanned.map((kind) =>
                Notifications.cancelScheduledNotificationAsync(kind)
            ),
            ...withdrawn.map((kind) =>
                Notifications.dismissNotificationAsync(kind)
            ),
        ]);
        if (scheduled.length === 0) return true;
        if ((await pushGateway.permission()) !== 'granted') return false;

        await ensureChannels();
        await Promise.all(scheduled.map(schedule));
        return true;
    },
};

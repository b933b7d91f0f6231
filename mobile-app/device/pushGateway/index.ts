import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { logFault } from '@/log';

import type { PushGateway, PushMessage } from './contract';
import { type Notice, NOTICE_KINDS } from './notices';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

const CHANNEL = { audible: 'reminders', quiet: 'overnight-reminders' };

let withdrawnKinds: string[] = [];

// Without a handler, whatever arrives while the app is open is dropped.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a notification that may not sound.
        shouldPlaySound: Platform.OS === 'android',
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
}

function post(
    { kind, title, body }: PushMessage,
    trigger: Notifications.NotificationTriggerInput,
    sound = true
) {
    return Notifications.scheduleNotificationAsync({
        identifier: kind,
        content: { title, body, sound },
        trigger,
    });
}

function schedule(notice: Notice) {
    const trigger = {
        type: SchedulableTriggerInputTypes.DATE,
        date: notice.at,
        channelId: notice.quiet ? CHANNEL.quiet : CHANNEL.audible,
    } as const;
    return post(notice, trigger, !notice.quiet);
}

export const pushGateway: PushGateway = {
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
        const unplanned = NOTICE_KINDS.filter(
            (kind) => !scheduled.some((notice) => notice.kind === kind)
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

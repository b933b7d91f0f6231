import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushMessage } from './contract';
import type { Reminder } from './reminders';
import { isSignal } from './signals';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

/** Leaves reminders with the system, under their kinds. */
export interface Scheduler {
    schedule(reminder: Reminder): Promise<unknown>;
    /** One that is yet to come. */
    cancel(kind: string): Promise<void>;
    /** One that is showing. */
    dismiss(kind: string): Promise<void>;
}

export const CHANNEL = {
    audible: 'reminders',
    quiet: 'overnight-reminders',
    signals: 'countdown-signals',
};
// app.config.ts has the plugin copy it into each project.
const CHIME = 'chime.wav';

export async function ensureChannels() {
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

export function post(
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
            date: reminder.at,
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

export const scheduler: Scheduler = {
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismiss: Notifications.dismissNotificationAsync,
};

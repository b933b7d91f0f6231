import { SECOND_MS } from '@study-timer-friends/rules';
import notifications, { AndroidImportance } from 'react-native-notify-kit';

import { APP_MARK, escapeHtml, exactlyAt } from '@/device/androidNotifications';

import { CHANNEL, type Scheduler } from './scheduler';

// While one shows, Android 16 folds it into a bundle with the timer's buttons.
const SHOWN_FOR_MS = 30 * SECOND_MS;

/** Not through expo-notifications, whose notifications cannot time out. */
export const signalScheduler: Scheduler = {
    schedule: ({ kind, title, body, at }) =>
        notifications.createTriggerNotification(
            {
                id: kind,
                title: escapeHtml(title),
                body: escapeHtml(body),
                android: {
                    ...APP_MARK,
                    channelId: CHANNEL.signals,
                    importance: AndroidImportance.HIGH,
                    timeoutAfter: SHOWN_FOR_MS,
                },
            },
            exactlyAt(at)
        ),
    cancel: (kind) => notifications.cancelTriggerNotification(kind),
    dismiss: (kind) => notifications.cancelDisplayedNotification(kind),
};

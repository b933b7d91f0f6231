// A browser cannot schedule a notification, so the page's own timeouts do it.
import { keepChimeReady, playChime } from '@/device/chime/browserChime';
import { logFault } from '@/log';

import { createAlarms } from './alarms';
import {
    closeNotifications,
    onNotificationTap,
    showNotification,
} from './browserNotifications';
import type { PushGateway, PushMessage, PushPermission } from './contract';
import { isExamEve } from './examEves';
import { isSignal } from './signals';

let withdrawnKinds: string[] = [];

function permission(): PushPermission {
    // An iPhone has them only in an installed app. Plain http always refuses.
    if (typeof Notification === 'undefined' || !isSecureContext) {
        return 'unsupported';
    }
    const { permission } = Notification;
    return permission === 'default' ? 'undetermined' : permission;
}

async function post(message: PushMessage, silent = false) {
    if (permission() !== 'granted') return;
    await showNotification(message, silent).catch((error) =>
        logFault('Showing a notification', error)
    );
}

// Where the page may not chime, the notification's own sound stands in.
const setAlarms = createAlarms(
    (reminder) =>
        void post(
            reminder,
            isSignal(reminder.kind) ? playChime() : reminder.quiet
        )
);

export const pushGateway: PushGateway = {
    reachesLockedPhone: false,

    async register() {
        return (
            permission() !== 'unsupported' &&
            (await Notification.requestPermission()) === 'granted'
        );
    },

    permission: async () => permission(),

    onMessage: onNotificationTap,

    async notify(message) {
        if (!withdrawnKinds.includes(message.kind)) await post(message);
    },

    async follow(plan) {
        withdrawnKinds = plan.withdrawn;
        keepChimeReady(plan.scheduled.some(({ kind }) => isSignal(kind)));
        // Exams go to the calendar, and may be further off than a timeout can wait.
        setAlarms({
            ...plan,
            scheduled: plan.scheduled.filter(({ kind }) => !isExamEve(kind)),
        });
        if (permission() === 'granted')
            await closeNotifications(plan.withdrawn);
        return true;
    },
};

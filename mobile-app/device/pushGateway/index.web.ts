// A browser can only notify while its tab is open, so plain timeouts do.
import { playChime, prepareChime } from '@/device/chime/browserChime';
import { logFault } from '@/log';

import { createAlarms } from './alarms';
import type { PushGateway, PushMessage } from './contract';
import { isSignal } from './signals';

const handlers = new Set<(message: { kind: string }) => void>();
let withdrawnKinds: string[] = [];

const isSupported = () => typeof Notification !== 'undefined';

function post(message: PushMessage, silent = false) {
    const { kind, title, body } = message;
    try {
        const shown = new Notification(title, { body, silent, tag: kind });
        shown.onclick = () => {
            window.focus();
            shown.close();
            handlers.forEach((handler) => handler({ kind }));
        };
    } catch (error) {
        // Phones' browsers lack the constructor, or keep it for service workers.
        logFault('Showing a notification', error);
    }
}

// Where the page may not chime, the notification's own sound stands in.
const setAlarms = createAlarms((notice) =>
    post(notice, isSignal(notice.kind) ? playChime() : notice.quiet)
);

export const pushGateway: PushGateway = {
    async register() {
        return (
            isSupported() &&
            (await Notification.requestPermission()) === 'granted'
        );
    },

    async permission() {
        if (!isSupported()) return 'unsupported';
        const { permission } = Notification;
        return permission === 'default' ? 'undetermined' : permission;
    },

    onMessage(handler) {
        handlers.add(handler);
        return () => void handlers.delete(handler);
    },

    async notify(message) {
        if (!withdrawnKinds.includes(message.kind)) post(message);
    },

    async follow(plan) {
        withdrawnKinds = plan.withdrawn;
        if (plan.scheduled.some(({ kind }) => isSignal(kind))) prepareChime();
        setAlarms(plan);
        return true;
    },
};

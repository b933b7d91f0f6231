// A browser can only notify while its tab is open, so plain timeouts do.
import { logFault } from '@/log';

import type { PushGateway, PushMessage } from './contract';

const handlers = new Set<(message: { kind: string }) => void>();
let timeouts: ReturnType<typeof setTimeout>[] = [];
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

    async follow({ scheduled, withdrawn }) {
        withdrawnKinds = withdrawn;
        timeouts.forEach(clearTimeout);
        timeouts = scheduled.map((notice) =>
            setTimeout(() => post(notice, notice.quiet), notice.at - Date.now())
        );
        return true;
    },
};

import type { Unsubscribe } from '@/device/unsubscribe';
import type { NotificationTap } from '@/worker/messages';

import type { PushMessage } from './contract';

type TapHandler = (message: { kind: string }) => void;

const handlers = new Set<TapHandler>();

/** Missing over plain http. */
const workers = (): ServiceWorkerContainer | undefined =>
    globalThis.navigator?.serviceWorker;

async function activeWorker() {
    const registration = await workers()?.getRegistration();
    return registration?.active ? registration : null;
}

const answerTap = (kind: string) =>
    handlers.forEach((handler) => handler({ kind }));

workers()?.addEventListener(
    'message',
    ({ data }: MessageEvent<NotificationTap>) => answerTap(data.tappedKind)
);

export function onNotificationTap(handler: TapHandler): Unsubscribe {
    handlers.add(handler);
    return () => void handlers.delete(handler);
}

export async function showNotification(
    { kind, title, body }: PushMessage,
    silent: boolean
): Promise<void> {
    const options = { body, silent, tag: kind, icon: '/icons/192.png' };
    const worker = await activeWorker();
    if (worker) return worker.showNotification(title, options);

    // Until the worker is installed. Only a laptop's browser allows this.
    const shown = new Notification(title, options);
    shown.onclick = () => {
        window.focus();
        shown.close();
        answerTap(kind);
    };
}

export async function closeNotifications(kinds: string[]): Promise<void> {
    const worker = await activeWorker();
    for (const shown of (await worker?.getNotifications()) ?? []) {
        if (kinds.includes(shown.tag)) shown.close();
    }
}

import type { NotificationTap } from './messages';

declare const self: ServiceWorkerGlobalScope;

async function openApp(tap: NotificationTap) {
    // The one that the user used last comes first.
    const [page] = await self.clients.matchAll({
        type: 'window',
        includeUncontrolled: true,
    });
    page?.postMessage(tap);
    await (page?.focus() ?? self.clients.openWindow('/'));
}

export function answerNotificationTaps(): void {
    self.addEventListener('notificationclick', (event) => {
        event.notification.close();
        event.waitUntil(openApp({ tappedKind: event.notification.tag }));
    });
}

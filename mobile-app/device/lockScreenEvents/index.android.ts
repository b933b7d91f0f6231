import notifications, { type Event, EventType } from 'react-native-notify-kit';

import {
    type Button,
    BUTTONS,
    type LockScreenEvent,
    type OnLockScreenEvent,
} from './contract';

const isButton = (id: unknown): id is Button =>
    typeof id === 'string' && id in BUTTONS;

function eventOf({ type, detail }: Event): LockScreenEvent | null {
    const { timerId } = detail.notification?.data ?? {};
    const button = detail.pressAction?.id;
    if (type === EventType.ACTION_PRESS && isButton(button)) {
        // The event carries no time, so it is stamped before anything is awaited.
        const pressedAt = Date.now();
        return {
            kind: 'button',
            button,
            sittingId: String(timerId),
            pressedAt,
        };
    }
    return type === EventType.PRESS ? { kind: 'tap' } : null;
}

export const onLockScreenEvent: OnLockScreenEvent = (handler) => {
    async function relay(native: Event) {
        const event = eventOf(native);
        if (event) await handler(event);
    }
    notifications.onBackgroundEvent(relay);
    notifications.onForegroundEvent(relay);
};

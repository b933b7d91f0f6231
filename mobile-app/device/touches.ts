import { Platform } from 'react-native';

import type { Unsubscribe } from './unsubscribe';

// Older iPhones let a page act on the second alone.
const GESTURES = ['pointerup', 'touchend', 'keydown'];

/** Calls back within each touch, when a browser allows what it had refused. Never on a phone. */
export function onTouch(handler: () => void): Unsubscribe {
    if (Platform.OS !== 'web') return () => {};
    GESTURES.forEach((name) => window.addEventListener(name, handler, true));
    return () =>
        GESTURES.forEach((name) =>
            window.removeEventListener(name, handler, true)
        );
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Unsubscribe } from './unsubscribe';

export const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    setItem: (key: string, value: string) => AsyncStorage.setItem(key, value),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
};

/** Or a browser that is short of room may clear the user's timer and queue. */
export function askToKeepStorage(): void {
    // Only Firefox asks the user, and it would not say why.
    if (Platform.OS !== 'web' || navigator.userAgent.includes('Firefox/'))
        return;
    // Plain http has no storage manager, and a refusal leaves nothing to do.
    navigator.storage?.persist?.().catch(() => {});
}

/** Calls back with a key that another browser tab wrote. Never on a phone. */
export function onStorageChange(handler: (key: string) => void): Unsubscribe {
    if (Platform.OS !== 'web') return () => {};

    const listener = ({ key }: StorageEvent) => {
        if (key !== null) handler(key);
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
}

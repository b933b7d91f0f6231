import * as SecureStore from 'expo-secure-store';

import type { TokenVault } from './contract';

const KEY = 'session-token';

// Readable while the phone is locked, and never restored to another phone.
const OPTIONS = {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenVault: TokenVault = {
    read: () => SecureStore.getItemAsync(KEY, OPTIONS),
    write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};

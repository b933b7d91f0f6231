// A browser has no keychain, so the token sits with the site's other data.
import { storage } from '@/device/storage';

import type { TokenVault } from './contract';

const KEY = 'session-token';

export const tokenVault: TokenVault = {
    read: () => storage.getItem(KEY),
    write: (token) => storage.setItem(KEY, token),
    clear: () => storage.removeItem(KEY),
};

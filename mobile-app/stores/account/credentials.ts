import { newId } from '@/device/ids';
import { storage } from '@/device/storage';
import { tokenVault } from '@/device/tokenVault';

export interface Credentials {
    userId: string;
    token: string;
}

/** Rewritten at each sign-in and sign-out, for other browser tabs to see. */
export const SIGN_IN_SIGNAL_KEY = 'signInSignal';
const DEVICE_ID_KEY = 'deviceId';

export async function readDeviceId(): Promise<string> {
    const known = await storage.getItem(DEVICE_ID_KEY);
    if (known) return known;
    // The keychain outlives a reinstall, and its token must not.
    await tokenVault.clear();
    const deviceId = newId();
    await storage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
}

// Kept as one value, so that no kill can pair a token with another's queue.
export async function readCredentials(): Promise<Credentials | null> {
    const [userId, token] = (await tokenVault.read())?.split(' ') ?? [];
    return userId && token ? { userId, token } : null;
}

export async function storeCredentials(credentials: Credentials | null) {
    await (credentials
        ? tokenVault.write(`${credentials.userId} ${credentials.token}`)
        : tokenVault.clear());
    await storage.setItem(SIGN_IN_SIGNAL_KEY, newId());
}

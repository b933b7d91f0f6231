import { DAY_MS } from '@study-timer-friends/rules';
import { createStore } from 'zustand/vanilla';

import { storage } from '@/device/storage';
import { logFault } from '@/log';

/** The invite that the user has yet to answer. Stored, so that it outlasts sign-up. */
export const inviteStore = createStore<{ code: string | null }>(() => ({
    code: null,
}));

const KEY = 'invite';
// One left on a library computer must not wait for whoever comes next week.
const KEPT_FOR_MS = DAY_MS;

// Without the record the user taps the link again, so no failure stops them.
const carryOn = (error: unknown) => logFault('Keeping an invite', error);

export function holdInvite(code: string) {
    inviteStore.setState({ code });
    const text = JSON.stringify({ code, expiresAt: Date.now() + KEPT_FOR_MS });
    storage.setItem(KEY, text).catch(carryOn);
}

export function forgetInvite() {
    inviteStore.setState({ code: null });
    storage.removeItem(KEY).catch(carryOn);
}

export async function restoreInvite() {
    try {
        const text = await storage.getItem(KEY);
        // A link that has just been opened is the newer.
        if (!text || inviteStore.getState().code) return;
        const { code, expiresAt } = JSON.parse(text);
        if (expiresAt > Date.now()) inviteStore.setState({ code });
        else forgetInvite();
    } catch (error) {
        carryOn(error);
    }
}

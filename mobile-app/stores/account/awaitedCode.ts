import { LIMITS, MINUTE_MS } from '@study-timer-friends/rules';

import { storage } from '@/device/storage';
import { logFault } from '@/log';

export type CodeDelivery = 'email' | 'terminal' | 'fixed';

/** Stored, because the user may have to close the app to read their mail. */
export interface AwaitedCode {
    email: string;
    delivery: CodeDelivery;
}

const KEY = 'awaitedCode';

// Without the record the user types their address again, so no failure stops them.
function carryOn(error: unknown) {
    logFault('Keeping the code screen', error);
    return null;
}

export async function rememberAwaitedCode(awaited: AwaitedCode, now: number) {
    const expiresAt = now + LIMITS.codeLifeMin * MINUTE_MS;
    const text = JSON.stringify({ ...awaited, expiresAt });
    await storage.setItem(KEY, text).catch(carryOn);
}

export async function forgetAwaitedCode() {
    await storage.removeItem(KEY).catch(carryOn);
}

export async function readAwaitedCode(
    now: number
): Promise<AwaitedCode | null> {
    const stored = await storage
        .getItem(KEY)
        .then((text) => text && JSON.parse(text))
        .catch(carryOn);
    if (!stored) return null;
    const { expiresAt, ...awaited } = stored;
    if (expiresAt > now) return awaited;
    await forgetAwaitedCode();
    return null;
}

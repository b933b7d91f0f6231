import type { Account } from '@/account/account';
import { whenIdle } from '@/account/whenIdle';
import { nextSignalAt } from '@/device/display';
import { onForeground } from '@/device/lifecycle';
import { type Occasion, reconcileDevice } from '@/device/reconciler';

import { deviceFactsOf } from './deviceFacts';

export async function reconcileAccount(
    account: Account,
    occasion: Occasion,
    facts = deviceFactsOf(account)
) {
    account.status.setState(await reconcileDevice(facts, occasion));
}

/** Keeps the device in step with the stores. Returns what stops it. */
export function mirrorToDevice(account: Account): () => void {
    const { ledger, profile, preferences, clock } = account;
    let stopped = false;
    let phaseEnd: ReturnType<typeof setTimeout> | undefined;

    async function mirror(occasion: Occasion) {
        const facts = deviceFactsOf(account);
        // A countdown moves on with no change to any store.
        clearTimeout(phaseEnd);
        const at = nextSignalAt(facts, Date.now());
        if (at !== undefined) phaseEnd = setTimeout(onChange, at - Date.now());
        await reconcileAccount(account, occasion, facts);
    }
    async function onChange() {
        await whenIdle();
        if (!stopped) await mirror('change');
    }
    void mirror('launch');
    const subscriptions = [
        // This also resets the timeout, which loses count while the device sleeps.
        onForeground(() => void mirror('foreground')),
        ledger.subscribe(onChange),
        profile.subscribe(onChange),
        preferences.subscribe(onChange),
        clock.store.subscribe((state, before) => {
            if (state.offsetMs !== before.offsetMs) void onChange();
        }),
    ];
    return () => {
        stopped = true;
        clearTimeout(phaseEnd);
        subscriptions.forEach((unsubscribe) => unsubscribe());
    };
}

import { type DeviceFacts, nextSignalAt } from '@/device/display';
import { onForeground } from '@/device/lifecycle';
import { type Occasion, reconcileDevice } from '@/device/reconciler';

import type { Account } from './account';
import { deviceFactsOf } from './deviceFacts';
import { whenIdle } from './whenIdle';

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

    /** A countdown moves on with no change to any store. */
    function awaitPhaseEnd(facts: DeviceFacts) {
        clearTimeout(phaseEnd);
        const at = nextSignalAt(facts, Date.now());
        if (at !== undefined) phaseEnd = setTimeout(onChange, at - Date.now());
    }
    async function mirror(occasion: Occasion) {
        const facts = deviceFactsOf(account);
        awaitPhaseEnd(facts);
        await reconcileAccount(account, occasion, facts);
    }
    async function onChange() {
        await whenIdle();
        if (!stopped) await mirror('change');
    }
    void mirror('launch');
    const subscriptions = [
        // A timeout loses count while the device sleeps.
        onForeground(() => awaitPhaseEnd(deviceFactsOf(account))),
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

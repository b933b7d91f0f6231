import { reconcileDevice } from '@/device/reconciler';

import type { Account } from './account';
import { deviceFactsOf } from './deviceFacts';
import { whenIdle } from './whenIdle';

type Occasion = Parameters<typeof reconcileDevice>[1];

export async function reconcileAccount(account: Account, occasion: Occasion) {
    account.status.setState(
        await reconcileDevice(deviceFactsOf(account), occasion)
    );
}

/** Keeps the device in step with the stores. Returns what stops it. */
export function mirrorToDevice(account: Account): () => void {
    const { ledger, profile, preferences, clock } = account;
    let stopped = false;
    async function onChange() {
        await whenIdle();
        if (!stopped) await reconcileAccount(account, 'change');
    }
    void reconcileAccount(account, 'launch');
    const subscriptions = [
        ledger.subscribe(onChange),
        profile.subscribe(onChange),
        preferences.subscribe(onChange),
        clock.store.subscribe((state, before) => {
            if (state.offsetMs !== before.offsetMs) void onChange();
        }),
    ];
    return () => {
        stopped = true;
        subscriptions.forEach((unsubscribe) => unsubscribe());
    };
}

import { reconcileDevice } from '@/device/reconciler';

import type { Account } from '../account';
import { deviceFactsOf } from './deviceFacts';

type Occasion = Parameters<typeof reconcileDevice>[1];

export async function reconcileAccount(account: Account, occasion: Occasion) {
    const { lockScreen } = await reconcileDevice(
        deviceFactsOf(account),
        occasion
    );
    account.status.setState({ lockScreen });
}

/** Keeps the device in step with the stores. Returns what stops it. */
export function mirrorToDevice(account: Account): (() => void)[] {
    const { ledger, profile, preferences, clock } = account;
    const onChange = () => void reconcileAccount(account, 'change');
    void reconcileAccount(account, 'launch');
    return [
        ledger.subscribe(onChange),
        profile.subscribe(onChange),
        preferences.subscribe(onChange),
        clock.store.subscribe((state, before) => {
            if (state.offsetMs !== before.offsetMs) onChange();
        }),
    ];
}

import type { Account } from '@/account/account';
import { keys } from '@/api/resources/keys';
import { nextChangeAt } from '@/device/display';
import { type Occasion, reconcileDevice } from '@/device/reconciler';

import { deviceFactsOf } from './deviceFacts';

export async function reconcileAccount(
    account: Account,
    occasion: Occasion,
    facts = deviceFactsOf(account)
) {
    account.status.setState(await reconcileDevice(facts, occasion));
}

/** Keeps the device in step with the stores, until it is stopped. */
export function mirrorToDevice(account: Account) {
    const { ledger, profile, preferences, clock } = account;

    let phaseEnd: ReturnType<typeof setTimeout> | undefined;

    async function mirror(occasion: Occasion) {
        const facts = deviceFactsOf(account);
        // A countdown moves on with no change to any store.
        clearTimeout(phaseEnd);
        const at = nextChangeAt(facts, Date.now());
        if (at !== undefined) phaseEnd = setTimeout(onChange, at - Date.now());
        await reconcileAccount(account, occasion, facts);
    }
    const onChange = () => void mirror('change');
    void mirror('launch');
    const subscriptions = [
        ledger.subscribe(onChange),
        profile.subscribe(onChange),
        preferences.subscribe(onChange),
        account.cache.queryClient.getQueryCache().subscribe((event) => {
            const hasNewData =
                event.type === 'updated' && event.action.type === 'success';
            if (hasNewData && event.query.queryKey[0] === keys.exams[0])
                onChange();
        }),
        clock.store.subscribe((state, before) => {
            if (state.offsetMs !== before.offsetMs) onChange();
        }),
    ];
    return {
        /** Also resets the timeout, which loses count while the device sleeps. */
        onReopened: () => void mirror('foreground'),
        stop() {
            clearTimeout(phaseEnd);
            subscriptions.forEach((unsubscribe) => unsubscribe());
        },
    };
}

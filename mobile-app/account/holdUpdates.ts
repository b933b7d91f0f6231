import { appUpdates } from '@/device/appUpdates';
import type { Unsubscribe } from '@/device/unsubscribe';

import type { Account } from './account';

/** Puts off a new version while a reload would cost her something. Returns what stops it. */
export function holdUpdates({ ledger, status }: Account): Unsubscribe {
    let release: Unsubscribe | undefined;

    function review() {
        // A page that has reloaded may not chime until it is tapped.
        const awaitsChime = ledger.getState().timer?.length;
        const onlyInMemory = status.getState().storageFailing;
        release?.();
        release = awaitsChime || onlyInMemory ? appUpdates.hold() : undefined;
    }
    review();
    const subscriptions = [ledger.subscribe(review), status.subscribe(review)];
    return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        release?.();
    };
}

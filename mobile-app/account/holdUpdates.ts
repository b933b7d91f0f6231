import type { StoreApi } from 'zustand/vanilla';

import { appUpdates } from '@/device/appUpdates';
import type { Unsubscribe } from '@/device/unsubscribe';
import type { Ledger } from '@/stores/ledger';
import type { StatusStore } from '@/stores/status';

interface Stores {
    ledger: Pick<StoreApi<Ledger<unknown>>, 'getState' | 'subscribe'>;
    status: StatusStore;
}

/** Puts off a new version while a reload would cost the user's something. Returns what stops it. */
export function holdUpdates({ ledger, status }: Stores): Unsubscribe {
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

import type { AxiosAdapter } from 'axios';

import { openCache } from '@/api/cache';
import { createClient } from '@/api/client';
import { createWriteQueue } from '@/api/queue/writeQueue';
import type { Me } from '@/api/types';
import { openAccountStorage } from '@/stores/accountStorage';
import type { Clock } from '@/stores/clock';
import type { Credentials } from '@/stores/credentials';
import { openLedger } from '@/stores/ledger';
import { type KeyValueStorage, openPersisted } from '@/stores/persisted';
import { openPreferences } from '@/stores/preferences';
import { createStatusStore } from '@/stores/status';
import { createStudiesDraft } from '@/stores/studiesDraft';
import { createTimerControls } from '@/timer/commands';

export interface AccountOptions extends Credentials {
    deviceId: string;
    deviceStorage: KeyValueStorage;
    clock: Clock;
    newId: () => string;
    transport?: AxiosAdapter;
    onUnauthorised: () => void;
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

/**
 * Everything that belongs to one signed-in person. Nothing here is global, so
 * nothing of hers can reach whoever signs in next.
 */
export async function openAccount(options: AccountOptions) {
    const { userId, token, deviceId, clock, newId } = options;
    const storage = openAccountStorage(options.deviceStorage, userId);
    const status = createStatusStore(clock.now());
    const [ledger, preferences, profile, cache] = await Promise.all([
        openLedger(storage, (kept) =>
            status.setState({ storageFailing: !kept })
        ),
        openPreferences(storage),
        // Apart from the cache, so that she can always start a timer.
        openPersisted<{ me: Me | null }>({
            storage,
            key: 'profile',
            initial: { me: null },
        }),
        openCache(storage),
    ]);
    const writes = createWriteQueue(ledger, newId);

    return {
        userId,
        token,
        deviceId,
        clock,
        newId,
        storage,
        status,
        ledger,
        preferences,
        profile,
        cache,
        writes,
        timer: createTimerControls(ledger, writes, clock, newId),
        studiesDraft: createStudiesDraft(),
        client: createClient({
            ...options,
            onReachable: (reachable) => status.setState({ reachable }),
        }),
    };
}

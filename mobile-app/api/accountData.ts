import type { AxiosAdapter } from 'axios';

import { openAccountStorage } from '@/stores/account/accountStorage';
import type { Credentials } from '@/stores/account/credentials';
import type { Clock } from '@/stores/clock';
import { withKind } from '@/stores/exams/examKinds';
import { openLedger } from '@/stores/ledger';
import type { KeyValueStorage } from '@/stores/persisted';
import { openPreferences } from '@/stores/preferences';
import { openNoteDrafts } from '@/stores/sessions/noteDrafts';
import { createStatusStore } from '@/stores/status';
import { openOtherDevice } from '@/stores/timer/otherDevice';

import { openCache } from './cache';
import { createClient } from './client';
import { createWriteQueue } from './queue/writeQueue';
import type { Write } from './queue/writes';
import { openProfile } from './resources/account/profileStore';
import { keys } from './resources/keys';
import { UPDATED_AT } from './resources/loadState';

export interface AccountOptions extends Credentials {
    deviceId: string;
    deviceStorage: KeyValueStorage;
    clock: Clock;
    newId: () => string;
    transport?: AxiosAdapter;
    onUnauthorised: (code: string) => void;
}

export type AccountData = Awaited<ReturnType<typeof openAccountData>>;

/** One person's stores, cache, queue and client. */
export async function openAccountData(options: AccountOptions) {
    const { userId, token, deviceId, clock, newId } = options;
    const storage = openAccountStorage(options.deviceStorage, userId);
    const status = createStatusStore(clock.now());
    const [ledger, otherDevice, preferences, noteDrafts, profile, cache] =
        await Promise.all([
            openLedger<Write>(storage, (kept) =>
                status.setState({ storageFailing: !kept })
            ),
            openOtherDevice(storage),
            openPreferences(storage),
            openNoteDrafts(storage),
            openProfile(storage),
            openCache(storage),
        ]);
    const { examsToCache } = profile.getState();
    if (examsToCache) {
        cache.queryClient.setQueryData(keys.exams, examsToCache.map(withKind), {
            updatedAt: UPDATED_AT.unconfirmed,
        });
        await cache.save();
        profile.setState({ examsToCache: null });
    }
    const writes = createWriteQueue(ledger, newId);
    const { forAccount } = preferences.getState();
    if (forAccount) {
        writes.add({
            kind: 'settings.edit',
            changes: forAccount,
            onlyIfUnset: true,
        });
        preferences.setState({ forAccount: null });
    }

    return {
        userId,
        token,
        deviceId,
        clock,
        newId,
        storage,
        status,
        ledger,
        otherDevice,
        preferences,
        noteDrafts,
        profile,
        cache,
        writes,
        client: createClient({
            ...options,
            onOutcome: (outage) => status.setState({ outage }),
            onShutOut: (shutOut) => status.setState({ shutOut }),
        }),
    };
}

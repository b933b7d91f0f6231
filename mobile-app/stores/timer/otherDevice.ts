import type { Timer } from '@/stores/ledger';
import { type KeyValueStorage, openPersisted } from '@/stores/persisted';

/** What this device knows of the user's others. */
export interface OtherDevice {
    /** Their timer, as it was last seen. */
    timer: Timer | null;
    seenAt: number;
    /** The sessions of this device whose cut the user has been told of. */
    toldOf: string[];
}

export function openOtherDevice(storage: KeyValueStorage) {
    return openPersisted<OtherDevice>({
        storage,
        key: 'otherDevice',
        initial: { timer: null, seenAt: 0, toldOf: [] },
        migrations: [],
    });
}

import type { Me } from '@/api/types';
import { type KeyValueStorage, openPersisted } from '@/stores/persisted';

/** Stored apart from the cache, so that she can always start a timer. */
export function openProfile(storage: KeyValueStorage) {
    return openPersisted<{ me: Me | null }>({
        storage,
        key: 'profile',
        initial: { me: null },
        migrations: [],
    });
}

export const zoneOf = ({ me }: { me: Me | null }) => me?.timezone ?? 'UTC';

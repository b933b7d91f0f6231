import { type KeyValueStorage, openPersisted } from '@/stores/persisted';

/** Notes as the user typed them, by session, until they join the queue. */
export function openNoteDrafts(storage: KeyValueStorage) {
    return openPersisted<{
        bySession: Record<string, string>;
        /** The note that each draft began from. */
        bases: Record<string, string>;
    }>({
        storage,
        key: 'noteDrafts',
        initial: { bySession: {}, bases: {} },
        migrations: [],
    });
}

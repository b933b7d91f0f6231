import { faultLog, type LogEntry, restoreLog } from '@/log';

import { type KeyValueStorage, openPersisted } from './persisted';

/** Carries the log from one launch to the next: a bad fault ends a launch. */
export async function keepLogStored(storage: KeyValueStorage) {
    const stored = await openPersisted({
        storage,
        key: 'log',
        initial: { entries: [] as LogEntry[] },
        migrations: [],
    });
    const stop = faultLog.subscribe((state) => stored.setState(state));
    restoreLog(stored.getState().entries);
    return stop;
}

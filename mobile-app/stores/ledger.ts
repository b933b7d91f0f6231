import type { Stopwatch } from '@study-timer-friends/rules';

import type { SubjectChoice, Write } from '@/api/queue/writes';

import { type KeyValueStorage, openPersisted } from './persisted';

export interface Timer extends Stopwatch, SubjectChoice {
    id: string;
    taskId: string | null;
    taskTitle: string | null;
}

export interface QueuedWrite {
    key: string;
    write: Write;
    /** The server's reason, once it has refused the write. */
    refusal: string | null;
}

/**
 * What exists only on this device. The timer and the queue share one key, so
 * that Finish moves a session from one to the other in a single write.
 */
export interface Ledger {
    timer: Timer | null;
    queue: QueuedWrite[];
    /** A timer that another device ended, until she has been told. */
    takenOver: { id: string; startedAt: number; subjectName: string } | null;
}

export type LedgerStore = Awaited<ReturnType<typeof openLedger>>;

export function openLedger(
    storage: KeyValueStorage,
    onSave: (kept: boolean) => void
) {
    const initial: Ledger = { timer: null, queue: [], takenOver: null };
    return openPersisted({ storage, key: 'ledger', initial, onSave });
}

import type { Length, Stopwatch } from '@study-timer-friends/rules';

import { LEDGER_MIGRATIONS } from './ledgerMigrations';
import {
    type KeyValueStorage,
    openPersisted,
    type PersistedStore,
} from './persisted';

export interface SubjectChoice {
    subjectId: string;
    subjectName: string;
}

export interface Timer extends Stopwatch, SubjectChoice {
    id: string;
    taskId: string | null;
    taskTitle: string | null;
    /** Null for an open timer, which counts up. */
    length: Length | null;
    /** Its focus at the last pause that the server heard of within its week. */
    seenFocusMs?: number;
}

export interface TakenOver {
    id: string;
    startedAt: number;
    subjectName: string;
    learnedAt: number;
    /** `kept`: saved already, when the user answered "When did you stop?". */
    outcome: 'saved' | 'empty' | 'kept';
}

export interface QueueEntry<Write> {
    key: string;
    write: Write;
    /** Why it was set aside, once it has been. */
    refusal: { code: string; message: string } | null;
}

/**
 * What exists only on this device. The timer and the queue share one key, so
 * that Finish moves a session from one to the other in a single write.
 */
export interface Ledger<Write> {
    timer: Timer | null;
    queue: QueueEntry<Write>[];
    /** A timer that another device ended, until the user has been told. */
    takenOver: TakenOver | null;
    /** A timer that a long pause ended, until the user has seen what it earned. */
    lapsed: Timer | null;
}

export function openLedger<Write>(
    storage: KeyValueStorage,
    onSave: (kept: boolean) => void
): Promise<PersistedStore<Ledger<Write>>> {
    return openPersisted<Ledger<Write>>({
        storage,
        key: 'ledger',
        initial: { timer: null, queue: [], takenOver: null, lapsed: null },
        migrations: LEDGER_MIGRATIONS,
        onSave,
    });
}

import type { SittingTimer } from '@study-timer-friends/rules';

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

export interface Timer extends SittingTimer, SubjectChoice {
    taskId: string | null;
    taskTitle: string | null;
    /** Its focus at the last pause that the server heard of in time for its week. */
    seenFocusMs?: number;
    /** The Lock Screen paused it after hours untouched, where nothing could be asked. */
    mayHaveRunOn?: boolean;
}

/** A timer that has stopped, as it stood then. */
export interface Ended {
    timer: Timer;
    /** Where its study stopped, and when the user made it so. */
    at: number;
    tappedAt: number;
    by: 'finish' | 'pause' | 'answer' | 'elsewhere';
    wasCorrected?: boolean;
}

/** News that another device has ended study that this one timed. */
export interface TakenOver {
    id: string;
    startedAt: number;
    subjectName: string;
    learnedAt: number;
    /** `kept`: saved already, when the user answered "When did you stop?". */
    outcome: 'saved' | 'empty' | 'kept';
    /** The minutes that it took, which "I kept studying here" gives back. */
    cutMin?: number;
    /** Given if it was still this device's timer. */
    timer?: Timer;
    /** It tapped Finish, and not Take over. */
    finished?: boolean;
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
    /** The sitting whose summary the user has yet to leave. */
    ended: Ended | null;
    /** The latest timers to have left it, which the server must not give back. */
    pastIds: string[];
    /** When a wrong clock's stamps were last put right, by any tab. */
    correctedAt: number;
}

export function openLedger<Write>(
    storage: KeyValueStorage,
    onSave: (kept: boolean) => void
): Promise<PersistedStore<Ledger<Write>>> {
    return openPersisted<Ledger<Write>>({
        storage,
        key: 'ledger',
        initial: {
            timer: null,
            queue: [],
            takenOver: null,
            ended: null,
            pastIds: [],
            correctedAt: 0,
        },
        migrations: LEDGER_MIGRATIONS,
        onSave,
    });
}

// Each step names the shape that it reads, since today's types have moved on.
import type { Migration } from './persisted';

interface Version1 {
    timer: object | null;
    queue: { refusal: string | null }[];
    takenOver: { startedAt: number } | null;
}

/** A timer opens as Open, a refusal gains a code, and a Take over its age. */
function toVersion2(ledger: Version1) {
    return {
        ...ledger,
        timer: ledger.timer && { ...ledger.timer, length: null },
        takenOver: ledger.takenOver && {
            ...ledger.takenOver,
            learnedAt: ledger.takenOver.startedAt,
            outcome: 'saved',
        },
        queue: ledger.queue.map(({ refusal: message, ...entry }) => ({
            ...entry,
            refusal: message === null ? null : { code: 'unknown', message },
        })),
    };
}

export const LEDGER_MIGRATIONS: Migration[] = [toVersion2];

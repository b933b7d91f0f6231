// Each step names the shape that it reads, since today's types have moved on.
import type { Migration } from './persisted';

interface Version1 {
    queue: { refusal: string | null }[];
    takenOver: { startedAt: number } | null;
}

/** A refusal gains its code, and a Take over its age and outcome. */
function toVersion2(ledger: Version1) {
    return {
        ...ledger,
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

// Each step names the shape that it reads, since today's types have moved on.
import type { Migration } from './persisted';

interface Version1 {
    queue: { refusal: string | null }[];
}

/** A refusal gains its code, which version 1 did not keep. */
function toVersion2(ledger: Version1) {
    return {
        ...ledger,
        queue: ledger.queue.map(({ refusal: message, ...entry }) => ({
            ...entry,
            refusal: message === null ? null : { code: 'unknown', message },
        })),
    };
}

export const LEDGER_MIGRATIONS: Migration[] = [toVersion2];

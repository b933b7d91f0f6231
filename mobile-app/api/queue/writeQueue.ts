import type { LedgerStore, QueuedWrite } from '@/stores/ledger';

import {
    createsRecord,
    deletesRecord,
    recordsHeldBy,
    recordsOf,
    type Write,
} from './writes';

/** The first write that may go now. `failed` holds the keys to pass over. */
export function nextToSend(
    queue: QueuedWrite[],
    failed: Set<string>
): QueuedWrite | undefined {
    const held = new Set<string>();
    return queue.find(({ key, write, refusal }) => {
        // Later writes need a refused record to exist, but not a refused edit.
        if (refusal !== null && !createsRecord(write)) return false;

        const waits =
            refusal !== null ||
            failed.has(key) ||
            recordsOf(write).some((record) => held.has(record));
        if (waits) recordsHeldBy(write).forEach((record) => held.add(record));
        return !waits;
    });
}

function withoutRecordOf(queue: QueuedWrite[], write: Write): QueuedWrite[] {
    const [record] = recordsOf(write);
    return queue.filter((other) =>
        recordsOf(other.write).some((touched) => touched !== record)
    );
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;

export function createWriteQueue(ledger: LedgerStore, newId: () => string) {
    const wrap = (write: Write): QueuedWrite => ({
        key: newId(),
        write,
        refusal: null,
    });
    const change = (next: (queue: QueuedWrite[]) => QueuedWrite[]) =>
        ledger.setState(({ queue }) => ({ queue: next(queue) }));
    const setRefusal = (key: string, refusal: string | null) =>
        change((queue) =>
            queue.map((one) => (one.key === key ? { ...one, refusal } : one))
        );
    const remove = (key: string) =>
        change((queue) => queue.filter((one) => one.key !== key));

    return {
        wrap,
        remove,
        add(write: Write) {
            change((queue) => [
                // A deletion is still sent: an earlier try may have arrived.
                ...(deletesRecord(write)
                    ? withoutRecordOf(queue, write)
                    : queue),
                wrap(write),
            ]);
        },
        refuse: (key: string, reason: string) => setRefusal(key, reason),
        retry: (key: string) => setRefusal(key, null),
        /** Gives up a refused write, and the writes that needed it. */
        abandon({ key, write }: QueuedWrite) {
            if (!createsRecord(write)) return remove(key);
            change((queue) => withoutRecordOf(queue, write));
        },
    };
}

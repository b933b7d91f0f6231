import type { StoreApi } from 'zustand/vanilla';

import {
    handlerOf,
    type LedgerState,
    type QueuedWrite,
    recordsOf,
    type Write,
} from './writes';

/** The first write that may go now. `failed` holds the keys to pass over. */
export function nextToSend(
    queue: QueuedWrite[],
    failed: Set<string>
): QueuedWrite | undefined {
    const missing = new Set<string>();
    const delayed = new Set<string>();
    return queue.find(({ key, write, refusal }) => {
        const { effect, alsoDelays, alsoWaitsFor } = handlerOf(write);
        // Later writes need a refused record to exist, but not a refused edit.
        if (refusal && effect !== 'creates') return false;

        const records = recordsOf(write);
        if (refusal || records.some((record) => missing.has(record))) {
            records.forEach((record) => missing.add(record));
            return false;
        }
        const awaited = [...records, ...(alsoWaitsFor?.(write) ?? [])];
        if (failed.has(key) || awaited.some((record) => delayed.has(record))) {
            const held = [...records, ...(alsoDelays?.(write) ?? [])];
            held.forEach((record) => delayed.add(record));
            return false;
        }
        return true;
    });
}

function withoutRecordOf(queue: QueuedWrite[], write: Write): QueuedWrite[] {
    const [record] = recordsOf(write);
    return queue.filter((other) =>
        recordsOf(other.write).some((touched) => touched !== record)
    );
}

export function createWriteQueue(
    ledger: StoreApi<LedgerState>,
    newId: () => string
) {
    const wrap = (write: Write): QueuedWrite => ({
        key: newId(),
        write,
        refusal: null,
    });
    const change = (next: (queue: QueuedWrite[]) => QueuedWrite[]) =>
        ledger.setState(({ queue }) => ({ queue: next(queue) }));
    const setRefusal = (key: string, refusal: QueuedWrite['refusal']) =>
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
                ...(handlerOf(write).effect === 'deletes'
                    ? withoutRecordOf(queue, write)
                    : queue),
                wrap(write),
            ]);
        },
        refuse: (key: string, code: string, message: string) =>
            setRefusal(key, { code, message }),
        retry: (key: string) => setRefusal(key, null),
        /** Gives up a refused write, and the writes that needed it. */
        abandon({ key, write }: QueuedWrite) {
            if (handlerOf(write).effect !== 'creates') return remove(key);
            change((queue) => withoutRecordOf(queue, write));
        },
    };
}

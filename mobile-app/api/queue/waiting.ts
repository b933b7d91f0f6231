import type { QueueEntry } from '@/stores/ledger';

/** Leaves out what has been refused. */
export function waitingWrites<W>(queue: QueueEntry<W>[]): W[] {
    return queue.filter(({ refusal }) => !refusal).map(({ write }) => write);
}

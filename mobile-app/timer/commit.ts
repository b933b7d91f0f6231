import type { AccountData } from '@/api/accountData';
import type { LedgerState, Write } from '@/api/queue/writes';
import { isTimerWrite } from '@/api/resources/timer/writes';

/**
 * Changes the timer and the queue in one write to the device. Unsent reports
 * about `supersededId` are dropped, since `added` says all that they did.
 */
export function commit(
    { ledger, writes }: AccountData,
    state: Partial<LedgerState>,
    added: Write[],
    supersededId?: string
) {
    const kept = ledger
        .getState()
        .queue.filter(
            ({ write }) => !(isTimerWrite(write) && write.id === supersededId)
        );
    ledger.setState({ ...state, queue: [...kept, ...added.map(writes.wrap)] });
}

import type { AccountData } from '@/api/accountData';
import type { LedgerState, Write } from '@/api/queue/writes';
import { isTimerWrite } from '@/api/resources/timer/writes';

/**
 * Changes the timer and the queue in one write to the device. Unsent announcements
 * about `supersededId` are dropped, since `added` says all that they did.
 * A Take over stays, since nothing else ends the other device's timer.
 */
export function commit(
    { ledger, writes }: AccountData,
    state: Partial<LedgerState>,
    added: Write[],
    supersededId?: string
) {
    const isSuperseded = (write: Write) =>
        isTimerWrite(write) &&
        write.id === supersededId &&
        write.kind !== 'timer.takeOver';
    const kept = ledger
        .getState()
        .queue.filter(({ write }) => !isSuperseded(write));
    ledger.setState({ ...state, queue: [...kept, ...added.map(writes.wrap)] });
}

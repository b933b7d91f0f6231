import type { AccountData } from '@/api/accountData';
import type { LedgerState, Write } from '@/api/queue/writes';
import { isTimerWrite } from '@/api/resources/timer/writes';

const PAST_IDS_KEPT = 50;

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
    const { timer, queue, pastIds } = ledger.getState();
    const kept = queue.filter(({ write }) => !isSuperseded(write));
    const leaves = timer && 'timer' in state && state.timer?.id !== timer.id;
    ledger.setState({
        ...state,
        ...(leaves && {
            pastIds: [...pastIds, timer.id].slice(-PAST_IDS_KEPT),
        }),
        queue: [...kept, ...added.map(writes.wrap)],
    });
}

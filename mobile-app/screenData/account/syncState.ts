import { SECOND_MS } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { isWorthRetrying } from '@/api/queue/refusals';
import { useQueuedLater } from '@/api/queue/useQueued';
import { handlerOf, isUserChange } from '@/api/queue/writes';
import { countWaitingSessions } from '@/api/resources/sessions/writes';
import type { SyncQueueScreen } from '@/components/account/SyncQueueScreen';
import { useLasting } from '@/hooks/useLasting';
import type { ScreenData } from '@/screenData/ScreenData';
import type { SyncState } from '@/viewModels';

export function useSyncState(): SyncState {
    const { status } = useAccount();
    const queue = useQueuedLater(isUserChange);
    return {
        outage: useStore(status, ({ outage }) => outage),
        storageFailing: useStore(status, (state) => state.storageFailing),
        waitingSessions: countWaitingSessions(queue),
        refused: queue.filter(({ refusal }) => refusal).length,
    };
}

/** Not for a change that is sent at once, or its row would flash in and out. */
export function useHasUnsynced(): boolean {
    const waits = useQueuedLater(isUserChange).length > 0;
    return useLasting(waits, SECOND_MS);
}

export function useSyncQueueData(): ScreenData<typeof SyncQueueScreen> {
    const account = useAccount();
    const { writes } = account;
    const changes = useQueuedLater(isUserChange).map((queued) => ({
        key: queued.key,
        title: handlerOf(queued.write).describe(queued.write, account),
        reason: queued.refusal?.message ?? '',
        retry: isWorthRetrying(queued) ? () => writes.retry(queued.key) : null,
        abandon: () => writes.abandon(queued),
    }));
    return {
        waiting: changes.filter(({ reason }) => !reason),
        refused: changes.filter(({ reason }) => reason),
    };
}

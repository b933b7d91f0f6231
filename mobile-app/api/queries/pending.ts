import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { QueuedWrite } from '@/stores/ledger';
import type { Write } from '@/stores/writes';

import { useAccount } from '../AccountContext';

/** The queued writes of one sort. Other sorts cause no render. */
export function useQueued<W extends Write>(
    isWanted: (write: Write) => write is W
) {
    return useStore(
        useAccount().ledger,
        useShallow(({ queue }) =>
            queue.filter((one): one is QueuedWrite & { write: W } =>
                isWanted(one.write)
            )
        )
    );
}

/** Leaves out what the server has refused. */
export function waitingWrites<W>(
    queue: { write: W; refusal: string | null }[]
): W[] {
    return queue.filter(({ refusal }) => !refusal).map(({ write }) => write);
}

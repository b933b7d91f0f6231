import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccountData } from '@/api/AccountDataContext';

import type { LedgerState, QueuedWrite, Write } from './writes';

type Test<W extends Write> = (write: Write) => write is W;

const only = <W extends Write>({ queue }: LedgerState, isWanted: Test<W>) =>
    queue.filter((one): one is QueuedWrite & { write: W } =>
        isWanted(one.write)
    );

/** The queued writes of one sort. Other sorts cause no render. */
export function useQueued<W extends Write>(isWanted: Test<W>) {
    return useStore(
        useAccountData().ledger,
        useShallow((ledger) => only(ledger, isWanted))
    );
}

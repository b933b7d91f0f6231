import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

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

/**
 * The same, but a change renders after the tap's own frame. For totals, which
 * Finish changes on every screen under its summary: worth 80 ms at 4× slowdown.
 */
export function useQueuedLater<W extends Write>(isWanted: Test<W>) {
    const { ledger } = useAccountData();
    const [queue, setQueue] = useState(() => only(ledger.getState(), isWanted));
    useEffect(() => {
        function follow() {
            const next = only(ledger.getState(), isWanted);
            if (!shallow(next, queue)) startTransition(() => setQueue(next));
        }
        follow();
        return ledger.subscribe(follow);
    }, [ledger, isWanted, queue]);
    return queue;
}

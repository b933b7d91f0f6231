import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

import { useAccount } from '@/account/AccountContext';
import type { Ledger, QueuedWrite } from '@/stores/ledger';

import type { Write } from './writes';

type Test<W extends Write> = (write: Write) => write is W;

const only = <W extends Write>({ queue }: Ledger, isWanted: Test<W>) =>
    queue.filter((one): one is QueuedWrite & { write: W } =>
        isWanted(one.write)
    );

/** The queued writes of one sort. Other sorts cause no render. */
export function useQueued<W extends Write>(isWanted: Test<W>) {
    return useStore(
        useAccount().ledger,
        useShallow((ledger) => only(ledger, isWanted))
    );
}

/**
 * The same, but a change renders after the tap's own frame. For totals, which
 * Finish changes on every screen that lies under its summary.
 */
export function useQueuedUnhurried<W extends Write>(isWanted: Test<W>) {
    const { ledger } = useAccount();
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

/** Leaves out what the server has refused. */
export function waitingWrites<W>(
    queue: { write: W; refusal: string | null }[]
): W[] {
    return queue.filter(({ refusal }) => !refusal).map(({ write }) => write);
}

import { createStore } from 'zustand/vanilla';

import type { ShieldStatus } from '@/device/appShield/contract';
import type { LockScreenStatus } from '@/device/display';
import type { Outage } from '@/viewModels';

import type { SubjectChoice } from './ledger';

export type StoppingTap =
    | { kind: 'finish' | 'pause' | 'break' | 'takeOver' }
    | { kind: 'switch'; subject: SubjectChoice };

/** What is true only while the app runs. */
export interface Status {
    /** Null when the API answered the latest call. */
    outage: Outage | null;
    socketConnected: boolean;
    /** Why the server no longer takes this account's address, until a socket is let in. */
    shutOut: string | null;
    storageFailing: boolean;
    /** The last launch or return to the foreground. */
    reopenedAt: number;
    /** The sitting that the user has put aside to use the rest of the app. */
    minimisedSittingId: string | null;
    /** A tap that waits for the answer to "When did you stop?". */
    heldTap: StoppingTap | null;
    /** The timer whose Finish this tab is to show. Another tab's summary is its own. */
    summaryOf: string | null;
    lockScreen: LockScreenStatus;
    shields: ShieldStatus;
}

export type StatusStore = ReturnType<typeof createStatusStore>;

export function createStatusStore(now: number) {
    return createStore<Status>(() => ({
        outage: null,
        socketConnected: false,
        shutOut: null,
        storageFailing: false,
        reopenedAt: now,

        minimisedSittingId: null,
        heldTap: null,
        summaryOf: null,
        lockScreen: 'idle',
        shields: 'down',
    }));
}

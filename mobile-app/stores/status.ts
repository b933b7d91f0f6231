import { createStore } from 'zustand/vanilla';

import type { ShieldStatus } from '@/device/appShield/contract';
import type { LockScreenStatus } from '@/device/display';
import type { Outage } from '@/viewModels';

import type { Timer } from './ledger';

/** What is true only while the app runs. */
export interface Status {
    /** Null when the API answered the latest call. */
    outage: Outage | null;
    socketConnected: boolean;
    storageFailing: boolean;
    /** The last launch or return to the foreground. */
    reopenedAt: number;
    /** The user's timer on another device. */
    elsewhere: {
        subjectName: string;
        startedAt: number;
        liveUntil: number;
    } | null;
    /** The timer that the user has put aside to use the rest of the app. */
    minimisedTimerId: string | null;
    /** The session whose summary the user has yet to leave. */
    justFinished: { timer: Timer; endedAt: number } | null;
    lockScreen: LockScreenStatus;
    shields: ShieldStatus;
}

export type StatusStore = ReturnType<typeof createStatusStore>;

export function createStatusStore(now: number) {
    return createStore<Status>(() => ({
        outage: null,
        socketConnected: false,
        storageFailing: false,
        reopenedAt: now,
        elsewhere: null,
        minimisedTimerId: null,
        justFinished: null,
        lockScreen: 'idle',
        shields: 'down',
    }));
}

import type { openCache } from '@/api/cache';
import type { Client } from '@/api/generated/client';
import type { Topic } from '@/api/refetcher';
import type { openProfile } from '@/api/resources/account/profileStore';
import type { Clock } from '@/stores/clock';
import type { Ledger } from '@/stores/ledger';

type AnyLedger = Ledger<{ kind: string }>;

/** What a handler may use of its account. */
export interface WriteContext {
    deviceId: string;
    client: Client;
    clock: Clock;
    cache: Awaited<ReturnType<typeof openCache>>;
    profile: Awaited<ReturnType<typeof openProfile>>;
    ledger: {
        getState(): AnyLedger;
        setState(changes: Partial<Omit<AnyLedger, 'queue'>>): void;
    };
}

/** All that the queue needs to know about one kind of write. */
export interface WriteHandler<W> {
    /** Writes that share a record are sent in order. */
    recordsOf(write: W): string[];
    /** Other records whose later writes wait while this one is being tried. */
    alsoDelays?(write: W): string[];
    /** The same from the other side: it waits behind whatever delays these. */
    alsoWaitsFor?(write: W): string[];
    /**
     * What it does to its first record. An announcement only tells others what the
     * device has already done, so a refused one is dropped.
     */
    effect: 'creates' | 'changes' | 'deletes' | 'announces';
    /**
     * Sends it, and stores the result on the device. Only then does it leave
     * the queue, or a kill in between would hide it until the next connection.
     */
    deliver(account: WriteContext, write: W): Promise<unknown>;
    /** It holds times from the device's clock, which is checked before it is sent. */
    isStamped?: boolean;
    /** What to fetch again once it has arrived. */
    makesStale: readonly Topic[];
    /** Refusals whose cause can pass, so that Try again is worth offering. */
    retryableCodes?: readonly string[];
    /** The refusal that says its record is gone, which leaves nothing to do. */
    goneCode?: string;
    /** Its line under Sync, which names what it is about. */
    describe(write: W, account: WriteContext): string;
}

/** One handler for each kind in `W`, so that a kind without one fails tsc. */
export type Handlers<W extends { kind: string }> = {
    [Kind in W['kind']]: WriteHandler<W & { kind: Kind }>;
};

/** The test for whether a write belongs to the family with these handlers. */
export function familyTest<W extends { kind: string }>(handlers: Handlers<W>) {
    return (write: { kind: string }): write is W => write.kind in handlers;
}

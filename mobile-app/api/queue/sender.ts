import type { Account } from '@/account/account';
import { Refusal } from '@/api/errors';
import type { QueuedWrite } from '@/stores/ledger';
import { checkTimer } from '@/timer/compareWithServer';

import { deliver } from './deliver';
import { nextToSend } from './writeQueue';
import { isTimerWrite, type Write } from './writes';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Spread out, so that a whole library does not retry in step. */
function backoffMs(failedRounds: number): number {
    const ceiling = FIRST_RETRY_MS * 2 ** failedRounds;
    return Math.min(ceiling, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
}

interface SenderOptions {
    onDelivered(writes: Write[]): void;
    /** Awaited before a round, so that a tap's own work comes first. */
    whenIdle(): Promise<void>;
}

export type Sender = ReturnType<typeof startSender>;

/** Empties the queue, one call at a time, for as long as the account is open. */
export function startSender(
    account: Account,
    { onDelivered, whenIdle }: SenderOptions
) {
    const { ledger, writes, timer } = account;
    let stopped = false;
    let running: Promise<void> | null = null;
    let wokenMeanwhile = false;
    let timerCheckWanted = false;
    let failedRounds = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;

    function noteRefusal({ key, write }: QueuedWrite, refusal: Refusal) {
        if (!isTimerWrite(write)) return writes.refuse(key, refusal.message);
        // Timer events only report presence. The timer itself carries on.
        timer.dropEventsOf(write.id);
        if (refusal.status === 409) timerCheckWanted = true;
    }

    /** Tries each write once. Resolves true when nothing needs another try. */
    async function round(): Promise<boolean> {
        const failed = new Set<string>();
        const delivered: Write[] = [];
        while (!stopped) {
            const next = nextToSend(ledger.getState().queue, failed);
            if (!next) break;
            try {
                await deliver(account, next.write);
                delivered.push(next.write);
                writes.remove(next.key);
            } catch (error) {
                // After a 401 the write waits for her to sign in again.
                if (error instanceof Refusal && error.status !== 401) {
                    noteRefusal(next, error);
                } else {
                    failed.add(next.key);
                }
            }
        }
        if (stopped) return true;
        if (delivered.length > 0) onDelivered(delivered);
        if (timerCheckWanted) {
            timerCheckWanted = false;
            const settled = await checkTimer(account).catch(
                (error) => error instanceof Refusal
            );
            timerCheckWanted ||= !settled;
        }
        return failed.size === 0 && !timerCheckWanted;
    }

    async function run() {
        let done: boolean;
        do {
            wokenMeanwhile = false;
            done = await round();
        } while (wokenMeanwhile && !stopped);
        running = null;
        if (done) failedRounds = 0;
        else if (!stopped) retry = setTimeout(wake, backoffMs(failedRounds++));
    }

    function wake(): Promise<void> {
        clearTimeout(retry);
        wokenMeanwhile = true;
        running ??= whenIdle().then(run);
        return running;
    }

    const unsubscribe = ledger.subscribe(({ queue }, before) => {
        // Another browser tab sends its own writes: two copies could cross.
        if (ledger.isAsRead()) return;
        const known = new Set(before.queue);
        if (queue.some((one) => !known.has(one) && !one.refusal)) void wake();
    });

    return {
        /** Sends what waits, then compares timers with the server. */
        sync(): Promise<void> {
            timerCheckWanted = true;
            return wake();
        },
        /** Resolves when the calls under way have ended. */
        settled: () => running ?? Promise.resolve(),
        stop() {
            stopped = true;
            clearTimeout(retry);
            unsubscribe();
        },
    };
}

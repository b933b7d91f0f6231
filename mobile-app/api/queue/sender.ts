import type { AccountData } from '@/api/accountData';
import { isAppFault, logAppFault, Refusal } from '@/api/errors';
import { logFault } from '@/log';

import { APP_FAULT } from './refusals';
import { nextToSend } from './writeQueue';
import {
    handlerOf,
    isUserChange,
    type QueuedWrite,
    type Write,
} from './writes';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Spread out, so that a whole library does not retry in step. */
function backoffMs(failedRounds: number): number {
    const ceiling = FIRST_RETRY_MS * 2 ** failedRounds;
    return Math.min(ceiling, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
}

/** A write waits out a lost sign-in, a suspension, or an address that is shut out. */
const isFinal = (error: unknown): error is Refusal =>
    error instanceof Refusal &&
    error.status !== 401 &&
    !['account_suspended', 'address_not_allowed'].includes(error.code);

interface SenderOptions {
    /** Takes an announcement that could not be made out of the queue. */
    dropAnnouncement(queued: QueuedWrite): void;
    /** Compares timers with the server. Resolves false to be asked again. */
    compareTimers(): Promise<boolean>;
}

export type Sender = ReturnType<typeof startSender>;

/** Empties the queue, one call at a time, for as long as the account is open. */
export function startSender(account: AccountData, options: SenderOptions) {
    const { ledger, writes, cache, clock, client } = account;
    let onDelivered = (_writes: Write[]) => {};
    let stopped = false;
    let running: Promise<void> | null = null;
    let wokenMeanwhile = false;
    let timerCheckWanted = false;
    let failedRounds = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;

    function setAside(
        queued: QueuedWrite,
        { code, message }: typeof APP_FAULT
    ) {
        const { key, write } = queued;
        const { goneCode, makesStale } = handlerOf(write);
        if (!isUserChange(write)) return options.dropAnnouncement(queued);
        if (code !== goneCode) return writes.refuse(key, code, message);
        writes.remove(key);
        cache.refetchAfterWrites(...makesStale);
    }

    async function send(queued: QueuedWrite) {
        const { key, write } = queued;
        const handler = handlerOf(write);
        try {
            await handler.deliver(account, write);
            writes.remove(key);
            cache.refetchAfterWrites(...handler.makesStale);
            return 'delivered';
        } catch (error) {
            if (isFinal(error)) {
                setAside(queued, error);
                const clash = error.status === 409;
                timerCheckWanted ||= clash && handler.effect === 'announces';
            } else if (isAppFault(error)) {
                // Unlike bad wifi, this would only fail the same way again.
                logFault(`Sending ${write.kind}`, error);
                setAside(queued, APP_FAULT);
            } else {
                return 'failed';
            }
            return 'set aside';
        }
    }

    async function checkClock() {
        await client.getHealth().catch(logAppFault('Checking the clock'));
        return !clock.isInDoubt();
    }

    /** Tries each write once. Resolves true when nothing needs another try. */
    async function round(): Promise<boolean> {
        const failed = new Set<string>();
        const delivered: Write[] = [];
        await cache.whileWriting(async () => {
            while (!stopped) {
                const next = nextToSend(ledger.getState().queue, failed);
                if (!next) break;
                if (clock.isInDoubt() && handlerOf(next.write).isStamped) {
                    // The reply may correct the write, which is why it is looked up again.
                    if (!(await checkClock())) failed.add(next.key);
                    continue;
                }
                const outcome = await send(next);
                if (outcome === 'delivered') delivered.push(next.write);
                if (outcome === 'failed') failed.add(next.key);
            }
        });
        if (stopped) return true;
        if (delivered.length > 0) onDelivered(delivered);
        if (timerCheckWanted) {
            timerCheckWanted = false;
            const settled = await options.compareTimers().catch((error) => {
                logAppFault('Comparing timers')(error);
                return error instanceof Refusal || isAppFault(error);
            });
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
        // Not at once: the ledger may still be telling its other listeners.
        running ??= Promise.resolve().then(run);
        return running;
    }

    // An update may have mended the fault since the last launch.
    for (const { key, refusal } of ledger.getState().queue) {
        if (refusal?.code === APP_FAULT.code) writes.retry(key);
    }

    const unsubscribe = ledger.subscribe(({ queue }, before) => {
        // Another browser tab sends its own writes: two copies could cross.
        if (ledger.isAsRead()) return;
        const known = new Set(before.queue);
        if (queue.some((one) => !known.has(one) && !one.refusal)) void wake();
    });

    function sync(): Promise<void> {
        timerCheckWanted = true;
        return wake();
    }

    // Only the server can tell a clock that was set ahead from a sleep.
    const unwatchClock = clock.onLeap(sync);

    return {
        /** Sends what waits. */
        send: wake,
        /** Sends what waits, then compares timers with the server. */
        sync,
        /** Names the one listener that hears of each round's delivered writes. */
        onDelivered: (listener: typeof onDelivered) =>
            void (onDelivered = listener),
        /** Resolves when the calls under way have ended. */
        settled: () => running ?? Promise.resolve(),
        stop() {
            stopped = true;
            clearTimeout(retry);
            unsubscribe();
            unwatchClock();
        },
    };
}

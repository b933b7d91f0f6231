import { hasExpired, LIMITS } from '@study-timer-friends/rules';

import type { Account } from '@/account/account';
import { isTimerWrite } from '@/api/queue/writes';

/**
 * Compares this device's timer with the server's and settles any difference.
 * Resolves false when she acted meanwhile, so that the reply is out of date.
 */
export async function checkTimer(account: Account): Promise<boolean> {
    const { client, ledger, status, clock, timer, writes } = account;
    const hasUnsentEvents = () =>
        ledger.getState().queue.some(({ write }) => isTimerWrite(write));
    if (hasUnsentEvents()) return false;

    const ours = ledger.getState().timer;
    const { data } = await client.getTimer({ id: ours?.id });
    if (ledger.getState().timer !== ours || hasUnsentEvents()) return false;

    const theirs = data.timer?.id === ours?.id ? null : data.timer;
    const leftover = theirs?.deviceId === account.deviceId;
    status.setState({
        elsewhere:
            theirs && !leftover
                ? {
                      subjectName: theirs.subjectName,
                      startedAt: Date.parse(theirs.startedAt),
                  }
                : null,
    });

    if (theirs && leftover) {
        // This device has ended it, and its session is saved or in the queue.
        writes.add({ kind: 'timer.finish', id: theirs.id, at: clock.now() });
    }
    if (!ours) return true;
    if (data.endedAt !== null) {
        timer.yieldAt(Date.parse(data.endedAt));
    } else if (!data.timer || leftover) {
        // The margin keeps us from offering one that the server calls expired.
        const soon = clock.now() + LIMITS.clockToleranceMs;
        if (!hasExpired(ours, soon)) timer.announce('start');
    }
    return true;
}

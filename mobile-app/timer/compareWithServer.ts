import { hasExpired, LIMITS, spanUntil } from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Write } from '@/api/queue/writes';
import { isTimerWrite } from '@/api/resources/timer/writes';
import type { Timer } from '@/stores/ledger';

import { commit } from './commit';
import { openingOf, pausesOf, sessionOf } from './records';

/** Another device took over: our own record ends at that moment. */
function yieldAt(account: AccountData, timer: Timer, endedAt: number) {
    const { id, startedAt, subjectName } = timer;
    commit(
        account,
        { timer: null, takenOver: { id, startedAt, subjectName } },
        [sessionOf(timer, spanUntil(timer, endedAt), 'timed')],
        id
    );
}

function announceAgain(account: AccountData, timer: Timer) {
    const opening: Write = { kind: 'timer.start', ...openingOf(timer) };
    commit(account, {}, [opening, ...pausesOf(timer)], timer.id);
}

/**
 * Compares this device's timer with the server's and settles any difference.
 * Resolves false when she acted meanwhile, so that the reply is out of date.
 */
export async function compareWithServer(
    account: AccountData
): Promise<boolean> {
    const { client, ledger, status, clock, profile, writes } = account;
    // Before onboarding there can be no timer.
    if (profile.getState().me?.segment === null) return true;
    const hasUnsentReports = () =>
        ledger.getState().queue.some(({ write }) => isTimerWrite(write));
    if (hasUnsentReports()) return false;

    const ours = ledger.getState().timer;
    const { data } = await client.getTimer({ id: ours?.id });
    if (ledger.getState().timer !== ours || hasUnsentReports()) return false;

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
        yieldAt(account, ours, Date.parse(data.endedAt));
    } else if (!data.timer || leftover) {
        // The margin keeps us from offering one that the server calls expired.
        const soon = clock.now() + LIMITS.clockToleranceMs;
        if (!hasExpired(ours, soon)) announceAgain(account, ours);
    }
    return true;
}

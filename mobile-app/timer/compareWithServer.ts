import {
    isLive,
    LIMITS,
    liveUntil,
    startStopwatch,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Write } from '@/api/queue/writes';
import { isTimerWrite } from '@/api/resources/timer/writes';
import type { ServerTimer } from '@/api/types';
import type { Timer } from '@/stores/ledger';

import { commit } from './commit';
import { yieldAt } from './endings';
import { openingOf, pausesOf } from './records';

function sightingOf({ subjectName, startedAt, pausedAt }: ServerTimer) {
    const watch = {
        ...startStopwatch(Date.parse(startedAt)),
        pausedAt: pausedAt === null ? null : Date.parse(pausedAt),
    };
    return {
        subjectName,
        startedAt: watch.startedAt,
        liveUntil: liveUntil(watch),
    };
}

function announceAgain(account: AccountData, timer: Timer) {
    const opening: Write = { kind: 'timer.start', ...openingOf(timer) };
    commit(account, {}, [opening, ...pausesOf(timer)], timer.id);
}

/**
 * Compares this device's timer with the server's and settles any difference.
 * Resolves false when the user acted meanwhile, so that the reply is out of date.
 */
export async function compareWithServer(
    account: AccountData
): Promise<boolean> {
    const { client, ledger, status, clock, profile, writes } = account;
    // Before onboarding there can be no timer.
    if (profile.getState().me?.segment === null) return true;
    const hasUnsentAnnouncements = () =>
        ledger.getState().queue.some(({ write }) => isTimerWrite(write));
    if (hasUnsentAnnouncements()) return false;

    const ours = ledger.getState().timer;
    const { data } = await client.getTimer({ id: ours?.id });
    if (ledger.getState().timer !== ours || hasUnsentAnnouncements())
        return false;

    const theirs = data.timer?.id === ours?.id ? null : data.timer;
    const leftover = theirs?.deviceId === account.deviceId;
    status.setState({
        elsewhere: theirs && !leftover ? sightingOf(theirs) : null,
    });

    if (theirs && leftover) {
        // This device has ended it, and its session is saved or in the queue.
        writes.add({ kind: 'timer.finish', id: theirs.id, at: clock.now() });
    }
    if (!ours) return true;
    if (data.endedAt !== null) {
        yieldAt(account, ours, Date.parse(data.endedAt));
    } else if (!data.timer || leftover) {
        // The margin keeps us from offering one that the server calls ended.
        const soon = clock.now() + LIMITS.clockToleranceMs;
        if (isLive(ours, soon)) announceAgain(account, ours);
    }
    return true;
}

import {
    cutByTakeOvers,
    isLive,
    lastResumedAt,
    LIMITS,
    spanUntil,
    spanUntilLastPause,
    takenOverAt,
    tapCount,
    toIso,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Paths } from '@/api/generated/client';
import { takeOverFromWire, timerFromWire } from '@/api/resources/timer/wire';
import { isTimerWrite } from '@/api/resources/timer/writes';
import type { Timer } from '@/stores/ledger';

import { commit } from './commit';
import { splitAtLastResume } from './joins';
import { noteShortened, yieldTo } from './otherDevice';
import { clearingOf, startOf, writesToSave } from './records';

type Reply = Paths.GetTimer.Responses.$200;

/** Follows what has become of this device's timer. False if there is more to ask. */
function followOwn(account: AccountData, ours: Timer, reply: Reply): boolean {
    const takeOvers = (reply.takeOvers ?? []).map(takeOverFromWire);
    const timed = { ...ours, deviceId: account.deviceId };
    const endedAt = takenOverAt(timed, takeOvers);
    if (endedAt !== null) {
        yieldTo(account, ours, takeOvers, endedAt);
        return true;
    }
    const earlier = {
        ...timed,
        ...spanUntilLastPause({ ...ours, pausedAt: null }),
    };
    const wasTakenOver =
        cutByTakeOvers(earlier, takeOvers).takenOverAt !== null ||
        (reply.endedAt !== null &&
            takeOvers.some(({ at }) => at < lastResumedAt(ours)));
    if (wasTakenOver) {
        // The user has resumed here since, and that study is kept.
        splitAtLastResume(account, ours, takeOvers);
    } else if (reply.endedAt !== null) {
        // It was finished here, and storage could not record that.
        const span = spanUntil(ours, Date.parse(reply.endedAt));
        commit(account, { timer: null }, writesToSave(ours, span), ours.id);
    } else {
        return true;
    }
    return false;
}

/** The server's timer is this device's own, which storage may have failed to keep. */
function followLeftover(account: AccountData, stored: Timer) {
    const { ledger, writes, clock } = account;
    const { timer: ours, pastIds } = ledger.getState();
    const isLost = ours
        ? ours.id === stored.id && tapCount(stored) > tapCount(ours)
        : !pastIds.includes(stored.id);
    if (isLost) ledger.setState({ timer: stored });
    else if (ours?.id !== stored.id)
        writes.add(clearingOf(stored, clock.now()));
}

/**
 * Compares this device's timer with the server's and settles any difference.
 * Resolves false when it must be asked again, as when the user acted meanwhile.
 */
export async function compareWithServer(
    account: AccountData
): Promise<boolean> {
    const { client, ledger, otherDevice, clock, profile, deviceId } = account;
    // Before onboarding there can be no timer.
    if (profile.getState().me?.segment === null) return true;
    const hasUnsentAnnouncements = () =>
        ledger.getState().queue.some(({ write }) => isTimerWrite(write));
    if (hasUnsentAnnouncements()) return false;

    const ours = ledger.getState().timer;
    const since = ours ? toIso(ours.startedAt) : undefined;
    const { data } = await client.getTimer({ id: ours?.id, deviceId, since });
    if (ledger.getState().timer !== ours || hasUnsentAnnouncements())
        return false;

    const stored = data.timer && timerFromWire(data.timer);
    const isOwn = data.timer?.deviceId === deviceId || stored?.id === ours?.id;
    const theirs = isOwn ? null : stored;
    // A question about their timer does not pass to the next one.
    if (!ours && theirs?.id !== otherDevice.getState().timer?.id)
        account.status.setState({ heldTap: null });
    if (theirs || otherDevice.getState().timer)
        otherDevice.setState({ timer: theirs, seenAt: clock.now() });
    noteShortened(account, data.shortened ?? []);
    if (ours && !followOwn(account, ours, data)) return false;
    if (stored && isOwn) followLeftover(account, stored);

    // The margin keeps us from offering one that the server calls ended.
    const soon = clock.now() + LIMITS.clockToleranceMs;
    const isHeard =
        stored?.id === ours?.id && stored && isLive(stored, clock.now());
    const isUnheard = ledger.getState().timer === ours && !theirs && !isHeard;
    if (ours && isUnheard && isLive(ours, soon))
        commit(account, {}, [startOf(ours)], ours.id);
    return true;
}

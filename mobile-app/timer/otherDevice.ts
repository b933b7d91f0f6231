import {
    cutByTakeOvers,
    datedAt,
    hasExpired,
    HOUR_MS,
    isLive,
    lastResumedAt,
    MINUTE_MS,
    pauseStopwatch,
    resumeStopwatch,
    spanFocusMs,
    spanUntil,
    type TakeOver,
    untilLastFocus,
    wholeMinutes,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Write } from '@/api/queue/writes';
import { sittingFromWire } from '@/api/resources/timer/wire';
import type { Session } from '@/api/types';
import type { TakenOver, Timer } from '@/stores/ledger';

import { commit } from './commit';
import { end } from './endings';
import { canCarryOn, timerAfter } from './keepGoing';
import { startOf, takeOverWith, writesToSave } from './records';

// The user's timer on another device, and what that device did to this one's.

const NEWS_FOR_MS = 12 * HOUR_MS;
const REMEMBERED_CUTS = 100;

/** That timer, for as long as it can still be live. */
export function elsewhere({ otherDevice, clock }: AccountData) {
    const { timer } = otherDevice.getState();
    return timer && isLive(timer, clock.now()) ? timer : null;
}

/** Call it after the ledger's write, which a kill must not come before. */
export const forgetElsewhere = ({ otherDevice }: AccountData) =>
    otherDevice.setState({ timer: null });

/** Makes this device's timer the only one. The tap counts as a Resume. */
export function insist(account: AccountData, before: Timer) {
    const at = account.clock.now();
    const isRunning = before.pausedAt === null;
    const timer = isRunning
        ? resumeStopwatch(pauseStopwatch(before, at), at)
        : before;
    const write = takeOverWith(
        timer,
        at,
        isRunning ? lastResumedAt(before) : at
    );
    commit(account, { timer }, [write], timer.id);
    forgetElsewhere(account);
}

/** Sends only the moment, since that device may have stopped long before. */
export function finishElsewhere(
    account: AccountData,
    timer: Timer,
    at: number
) {
    const write = { id: account.newId(), sittingId: timer.sitting.id, at };
    end(account, { timer, at, by: 'elsewhere' }, [
        { kind: 'timer.finishElsewhere', ...write },
    ]);
    forgetElsewhere(account);
}

function markTold({ otherDevice }: AccountData, id: string) {
    otherDevice.setState(({ toldOf }) => ({
        toldOf: [...toldOf, id].slice(-REMEMBERED_CUTS),
    }));
}

/**
 * Another device has ended this one's timer. All that it timed is sent, for
 * the server to cut, unless it had been forgotten and so has no known end.
 */
export function yieldTo(
    account: AccountData,
    timer: Timer,
    takeOvers: TakeOver[],
    endedAt: number
) {
    const learnedAt = account.clock.now();
    const timed = untilLastFocus(
        spanUntil(timer, hasExpired(timer, learnedAt) ? endedAt : learnedAt)
    );
    const { span } = cutByTakeOvers(
        { ...timer, ...timed, deviceId: account.deviceId },
        takeOvers
    );
    const { id, subjectName } = timer;
    const takenOver: TakenOver = {
        ...{ id, subjectName, learnedAt, timer },
        startedAt: datedAt(timer),
        outcome: spanFocusMs(span) < MINUTE_MS ? 'empty' : 'saved',
        cutMin: wholeMinutes(spanFocusMs(timed) - spanFocusMs(span)),
        finished: takeOvers.some(
            ({ at, endsOnly, deviceId }) =>
                at === endedAt && endsOnly && deviceId
        ),
    };
    commit(
        account,
        { timer: null, takenOver },
        writesToSave(timer, timed, { takeOvers }),
        id
    );
    account.status.setState({ heldTap: null });
    markTold(account, id);
}

/** Tells of one cut at a time, and of each once. */
export function noteShortened(account: AccountData, sessions: Session[]) {
    const { ledger, otherDevice, clock } = account;
    const { takenOver } = ledger.getState();
    const session = sessions.find(
        ({ id }) => !otherDevice.getState().toldOf.includes(id)
    );
    if (!session || (takenOver?.cutMin && isNews(takenOver, clock.now())))
        return;
    const { id, subjectName, cutMin } = session;
    const startedAt = datedAt({
        startedAt: Date.parse(session.startedAt),
        sitting: sittingFromWire(session.sitting),
    });
    const outcome = session.durationMin === 0 ? 'empty' : 'saved';
    ledger.setState({
        takenOver: {
            id,
            subjectName,
            cutMin,
            startedAt,
            outcome,
            learnedAt: clock.now(),
        },
    });
    markTold(account, id);
}

export const isNews = ({ learnedAt }: TakenOver, now: number) =>
    now - learnedAt < NEWS_FOR_MS;

/** "I kept studying here". A timer that has only just stopped runs on. */
export function keepWhole(
    account: AccountData,
    { id, timer: stopped, learnedAt }: TakenOver
) {
    const now = account.clock.now();
    const writes: Write[] = [
        { kind: 'session.edit', id, changes: { keptWhole: true } },
    ];
    const ended =
        stopped &&
        ({
            timer: stopped,
            at: learnedAt,
            tappedAt: learnedAt,
            by: 'finish',
        } as const);
    const runsOn =
        ended &&
        ended.timer.pausedAt === null &&
        canCarryOn(account, ended) &&
        !account.ledger.getState().timer;
    if (!runsOn) return commit(account, { takenOver: null }, writes);

    const timer = timerAfter(ended, account.newId(), now);
    const opening = elsewhere(account)
        ? takeOverWith(timer, now, timer.startedAt)
        : startOf(timer);
    commit(account, { timer, takenOver: null }, [...writes, opening]);
    forgetElsewhere(account);
}

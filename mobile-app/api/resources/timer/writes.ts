import { focusSeenInTime, spanUntil, toIso } from '@study-timer-friends/rules';

import {
    familyTest,
    type Handlers,
    type WriteContext,
} from '@/api/queue/handler';
import { zoneOf } from '@/api/resources/account/profileStore';
import type { Timer } from '@/stores/ledger';

import { noteAlreadySaved } from './alreadySaved';
import { timerFromWire, timerToWire, type WireProgress } from './wire';

interface Moment {
    id: string;
    at: number;
}

export type TimerWrite =
    | { kind: 'timer.start'; id: string; timer: Timer }
    | ({ kind: 'timer.takeOver'; timer: Timer; runningSince: number } & Moment)
    | ({
          kind: 'timer.pause' | 'timer.resume';
          progress?: WireProgress;
      } & Moment)
    | ({ kind: 'timer.finish' | 'timer.discard' } & Moment)
    | ({ kind: 'timer.finishElsewhere'; sittingId: string } & Moment)
    | ({
          kind: 'timer.abandon';
          startedAt: number;
          subjectName: string;
      } & Moment);

export const TIMER_RECORD = 'timer';

const momentOf = ({ id, at }: Moment) => ({ id, at: toIso(at) });

/** As the server does, so that a waiting session shows the points it will get. */
function notePauseSeen(
    { ledger, profile, clock }: WriteContext,
    { id, at }: Moment
) {
    const { timer } = ledger.getState();
    if (timer?.id !== id) return;
    const timed = { ...spanUntil(timer, at), sitting: timer.sitting };
    const seenFocusMs = focusSeenInTime(
        timed,
        clock.now(),
        zoneOf(profile.getState())
    );
    if (seenFocusMs !== null)
        ledger.setState({ timer: { ...timer, seenFocusMs } });
}

/** The server knows how far the other device had really got. */
function followCarried({ ledger }: WriteContext, sent: Timer, stored: Timer) {
    const { timer } = ledger.getState();
    if (timer?.id !== sent.id || timer.carriedMs <= stored.carriedMs) return;
    const { length } = timer.round === stored.round ? stored : timer;
    ledger.setState({
        timer: { ...timer, carriedMs: stored.carriedMs, length },
    });
}

const announcement = {
    recordsOf: () => [TIMER_RECORD],
    effect: 'announces',
    isStamped: true,
    makesStale: ['squads'],
    describe: () => 'Your timer',
} as const;

export const TIMER_WRITES: Handlers<TimerWrite> = {
    'timer.start': {
        ...announcement,
        async deliver(account, { id, timer }) {
            await account.client.startTimer(
                null,
                timerToWire(timer, account.deviceId)
            );
            if (timer.pausedAt !== null)
                notePauseSeen(account, { id, at: timer.pausedAt });
        },
    },
    'timer.takeOver': {
        ...announcement,
        async deliver(account, write) {
            const { data } = await account.client.takeOverTimer(null, {
                ...timerToWire(write.timer, account.deviceId),
                ...momentOf(write),
                runningSince: toIso(write.runningSince),
            });
            followCarried(account, write.timer, timerFromWire(data));
        },
        makesStale: ['squads', 'sessions'],
    },
    'timer.pause': {
        ...announcement,
        async deliver(account, write) {
            await account.client.pauseTimer(null, {
                ...momentOf(write),
                progress: write.progress,
            });
            notePauseSeen(account, write);
        },
    },
    'timer.resume': {
        ...announcement,
        deliver: ({ client }, write) =>
            client.resumeTimer(null, {
                ...momentOf(write),
                progress: write.progress,
            }),
    },
    'timer.finish': {
        ...announcement,
        deliver: ({ client }, write) =>
            client.finishTimer(null, momentOf(write)),
    },
    'timer.finishElsewhere': {
        ...announcement,
        async deliver({ client, cache, deviceId }, write) {
            await client.finishTimerElsewhere(null, {
                ...momentOf(write),
                deviceId,
                sittingId: write.sittingId,
            });
            // Its summary waits for this write, and needs the session that it made.
            await cache.refetch('sessions');
        },
    },
    'timer.abandon': {
        ...announcement,
        async deliver(account, write) {
            await account.client.discardTimer(null, momentOf(write));
            const { data } = await account.client.getTimer({ id: write.id });
            if (data.endedAt !== null) noteAlreadySaved(account, write);
        },
        makesStale: ['squads', 'sessions'],
    },
    'timer.discard': {
        ...announcement,
        deliver: ({ client }, write) =>
            client.discardTimer(null, momentOf(write)),
    },
};

export const isTimerWrite = familyTest<TimerWrite>(TIMER_WRITES);

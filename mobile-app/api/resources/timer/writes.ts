import {
    localDate,
    spanFocusMs,
    spanUntil,
    toIso,
    weekEndsAt,
} from '@study-timer-friends/rules';

import {
    familyTest,
    type Handlers,
    type WriteContext,
} from '@/api/queue/handler';
import { zoneOf } from '@/api/resources/account/profileStore';

import { noteAlreadySaved } from './alreadySaved';

interface Opening {
    id: string;
    subjectId: string;
    startedAt: number;
}

interface Moment {
    id: string;
    at: number;
}

export type TimerWrite =
    | ({ kind: 'timer.start' } & Opening)
    | ({ kind: 'timer.takeOver' } & Opening & Moment & { runningSince: number })
    | ({
          kind: 'timer.abandon';
          startedAt: number;
          subjectName: string;
      } & Moment)
    | ({
          kind:
              'timer.pause' | 'timer.resume' | 'timer.finish' | 'timer.discard';
      } & Moment);

export const TIMER_RECORD = 'timer';

const openingOf = (
    { deviceId }: WriteContext,
    { id, subjectId, startedAt }: Opening
) => ({ id, deviceId, subjectId, startedAt: toIso(startedAt) });

const momentOf = ({ id, at }: Moment) => ({ id, at: toIso(at) });

/** As the server does, so that a waiting session shows the points it will get. */
function notePauseSeen(
    { ledger, profile, clock }: WriteContext,
    { id, at }: Moment
) {
    const { timer } = ledger.getState();
    if (timer?.id !== id) return;
    const zone = zoneOf(profile.getState());
    const weekEnd = weekEndsAt(localDate(timer.startedAt, zone), zone);
    if (clock.now() >= weekEnd) return;
    const seenFocusMs = spanFocusMs(spanUntil(timer, at));
    ledger.setState({ timer: { ...timer, seenFocusMs } });
}

const announcement = {
    recordsOf: () => [TIMER_RECORD],
    effect: 'announces',
    makesStale: ['squads'],
    describe: () => 'Your timer',
} as const;

export const TIMER_WRITES: Handlers<TimerWrite> = {
    'timer.start': {
        ...announcement,
        deliver: (account, write) =>
            account.client.startTimer(null, openingOf(account, write)),
    },
    'timer.takeOver': {
        ...announcement,
        deliver: (account, write) =>
            account.client.takeOverTimer(null, {
                ...openingOf(account, write),
                ...momentOf(write),

                runningSince: toIso(write.runningSince),
            }),
    },
    'timer.pause': {
        ...announcement,
        async deliver(account, write) {
            await account.client.pauseTimer(null, momentOf(write));
            notePauseSeen(account, write);
        },
    },
    'timer.resume': {
        ...announcement,
        deliver: ({ client }, write) =>
            client.resumeTimer(null, momentOf(write)),
    },
    'timer.finish': {
        ...announcement,
        deliver: ({ client }, write) =>
            client.finishTimer(null, momentOf(write)),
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

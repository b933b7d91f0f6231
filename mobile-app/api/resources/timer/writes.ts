import { toIso } from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import { familyTest, type Handlers } from '@/api/queue/handler';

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
    | ({ kind: 'timer.takeOver' } & Opening & Moment)
    | ({
          kind:
              'timer.pause' | 'timer.resume' | 'timer.finish' | 'timer.discard';
      } & Moment);

export const TIMER_RECORD = 'timer';

const openingOf = (
    { deviceId }: AccountData,
    { id, subjectId, startedAt }: Opening
) => ({ id, deviceId, subjectId, startedAt: toIso(startedAt) });

const momentOf = ({ id, at }: Moment) => ({ id, at: toIso(at) });

const report = {
    recordsOf: () => [TIMER_RECORD],
    effect: 'reports',
    makesStale: ['squads'],
    describe: () => 'Your timer',
} as const;

export const TIMER_WRITES: Handlers<TimerWrite> = {
    'timer.start': {
        ...report,
        deliver: (account, write) =>
            account.client.startTimer(null, openingOf(account, write)),
    },
    'timer.takeOver': {
        ...report,
        deliver: (account, write) =>
            account.client.takeOverTimer(null, {
                ...openingOf(account, write),
                ...momentOf(write),
            }),
    },
    'timer.pause': {
        ...report,
        deliver: ({ client }, write) =>
            client.pauseTimer(null, momentOf(write)),
    },
    'timer.resume': {
        ...report,
        deliver: ({ client }, write) =>
            client.resumeTimer(null, momentOf(write)),
    },
    'timer.finish': {
        ...report,
        deliver: ({ client }, write) =>
            client.finishTimer(null, momentOf(write)),
    },
    'timer.discard': {
        ...report,
        deliver: ({ client }, write) =>
            client.discardTimer(null, momentOf(write)),
    },
};

export const isTimerWrite = familyTest<TimerWrite>(TIMER_WRITES);

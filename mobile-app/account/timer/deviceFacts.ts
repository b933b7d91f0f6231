import {
    datedAt,
    examTitle,
    localDate,
    scoreWeek,
    weekKeyOf,
} from '@study-timer-friends/rules';

import type { Account } from '@/account/account';
import { waitingWrites } from '@/api/queue/waiting';
import { withWaitingSettings } from '@/api/resources/account/writes';
import { applyExamWrite, isExamWrite } from '@/api/resources/exams/writes';
import { keys } from '@/api/resources/keys';
import { knownSessions } from '@/api/resources/sessions/known';
import {
    scoringRange,
    sessionRangeQuery,
} from '@/api/resources/sessions/queries';
import type { Exam, Me } from '@/api/types';
import type { DeviceFacts } from '@/device/display';

export const SIGNED_OUT: DeviceFacts = {
    timer: null,
    clockOffsetMs: 0,
    timezone: null,
    hasWaitingPoints: false,
    notificationsOn: false,
    appBlockingOn: false,
};

function countedInWeekOf(account: Account, at: number, zone: string): number {
    const date = localDate(at, zone);
    const { queryKey } = sessionRangeQuery(account, scoringRange(date));
    const sessions = knownSessions(
        account.cache.queryClient.getQueryData(queryKey) ?? [],
        account.ledger.getState().queue,
        account.clock.now(),
        zone
    );
    return scoreWeek(sessions, weekKeyOf(date)).minutes;
}

function examsOf({ cache, ledger }: Account, { subjects }: Me) {
    const exams = waitingWrites(ledger.getState().queue)
        .filter(isExamWrite)
        .reduce(
            applyExamWrite,
            cache.queryClient.getQueryData<Exam[]>(keys.exams) ?? []
        );
    return subjects.flatMap(({ id, name }) =>
        exams
            .filter(({ subjectId }) => subjectId === id)
            .map((exam) => ({ ...exam, title: examTitle(name, exam) }))
    );
}

/** What the Lock Screen, notifications and shields are derived from. */
export function deviceFactsOf(account: Account): DeviceFacts {
    const { clock, preferences, profile } = account;
    const { timer, queue } = account.ledger.getState();
    const { me } = profile.getState();
    if (!me?.segment) return SIGNED_OUT;
    const unsent = knownSessions([], queue, clock.now(), me.timezone);
    return {
        timer,
        weekMinutes: timer
            ? countedInWeekOf(account, datedAt(timer), me.timezone)
            : 0,
        clockOffsetMs: clock.store.getState().offsetMs,
        timezone: me.timezone,
        exams: examsOf(account, me),
        hasWaitingPoints: unsent.some(({ counted }) => counted),
        notificationsOn: preferences.getState().notificationsOn,
        cardSound: preferences.getState().cardSound,
        appBlockingOn: withWaitingSettings(me, queue).appBlockingOn,
    };
}

import {
    formatMinutes,
    LIMITS,
    localTime,
    type SessionCredit,
    tierFor,
    type UncountedReason,
    weekKeyOf,
    wholeMinutes,
} from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import type { SessionChanges } from '@/api/queue/writes';
import {
    useProfile,
    useSubjectLookup,
    useToday,
} from '@/api/resources/profile/queries';
import type { KnownSession } from '@/api/resources/sessions/known';
import { useCheersFor, useWeekOf } from '@/api/resources/sessions/queries';
import type { SessionLink, SubjectTag } from '@/viewModels';
import { dayTitle } from '@/wording';

import { earlierEnd } from './present/endTime';
import { choiceOf, sessionLineOf } from './present/sessions';

const WHY_UNCOUNTED: Record<UncountedReason, string> = {
    added: 'Added study is in your history and calendar, but only timed sessions earn points.',
    too_short: `It’s in your history. Sessions count for points from ${LIMITS.minCountedMin} minutes.`,
    synced_late:
        'Its week ended before it could sync, so it’s in your history only.',
    clock: 'This device’s clock put it in the future, so it’s in your history only.',
    voided: 'A moderator took it out of the league. It stays in your history.',
};

function explain(session: KnownSession, credit: SessionCredit | undefined) {
    if (session.refusal) {
        return `The server didn’t take it: ${session.refusal} It’s kept under Sync in Settings.`;
    }
    if (session.uncountedReason) return WHY_UNCOUNTED[session.uncountedReason];
    if (credit?.overlapMin) {
        return `${formatMinutes(credit.overlapMin)} overlaps an earlier session, and time counts once.`;
    }
    if (session.durationMin > LIMITS.maxCountedMin) {
        return 'The first 6 hours of a session count.';
    }
    return credit?.pointsAfter === credit?.pointsBefore
        ? 'These minutes count toward your next point.'
        : null;
}

export function useSessionSummaryData({ id, localDate }: SessionLink) {
    const { writes } = useAccount();
    const { subjects } = useProfile();
    const find = useSubjectLookup();
    const today = useToday();
    const { sessions, score, weekKey, load } = useWeekOf(localDate, id);
    const cheers = useCheersFor(id);
    const session = sessions.find((one) => one.id === id);
    if (!session) return { summary: null, load };

    const edit = (changes: SessionChanges) =>
        writes.add({ kind: 'session.edit', id, changes });
    const credit = score.credits.get(id);
    const tierAfter = credit && tierFor(credit.pointsAfter);
    const line = sessionLineOf(session, find);
    const { timezone, startedAt, endedAt } = session;
    const day = dayTitle(session.localDate, today);
    const pausedMin = wholeMinutes(session.pausedMs);
    const summary = {
        session: line,
        whenText: [
            day,
            line.times,
            pausedMin > 0 && `paused for ${formatMinutes(pausedMin)}`,
        ]
            .filter(Boolean)
            .join(', '),
        pointsEarned: credit ? credit.pointsAfter - credit.pointsBefore : null,
        explanation: explain(session, credit),
        tierReached:
            tierAfter && tierAfter !== tierFor(credit.pointsBefore)
                ? tierAfter
                : null,
        week: score,
        weekIsOver: weekKey !== weekKeyOf(today),
        cheeredBy: cheers.map(({ nickname }) => nickname),
        subjects,
        endTime: {
            startedText: `${day}, ${localTime(startedAt, timezone)}`,
            proposedTime: localTime(endedAt, timezone),
            outcomeOf: (time: string) => earlierEnd(session, time, timezone),
            onSave: (earlier: number) =>
                earlier < endedAt && edit({ endedAt: earlier }),
        },
        onSubject: (subject: SubjectTag) =>
            edit({ subject: choiceOf(subject) }),
        onNote: (note: string) => edit({ note }),
        onDelete: () => writes.add({ kind: 'session.delete', id }),
    };
    return { summary, load };
}

import {
    formatMinutes,
    SECOND_MS,
    tierFor,
    weekAround,
    weekKeyOf,
    wholeMinutes,
} from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useQueued } from '@/api/queue/useQueued';
import {
    useProfile,
    useSubjectLookup,
    useToday,
} from '@/api/resources/account/queries';
import {
    creditOf,
    findSitting,
    type JoinedSession,
    joinSessions,
} from '@/api/resources/sessions/joined';
import { useWeekOf } from '@/api/resources/sessions/queries';
import { isSessionWrite } from '@/api/resources/sessions/writes';
import type { SessionSummaryScreen } from '@/components/sessions/SessionSummaryScreen';
import { useLasting } from '@/hooks/useLasting';
import type { ScreenData } from '@/screenData/ScreenData';
import { useTakenOverNotice } from '@/screenData/timer/takenOver';
import type { SessionLink, SubjectTotal } from '@/viewModels';
import { dayTitle } from '@/wording';

import { correctionsOf } from './corrections';
import { explainPoints } from './explainPoints';
import { noteDataOf } from './note';
import { useOccasions } from './occasions';
import {
    type FindSubject,
    groupSessions,
    sessionLineOf,
    subjectTagOf,
} from './sessionLines';

/** A sitting's subjects in the order studied, with their minutes. It has at least one. */
function subjectsOf(
    { parts }: JoinedSession,
    find: FindSubject
): SubjectTotal[] {
    const all = groupSessions(parts, 'subjectId').map(([, ofSubject]) => ({
        ...subjectTagOf(ofSubject[0], find),
        minutes: joinSessions(ofSubject).durationMin,
    }));
    const studied = all.filter(({ minutes }) => minutes > 0);
    return studied.length > 0 ? studied : all.slice(-1);
}

/** The spec makes a session that arrives after its week history only. */
function useSyncDeadline(sitting: JoinedSession | undefined): string | null {
    const isCutOff = useStore(
        useAccount().status,
        ({ outage }) => outage !== null
    );
    const today = useToday();
    const isUnsent = useQueued(isSessionWrite).some(
        ({ write, refusal }) =>
            write.kind === 'session.post' &&
            !refusal &&
            sitting?.parts.some(({ id, counted }) => counted && id === write.id)
    );
    // Not for one that is sent at once, or the line would flash in and out.
    if (!useLasting(isUnsent, SECOND_MS, isCutOff) || !sitting) return null;
    if (sitting.weekKey !== weekKeyOf(today))
        return 'Its points need a connection before noon today.';
    return today === weekAround(today).to
        ? 'Its points need a connection before midnight, when the week closes.'
        : null;
}

export function useSessionSummaryData({
    id,
    localDate,
}: SessionLink): ScreenData<
    typeof SessionSummaryScreen,
    'onShareSticker' | 'onDone' | 'carryOn' | 'children'
> {
    const account = useAccount();
    const { subjects } = useProfile();
    const find = useSubjectLookup();
    const today = useToday();
    const { sessions, score, load } = useWeekOf(localDate, id);
    const sitting = findSitting(sessions, id);
    const syncDeadline = useSyncDeadline(sitting);
    const takenOver = useTakenOverNotice();
    const occasions = useOccasions(sitting, load.hasData ? sessions : null);

    if (!sitting) return { summary: null, load, takenOver };

    const credit = creditOf(sitting, score);
    // The user's other sessions decide what this one adds, and what tier it reaches.
    const known = load.hasData ? credit : undefined;
    const tierAfter = known && tierFor(known.pointsAfter);
    const bySubject = subjectsOf(sitting, find);
    const dayText = dayTitle(sitting.localDate, today);
    const pausedMin = wholeMinutes(sitting.pausedMs);
    const summary = {
        session: sessionLineOf(sitting, find),
        bySubject,
        roundsText:
            sitting.round > 1
                ? `${sitting.round} rounds${pausedMin > 0 ? ` · ${formatMinutes(pausedMin)} of breaks` : ''}`
                : null,
        counts: credit !== undefined,
        pointsEarned: known ? known.pointsAfter - known.pointsBefore : null,
        explanation: explainPoints(sitting, known),
        syncDeadline,
        occasions,

        tierReached:
            tierAfter && tierAfter !== tierFor(known.pointsBefore)
                ? tierAfter
                : null,
        corrections: {
            ...correctionsOf(account, sitting, { dayText, bySubject }),
            subjects,
        },
        note: noteDataOf(
            account,
            sitting.parts.find(({ note }) => note) ?? sitting
        ),
    };
    const isAboutIt = sitting.parts.some(
        (part) => part.id === takenOver?.session?.id
    );
    return { summary, load, takenOver: isAboutIt ? takenOver : null };
}

import {
    formatMinutes,
    hasExpired,
    localTime,
    tierFor,
    wholeMinutes,
} from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import {
    useProfile,
    useSubjectLookup,
    useToday,
} from '@/api/resources/account/queries';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { SessionChanges } from '@/api/resources/sessions/writes';
import type { SessionSummaryScreen } from '@/components/sessions/SessionSummaryScreen';
import { timeText } from '@/device/clockText';
import type { ScreenData } from '@/screenData/ScreenData';
import type { SessionLink, SubjectTag } from '@/viewModels';
import { dayTitle } from '@/wording';

import { earlierEnd } from './endTime';
import { explainPoints } from './explainPoints';
import { noteDataOf } from './note';
import { choiceOf, sessionLineOf } from './sessionLines';

export function useSessionSummaryData({
    id,
    localDate,
}: SessionLink): ScreenData<
    typeof SessionSummaryScreen,
    'onShareSticker' | 'onDone' | 'carryOn' | 'children'
> {
    const account = useAccount();
    const { writes, notes } = account;
    const { subjects } = useProfile();
    const find = useSubjectLookup();
    const today = useToday();
    const { sessions, score, load } = useWeekOf(localDate, id);
    const session = sessions.find((one) => one.id === id);
    if (!session) return { summary: null, load };

    const edit = (changes: SessionChanges) =>
        writes.add({ kind: 'session.edit', id, changes });
    const credit = score.credits.get(id);
    // The user's other sessions decide what this one adds, and what tier it reaches.
    const known = load.hasData ? credit : undefined;
    const tierAfter = known && tierFor(known.pointsAfter);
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
        counts: credit !== undefined,
        pointsEarned: known ? known.pointsAfter - known.pointsBefore : null,
        explanation: explainPoints(session, known),
        tierReached:
            tierAfter && tierAfter !== tierFor(known.pointsBefore)
                ? tierAfter
                : null,
        mayHaveSlept:
            session.source === 'timed' && hasExpired(session, endedAt),
        subjects,
        endTime: {
            startedText: `${day}, ${timeText(startedAt, timezone)}`,
            proposedTime: localTime(endedAt, timezone),
            outcomeOf: (time: string) => earlierEnd(session, time, timezone),
            onSave: (earlier: number) =>
                earlier < endedAt && edit({ endedAt: earlier }),
        },
        onSubject: (subject: SubjectTag) =>
            edit({ subject: choiceOf(subject) }),
        note: noteDataOf(account, line),
        onDelete() {
            notes.drop(id);
            writes.add({ kind: 'session.delete', id });
        },
    };
    return { summary, load };
}

import { suggestNext } from '@study-timer-friends/rules';
import { useMemo } from 'react';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/account/queries';
import { recentRange, useSessionsIn } from '@/api/resources/sessions/queries';
import type { Suggestion } from '@/components/exams/SuggestionRow';
import { useTicking } from '@/hooks/useTicking';
import { startTimerOn } from '@/screenData/timer/startTimer';

import { nounOf, reasonText } from './examWords';
import { recentMinutes } from './recentMinutes';
import type { TimetableEntry } from './timetable';

/** The one to study next, of the subjects with a paper ahead. */
export function useSuggestion(ahead: TimetableEntry[]): Suggestion | null {
    const account = useAccount();
    const me = useProfile();
    const today = useToday();
    const { sessions, load } = useSessionsIn(recentRange(today), {
        enabled: ahead.length > 0,
    });
    const minutes = useMemo(
        () => recentMinutes(sessions, today),
        [sessions, today]
    );
    const suggest = () =>
        suggestNext(ahead, minutes, account.clock.now(), me.timezone);
    // Changes by itself only as a paper begins.
    useTicking(() => suggest()?.exam.id ?? null, 10_000);
    const next = load.hasData ? suggest() : null;
    return (
        next && {
            subject: next.exam.subject,
            reason: reasonText(next, nounOf(next.exam.kind, me)),
            onStart: () => startTimerOn(account, next.exam.subject),
        }
    );
}

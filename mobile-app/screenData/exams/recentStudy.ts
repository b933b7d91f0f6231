import {
    addDays,
    RECENT_DAYS,
    suggestNext,
    weekAround,
} from '@study-timer-friends/rules';
import { useMemo } from 'react';

import { useAccount } from '@/account/AccountContext';
import { useToday, useZone } from '@/api/resources/account/queries';
import { useSessionsIn } from '@/api/resources/sessions/queries';
import type { Suggestion } from '@/components/exams/SuggestionRow';
import { useTicking } from '@/hooks/useTicking';
import { startTimerOn } from '@/screenData/timer/startTimer';

import { reasonText } from './examWords';
import { recentBySubject } from './recentBySubject';
import type { TimetableEntry } from './timetable';

/** Each subject's recent time, and the one of those with a paper ahead to study next. */
export function useRecentStudy(ahead: TimetableEntry[]) {
    const account = useAccount();
    const [today, zone] = [useToday(), useZone()];
    // Whole weeks, so that the same list serves from Monday to Sunday.
    const week = weekAround(today);
    const range = { from: addDays(week.from, -RECENT_DAYS), to: week.to };
    const { sessions, load } = useSessionsIn(range, {
        enabled: ahead.length > 0,
    });
    const { minutes, lastDates } = useMemo(
        () => recentBySubject(sessions, today),
        [sessions, today]
    );

    const suggest = () =>
        suggestNext(ahead, minutes, account.clock.now(), zone);
    // Changes by itself only as a paper begins.
    useTicking(() => suggest()?.exam.id ?? null, 10_000);
    const next = load.hasData ? suggest() : null;
    const suggestion: Suggestion | null = next && {
        subject: next.exam.subject,
        reason: reasonText(next),
        onStart: () => startTimerOn(account, next.exam.subject),
    };
    return { minutes, lastDates, suggestion, load };
}

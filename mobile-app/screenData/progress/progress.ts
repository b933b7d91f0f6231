import {
    addDays,
    formatDate,
    monthAround,
    monthOf,
    sitsFinalExams,
    yearOf,
} from '@study-timer-friends/rules';
import { useMemo, useState } from 'react';

import {
    useProfile,
    useSubjectLookup,
    useToday,
} from '@/api/resources/account/queries';
import { usePracticePapers } from '@/api/resources/exams/queries';
import { totalMinutes } from '@/api/resources/sessions/known';
import {
    useHistory,
    useSessionsAround,
    useSessionsIn,
    useWeekOf,
} from '@/api/resources/sessions/queries';
import type { DayDetailScreen } from '@/components/progress/DayDetailScreen';
import type { ProgressScreen } from '@/components/progress/ProgressScreen';
import { useTimetable } from '@/screenData/exams/timetable';
import type { ScreenData } from '@/screenData/ScreenData';
import {
    groupSessions,
    studyDaysOf,
    subjectTotalsOf,
} from '@/screenData/sessions/sessionLines';

import { useHabit } from './habit';

/** `browsed` is a month such as 2027-03, and without one the calendar follows today. */
export function useProgressData(
    browsed: string | undefined,
    onBrowse: (month: string | undefined) => void
): ScreenData<
    typeof ProgressScreen,
    | 'onOpenDay'
    | 'onOpenSession'
    | 'onAddPastStudy'
    | 'onOpenExams'
    | 'onOpenSubject'
    | 'onOpenYear'
    | 'onOpenFocus'
> {
    const today = useToday();
    const find = useSubjectLookup();

    const [period, onPeriod] = useState<'week' | 'month'>('week');
    const range = monthAround(browsed ? `${browsed}-01` : today);
    const month = useSessionsIn(range);
    const week = useWeekOf(today);
    const { sessions, ...history } = useHistory();
    const { papers } = usePracticePapers();
    const days = useMemo(
        () => studyDaysOf(sessions, today, find, papers),
        [sessions, today, find, papers]
    );
    const { ahead, done } = useTimetable();
    const shown = { week, month }[period];
    const { segment, yearGroup, subjects } = useProfile();
    const hasExams =
        sitsFinalExams(yearGroup) ||
        segment === 'university' ||
        ahead.length + done.length > 0;
    return {
        examYear: hasExams ? yearOf(today) : null,
        calendar: {
            month: range.from,
            today,
            examDates: new Set([...done, ...ahead].map(({ date }) => date)),
            loaded: month.load.hasData,
            minutesByDate: new Map(
                groupSessions(month.sessions, 'localDate').map(
                    ([date, ofDay]) => [date, totalMinutes(ofDay)]
                )
            ),
            onShiftMonth(by: 1 | -1) {
                const next = monthOf(
                    addDays(by < 0 ? range.from : range.to, by)
                );
                onBrowse(next === monthOf(today) ? undefined : next);
            },
        },
        habit: useHabit(today),
        monthLoad: month.load,
        totals: {
            period,
            onPeriod,
            monthName: formatDate(range.from, 'MMMM'),
            totals: subjectTotalsOf(shown.sessions, find),
            load: shown.load,
            pageIds: hasExams ? subjects.map(({ id }) => id) : [],
        },
        history: { ...history, days },
    };
}

export function useDayDetailData(
    date: string
): ScreenData<typeof DayDetailScreen, 'onOpenSession' | 'onAddPastStudy'> {
    const today = useToday();
    const find = useSubjectLookup();

    const { sessions, load } = useSessionsAround(date);
    const ofDay = sessions.filter(({ localDate }) => localDate === date);
    const { papers } = usePracticePapers();
    return { day: studyDaysOf(ofDay, today, find, papers)[0], load };
}

import { addDays } from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/profile/queries';
import { totalMinutes } from '@/api/resources/sessions/known';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { Exams } from '@/components/screens/Exams';
import type { SubjectTag } from '@/viewModels';

import { upcomingExams } from './present/exams';
import type { ScreenData } from './ScreenData';
import { startTimerOn } from './startTimer';

const FIRST_SUGGESTION_DAYS = 14;

export function useExamsData(): ScreenData<typeof Exams> {
    const account = useAccount();
    const { subjects } = useProfile();
    const today = useToday();
    const { sessions, load } = useWeekOf(today);
    const exams = upcomingExams(subjects, today).map((exam) => ({
        ...exam,
        minutes: totalMinutes(
            sessions.filter(({ subjectId }) => subjectId === exam.id)
        ),
    }));
    const most = Math.max(0, ...exams.map(({ minutes }) => minutes));
    const least = Math.min(...exams.map(({ minutes }) => minutes));
    const neglected =
        load.hasData &&
        least < most &&
        exams.find(({ minutes }) => minutes === least);
    return {
        exams: exams.map((exam) => ({
            ...exam,
            share: exam.minutes / (most || 1),
            neglected: exam === neglected,
        })),
        undated: subjects.filter(
            ({ id }) => !exams.some((exam) => exam.id === id)
        ),
        today,
        suggestedDate:
            exams.at(-1)?.date ?? addDays(today, FIRST_SUGGESTION_DAYS),
        load,
        onDate: ({ id }: SubjectTag, date: string | null) =>
            account.writes.add({
                kind: 'settings.edit',
                changes: { examDates: { [id]: date } },
            }),
        onStart: (subject: SubjectTag) => startTimerOn(account, subject),
    };
}

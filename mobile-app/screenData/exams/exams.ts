import { finalThatEndsYear, yearOf } from '@study-timer-friends/rules';

import { useProfile } from '@/api/resources/account/queries';
import { useStudyYear } from '@/api/resources/progress/queries';
import type { ExamsScreen } from '@/components/exams/ExamsScreen';
import type { SubjectList } from '@/components/exams/SubjectList';
import type { ScreenData } from '@/screenData/ScreenData';

import { studyText } from './examWords';
import { usePaperLists } from './paperLists';
import { recentMinutes } from './recentMinutes';
import { useSuggestion } from './suggestion';
import { useTimetable } from './timetable';

export function useExamsData(): ScreenData<
    typeof ExamsScreen,
    'subjects' | 'calendar' | 'onAddPapers' | 'onOpenYear'
> {
    const timetable = useTimetable();
    const lastFinal = finalThatEndsYear(timetable, timetable.today);
    return {
        papers: usePaperLists(timetable, ({ line }) => line.title),
        endedYear: lastFinal ? yearOf(lastFinal.date) : null,
        load: timetable.load,
    };
}

/** Those with a date ahead come first, soonest first. */
export function useSubjectListData(): ScreenData<
    typeof SubjectList,
    'onOpenSubject'
> {
    const { subjects } = useProfile();
    const { ahead, today } = useTimetable();
    const { studied, lastDates, load } = useStudyYear(yearOf(today));
    const minutes = recentMinutes(studied, today);
    const inOrder = new Set([
        ...ahead.map(({ subject }) => subject),
        ...subjects,
    ]);
    return {
        load,
        suggestion: useSuggestion(ahead),
        subjects: [...inOrder].map((subject) => ({
            subject,
            days: ahead.find(({ subjectId }) => subjectId === subject.id)?.line
                .days,
            detail:
                load.hasData || load.failure
                    ? studyText(
                          minutes.get(subject.id) ?? 0,
                          lastDates[subject.id],
                          today
                      )
                    : undefined,
        })),
    };
}

import { type Mark, percentOf } from '@study-timer-friends/rules';

import type { PaperListsData } from '@/components/exams/PaperLists';
import { useShortList } from '@/hooks/useShortList';

import { dateText, markText } from './examWords';
import { usePaperForms } from './paperEditing';
import { type TimetableEntry, useTimetable } from './timetable';

const RESULTS_SHOWN = 4;

export function markValue(mark: Mark | null) {
    return mark && { text: markText(mark), percent: percentOf(mark) };
}

/** The rows for dates to come and for results, latest first. `titleOf` names a paper. */
export function usePaperLists(
    {
        ahead,
        done,
        today,
    }: Pick<ReturnType<typeof useTimetable>, 'ahead' | 'done' | 'today'>,
    titleOf: (exam: TimetableEntry) => string
): PaperListsData {
    const forms = usePaperForms();
    const { shown, more } = useShortList([...done].reverse(), RESULTS_SHOWN);
    return {
        ahead: ahead.map((exam) => ({
            ...exam.line,
            title: titleOf(exam),
            openForm: () => forms.edit(exam),
        })),
        results: shown.map((exam) => ({
            id: exam.id,
            title: titleOf(exam),
            detail: dateText(exam.date, today),
            mark: markValue(exam.mark),
            openForm: () => forms.edit(exam),
        })),
        moreResults: more,
    };
}

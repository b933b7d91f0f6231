import { examName, yearOf } from '@study-timer-friends/rules';

import { useProfile } from '@/api/resources/account/queries';
import { useCataloguePapers } from '@/api/resources/exams/queries';
import type { AddPapersScreen } from '@/components/exams/AddPapersScreen';
import type { ScreenData } from '@/screenData/ScreenData';

import { dateText } from './examWords';
import { usePaperForms } from './paperEditing';
import { paperOffers } from './paperOffers';
import { useTimetable } from './timetable';

/** For one subject, or with no id for all of them. */
export function useAddPapersData(
    onlyId?: string
): ScreenData<typeof AddPapersScreen, 'onDone'> {
    const me = useProfile();
    const only = me.subjects.find(({ id }) => id === onlyId);
    const subjects = only ? [only] : me.subjects;
    const { ahead, done, today, load } = useTimetable();
    const { papers, ...catalogue } = useCataloguePapers(
        subjects.map(({ id }) => id)
    );
    const forms = usePaperForms();
    const satThisYear = done.filter(
        ({ date }) => yearOf(date) === yearOf(today)
    );
    return {
        load,
        catalogue,
        subjects: subjects.map((subject, index) => {
            const dated = [...satThisYear, ...ahead].filter(
                ({ subjectId }) => subjectId === subject.id
            );
            const offers = paperOffers({
                schooling: me,
                today,
                listed: papers[index] ?? [],
                dated,
                ahead,
            });
            const listedRows = dated
                .filter((exam) => exam.kind === 'final' || ahead.includes(exam))
                .map((exam) => ({
                    key: exam.id,
                    title: examName(exam),
                    detail: ahead.includes(exam)
                        ? exam.line.when
                        : `Sat on ${dateText(exam.date, today)}`,
                    dated: true,
                    openForm: () => forms.edit(exam),
                }));
            const offerRows = offers.map(({ title, detail, paper }) => ({
                key: title,
                title,
                detail,
                dated: false,
                openForm: () => forms.add(subject, paper),
            }));
            return { subject, rows: [...listedRows, ...offerRows] };
        }),
    };
}

import { addDays, daysBetween } from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useProfile } from '@/api/resources/account/queries';
import {
    useCataloguePapers,
    usePracticePapers,
} from '@/api/resources/exams/queries';
import type { AddPapersScreen } from '@/components/exams/AddPapersScreen';
import type { ExamsScreen } from '@/components/exams/ExamsScreen';
import type { ScreenData } from '@/screenData/ScreenData';
import { startTimerOn } from '@/screenData/timer/startTimer';

import { lastStudiedText, lengthText, recentText } from './examWords';
import { usePaperForms } from './paperEditing';
import { useRecentStudy } from './recentStudy';
import { type TimetableEntry, useTimetable } from './timetable';

const FIRST_SUGGESTION_DAYS = 14;
const NO_LENGTH = { readingMin: null, workingMin: null };

export function useExamsData(): ScreenData<typeof ExamsScreen, 'onAddPapers'> {
    const account = useAccount();
    const { ahead, done, today, load } = useTimetable();
    const recent = useRecentStudy(ahead);
    const practice = usePracticePapers();
    const forms = usePaperForms();
    const withForm = (exam: TimetableEntry) => ({
        ...exam.line,
        form: forms.edit(exam),
    });
    const nextOfEach = ahead.filter(
        (exam) =>
            exam === ahead.find(({ subjectId }) => subjectId === exam.subjectId)
    );
    return {
        ahead: ahead.map(withForm),
        done: done.map(withForm).reverse(),
        load,
        suggestion: recent.suggestion,
        tracksLoad: recent.load,
        tracks: nextOfEach.map(({ subject, date }) => ({
            subject,
            days: daysBetween(today, date),
            lines: [
                recentText(recent.minutes.get(subject.id) ?? 0),
                lastStudiedText(recent.lastDates.get(subject.id), today),
            ].filter((line) => line !== null),
            marks: practice.flatMap(
                ({ subjectId, mark }) =>
                    (subjectId === subject.id && mark) || []
            ),
            onStart: () => startTimerOn(account, subject),
        })),
    };
}

export function useAddPapersData(): ScreenData<
    typeof AddPapersScreen,
    'onDone'
> {
    const { subjects } = useProfile();
    const { ahead, today, load } = useTimetable();
    const { papers, ...catalogue } = useCataloguePapers(
        subjects.map(({ id }) => id)
    );
    const forms = usePaperForms();
    // Exams come in a block, so the last one is a good place to start.
    const when = {
        date: ahead.at(-1)?.date ?? addDays(today, FIRST_SUGGESTION_DAYS),
        startTime: null,
    };
    return {
        load,
        catalogue,
        subjects: subjects.map((subject, index) => {
            const listed = papers[index] ?? [];
            const dated = ahead.filter(
                ({ subjectId }) => subjectId === subject.id
            );
            const undated = listed.filter(
                ({ name }) => !dated.some((exam) => exam.name === name)
            );
            const isFirst = listed.length + dated.length === 0;
            return {
                subject,
                rows: [
                    ...dated.map((exam) => ({
                        key: exam.id,
                        title: exam.name,
                        detail: exam.line.when,
                        dated: true,
                        form: forms.edit(exam),
                    })),
                    ...undated.map((paper) => ({
                        key: paper.name,
                        title: paper.name,
                        detail: lengthText(paper),
                        dated: false,
                        form: forms.add(subject, { ...paper, ...when }),
                    })),
                    {
                        key: 'other',
                        title: isFirst
                            ? 'Exam or assessment'
                            : 'Trial or assessment',
                        dated: false,
                        form: forms.add(subject, {
                            ...(listed[0] ?? NO_LENGTH),
                            ...when,
                            name: isFirst ? 'Exam' : 'Trial',
                        }),
                    },
                ],
            };
        }),
    };
}

import { examName, formatMinutes, yearOf } from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/account/queries';
import {
    useCataloguePapers,
    usePracticePapers,
} from '@/api/resources/exams/queries';
import { useStudyYear } from '@/api/resources/progress/queries';
import { totalMinutes } from '@/api/resources/sessions/known';
import type { PracticeData } from '@/components/exams/Practice';
import type { SubjectScreen } from '@/components/exams/SubjectScreen';
import { useShortList } from '@/hooks/useShortList';
import type { ScreenData } from '@/screenData/ScreenData';
import { startTimerOn } from '@/screenData/timer/startTimer';
import type { SubjectTag } from '@/viewModels';

import {
    dateText,
    lastStudiedText,
    lengthText,
    practiceOf,
    practiceTitle,
} from './examWords';
import { markValue, usePaperLists } from './paperLists';
import { usePracticeForms } from './practiceEditing';
import { paperKey, trendsOf, unmarkedFirst } from './practiceLog';
import { recentMinutes } from './recentMinutes';
import { type TimetableEntry, useTimetable } from './timetable';

const PAPERS_SHOWN = 6;

function useHours(subjectId: string) {
    const today = useToday();
    const { studied, inYear, lastDates, load } = useStudyYear(yearOf(today));
    const lastDate = lastDates[subjectId];
    return {
        load,
        yearMin: totalMinutes(
            inYear.filter((one) => one.subjectId === subjectId)
        ),
        recentMin: recentMinutes(studied, today).get(subjectId) ?? 0,
        lastStudied: lastDate ? lastStudiedText(lastDate, today) : null,
    };
}

function usePractice(
    subject: SubjectTag,
    exams: TimetableEntry[]
): PracticeData {
    const account = useAccount();
    const today = useToday();
    const { papers: all, load } = usePracticePapers();
    const listed = useCataloguePapers([subject.id]).papers.flat();
    const names = listed.map(({ name }) => name);
    const forms = usePracticeForms(all, names);
    const papers = all.filter(({ subjectId }) => subjectId === subject.id);
    const { shown, more } = useShortList(unmarkedFirst(papers), PAPERS_SHOWN);
    // The user's own lengths come last, and so replace the catalogue's.
    const finals = exams.filter(
        ({ kind, workingMin }) => kind === 'final' && workingMin
    );
    const timeable = new Map(
        [...listed, ...finals].map((paper) => [paperKey(paper.name), paper])
    );
    return {
        load,
        colour: subject.colour,
        runs: [...timeable.values()].map((paper) => ({
            title: `Practise ${paperKey(paper.name) || 'a paper'}`,
            detail: lengthText(paper),
            onStart: () =>
                startTimerOn(account, subject, { ...practiceOf(paper) }),
        })),
        trends: trendsOf(papers, names),
        count: papers.length,
        log: shown.map((paper) => ({
            id: paper.id,
            title: practiceTitle(paper),
            detail: [
                dateText(paper.date, today),
                paper.minutes && formatMinutes(paper.minutes),
            ]
                .filter(Boolean)
                .join(' · '),
            mark: markValue(paper.mark),
            openForm: () => forms.edit(subject, paper),
        })),
        more,
        openNewForm: () => forms.add(subject),
    };
}

export function useSubjectData(
    subject: SubjectTag
): ScreenData<typeof SubjectScreen, 'onAddDate'> {
    const account = useAccount();
    const { today, load, ...timetable } = useTimetable();
    const isOwn = ({ subjectId }: TimetableEntry) => subjectId === subject.id;
    const [ahead, done] = [
        timetable.ahead.filter(isOwn),
        timetable.done.filter(isOwn),
    ];
    return {
        hours: useHours(subject.id),
        papers: usePaperLists({ ahead, done, today }, examName),
        papersLoad: load,
        practice: usePractice(subject, [...done, ...ahead]),
        onStart: () => startTimerOn(account, subject),
    };
}

/** Undefined unless the user takes it. */
export const useTakenSubject = (id: string) =>
    useProfile().subjects.find((subject) => subject.id === id);

import {
    daysBetween,
    examEndsAt,
    examTitle,
    splitExams,
} from '@study-timer-friends/rules';
import { useMemo } from 'react';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/account/queries';
import { useExams } from '@/api/resources/exams/queries';
import type { PaperLine } from '@/components/exams/PaperRow';
import { useTicking } from '@/hooks/useTicking';
import { startTimerOn } from '@/screenData/timer/startTimer';

import { practiceOf, whenText } from './examWords';

export type Timetable = ReturnType<typeof useTimetable>;
export type TimetableEntry = Timetable['ahead'][number];

/** The papers of the subjects that the user takes, which move on as each one ends. */
export function useTimetable() {
    const account = useAccount();
    const { subjects, timezone } = useProfile();
    const today = useToday();
    const { exams, load } = useExams();
    const entries = useMemo(
        () =>
            exams.flatMap((exam) => {
                const subject = subjects.find(
                    ({ id }) => id === exam.subjectId
                );
                if (!subject) return [];
                const practice = practiceOf(exam);
                const line: PaperLine = {
                    id: exam.id,
                    title: examTitle(subject.name, exam),
                    when: whenText(exam, today),
                    days: daysBetween(today, exam.date),
                    onPractise:
                        practice &&
                        (() => startTimerOn(account, subject, practice)),
                };
                return { ...exam, subject, line };
            }),
        [account, exams, subjects, today]
    );
    const ends = useMemo(
        () => entries.map((exam) => examEndsAt(exam, timezone)),
        [entries, timezone]
    );
    // The latest end that has passed splits them as the clock does, and rarely changes.
    const lastEnd = useTicking(() => {
        const now = account.clock.now();
        return Math.max(0, ...ends.filter((at) => at <= now));
    });
    const split = useMemo(
        () => splitExams(entries, lastEnd, timezone),
        [entries, lastEnd, timezone]
    );
    return { ...split, today, load };
}

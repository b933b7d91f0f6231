import {
    addDays,
    EXAM_KINDS,
    examEndsAt,
    type ExamKind,
    kindName,
    LIMITS,
    type Schooling,
    sitsFinalExams,
} from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/account/queries';
import { useExams, usePracticePapers } from '@/api/resources/exams/queries';
import type { ExamFields } from '@/api/resources/exams/writes';
import type { PaperForm } from '@/components/exams/PaperSheet';
import { changedFields } from '@/screenData/changedFields';
import type { SubjectTag } from '@/viewModels';

import { draftOf, readDraft } from './paperForm';
import { lastOutOf } from './practiceLog';
import type { TimetableEntry } from './timetable';

// Far enough back to enter this year's results, but not a mistyped year.
const PAST_DAYS = 366;

export const earliestDate = (today: string, current = today) =>
    [addDays(today, -PAST_DAYS), current].sort()[0]!;

export type NewPaper = Omit<ExamFields, 'subjectId' | 'sat' | 'mark'>;

/** The kinds of date that the user is offered. Only senior years sit trials. */
export const kindsFor = ({ yearGroup }: Schooling, current?: ExamKind) =>
    EXAM_KINDS.filter(
        (kind) =>
            kind !== 'trial' || kind === current || sitsFinalExams(yearGroup)
    );

/** What a subject's paper was last out of, in practice or in earnest. */
export function useLastOutOf() {
    const { exams } = useExams();
    const { papers } = usePracticePapers();
    return (subjectId: string, paper: string) => {
        const sat = exams
            .filter(({ kind }) => kind !== 'assessment')
            .map((exam) => ({ ...exam, paper: exam.name }));
        return lastOutOf([...papers, ...sat.reverse()], subjectId, paper);
    };
}

/** The forms for a new paper and for one that the user has. */
export function usePaperForms() {
    const { writes, newId, preferences, clock } = useAccount();
    const me = useProfile();
    const { exams } = useExams();
    const usualOutOf = useLastOutOf();
    const today = useToday();
    return {
        add: (subject: SubjectTag, paper: NewPaper): PaperForm => ({
            title: subject.name,
            description: kindName(paper.kind, me),
            initial: draftOf({ ...paper, sat: false, mark: null }),
            kinds: [],
            today,
            earliest: earliestDate(today),
            hasEnded: false,
            onSave(draft) {
                const fields = {
                    ...readDraft(draft, today),
                    subjectId: subject.id,
                };
                if (exams.length >= LIMITS.examsPerUser) {
                    throw new Error(
                        `You can keep at most ${LIMITS.examsPerUser} exams. Delete an old one first.`
                    );
                }
                writes.add({ kind: 'exam.create', id: newId(), fields });
                // So that Focus asks again once this one is over.
                preferences.setState({ examOfferDismissed: false });
            },
        }),
        edit: (exam: TimetableEntry): PaperForm => ({
            title: exam.subject.name,
            initial: draftOf(exam, usualOutOf(exam.subjectId, exam.name)),
            kinds: kindsFor(me, exam.kind).map((value) => ({
                value,
                title: kindName(value, me),
            })),
            today,
            earliest: earliestDate(today, exam.date),
            hasEnded: examEndsAt(exam, me.timezone) <= clock.now(),
            onSave(draft) {
                const changes = changedFields(exam, readDraft(draft, today));
                if (Object.keys(changes).length > 0)
                    writes.add({ kind: 'exam.edit', id: exam.id, changes });
            },
            onDelete: () => writes.add({ kind: 'exam.delete', id: exam.id }),
        }),
    };
}

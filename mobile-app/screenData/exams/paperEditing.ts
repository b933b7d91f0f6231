import { LIMITS } from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useToday } from '@/api/resources/account/queries';
import { useExams } from '@/api/resources/exams/queries';
import type { ExamFields } from '@/api/resources/exams/writes';
import type { PaperForm } from '@/components/exams/PaperSheet';
import { changedFields } from '@/screenData/changedFields';
import type { SubjectTag } from '@/viewModels';

import { draftOf, readDraft } from './paperForm';
import type { TimetableEntry } from './timetable';

/** The forms for a new paper and for one that the user has. */
export function usePaperForms() {
    const { writes, newId } = useAccount();
    const { exams } = useExams();
    const today = useToday();
    return {
        add: (
            subject: SubjectTag,
            paper: Omit<ExamFields, 'subjectId'>
        ): PaperForm => ({
            title: subject.name,
            initial: draftOf(paper),
            earliest: today,
            onSave(draft) {
                const fields = { ...readDraft(draft), subjectId: subject.id };
                if (exams.length >= LIMITS.examsPerUser) {
                    throw new Error(
                        `You can keep at most ${LIMITS.examsPerUser} exams. Delete an old one first.`
                    );
                }
                writes.add({ kind: 'exam.create', id: newId(), fields });
            },
        }),
        edit: (exam: TimetableEntry): PaperForm => ({
            title: exam.subject.name,
            initial: draftOf(exam),
            earliest: exam.date < today ? undefined : today,
            onSave(draft) {
                const changes = changedFields(exam, readDraft(draft));
                if (Object.keys(changes).length > 0)
                    writes.add({ kind: 'exam.edit', id: exam.id, changes });
            },
            onDelete: () => writes.add({ kind: 'exam.delete', id: exam.id }),
        }),
    };
}

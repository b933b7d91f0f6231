import { LIMITS } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as examRows from '@/repositories/exams/exams';
import { changeOwn } from '@/services/account/ownChanges';
import type { ServiceContext } from '@/services/context';
import { requireSubject } from '@/services/studies/subjects';

type Exam = examRows.ExamRow;
type ExamChanges = Partial<Omit<Exam, 'userId' | 'id'>>;

const UNTIMED = { startTime: null, readingMin: null, workingMin: null };

export async function list({ database }: ServiceContext, userId: string) {
    return { items: await examRows.list(database, { userId }) };
}

async function save(context: ServiceContext, exam: Exam) {
    await requireSubject(context, exam.userId, exam.subjectId);
    await examRows.save(context.database, exam);
    return exam;
}

export function create(
    context: ServiceContext,
    userId: string,
    draft: ExamChanges & Pick<Exam, 'id' | 'subjectId' | 'name' | 'date'>
) {
    const { database } = context;
    return changeOwn(context, userId, 'exams:changed', async () => {
        const stored = await examRows.find(database, userId, draft.id);
        if (stored) return stored;
        if ((await examRows.count(database, userId)) >= LIMITS.examsPerUser) {
            throw new Refusal('too_many_exams');
        }
        return save(context, { ...UNTIMED, ...draft, userId });
    });
}

export function update(
    context: ServiceContext,
    userId: string,
    id: string,
    changes: ExamChanges
) {
    return changeOwn(context, userId, 'exams:changed', async () => {
        const stored = await examRows.find(context.database, userId, id);
        if (!stored) throw new Refusal('exam_not_found');
        return save(context, { ...stored, ...changes });
    });
}

export function remove(context: ServiceContext, userId: string, id: string) {
    return changeOwn(context, userId, 'exams:changed', () =>
        examRows.remove(context.database, userId, id)
    );
}

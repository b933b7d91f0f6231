import { LIMITS } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as examRows from '@/repositories/exams/exams';
import { changeOwn } from '@/services/account/ownChanges';
import { createOwn, removeOwn } from '@/services/account/ownRecords';
import type { ServiceContext } from '@/services/context';
import { requireSubject } from '@/services/studies/subjects';

import { inColumns, markOf, UNMARKED, type WithMark } from './marks';

type Row = examRows.ExamRow;
type Exam = WithMark<Omit<Row, 'userId'>>;
type ExamChanges = Partial<Omit<Exam, 'id'>>;

const BLANK = {
    kind: 'final',
    startTime: null,
    readingMin: null,
    workingMin: null,
    sat: false,
    ...UNMARKED,
} as const;

const toReply = ({
    id,
    subjectId,
    kind,
    name,
    date,
    startTime,
    readingMin,
    workingMin,
    sat,
    ...columns
}: Omit<Row, 'userId'>): Exam => ({
    id,
    subjectId,
    kind,
    name,
    date,
    startTime,
    readingMin,
    workingMin,
    sat,
    mark: markOf(columns),
});

export async function list({ database }: ServiceContext, userId: string) {
    return { items: (await examRows.list(database, { userId })).map(toReply) };
}

async function save(context: ServiceContext, exam: Row) {
    const subject = await requireSubject(context, exam.userId, exam.subjectId);
    const filed = { ...exam, subjectId: subject.id };
    await examRows.save(context.database, filed);
    return filed;
}

export function create(
    context: ServiceContext,
    userId: string,
    draft: ExamChanges & Pick<Exam, 'id' | 'subjectId' | 'name' | 'date'>
) {
    const { database } = context;
    const key = { userId, kind: 'exam', id: draft.id } as const;
    return createOwn(context, key, {
        find: () => examRows.find(database, userId, draft.id),
        async create() {
            if (
                (await examRows.count(database, userId)) >= LIMITS.examsPerUser
            ) {
                throw new Refusal('too_many_exams');
            }
            return save(context, { ...BLANK, ...inColumns(draft), userId });
        },
    }).then(toReply);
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
        return toReply(
            await save(context, { ...stored, ...inColumns(changes) })
        );
    });
}

export function remove(context: ServiceContext, userId: string, id: string) {
    return removeOwn(context, { userId, kind: 'exam', id }, () =>
        examRows.remove(context.database, userId, id)
    );
}

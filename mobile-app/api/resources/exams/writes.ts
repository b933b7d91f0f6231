import {
    familyTest,
    type Handlers,
    type WriteContext,
} from '@/api/queue/handler';
import { keys } from '@/api/resources/keys';
import { storingIn } from '@/api/resources/storeWrite';
import type { Exam } from '@/api/types';

export type ExamFields = Omit<Exam, 'id'>;

export type ExamWrite =
    | { kind: 'exam.create'; id: string; fields: ExamFields }
    | { kind: 'exam.edit'; id: string; changes: Partial<ExamFields> }
    | { kind: 'exam.delete'; id: string };

/** Applying a write twice changes nothing, as on the server. */
export function applyExamWrite(exams: Exam[], write: ExamWrite): Exam[] {
    const { id } = write;
    switch (write.kind) {
        case 'exam.create':
            return exams.some((exam) => exam.id === id)
                ? exams
                : [...exams, { ...write.fields, id }];
        case 'exam.edit':
            return exams.map((exam) =>
                exam.id === id ? { ...exam, ...write.changes } : exam
            );
        case 'exam.delete':
            return exams.filter((exam) => exam.id !== id);
    }
}

const sendThenStore = storingIn(keys.exams, applyExamWrite);

function nameOf({ cache, ledger, profile }: WriteContext, id: string): string {
    const exam = ledger
        .getState()
        .queue.map(({ write }) => write)
        .filter(isExamWrite)
        .filter((write) => write.kind === 'exam.create')
        .reduce(
            applyExamWrite,
            cache.queryClient.getQueryData<Exam[]>(keys.exams) ?? []
        )
        .find((one) => one.id === id);
    const subject = profile
        .getState()
        .me?.subjects.find((one) => one.id === exam?.subjectId);
    return exam
        ? `${exam.name} for ${subject?.name ?? 'a subject'}`
        : 'an exam';
}

const shared = {
    recordsOf: ({ id }: ExamWrite) => [`exam:${id}`],
    makesStale: ['exams'],
    retryableCodes: ['too_many_exams'],
    goneCode: 'exam_not_found',
} as const;

export const EXAM_WRITES: Handlers<ExamWrite> = {
    'exam.create': {
        ...shared,
        effect: 'creates',
        deliver: sendThenStore((client, { id, fields }) =>
            client.createExam(null, { ...fields, id })
        ),
        describe: ({ id }, account) => `Adding ${nameOf(account, id)}`,
    },
    'exam.edit': {
        ...shared,
        effect: 'changes',
        deliver: sendThenStore((client, { id, changes }) =>
            client.updateExam({ id }, changes)
        ),
        describe: ({ id }, account) => `A change to ${nameOf(account, id)}`,
    },
    'exam.delete': {
        ...shared,
        effect: 'deletes',
        deliver: sendThenStore((client, { id }) => client.deleteExam({ id })),
        describe: ({ id }, account) => `Deleting ${nameOf(account, id)}`,
    },
};

export const isExamWrite = familyTest<ExamWrite>(EXAM_WRITES);

import { toIso } from '@study-timer-friends/rules';

import { familyTest, type Handlers } from '@/api/queue/handler';
import { keys } from '@/api/resources/keys';
import { sessionRecord } from '@/api/resources/sessions/writes';
import { storingIn } from '@/api/resources/storeWrite';
import type { PracticePaper } from '@/api/types';
import type { SubjectChoice } from '@/stores/ledger';

export type PaperDetails = Pick<PracticePaper, 'name' | 'paper' | 'mark'>;

/** Records a session as a practice paper. Details that it leaves out stay. */
interface TimedPaperWrite extends SubjectChoice, Partial<PaperDetails> {
    kind: 'practice.save';
    /** The session's. */
    id: string;
    startedAt: number;
    /** Shown until the server gives its own, and not sent. */
    minutes?: number;
}

export interface LoggedPaperFields extends PaperDetails {
    subjectId: string;
    name: string;
    date: string;
    minutes: number | null;
}

export type PracticeWrite =
    | TimedPaperWrite
    | { kind: 'paper.log'; id: string; fields: LoggedPaperFields }
    | { kind: 'paper.edit'; id: string; changes: Partial<LoggedPaperFields> }
    | { kind: 'paper.delete'; id: string };

function timedPaper(
    write: TimedPaperWrite,
    stored?: PracticePaper
): PracticePaper {
    const { kind, id, subjectId, subjectName, startedAt, minutes, ...details } =
        write;
    return {
        ...{ id, sessionId: id, subjectId, startedAt: toIso(startedAt) },
        ...{ name: null, paper: null, date: null, mark: null },
        ...stored,
        minutes: stored?.minutes ?? minutes ?? null,
        ...details,
    };
}

/** Applying a write twice changes nothing, as on the server. */
export function applyPracticeWrite(
    papers: PracticePaper[],
    write: PracticeWrite
): PracticePaper[] {
    const { id } = write;
    const stored = papers.find((paper) => paper.id === id);
    const others = papers.filter((paper) => paper !== stored);
    switch (write.kind) {
        case 'practice.save':
            return [timedPaper(write, stored), ...others];
        case 'paper.log': {
            const { fields } = write;
            const startedAt = toIso(Date.parse(fields.date));
            return [
                stored ?? { ...fields, id, sessionId: null, startedAt },
                ...others,
            ];
        }
        case 'paper.edit':
            return stored
                ? [{ ...stored, ...write.changes }, ...others]
                : papers;
        case 'paper.delete':
            return others;
    }
}

const sendThenStore = storingIn(keys.practice, applyPracticeWrite);

const paperRecord = (id: string) => `paper:${id}`;

const logged = {
    recordsOf: ({ id }: PracticeWrite) => [paperRecord(id)],
    makesStale: ['exams'],
    retryableCodes: ['too_many_papers'],
    goneCode: 'paper_not_found',
} as const;

export const PRACTICE_WRITES: Handlers<PracticeWrite> = {
    'practice.save': {
        // It follows its session, and goes if that or the paper is deleted.
        recordsOf: ({ id }) => [sessionRecord(id), paperRecord(id)],
        effect: 'changes',
        deliver: sendThenStore((client, { id, name, paper, mark }) =>
            client.savePracticePaper({ id }, { name, paper, mark })
        ),
        makesStale: ['exams'],
        goneCode: 'session_not_found',
        describe: ({ subjectName, mark }) =>
            `${mark === undefined ? 'A' : 'The mark for a'} practice paper in ${subjectName}`,
    },
    'paper.log': {
        ...logged,
        effect: 'creates',
        deliver: sendThenStore((client, { id, fields }) =>
            client.logPracticePaper(null, { ...fields, id })
        ),
        describe: ({ fields }) => `Adding the paper ${fields.name}`,
    },
    'paper.edit': {
        ...logged,
        effect: 'changes',
        deliver: sendThenStore((client, { id, changes }) =>
            client.updateLoggedPaper({ id }, changes)
        ),
        describe: () => 'A change to a paper that you sat',
    },
    'paper.delete': {
        ...logged,
        effect: 'deletes',
        deliver: sendThenStore((client, { id }) =>
            client.deletePracticePaper({ id })
        ),
        describe: () => 'Deleting a practice paper',
    },
};

export const isPracticeWrite = familyTest<PracticeWrite>(PRACTICE_WRITES);

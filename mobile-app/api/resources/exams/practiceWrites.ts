import { type Mark, toIso } from '@study-timer-friends/rules';

import { familyTest, type Handlers } from '@/api/queue/handler';
import { keys } from '@/api/resources/keys';
import { sessionRecord } from '@/api/resources/sessions/writes';
import { storingIn } from '@/api/resources/storeWrite';
import type { PracticePaper } from '@/api/types';
import type { SubjectChoice } from '@/stores/ledger';

/** Records a session as a practice paper. With no `mark`, any that it has stays. */
export interface PracticeWrite extends SubjectChoice {
    kind: 'practice.save';
    /** The session's. */
    id: string;
    startedAt: number;
    mark?: Mark | null;
}

export function applyPracticeWrite(
    papers: PracticePaper[],
    write: PracticeWrite
): PracticePaper[] {
    const { id: sessionId, subjectId } = write;
    const stored = papers.find((paper) => paper.sessionId === sessionId);
    const { mark = stored?.mark ?? null } = write;
    return [
        { sessionId, subjectId, startedAt: toIso(write.startedAt), mark },
        ...papers.filter((paper) => paper !== stored),
    ];
}

export const PRACTICE_WRITES: Handlers<PracticeWrite> = {
    'practice.save': {
        // It follows its session, and goes if that is deleted.
        recordsOf: ({ id }) => [sessionRecord(id)],
        effect: 'changes',
        deliver: storingIn(
            keys.practice,
            applyPracticeWrite
        )((client, { id, mark }) => client.savePracticePaper({ id }, { mark })),
        makesStale: ['exams'],
        goneCode: 'session_not_found',
        describe: ({ subjectName, mark }) =>
            `${mark === undefined ? 'A' : 'The mark for a'} practice paper in ${subjectName}`,
    },
};

export const isPracticeWrite = familyTest<PracticeWrite>(PRACTICE_WRITES);

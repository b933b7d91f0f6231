import { type Mark, markProblem, toIso } from '@study-timer-friends/rules';

import { Refusal, refuseProblem } from '@/errors';
import * as examRows from '@/repositories/exams/exams';
import * as sessionRows from '@/repositories/sessions/sessions';
import { changeOwn } from '@/services/account/ownChanges';
import type { ServiceContext } from '@/services/context';

const UNMARKED = { score: null, outOf: null };

export async function listPractice(
    { database }: ServiceContext,
    userId: string
) {
    const rows = await examRows.listPractice(database, { userId });
    const items = rows.map(
        ({ sessionId, subjectId, startedAt, score, outOf }) => ({
            sessionId,
            subjectId,
            startedAt: toIso(startedAt),
            mark: score === null || outOf === null ? null : { score, outOf },
        })
    );
    return { items };
}

/** Records a session as a practice paper. With no `mark`, any that it has stays. */
export function savePractice(
    context: ServiceContext,
    userId: string,
    sessionId: string,
    { mark }: { mark?: Mark | null }
) {
    const { database } = context;
    if (mark) refuseProblem(markProblem(mark));
    return changeOwn(context, userId, 'exams:changed', async () => {
        if (!(await sessionRows.find(database, { userId, id: sessionId }))) {
            throw new Refusal('session_not_found');
        }
        await examRows.savePractice(database, {
            userId,
            sessionId,
            ...(mark === null ? UNMARKED : mark),
        });
    });
}

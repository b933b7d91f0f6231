import type { PracticePaper } from '@/api/types';

/** A practice paper takes its session's subject. Null is a deleted session. */
export function followSession(
    papers: PracticePaper[],
    id: string,
    session: { subjectId: string } | null
): PracticePaper[] {
    return papers.flatMap((paper) => {
        if (paper.sessionId !== id) return paper;
        return session ? { ...paper, subjectId: session.subjectId } : [];
    });
}

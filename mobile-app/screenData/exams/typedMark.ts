import { type Mark, markProblem } from '@study-timer-friends/rules';

import type { TypedMark } from '@/components/exams/MarkFields';

const TYPED_MARK = /^(\d+(?:[.,]\d{1,2})?)\s*(?:(%)|(?:\/|out of)\s*(\d+))?$/i;

/** Takes `78`, `78.5`, `78/80` or `78%`. Throws with the reason otherwise. */
export function readMark(typedScore: string, typedOutOf: string): Mark {
    const [, score, percent, total] =
        TYPED_MARK.exec(typedScore.normalize('NFKC').trim()) ?? [];
    if (!score) throw new Error('Enter your mark as a number, such as 78.');
    const mark = {
        score: Number(score.replace(',', '.')),
        outOf: percent ? 100 : Number((total ?? typedOutOf).normalize('NFKC')),
    };
    const problem = markProblem(mark);
    if (problem) throw new Error(problem);
    return mark;
}

/** Null while the mark is left blank. */
export const readOptionalMark = ({ score, outOf }: TypedMark) =>
    score.trim() === '' ? null : readMark(score, outOf);

export const typedMarkOf = (
    mark: Mark | null,
    usualOutOf?: number
): TypedMark => ({
    score: String(mark?.score ?? ''),
    outOf: String(mark?.outOf ?? usualOutOf ?? ''),
});

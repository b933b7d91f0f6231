import {
    LIMITS,
    type Mark,
    markProblem,
    textProblem,
    tidyText,
} from '@study-timer-friends/rules';

import type { ExamFields } from '@/api/resources/exams/writes';
import type { PaperDraft } from '@/components/exams/PaperSheet';
import { requireMinutes } from '@/screenData/typedMinutes';

export const draftOf = (paper: Omit<ExamFields, 'subjectId'>): PaperDraft => ({
    name: paper.name,
    date: paper.date,
    startTime: paper.startTime,
    reading: String(paper.readingMin ?? ''),
    working: String(paper.workingMin ?? ''),
});

function optionalMinutes(
    what: string,
    text: string,
    least: number,
    most: number
) {
    return text.trim() === '' ? null : requireMinutes(text, least, most, what);
}

/** Throws with the reason when the draft cannot be saved. */
export function readDraft({
    name,
    date,
    startTime,
    reading,
    working,
}: PaperDraft) {
    const problem = textProblem('paperName', name);
    if (problem) throw new Error(problem);
    return {
        name: tidyText('paperName', name),
        date,
        startTime,
        readingMin: optionalMinutes(
            'reading time',
            reading,
            0,
            LIMITS.maxReadingMin
        ),
        workingMin: optionalMinutes(
            'working time',
            working,
            1,
            LIMITS.maxWorkingMin
        ),
    };
}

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

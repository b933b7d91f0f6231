import { LIMITS, textProblem, tidyText } from '@study-timer-friends/rules';

import type { ExamFields } from '@/api/resources/exams/writes';
import type { PaperDraft } from '@/components/exams/PaperSheet';
import { requireMinutes } from '@/screenData/typedMinutes';

import { readOptionalMark, typedMarkOf } from './typedMark';

export const draftOf = (
    paper: Omit<ExamFields, 'subjectId'>,
    usualOutOf?: number
): PaperDraft => ({
    kind: paper.kind,
    sat: paper.sat,
    mark: typedMarkOf(paper.mark, usualOutOf),
    name: paper.name,
    date: paper.date,
    startTime: paper.startTime,
    reading: String(paper.readingMin ?? ''),
    working: String(paper.workingMin ?? ''),
});

/** Throws with the reason when it cannot name a paper. */
export function requirePaperName(typed: string): string {
    const problem = textProblem('paperName', typed);
    if (problem) throw new Error(problem);
    return tidyText('paperName', typed);
}

export function optionalMinutes(
    what: string,
    text: string,
    least: number,
    most: number
) {
    return text.trim() === '' ? null : requireMinutes(text, least, most, what);
}

/** Throws with the reason when the draft cannot be saved. */
export function readDraft(
    { kind, name, date, startTime, reading, working, sat, mark }: PaperDraft,
    today: string
) {
    return {
        kind,
        name: requirePaperName(name),
        // A paper that has been put off is to come again.
        sat: sat && date <= today,
        mark: readOptionalMark(mark),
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

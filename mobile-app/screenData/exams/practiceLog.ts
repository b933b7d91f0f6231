import { isPlainPaper, type Mark, percentOf } from '@study-timer-friends/rules';

import type { PracticePaper } from '@/api/types';
import type { Trend } from '@/components/exams/TrendChart';

// What the subject page draws from a subject's practice papers, which come newest first.

const MARKS_DRAWN = 8;

/** What that paper of that subject was last out of. */
export const lastOutOf = (
    papers: PracticePaper[],
    subjectId: string,
    paper: string | null
) =>
    papers.find(
        (one) => one.subjectId === subjectId && one.paper === paper && one.mark
    )?.mark?.outOf;

export const unmarkedFirst = <Paper extends PracticePaper>(papers: Paper[]) => [
    ...papers.filter(({ mark }) => !mark),
    ...papers.filter(({ mark }) => mark),
];

/**
 * A series for each kind of paper. One that was never told its kind is the
 * subject's only paper, or else goes with those that are out of the same total.
 */
export function trendsOf(papers: PracticePaper[], listed: string[]): Trend[] {
    const series = new Map<string, Mark[]>();
    for (const { paper, mark } of papers) {
        if (!mark) continue;
        const kind =
            paper ?? (listed.length > 1 ? `Out of ${mark.outOf}` : listed[0]);
        const title = !kind || isPlainPaper(kind) ? 'Practice marks' : kind;
        if (!series.has(title)) series.set(title, []);
        series.get(title)!.push(mark);
    }
    return [...series]
        .map(([title, marks]) => ({
            title,
            count: marks.length,
            percents: marks.slice(0, MARKS_DRAWN).map(percentOf).reverse(),
        }))
        .sort((a, b) => a.title.localeCompare(b.title));
}

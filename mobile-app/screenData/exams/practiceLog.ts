import { isPlainPaper, type Mark, percentOf } from '@study-timer-friends/rules';

import type { PracticePaper } from '@/api/types';
import type { Trend } from '@/components/exams/TrendChart';

// What the subject page draws from a subject's practice papers, which come newest first.

const MARKS_DRAWN = 8;

/** The same for every name of a subject's only paper, and for none. */
export const paperKey = (paper: string | null) =>
    !paper || isPlainPaper(paper) ? '' : paper;

/** What that paper of that subject was last out of. */
export function lastOutOf(
    papers: Pick<PracticePaper, 'subjectId' | 'paper' | 'mark'>[],
    subjectId: string,
    paper: string
) {
    const last = papers.find(
        (one) =>
            one.mark &&
            one.subjectId === subjectId &&
            paperKey(one.paper) === paperKey(paper)
    );
    return last?.mark?.outOf;
}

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
        const title = paperKey(kind ?? null) || 'Practice marks';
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

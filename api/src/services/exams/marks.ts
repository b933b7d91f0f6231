import { type Mark, markProblem } from '@study-timer-friends/rules';

import { refuseProblem } from '@/errors';

interface MarkColumns {
    score: number | null;
    outOf: number | null;
}

/** A record's fields as a request gives them, with `mark` for its two columns. */
export type WithMark<Row> = Omit<Row, keyof MarkColumns> & {
    mark: Mark | null;
};

export const UNMARKED: MarkColumns = { score: null, outOf: null };

export const markOf = ({ score, outOf }: MarkColumns): Mark | null =>
    score === null || outOf === null ? null : { score, outOf };

/** With no `mark`, the columns are left out, and any that is stored stays. */
export function inColumns<Fields extends { mark?: Mark | null }>({
    mark,
    ...fields
}: Fields) {
    if (mark) refuseProblem(markProblem(mark));
    return { ...fields, ...(mark === null ? UNMARKED : mark) };
}

export interface Mark {
    score: number;
    outOf: number;
}

const MOST_MARKS = 1000;

/** Why this cannot be a mark, or null. */
export function markProblem({ score, outOf }: Mark): string | null {
    if (!Number.isInteger(outOf) || outOf < 1 || outOf > MOST_MARKS) {
        return `A paper is out of a whole number, from 1 to ${MOST_MARKS}.`;
    }
    return score >= 0 && score <= outOf
        ? null
        : `The mark must be from 0 to ${outOf}.`;
}

export const percentOf = ({ score, outOf }: Mark) =>
    Math.round((100 * score) / outOf);

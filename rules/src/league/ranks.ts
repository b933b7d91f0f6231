/** Sorts highest first. Ties share a rank (1, 2, 2, 4) and keep their order. */
export function withRanks<T>(
    rows: T[],
    scoreOf: (row: T) => number
): (T & { rank: number })[] {
    const sorted = [...rows].sort((a, b) => scoreOf(b) - scoreOf(a));
    let rank = 0;
    let previous = Infinity;
    return sorted.map((row, index) => {
        if (scoreOf(row) < previous) rank = index + 1;
        previous = scoreOf(row);
        // A field after the spread would be many times slower on Node 20.
        return { rank, ...row };
    });
}

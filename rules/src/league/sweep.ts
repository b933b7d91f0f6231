import type { Interval } from '../sessions/span';

function sortedEdges(claims: Interval[][]): Float64Array {
    const edges: number[] = [];
    for (const intervals of claims) {
        for (const { from, to } of intervals) edges.push(from, to);
    }
    return new Float64Array(edges).sort();
}

/** The first index in the sorted edges that is not before `at`. */
function indexAtOrAfter(edges: Float64Array, at: number): number {
    let low = 0;
    let high = edges.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (edges[middle]! < at) low = middle + 1;
        else high = middle;
    }
    return low;
}

/**
 * Gives each moment to the first claim that covers it, and returns the
 * milliseconds that each claim won. The edges of all the intervals cut time
 * into slices, and each slice is handed out once, so this is O(n log n).
 */
export function sweep(claims: Interval[][]): number[] {
    const edges = sortedEdges(claims);
    // A free slice points at itself, and a taken one towards the next free.
    const onward = new Int32Array(edges.length).map((_, slice) => slice);

    function firstFree(from: number): number {
        let slice = from;
        while (onward[slice] !== slice) {
            // Shortens the way for the next search.
            onward[slice] = onward[onward[slice]!]!;
            slice = onward[slice]!;
        }
        return slice;
    }

    return claims.map((intervals) => {
        let wonMs = 0;
        for (const { from, to } of intervals) {
            let slice = firstFree(indexAtOrAfter(edges, from));
            while (edges[slice]! < to) {
                wonMs += edges[slice + 1]! - edges[slice]!;
                onward[slice] = slice + 1;
                slice = firstFree(slice);
            }
        }
        return wonMs;
    });
}

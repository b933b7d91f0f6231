import { SECOND_MS } from '@study-timer-friends/rules';

import type { Database } from '@/db/database';
import { type Histogram, readHistogram } from '@/repositories/league/boards';

export type HistogramCache = (boardKey: string) => Promise<Histogram>;

const FRESH_FOR_MS = 5 * SECOND_MS;

/** Spares a count of a whole board for each viewer who is far down it. */
export function createHistogramCache(
    database: Database,
    clock: () => number
): HistogramCache {
    const histograms = new Map<string, Promise<Histogram>>();
    let clearedAt = clock();
    return (boardKey) => {
        if (Math.abs(clock() - clearedAt) >= FRESH_FOR_MS) {
            histograms.clear();
            clearedAt = clock();
        }
        let histogram = histograms.get(boardKey);
        if (!histogram) {
            histogram = readHistogram(database, { boardKey });
            histograms.set(boardKey, histogram);
            histogram.catch(() => histograms.delete(boardKey));
        }
        return histogram;
    };
}

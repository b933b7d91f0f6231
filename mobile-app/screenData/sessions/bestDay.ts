import { yearOf } from '@study-timer-friends/rules';

import type { Studied } from '@/api/resources/progress/studiedDays';

// With less, nearly every day would be the best.
export const LEAST_BEST_DAY_MIN = 60;
const LEAST_EARLIER_DAYS = 7;

/** The minutes that make today the year's best, or null while it is too soon to say. */
export function dayToBeat(
    studied: Omit<Studied, 'subjectId'>[],
    today: string
): number | null {
    const byDate = new Map<string, number>();
    for (const { localDate, minutes } of studied) {
        if (localDate < today && yearOf(localDate) === yearOf(today))
            byDate.set(localDate, (byDate.get(localDate) ?? 0) + minutes);
    }
    if (byDate.size < LEAST_EARLIER_DAYS) return null;
    return Math.max(LEAST_BEST_DAY_MIN, Math.max(...byDate.values()) + 1);
}

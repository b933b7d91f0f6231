import { addDays, RECENT_DAYS } from '@study-timer-friends/rules';

import type { Studied } from '@/api/resources/progress/studiedDays';

/** The user's minutes in the recent days, by subject id. */
export function recentMinutes(studied: Studied[], today: string) {
    const since = addDays(today, 1 - RECENT_DAYS);
    const totals = new Map<string, number>();
    for (const { subjectId, localDate, minutes } of studied) {
        if (localDate >= since)
            totals.set(subjectId, (totals.get(subjectId) ?? 0) + minutes);
    }
    return totals;
}

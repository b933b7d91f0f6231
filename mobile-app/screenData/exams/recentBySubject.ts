import { addDays, RECENT_DAYS } from '@study-timer-friends/rules';

import {
    type KnownSession,
    totalMinutes,
} from '@/api/resources/sessions/known';
import { groupSessions } from '@/screenData/sessions/sessionLines';

/** By subject id: the user's recent minutes, and the last day that had any. */
export function recentBySubject(newestFirst: KnownSession[], today: string) {
    const studied = newestFirst.filter(({ minutes }) => minutes > 0);
    const bySubject = groupSessions(studied, 'subjectId');
    const since = addDays(today, 1 - RECENT_DAYS);
    return {
        minutes: new Map(
            bySubject.map(([id, all]) => [
                id,
                totalMinutes(all.filter(({ localDate }) => localDate >= since)),
            ])
        ),
        lastDates: new Map(
            bySubject.map(([id, [latest]]) => [id, latest.localDate])
        ),
    };
}

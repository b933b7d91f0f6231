import { addDays, RECENT_DAYS } from '@study-timer-friends/rules';

import {
    type KnownSession,
    totalMinutes,
} from '@/api/resources/sessions/known';
import { groupSessions } from '@/screenData/sessions/sessionLines';

/** The user's minutes in the recent days, by subject id. */
export function recentMinutes(sessions: KnownSession[], today: string) {
    const since = addDays(today, 1 - RECENT_DAYS);
    const recent = sessions.filter(({ localDate }) => localDate >= since);
    return new Map(
        groupSessions(recent, 'subjectId').map(([id, all]) => [
            id,
            totalMinutes(all),
        ])
    );
}

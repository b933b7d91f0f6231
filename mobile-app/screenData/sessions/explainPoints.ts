import {
    formatMinutes,
    LIMITS,
    type SessionCredit,
    type UncountedReason,
    voidedMinutes,
} from '@study-timer-friends/rules';

import type { KnownSession } from '@/api/resources/sessions/known';
import { MOST_COUNTED } from '@/wording';

const WHY_UNCOUNTED: Record<UncountedReason, string> = {
    added: 'Added study is in your history and calendar, but only timed sessions earn points.',
    too_short: `It’s in your history. Sessions count for points from ${LIMITS.minCountedMin} minutes.`,
    synced_late:
        'Its week ended before it could sync, so it’s in your history only.',
    clock: 'This device’s clock put it in the future, so it’s in your history only.',
    voided: 'A moderator took it out of the league. It stays in your history.',
};

/** Why a session earned nothing, or less than its length. */
export function explainPoints(
    session: KnownSession,
    credit: SessionCredit | undefined
) {
    if (session.refusal) {
        return `The server didn’t take it: ${session.refusal} It’s kept under Sync in Settings.`;
    }
    if (session.uncountedReason) return WHY_UNCOUNTED[session.uncountedReason];
    const voidedMin = voidedMinutes(session);
    if (voidedMin > 0) {
        return `${formatMinutes(voidedMin)} of it is time that a moderator took out of the league.`;
    }
    const { countableMin, durationMin } = session;
    if (countableMin && countableMin < durationMin) {
        return `Its week ended before it could sync, so the first ${formatMinutes(countableMin)} counts: that much had reached the server.`;
    }
    if (credit?.overlapMin) {
        return `${formatMinutes(credit.overlapMin)} overlaps an earlier session, and time counts once.`;
    }
    if (durationMin > LIMITS.maxCountedMin) {
        return `The first ${MOST_COUNTED} of a session count.`;
    }
    return credit && credit.pointsAfter === credit.pointsBefore
        ? 'These minutes count toward your next point.'
        : null;
}

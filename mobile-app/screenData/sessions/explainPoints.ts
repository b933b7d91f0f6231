import {
    formatMinutes,
    LIMITS,
    type SessionCredit,
    type UncountedReason,
    voidedMinutes,
} from '@study-timer-friends/rules';

import type { JoinedSession } from '@/api/resources/sessions/joined';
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

/** Why one session of a sitting that counts gave less than its length. */
function explainPart(part: KnownSession): string | null {
    const { uncountedReason, countableMin, durationMin } = part;
    if (uncountedReason) {
        return `${formatMinutes(durationMin)} of it earns no points. ${WHY_UNCOUNTED[uncountedReason]}`;
    }
    const voidedMin = voidedMinutes(part);
    if (voidedMin > 0) {
        return `${formatMinutes(voidedMin)} of it is time that a moderator took out of the league.`;
    }
    return countableMin && countableMin < durationMin
        ? `Its week ended before it could sync, so the first ${formatMinutes(countableMin)} counts: that much had reached the server.`
        : null;
}

/** Why a session earned nothing, or less than its length. */
export function explainPoints(
    session: JoinedSession,
    credit: SessionCredit | undefined
) {
    if (session.refusal) {
        return `The server didn’t take it: ${session.refusal} It’s kept under Sync in Settings.`;
    }
    if (session.uncountedReason) return WHY_UNCOUNTED[session.uncountedReason];
    const ofPart = session.parts.map(explainPart).find(Boolean);
    if (ofPart) return ofPart;
    if (credit?.overlapMin) {
        return `${formatMinutes(credit.overlapMin)} overlaps an earlier session, and time counts once.`;
    }
    if (
        credit &&
        credit.minutes >= LIMITS.maxCountedMin &&
        credit.minutes < session.durationMin
    ) {
        return `At most ${MOST_COUNTED} count in one go.`;
    }
    return credit && credit.pointsAfter === credit.pointsBefore
        ? 'These minutes count toward your next point.'
        : null;
}

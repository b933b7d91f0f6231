import { subjectNameKey } from '@study-timer-friends/rules';

import type { Seat } from '@/repositories/league/seats';
import { type Account, requireProfile } from '@/services/account/accounts';
import { digest } from '@/services/digest';

/** The seat that the user's first counted session of a week would give them. */
export function seatFor(account: Account): Seat {
    return {
        segment: requireProfile(account),
        universityId: account.universityId,
    };
}

/**
 * A catalogue course has one board for each segment and week. Self-named
 * subjects meet by name, and units only within their university.
 */
export function boardKeyFor(
    weekKey: string,
    { segment, universityId }: Seat,
    subject: { subjectId: string; ownName: string | null }
): string {
    const course =
        subject.ownName === null
            ? subject.subjectId
            : `${universityId ?? ''}/${digest(subjectNameKey(subject.ownName))}`;
    return `${weekKey}/${segment}/${course}`;
}

import { formatMinutes, withRanks } from '@study-timer-friends/rules';

import type { Squad } from '@/api/types';
import { ordinal } from '@/wording';

type Member = Squad['members'][number];

function totalText(
    { pending, weekMinutes }: Member,
    own: boolean,
    isViewerPending: boolean
) {
    if (pending) return `${own ? 'You haven’t' : 'Hasn’t'} chosen to stay yet`;
    if (isViewerPending) return null;
    return weekMinutes === null
        ? 'Total not shared'
        : `${formatMinutes(weekMinutes)} this week`;
}

interface Viewer {
    userId: string;
    weekKey: string;
    studyingIds: string[];
}

/** Whoever is studying comes first, then the most hours. Ranks go by hours alone. */
export function presentMembers(
    squad: Pick<Squad, 'members' | 'weekKey'>,
    viewer: Viewer
) {
    const isViewerPending = squad.members.some(
        ({ userId, pending }) => pending && userId === viewer.userId
    );
    const weekHasEnded = squad.weekKey < viewer.weekKey;
    const members = squad.members.map((member) => ({
        ...member,
        weekMinutes: member.pending
            ? null
            : member.weekMinutes && (weekHasEnded ? 0 : member.weekMinutes),
    }));
    return withRanks(members, ({ weekMinutes }) => weekMinutes ?? -1)
        .map((member) => {
            const own = member.userId === viewer.userId;
            const admin = member.role === 'admin';
            const parts = [
                member.weekMinutes && ordinal(member.rank),
                totalText(member, own, isViewerPending),
                admin && 'Admin',
            ];
            return {
                ...member,
                admin,
                own,
                studying: viewer.studyingIds.includes(member.userId),
                detail: parts.filter(Boolean).join(' · '),
            };
        })
        .sort((a, b) => Number(b.studying) - Number(a.studying));
}

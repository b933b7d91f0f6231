import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useSquadList } from '@/api/resources/squads/squads';
import type { StudyingData } from '@/components/squads/StudyingFriends';
import { listNames } from '@/wording';

import { useCheer } from './cheer';

/** Who in the user's squads is studying now, or null. */
export function useStudyingFriends(): StudyingData | null {
    const { status, userId: ownId } = useAccount();
    // Without the socket this could be out of date, so nobody is named.
    const live = useStore(status, (state) => state.socketConnected);
    const { data: squads = [] } = useSquadList();
    const onCheer = useCheer();
    const byId = new Map(
        squads.flatMap(({ id, studying }) =>
            studying.map(
                (friend) => [friend.userId, { ...friend, squadId: id }] as const
            )
        )
    );
    byId.delete(ownId);
    if (!live || byId.size === 0) return null;
    const friends = [...byId.values()];
    const names = listNames(friends.map(({ nickname }) => nickname));
    return {
        line: `${names} ${friends.length === 1 ? 'is' : 'are'} studying now`,
        friends,
        onCheer,
    };
}

import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useSquadList } from '@/api/resources/squads/squads';
import { listNames } from '@/wording';

/** Who in the user's squads is studying now, in one line, or null. */
export function useStudyingLine(): string | null {
    const { status, userId: ownId } = useAccount();
    // Without the socket this could be out of date, so nobody is named.
    const live = useStore(status, (state) => state.socketConnected);
    const { data: squads = [] } = useSquadList();
    const names = new Set(
        squads

            .flatMap(({ studying }) => studying)
            .filter(({ userId }) => userId !== ownId)
            .map(({ nickname }) => nickname)
    );
    if (!live || names.size === 0) return null;
    return `${listNames([...names])} ${names.size === 1 ? 'is' : 'are'} studying now`;
}

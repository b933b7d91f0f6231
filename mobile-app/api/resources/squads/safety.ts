import type { ReportReason } from '@study-timer-friends/rules';
import { useQuery } from '@tanstack/react-query';

import { useAccountData } from '@/api/AccountDataContext';
import { keys } from '@/api/resources/keys';
import type { AfterBlock } from '@/viewModels';

export function useBlockedPeople() {
    const { client } = useAccountData();
    return useQuery({
        queryKey: keys.blocks,
        queryFn: async () => (await client.listBlocks()).data.items,
    });
}

/** Who added the user this week, and has since gone from their squads. */
export function useAdders() {
    const { client } = useAccountData();
    return useQuery({
        queryKey: keys.adders,
        queryFn: async () => (await client.listAdders()).data.items,
    });
}

export function useSafetyMutations() {
    const { client, cache, userId: ownId } = useAccountData();
    const refetch = () => cache.refetch('people');
    return {
        listRunBy: async (userId: string) =>
            (await client.listSquadsRunBy({ userId })).data.items,
        async block(userId: string, then?: AfterBlock) {
            await client.blockUser(null, { userId });
            try {
                for (const { id } of then?.squads ?? []) {
                    if (then?.step === 'demote')
                        await client.demoteSquadAdmin({ id, userId });
                    else
                        await client.removeSquadMember({
                            id,
                            userId: then?.step === 'leave' ? ownId : userId,
                        });
                }
            } finally {
                await refetch();
            }
        },
        unblock: (userId: string) =>
            client.unblockUser({ userId }).then(refetch),
        report: (userId: string, reason: ReportReason, text: string) =>
            client.reportUser(null, { userId, reason, text }),
    };
}

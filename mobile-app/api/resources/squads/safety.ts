import type { ReportReason } from '@study-timer-friends/rules';
import { useQuery } from '@tanstack/react-query';

import { useAccountData } from '@/api/AccountDataContext';
import { keys } from '@/api/resources/keys';

export function useBlockedPeople() {
    const { client } = useAccountData();
    return useQuery({
        queryKey: keys.blocks,
        queryFn: async () => (await client.listBlocks()).data.items,
    });
}

export function useSafetyMutations() {
    const { client, cache } = useAccountData();
    const refetch = () => cache.refetch('people');
    return {
        block: (userId: string) =>
            client.blockUser(null, { userId }).then(refetch),
        unblock: (userId: string) =>
            client.unblockUser({ userId }).then(refetch),
        report: (userId: string, reason: ReportReason, text: string) =>
            client.reportUser(null, { userId, reason, text }),
    };
}

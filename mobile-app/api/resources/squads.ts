import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/account/AccountContext';
import { Refusal } from '@/api/errors';

import { keys } from './keys';

export function useSquadList() {
    const { client } = useAccount();
    return useQuery({
        queryKey: [...keys.squads, 'list'],
        queryFn: async () => (await client.listSquads()).data.items,
    });
}

/** Null once she has left it or been removed. */
export function useSquad(id: string) {
    const { client } = useAccount();
    return useQuery({
        queryKey: [...keys.squadDetails, id],
        queryFn: () =>
            client.getSquad({ id }).then(
                ({ data }) => data,
                (error) => {
                    if (error instanceof Refusal) return null;
                    throw error;
                }
            ),
        staleTime: 0,
    });
}

export function useBlockedPeople() {
    const { client } = useAccount();
    return useQuery({
        queryKey: keys.blocks,
        queryFn: async () => (await client.listBlocks()).data.items,
    });
}

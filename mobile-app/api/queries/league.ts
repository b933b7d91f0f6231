import { weekKeyOf } from '@study-timer-friends/rules';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../AccountContext';
import { Busy } from '../errors';
import { keys } from './keys';
import { useToday } from './profile';

/** The week is in the key, so last week's board is gone the moment it ends. */
function useBoard<T extends { weekKey: string }>(
    name: string[],
    enabled: boolean,
    fetchBoard: () => Promise<{ data: T }>
) {
    const weekKey = weekKeyOf(useToday());
    return useQuery({
        queryKey: [...keys.league, weekKey, ...name],
        enabled,
        async queryFn() {
            const { data } = await fetchBoard();
            if (data.weekKey === weekKey) return data;
            throw new Busy('The new week is starting. Try again in a moment.');
        },
    });
}

export function useDivision() {
    const { client } = useAccount();
    return useBoard(['division'], true, () => client.getDivision());
}

export function useSubjectBoard(subjectId: string, shown: boolean) {
    const { client } = useAccount();
    return useBoard(['subject', subjectId], shown, () =>
        client.getSubjectBoard({ subjectId })
    );
}

export function useUniversityBoard(shown: boolean) {
    const { client } = useAccount();
    return useBoard(['universities'], shown, () => client.getUniversityBoard());
}

export function useLastWeek() {
    const { client } = useAccount();
    const weekKey = weekKeyOf(useToday());
    return useQuery({
        queryKey: [...keys.league, weekKey, 'last-week'],
        queryFn: async () => (await client.getLastWeek()).data,
    });
}

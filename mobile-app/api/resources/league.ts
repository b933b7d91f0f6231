import { shiftWeekKey, weekKeyOf } from '@study-timer-friends/rules';
import { useQuery } from '@tanstack/react-query';

import { useAccountData } from '@/api/AccountDataContext';
import { Busy } from '@/api/errors';

import { keys } from './keys';
import { useToday } from './profile/queries';

/** At midnight the app's week can turn a moment before the server's. */
function requireWeek(reply: { weekKey: string }, weekKey: string) {
    if (reply.weekKey === weekKey) return;
    throw new Busy('The new week is starting. Try again in a moment.');
}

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
            requireWeek(data, weekKey);
            return data;
        },
    });
}

export function useDivision() {
    const { client } = useAccountData();
    return useBoard(['division'], true, () => client.getDivision());
}

export function useSubjectBoard(subjectId: string, shown: boolean) {
    const { client } = useAccountData();
    return useBoard(['subject', subjectId], shown, () =>
        client.getSubjectBoard({ subjectId })
    );
}

export function useUniversityBoard(shown: boolean) {
    const { client } = useAccountData();
    return useBoard(['universities'], shown, () => client.getUniversityBoard());
}

export function useLastWeek() {
    const { client } = useAccountData();
    const weekKey = weekKeyOf(useToday());
    return useQuery({
        queryKey: [...keys.league, weekKey, 'last-week'],
        async queryFn() {
            const { data } = await client.getLastWeek();
            if (data.result)
                requireWeek(data.result, shiftWeekKey(weekKey, -1));
            return data;
        },
    });
}

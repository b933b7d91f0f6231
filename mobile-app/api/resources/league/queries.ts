import { LIMITS, shiftWeekKey, weekKeyOf } from '@study-timer-friends/rules';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useAccountData } from '@/api/AccountDataContext';
import { Busy } from '@/api/errors';
import { useToday } from '@/api/resources/account/queries';
import { keys } from '@/api/resources/keys';

export interface Interest {
    /** Whether the board is wanted at all. */
    shown: boolean;
    /** Whether the user is looking at it, so that it should follow changes. */
    watched?: boolean;
}

/** At midnight the app's week can turn a moment before the server's. */
function requireWeek(reply: { weekKey: string }, weekKey: string) {
    if (reply.weekKey === weekKey) return;
    throw new Busy('The new week is starting. Try again in a moment.');
}

/** The week is in the key, so last week's board is gone the moment it ends. */
function useBoard<T extends { weekKey: string }>(
    name: string[],
    { shown, watched }: Interest,
    fetchBoard: () => Promise<{ data: T }>
) {
    const weekKey = weekKeyOf(useToday());
    return useQuery({
        queryKey: [...keys.league, weekKey, ...name],
        enabled: shown,
        // Asking costs less than telling: a session can change thousands of screens.
        refetchInterval: watched ? LIMITS.boardRefreshMs : false,
        async queryFn() {
            const { data } = await fetchBoard();
            requireWeek(data, weekKey);
            return data;
        },
    });
}

export function useDivision(interest: Interest) {
    const { client } = useAccountData();
    return useBoard(['division'], interest, () => client.getDivision());
}

export function useSubjectBoard(subjectId: string, interest: Interest) {
    const { client } = useAccountData();
    return useBoard(['subject', subjectId], interest, () =>
        client.getSubjectBoard({ subjectId })
    );
}

export function useUniversityBoard(interest: Interest) {
    const { client } = useAccountData();
    return useBoard(['universities'], interest, () =>
        client.getUniversityBoard()
    );
}

export function useLastWeek(watched = false) {
    const { client } = useAccountData();
    const weekKey = weekKeyOf(useToday());
    return useQuery({
        queryKey: [...keys.league, weekKey, 'last-week'],
        refetchInterval: ({ state }) =>
            watched &&
            state.data?.result?.final === false &&
            LIMITS.boardRefreshMs,
        async queryFn() {
            const { data } = await client.getLastWeek();
            if (data.result)
                requireWeek(data.result, shiftWeekKey(weekKey, -1));
            return data;
        },
    });
}

export function usePastWeeks(refetchOnMount: 'always' | false = 'always') {
    const { client } = useAccountData();
    const lastWeek = shiftWeekKey(weekKeyOf(useToday()), -1);
    return useInfiniteQuery({
        queryKey: [...keys.league, 'weeks'],
        refetchOnMount,
        initialPageParam: null as string | null,
        async queryFn({ pageParam }) {
            const cursor = pageParam ?? undefined;
            return (await client.listWeeks({ cursor })).data;
        },
        getNextPageParam: ({ nextCursor }) => nextCursor,
        // Last week can arrive at midnight, or with a late session, and then moves until it is final.
        refetchInterval({ state }) {
            const latest = state.data?.pages[0]?.items[0];
            return (
                !(latest?.weekKey === lastWeek && latest.final) &&
                LIMITS.boardRefreshMs
            );
        },
    });
}

/** Fetches the user's sessions and every board on screen again. */
export function useLeagueRefresh() {
    const { cache } = useAccountData();
    return () => cache.refetch('sessions');
}

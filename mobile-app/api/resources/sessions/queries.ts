import {
    addDays,
    type DateRange,
    MINUTE_MS,
    monthAround,
    RECENT_DAYS,
    scoreWeek,
    weekAround,
    weekKeyOf,
} from '@study-timer-friends/rules';
import {
    infiniteQueryOptions,
    QueryObserver,
    queryOptions,
    useInfiniteQuery,
    useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AccountData } from '@/api/accountData';
import { useAccountData } from '@/api/AccountDataContext';
import { useQueuedLater } from '@/api/queue/useQueued';
import { useToday, useZone } from '@/api/resources/account/queries';
import { keys } from '@/api/resources/keys';
import { useLoad } from '@/api/resources/load';
import { isLoaded, UPDATED_AT } from '@/api/resources/loadState';
import type { Session } from '@/api/types';

import {
    findCachedSession,
    findCoveredRange,
    isWithin,
    withNeighbours,
} from './cache';
import { type KnownSession, knownSessions } from './known';
import { isSessionWrite } from './writes';

const RANGE_PAGE_SIZE = 500;
const HISTORY_PAGE_SIZE = 30;
// The socket says when sessions change, so they rarely need asking for.
export const SESSIONS_STALE_AFTER_MS = 5 * MINUTE_MS;

export function sessionRangeQuery({ client }: AccountData, range: DateRange) {
    return queryOptions({
        queryKey: [...keys.sessionRanges, range],
        staleTime: SESSIONS_STALE_AFTER_MS,
        async queryFn() {
            const sessions: Session[] = [];
            let cursor: string | undefined;
            do {
                const page = {
                    ...withNeighbours(range),
                    cursor,
                    limit: RANGE_PAGE_SIZE,
                };
                const { data } = await client.listSessions(page);
                sessions.push(...data.items);
                cursor = data.nextCursor ?? undefined;
            } while (cursor);
            return sessions;
        },
    });
}

/** With the Sunday before, whose last session can overlap Monday's first. */
export function scoringRange(date: string): DateRange {
    const { from, to } = weekAround(date);
    return { from: addDays(from, -1), to };
}

/** Holds the recent days in whole weeks, so that the same list serves from Monday to Sunday. */
export function recentRange(today: string): DateRange {
    const { from, to } = weekAround(today);
    return { from: addDays(from, -RECENT_DAYS), to };
}

function useKnown(saved: Session[] | undefined): KnownSession[] {
    const { clock } = useAccountData();
    const queue = useQueuedLater(isSessionWrite);
    const zone = useZone();
    const today = useToday();
    return useMemo(
        () => knownSessions(saved ?? [], queue, clock.now(), zone),
        // eslint-disable-next-line react-hooks/exhaustive-deps -- A new day can make a waiting session late.
        [saved, queue, clock, zone, today]
    );
}

/** `openedId` is one that another list showed, and this one may not have yet. */
export function useSessionsIn(
    { from, to }: DateRange,
    { openedId, enabled = true }: { openedId?: string; enabled?: boolean } = {}
) {
    const account = useAccountData();
    const query = useQuery({
        ...sessionRangeQuery(account, { from, to }),
        enabled,
        // So a week that begins offline is known to be empty, and not unloaded.
        initialData: () =>
            findCoveredRange(account.cache.queryClient, { from, to }),

        initialDataUpdatedAt: UPDATED_AT.unconfirmed,
    });
    const { data } = query;
    const missingId =
        openedId &&
        !(query.isFetchedAfterMount && query.isSuccess) &&
        !data?.some(({ id }) => id === openedId)
            ? openedId
            : null;
    const saved = useMemo(() => {
        const copy =
            missingId &&
            findCachedSession(account.cache.queryClient, missingId);
        return copy ? [copy, ...(data ?? [])] : data;
    }, [account, data, missingId]);
    const known = useKnown(saved);
    const sessions = useMemo(
        () => known.filter((one) => isWithin({ from, to }, one.localDate)),
        [known, from, to]
    );
    return { sessions, nearby: known, load: useLoad(query) };
}

/** The date's month, or its day alone where the device holds that and not the month. */
export function useSessionsAround(date: string) {
    const { queryClient } = useAccountData().cache;
    const range = useMemo(() => {
        const month = monthAround(date);
        const isHeld = (one: DateRange) => findCoveredRange(queryClient, one);
        return [month, { from: date, to: date }].find(isHeld) ?? month;
    }, [queryClient, date]);
    return useSessionsIn(range);
}

/** Keeps asking for the date's month, and answers once it has loaded. */
export function whenMonthLoads(account: AccountData, date: string) {
    const observer = new QueryObserver(
        account.cache.queryClient,
        sessionRangeQuery(account, monthAround(date))
    );
    return new Promise<Session[]>((resolve) => {
        const stop = observer.subscribe((result) => {
            if (!result.data || !isLoaded(result)) return;
            resolve(result.data);
            stop();
        });
    });
}

/** The week that holds the date, scored by the same recount as the server's. */
export function useWeekOf(date: string, openedId?: string) {
    const weekKey = weekKeyOf(date);
    const range = useMemo(() => scoringRange(date), [date]);
    const { sessions, nearby, load } = useSessionsIn(range, { openedId });
    const week = useMemo(
        () => ({
            sessions: sessions.filter((one) => one.weekKey === weekKey),
            score: scoreWeek(sessions, weekKey),
        }),
        [sessions, weekKey]
    );
    // With no answer yet, a zero would be a guess. Offline, what this device
    // has timed is still worth showing, as long as the screen says so.
    const hasPart = load.failure !== null && week.sessions.length > 0;
    const standing = load.hasData || hasPart ? week.score : null;
    return { ...week, nearby, standing, weekKey, load };
}

export function historyQuery({ client }: AccountData) {
    return infiniteQueryOptions({
        queryKey: keys.history,
        staleTime: SESSIONS_STALE_AFTER_MS,
        initialPageParam: null as string | null,
        async queryFn({ pageParam }) {
            const cursor = pageParam ?? undefined;
            const page = { cursor, limit: HISTORY_PAGE_SIZE };
            return (await client.listSessions(page)).data;
        },
        getNextPageParam: ({ nextCursor }) => nextCursor,
    });
}

export function useHistory() {
    const query = useInfiniteQuery(historyQuery(useAccountData()));
    const { data, hasNextPage, isFetching, fetchNextPage } = query;
    const saved = useMemo(
        () => data?.pages.flatMap(({ items }) => items),
        [data]
    );
    const known = useKnown(saved);
    const sessions = useMemo(() => {
        // The rest of the last day loaded is on the next page.
        const partDay = hasNextPage ? (saved?.at(-1)?.localDate ?? '') : '';
        const whole = known.filter(({ localDate }) => localDate > partDay);
        return whole.length > 0 ? whole : known;
    }, [known, saved, hasNextPage]);
    return {
        sessions,
        load: useLoad(query),
        hasMore: hasNextPage,
        loadMore() {
            if (hasNextPage && !isFetching) void fetchNextPage();
        },
    };
}

export function useCheersFor(id: string) {
    const { client } = useAccountData();
    const { data } = useQuery({
        queryKey: [...keys.cheers, id],
        queryFn: async () => (await client.listSessionCheers({ id })).data,
    });
    return data?.items ?? [];
}

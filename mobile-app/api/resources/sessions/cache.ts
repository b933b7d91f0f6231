import { addDays, type DateRange } from '@study-timer-friends/rules';
import type {
    InfiniteData,
    QueryClient,
    QueryKey,
} from '@tanstack/react-query';

import { amendCached } from '@/api/resources/amend';
import { followSession } from '@/api/resources/exams/followSession';
import { keys } from '@/api/resources/keys';
import { isLoaded } from '@/api/resources/loadState';
import type { PracticePaper, Session } from '@/api/types';

export interface HistoryPage {
    items: Session[];
    nextCursor: string | null;
}

export const isWithin = ({ from, to }: DateRange, date: string) =>
    from <= date && date <= to;

/** A range is fetched with a day each side, whose sessions can overlap its own. */
export const withNeighbours = ({ from, to }: DateRange): DateRange => ({
    from: addDays(from, -1),
    to: addDays(to, 1),
});

/** Puts a saved session in every cached list, or takes a deleted one out. */
export async function cacheSession(
    queryClient: QueryClient,
    id: string,
    session: Session | null
) {
    // A read that left before this write must not land after it.
    await queryClient.cancelQueries({ queryKey: keys.sessions });
    const without = (items: Session[]) => items.filter((one) => one.id !== id);

    const ranges = queryClient.getQueriesData<Session[]>({
        queryKey: keys.sessionRanges,
    });
    for (const [key, items = []] of ranges) {
        const others = without(items);
        const range = withNeighbours(key[2] as DateRange);
        if (session && isWithin(range, session.localDate)) {
            amendCached(queryClient, key, () => [session, ...others]);
        } else if (others.length < items.length) {
            amendCached(queryClient, key, () => others);
        }
    }

    amendCached<InfiniteData<HistoryPage>>(
        queryClient,
        keys.history,
        (
            history = {
                pages: [{ items: [], nextCursor: null }],
                pageParams: [null],
            }
        ) => ({
            ...history,
            pages: history.pages.map((page, index) => ({
                ...page,
                items: [
                    ...(session && index === 0 ? [session] : []),
                    ...without(page.items),
                ],
            })),
        })
    );
    amendCached<PracticePaper[]>(
        queryClient,
        keys.practice,
        (papers) => papers && followSession(papers, id, session)
    );
    // Marks only: the sender refetches once, when its round is over.
    await queryClient.invalidateQueries({
        queryKey: keys.sessions,
        refetchType: 'none',
    });
}

/** The user's session from whichever cached list has it. */
export function findCachedSession(queryClient: QueryClient, id: string) {
    const history = queryClient.getQueryData<InfiniteData<HistoryPage>>(
        keys.history
    );
    const ranges = queryClient.getQueriesData<Session[]>({
        queryKey: keys.sessionRanges,
    });
    return [
        ...(history?.pages.flatMap(({ items }) => items) ?? []),
        ...ranges.flatMap(([, items]) => items ?? []),
    ].find((session) => session.id === id);
}

/** The range's sessions, if a list that has been fetched holds them all. */
export function findCoveredRange(queryClient: QueryClient, range: DateRange) {
    const wanted = withNeighbours(range);
    const isFetched = (key: QueryKey) =>
        isLoaded(queryClient.getQueryState(key));
    const wider = queryClient
        .getQueriesData<Session[]>({ queryKey: keys.sessionRanges })
        .find(([key]) => {
            const { from, to } = key[2] as DateRange;
            return from <= range.from && range.to <= to && isFetched(key);
        })?.[1];

    const pages = queryClient.getQueryData<InfiniteData<HistoryPage>>(
        keys.history
    )?.pages;
    const last = pages?.at(-1);
    const oldest = last?.items.at(-1)?.localDate ?? wanted.from;
    const reachesBack = last?.nextCursor === null || oldest < wanted.from;
    const history =
        reachesBack && isFetched(keys.history)
            ? pages?.flatMap(({ items }) => items)
            : undefined;
    return (wider ?? history)?.filter(({ localDate }) =>
        isWithin(wanted, localDate)
    );
}

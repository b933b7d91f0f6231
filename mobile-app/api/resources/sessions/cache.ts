import type { DateRange } from '@study-timer-friends/rules';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { keys } from '@/api/resources/keys';
import type { Session } from '@/api/types';

export interface HistoryPage {
    items: Session[];
    nextCursor: string | null;
}

export const isWithin = ({ from, to }: DateRange, date: string) =>
    from <= date && date <= to;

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
        if (session && isWithin(key[2] as DateRange, session.localDate)) {
            queryClient.setQueryData(key, [session, ...others]);
        } else if (others.length < items.length) {
            queryClient.setQueryData(key, others);
        }
    }

    queryClient.setQueryData<InfiniteData<HistoryPage>>(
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
    // Marks only: the sender refetches once, when its round is over.
    await queryClient.invalidateQueries({
        queryKey: keys.sessions,
        refetchType: 'none',
    });
}

/** Her session from whichever cached list has it. */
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

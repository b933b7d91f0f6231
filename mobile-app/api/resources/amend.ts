import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Whether the server has ever answered this query. */
export const wasFetched = (state?: { dataUpdatedAt: number }) =>
    Boolean(state?.dataUpdatedAt);

/**
 * Puts a delivered write into a cached list. A list that was never fetched
 * then holds that write alone, and must not pass for loaded.
 */
export function amendCached<Data>(
    queryClient: QueryClient,
    key: QueryKey,
    amend: (data: Data | undefined) => Data | undefined
) {
    const fetched = wasFetched(queryClient.getQueryState(key));
    queryClient.setQueryData<Data>(key, amend, fetched ? {} : { updatedAt: 0 });
}

import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { loadStateOf, UPDATED_AT } from './loadState';

/**
 * Puts a delivered write into a cached list. A list that was never fetched
 * then holds that write alone, and must not pass for loaded.
 */
export function amendCached<Data>(
    queryClient: QueryClient,
    key: QueryKey,
    amend: (data: Data | undefined) => Data | undefined
) {
    const updatedAt = UPDATED_AT[loadStateOf(queryClient.getQueryState(key))];
    queryClient.setQueryData<Data>(key, amend, { updatedAt });
}

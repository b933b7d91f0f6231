import { localDate, monthAround } from '@study-timer-friends/rules';

import {
    historyQuery,
    sessionRangeQuery,
} from '@/api/resources/sessions/queries';
import { tasksQuery } from '@/api/resources/tasks/queries';

import type { Account } from './account';

/** Fetches what Plan and Progress show, before the network goes. */
export async function stockForOffline(account: Account) {
    const { me } = account.profile.getState();
    if (!me?.segment) return;
    const { queryClient } = account.cache;
    const today = localDate(account.clock.now(), me.timezone);
    await Promise.all([
        queryClient.prefetchQuery(tasksQuery(account, today)),
        queryClient.prefetchInfiniteQuery(historyQuery(account)),
        queryClient.prefetchQuery(
            sessionRangeQuery(account, monthAround(today))
        ),
    ]);
}

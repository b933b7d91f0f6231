import {
    localDate,
    monthAround,
    sitsFinalExams,
    yearOf,
} from '@study-timer-friends/rules';

import {
    cataloguePapersQuery,
    practiceQuery,
} from '@/api/resources/exams/queries';
import { tasksQuery } from '@/api/resources/plan/queries';
import { studyYearQuery } from '@/api/resources/progress/queries';
import {
    historyQuery,
    recentRange,
    sessionRangeQuery,
} from '@/api/resources/sessions/queries';

import type { Account } from './account';

/** Fetches what Plan, Progress and Exams show, before the network goes. */
export async function prefetchForOffline(account: Account) {
    const { me } = account.profile.getState();
    if (!me?.segment) return;
    const { queryClient } = account.cache;
    const today = localDate(account.clock.now(), me.timezone);
    const isSenior = sitsFinalExams(me.yearGroup);
    const examined = isSenior ? me.subjects : [];
    await Promise.all([
        queryClient.prefetchQuery(tasksQuery(account, today)),
        queryClient.prefetchQuery(practiceQuery(account)),
        // The catalogue hardly changes, so any copy will do.
        ...examined.map(({ id }) =>
            queryClient.ensureQueryData(cataloguePapersQuery(account, id))
        ),
        isSenior &&
            queryClient.prefetchQuery(studyYearQuery(account, yearOf(today))),
        isSenior &&
            queryClient.prefetchQuery(
                sessionRangeQuery(account, recentRange(today))
            ),
        queryClient.prefetchInfiniteQuery(historyQuery(account)),
        queryClient.prefetchQuery(
            sessionRangeQuery(account, monthAround(today))
        ),
    ]);
}

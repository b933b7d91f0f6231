import { yearOf } from '@study-timer-friends/rules';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AccountData } from '@/api/accountData';
import { useAccountData } from '@/api/AccountDataContext';
import { useQueuedLater } from '@/api/queue/useQueued';
import { useToday } from '@/api/resources/account/queries';
import { keys } from '@/api/resources/keys';
import { useLoad } from '@/api/resources/load';
import {
    recentRange,
    SESSIONS_STALE_AFTER_MS,
    useSessionsIn,
} from '@/api/resources/sessions/queries';
import { isSessionWrite } from '@/api/resources/sessions/writes';
import type { StudyYear } from '@/api/types';

import { studiedDays } from './studiedDays';

export function studyYearQuery({ client }: AccountData, year: number) {
    return queryOptions({
        queryKey: [...keys.years, year],
        staleTime: SESSIONS_STALE_AFTER_MS,
        queryFn: async () => (await client.getStudyYear({ year })).data,
    });
}

/** The server's totals alone, which are asked for only when `enabled`. */
export function useSavedYear(year: number, enabled: boolean) {
    return useQuery({ ...studyYearQuery(useAccountData(), year), enabled })
        .data;
}

/**
 * A calendar year's study, with what this device has yet to send. `studied`
 * holds the recent days too, and those of `yearBefore`.
 */
export function useStudyYear(year: number, yearBefore?: StudyYear) {
    const query = useQuery(studyYearQuery(useAccountData(), year));
    const { data } = query;
    const today = useToday();
    const range = useMemo(() => recentRange(today), [today]);
    const { nearby, load } = useSessionsIn(range);
    const queue = useQueuedLater(isSessionWrite);
    const known = useMemo(() => {
        const posts = queue.filter(
            ({ write }) => write.kind === 'session.post'
        );
        const onDevice = {
            whole: load.hasData ? range : null,
            unsentIds: new Set(posts.map(({ write }) => write.id)),
        };
        const studied = [
            ...studiedDays(yearBefore?.minutes ?? {}, {
                ...onDevice,
                sessions: [],
            }),
            ...studiedDays(data?.minutes ?? {}, {
                ...onDevice,
                sessions: nearby,
            }),
        ];
        const lastDates = { ...data?.lastDates };
        for (const { subjectId, localDate } of studied) {
            if (localDate > (lastDates[subjectId] ?? ''))
                lastDates[subjectId] = localDate;
        }
        return {
            studied,
            inYear: studied.filter(
                ({ localDate }) => yearOf(localDate) === year
            ),
            lastDates,
        };
    }, [data, yearBefore, nearby, load.hasData, range, queue, year]);
    return {
        ...known,
        firstDate: data?.firstDate ?? null,
        load: useLoad(query),
    };
}

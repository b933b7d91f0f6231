import { DAY_MS } from '@study-timer-friends/rules';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AccountData } from '@/api/accountData';
import { useAccountData } from '@/api/AccountDataContext';
import { useQueued, useQueuedLater } from '@/api/queue/useQueued';
import { waitingWrites } from '@/api/queue/waiting';
import { keys } from '@/api/resources/keys';
import { useLoad } from '@/api/resources/load';
import { isSessionWrite } from '@/api/resources/sessions/writes';

import { followSession } from './followSession';
import { applyPracticeWrite, isPracticeWrite } from './practiceWrites';
import { applyExamWrite, isExamWrite } from './writes';

export function useExams() {
    const { client } = useAccountData();
    const queue = useQueued(isExamWrite);
    const query = useQuery({
        queryKey: keys.exams,
        queryFn: async () => (await client.listExams()).data.items,
    });
    const { data } = query;
    const exams = useMemo(
        () => waitingWrites(queue).reduce(applyExamWrite, data ?? []),
        [data, queue]
    );
    return { exams, load: useLoad(query) };
}

export function practiceQuery({ client }: AccountData) {
    return queryOptions({
        queryKey: keys.practice,
        queryFn: async () => (await client.listPracticePapers()).data.items,
    });
}

/** Oldest first. */
export function usePracticePapers() {
    const { data } = useQuery(practiceQuery(useAccountData()));
    const saves = useQueued(isPracticeWrite);
    const sessionWrites = useQueuedLater(isSessionWrite);
    return useMemo(() => {
        let papers = waitingWrites(saves).reduce(
            applyPracticeWrite,
            data ?? []
        );
        for (const write of waitingWrites(sessionWrites)) {
            if (write.kind === 'session.delete') {
                papers = followSession(papers, write.id, null);
            } else if (write.kind === 'session.edit' && write.changes.subject) {
                papers = followSession(papers, write.id, write.changes.subject);
            }
        }
        return [...papers].sort((a, b) =>
            a.startedAt.localeCompare(b.startedAt)
        );
    }, [data, saves, sessionWrites]);
}

export function cataloguePapersQuery({ client }: AccountData, id: string) {
    return queryOptions({
        queryKey: [...keys.cataloguePapers, id],
        staleTime: DAY_MS,
        queryFn: async () => (await client.listPapers({ id })).data.items,
    });
}

/** The catalogue's papers for each subject, in the same order. */
export function useCataloguePapers(subjectIds: string[]) {
    const account = useAccountData();
    const queries = useQueries({
        queries: subjectIds.map((id) => cataloguePapersQuery(account, id)),
    });
    const missing = queries.filter(({ data }) => !data);
    return {
        papers: queries.map(({ data }) => data ?? []),
        isLoading: missing.some(
            ({ isFetching, failureCount }) => isFetching && failureCount === 0
        ),
        hasFailed: missing.some(({ failureCount }) => failureCount > 0),
        retry: () => missing.forEach(({ refetch }) => void refetch()),
    };
}

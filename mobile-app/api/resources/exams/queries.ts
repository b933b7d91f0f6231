import { DAY_MS, localDate } from '@study-timer-friends/rules';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AccountData } from '@/api/accountData';
import { useAccountData } from '@/api/AccountDataContext';
import { useQueued, useQueuedLater } from '@/api/queue/useQueued';
import { waitingWrites } from '@/api/queue/waiting';
import { useZone } from '@/api/resources/account/queries';
import { keys } from '@/api/resources/keys';
import { useLoad } from '@/api/resources/load';
import { isSessionWrite } from '@/api/resources/sessions/writes';
import type { PracticePaper } from '@/api/types';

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
        queryFn: async (): Promise<PracticePaper[]> =>
            (await client.listPracticePapers()).data.items,
    });
}

export type DatedPaper = PracticePaper & { date: string };

// As on the server. One that was not timed has only its id, which rises with time.
const orderOf = ({ date, sessionId, startedAt, id }: DatedPaper) =>
    `${date} ${sessionId ? startedAt : ''} ${id}`;

/** Newest first. */
export function usePracticePapers() {
    const query = useQuery(practiceQuery(useAccountData()));
    const { data } = query;
    const zone = useZone();
    const saves = useQueued(isPracticeWrite);
    const sessionWrites = useQueuedLater(isSessionWrite);
    const dated = useMemo(() => {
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
        return papers
            .map((paper) => ({
                ...paper,
                date:
                    paper.date ?? localDate(Date.parse(paper.startedAt), zone),
            }))
            .sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1));
    }, [data, saves, sessionWrites, zone]);
    return { papers: dated, load: useLoad(query) };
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

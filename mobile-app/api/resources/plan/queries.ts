import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { AccountData } from '@/api/accountData';
import { useAccountData } from '@/api/AccountDataContext';
import { useQueued } from '@/api/queue/useQueued';
import { waitingWrites } from '@/api/queue/waiting';
import { useToday } from '@/api/resources/account/queries';
import { keys } from '@/api/resources/keys';
import { useLoad } from '@/api/resources/load';

import { applyTaskWrite, isTaskWrite } from './writes';

export function tasksQuery({ client }: AccountData, date: string) {
    return queryOptions({
        // No date in the key: offline at midnight, yesterday's tasks must stay.
        queryKey: keys.tasks,
        queryFn: async () =>
            (await client.listTasks({ date, include: 'later' })).data.items,
    });
}

export function useTasks({ enabled = true } = {}) {
    const today = useToday();
    const queue = useQueued(isTaskWrite);
    const query = useQuery({ ...tasksQuery(useAccountData(), today), enabled });
    const { data, refetch } = query;
    useEffect(() => {
        if (enabled) void refetch({ cancelRefetch: false });
    }, [today, enabled, refetch]);

    const tasks = useMemo(
        () =>
            [...waitingWrites(queue).reduce(applyTaskWrite, data ?? [])].sort(
                (a, b) => a.date.localeCompare(b.date) || a.order - b.order
            ),
        [data, queue]
    );
    return { tasks, today, load: useLoad(query) };
}

export function useTask(id: string | null) {
    const { tasks } = useTasks({ enabled: id !== null });
    return tasks.find((task) => task.id === id) ?? null;
}

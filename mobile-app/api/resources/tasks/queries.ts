import {
    type QueryClient,
    queryOptions,
    useQuery,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Account } from '@/account/account';
import { useAccount } from '@/account/AccountContext';
import { useQueued, waitingWrites } from '@/api/queue/pending';
import { isTaskWrite, type TaskWrite } from '@/api/queue/writes';
import { keys } from '@/api/resources/keys';
import { useLoad } from '@/api/resources/load';
import { useToday } from '@/api/resources/profile/queries';
import type { Task } from '@/api/types';

/** Applying a write twice changes nothing, as on the server. */
function applyTaskWrite(tasks: Task[], write: TaskWrite): Task[] {
    const last = Math.max(-1, ...tasks.map(({ order }) => order));
    switch (write.kind) {
        case 'task.create': {
            const { id, fields } = write;
            if (tasks.some((task) => task.id === id)) return tasks;
            return [...tasks, { id, ...fields, order: last + 1, done: false }];
        }
        case 'task.edit':
            return tasks.map((task) => {
                if (task.id !== write.id) return task;
                const next = { ...task, ...write.changes };
                const moved = next.date !== task.date;
                return moved ? { ...next, order: last + 1 } : next;
            });
        case 'task.delete':
            return tasks.filter(({ id }) => id !== write.id);
        case 'task.reorder':
            return tasks.map((task) => {
                const order = write.ids.indexOf(task.id);
                return order < 0 ? task : { ...task, order };
            });
    }
}

export async function cacheTaskWrite(client: QueryClient, write: TaskWrite) {
    // A read that left before this write must not land after it.
    await client.cancelQueries({ queryKey: keys.tasks });
    client.setQueryData<Task[]>(keys.tasks, (tasks = []) =>
        applyTaskWrite(tasks, write)
    );
}

export function tasksQuery({ client }: Account, date: string) {
    return queryOptions({
        // No date in the key: offline at midnight, yesterday's tasks must stay.
        queryKey: keys.tasks,
        queryFn: async () => (await client.listTasks({ date })).data.items,
    });
}

export function useTasks() {
    const today = useToday();
    const queue = useQueued(isTaskWrite);
    const query = useQuery(tasksQuery(useAccount(), today));
    const { data, refetch } = query;
    useEffect(() => void refetch({ cancelRefetch: false }), [today, refetch]);

    const tasks = useMemo(
        () =>
            [...waitingWrites(queue).reduce(applyTaskWrite, data ?? [])].sort(
                (a, b) => a.date.localeCompare(b.date) || a.order - b.order
            ),
        [data, queue]
    );
    return { tasks, today, load: useLoad(query) };
}

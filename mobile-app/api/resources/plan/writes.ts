import {
    familyTest,
    type Handlers,
    type WriteContext,
} from '@/api/queue/handler';
import { keys } from '@/api/resources/keys';
import { storingIn } from '@/api/resources/storeWrite';
import type { Task } from '@/api/types';

export interface TaskFields {
    title: string;
    subjectId: string | null;
    date: string;
}

export type TaskChanges = Partial<TaskFields & { done: boolean }>;

export type TaskWrite =
    | { kind: 'task.create'; id: string; fields: TaskFields }
    | { kind: 'task.edit'; id: string; changes: TaskChanges }
    | { kind: 'task.delete'; id: string }
    | { kind: 'task.reorder'; date: string; ids: string[] };

/** Applying a write twice changes nothing, as on the server. */
export function applyTaskWrite(tasks: Task[], write: TaskWrite): Task[] {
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

const sendThenStore = storingIn(keys.tasks, applyTaskWrite);

function titleOf({ cache, ledger }: WriteContext, id: string): string {
    const saved = cache.queryClient.getQueryData<Task[]>(keys.tasks) ?? [];
    const tasks = ledger
        .getState()
        .queue.map(({ write }) => write)
        .filter(isTaskWrite)
        .filter((write) => write.kind === 'task.create')
        .reduce(applyTaskWrite, saved);
    return tasks.find((task) => task.id === id)?.title ?? 'a task';
}

const recordOf = (id: string) => `task:${id}`;

// The server appends, so the order of arrival is the order of the user's list.
const orderRecordOf = (write: TaskWrite) =>
    write.kind === 'task.delete' ||
    (write.kind === 'task.edit' && !write.changes.date)
        ? []
        : ['task order'];

const shared = {
    recordsOf: ({ id }: { id: string }) => [recordOf(id)],
    alsoDelays: orderRecordOf,
    alsoWaitsFor: orderRecordOf,
    makesStale: ['tasks'],
    retryableCodes: ['too_many_tasks'],
    goneCode: 'task_not_found',
} as const;

export const TASK_WRITES: Handlers<TaskWrite> = {
    'task.create': {
        ...shared,
        effect: 'creates',
        deliver: sendThenStore((client, { id, fields }) =>
            client.createTask(null, { id, ...fields })
        ),
        describe: ({ fields }) => `New task: ${fields.title}`,
    },
    'task.edit': {
        ...shared,
        effect: 'changes',
        deliver: sendThenStore((client, { id, changes }) =>
            client.updateTask({ id }, changes)
        ),
        describe: ({ id, changes }, account) =>
            `A change to ${changes.title ?? titleOf(account, id)}`,
    },
    'task.delete': {
        ...shared,
        effect: 'deletes',
        deliver: sendThenStore((client, { id }) => client.deleteTask({ id })),
        describe: ({ id }, account) => `Deleting ${titleOf(account, id)}`,
    },
    'task.reorder': {
        ...shared,
        recordsOf: ({ ids }) => ids.map(recordOf),
        effect: 'changes',
        deliver: sendThenStore((client, { date, ids }) =>
            client.reorderTasks(null, { date, ids })
        ),
        describe: () => 'The order of your tasks',
    },
};

export const isTaskWrite = familyTest<TaskWrite>(TASK_WRITES);

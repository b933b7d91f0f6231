import { LIMITS } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as taskRows from '@/repositories/plan/tasks';
import { unlinkTask } from '@/repositories/sessions/sessions';
import { changeOwn } from '@/services/account/ownChanges';
import { createOwn, removeOwn } from '@/services/account/ownRecords';
import type { ServiceContext } from '@/services/context';
import { requireSubject } from '@/services/studies/subjects';

type Task = taskRows.TaskRow;
type TaskChanges = Partial<Pick<Task, 'title' | 'subjectId' | 'date' | 'done'>>;

/** The day's tasks in order, then the unfinished ones from before it, then any later ones asked for. */
export async function list(
    { database }: ServiceContext,
    userId: string,
    { date, include }: { date: string; include?: 'later' }
) {
    const planned = await taskRows.listOn(database, userId, date);
    const unfinished = await taskRows.listUnfinishedBefore(
        database,
        userId,
        date,
        LIMITS.tasksPerDay
    );
    const later = include
        ? await taskRows.listAfter(
              database,
              userId,
              date,
              LIMITS.laterTasksListed
          )
        : [];
    return { items: [...planned, ...unfinished, ...later] };
}

async function nextOrderOn(
    { database }: ServiceContext,
    userId: string,
    date: string
) {
    const planned = await taskRows.listOn(database, userId, date);
    if (planned.length >= LIMITS.tasksPerDay) {
        throw new Refusal('too_many_tasks');
    }
    return (planned.at(-1)?.order ?? -1) + 1;
}

async function save(context: ServiceContext, task: Task) {
    const { userId, subjectId } = task;
    const subject = subjectId
        ? await requireSubject(context, userId, subjectId)
        : null;
    const filed = { ...task, subjectId: subject?.id ?? null };
    await taskRows.save(context.database, filed);
    return filed;
}

export function create(
    context: ServiceContext,
    userId: string,
    draft: TaskChanges & Pick<Task, 'id' | 'title' | 'date'>
) {
    const key = { userId, kind: 'task', id: draft.id } as const;
    return createOwn(context, key, {
        find: () => taskRows.find(context.database, userId, draft.id),
        async create() {
            const order = await nextOrderOn(context, userId, draft.date);
            const blank = { subjectId: null, done: false };
            return save(context, { ...blank, ...draft, userId, order });
        },
    });
}

export function update(
    context: ServiceContext,
    userId: string,
    id: string,
    changes: TaskChanges
) {
    return changeOwn(context, userId, 'tasks:changed', async () => {
        const stored = await taskRows.find(context.database, userId, id);
        if (!stored) throw new Refusal('task_not_found');
        const task = { ...stored, ...changes };
        if (task.date !== stored.date) {
            task.order = await nextOrderOn(context, userId, task.date);
        }
        return save(context, task);
    });
}

/** Tasks that the device did not know of follow the ones that it names. */
export function reorder(
    context: ServiceContext,
    userId: string,
    { date, ids }: { date: string; ids: string[] }
) {
    return changeOwn(context, userId, 'tasks:changed', async () => {
        const planned = await taskRows.listOn(context.database, userId, date);
        const known = new Set(planned.map(({ id }) => id));
        const order = new Set([...ids.filter((id) => known.has(id)), ...known]);
        await taskRows.setOrder(context.database, userId, [...order]);
    });
}

export function remove(context: ServiceContext, userId: string, id: string) {
    return removeOwn(context, { userId, kind: 'task', id }, async () => {
        await taskRows.remove(context.database, userId, id);
        await unlinkTask(context.database, userId, id);
    });
}

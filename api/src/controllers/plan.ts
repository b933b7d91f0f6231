import { z } from 'zod';

import * as tasks from '@/services/plan/tasks';

import {
    calendarDate,
    idParams,
    itemsOf,
    textId,
    typedText,
    uuid,
} from './fields';
import type { Routes } from './routes';

const task = z
    .object({
        id: z.string(),
        title: z.string(),
        subjectId: z.string().nullable(),
        date: z.string(),
        order: z.int(),
        done: z.boolean(),
    })
    .meta({ id: 'Task' });

const details = z.object({
    title: typedText('taskTitle'),
    subjectId: textId.nullish(),
    date: calendarDate,
});

export const taskRoutes: Routes = async (app, { context }) => {
    app.get(
        '/tasks',
        {
            schema: {
                operationId: 'listTasks',
                querystring: z.object({
                    date: calendarDate,
                    include: z.literal('later').optional(),
                }),
                response: { 200: itemsOf(task) },
            },
        },
        ({ caller, query }) => tasks.list(context, caller.id, query)
    );

    app.post(
        '/tasks',
        {
            schema: {
                operationId: 'createTask',
                body: details.extend({ id: uuid }),
                response: { 200: task },
            },
        },
        ({ caller, body }) => tasks.create(context, caller.id, body)
    );

    app.patch(
        '/tasks/:id',
        {
            schema: {
                operationId: 'updateTask',
                params: idParams,
                body: details.extend({ done: z.boolean() }).partial(),
                response: { 200: task },
            },
        },
        ({ caller, params, body }) =>
            tasks.update(context, caller.id, params.id, body)
    );

    app.post(
        '/tasks/reorder',
        {
            schema: {
                operationId: 'reorderTasks',
                body: z.object({ date: calendarDate, ids: z.array(uuid) }),
            },
        },
        ({ caller, body }) => tasks.reorder(context, caller.id, body)
    );

    app.delete(
        '/tasks/:id',
        { schema: { operationId: 'deleteTask', params: idParams } },
        ({ caller, params }) => tasks.remove(context, caller.id, params.id)
    );
};

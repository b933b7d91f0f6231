import {
    boolean,
    date,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { userColumn } from './account/users';

export const tasks = pgTable(
    'tasks',
    {
        userId: userColumn(),
        id: uuid('id').notNull(),
        title: text('title').notNull(),
        subjectId: text('subject_id'),
        date: date('date').notNull(),
        order: integer('position').notNull(),
        done: boolean('done').notNull().default(false),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.id] }),
        index('tasks_day').on(table.userId, table.date, table.order),
        index('tasks_unfinished').on(table.userId, table.done, table.date),
    ]
);

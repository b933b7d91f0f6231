import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { userColumn } from './users';

/** The ids of deleted records, so that a late copy of a POST cannot revive one. */
export const tombstones = pgTable(
    'tombstones',
    {
        userId: userColumn(),
        kind: text('kind', { enum: ['task', 'exam', 'paper'] }).notNull(),
        id: uuid('id').notNull(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.kind, table.id] })]
);

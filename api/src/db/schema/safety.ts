import { REPORT_REASONS } from '@study-timer-friends/rules';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { userColumn } from './users';

export const blocks = pgTable(
    'blocks',
    {
        blockerId: userColumn('blocker_id'),
        blockedId: userColumn('blocked_id'),
        at: instant('at').notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.blockerId, table.blockedId] }),
        index('blocks_blocked').on(table.blockedId),
    ]
);

export const reports = pgTable(
    'reports',
    {
        id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
        reporterId: userColumn('reporter_id'),
        reportedId: userColumn('reported_id'),
        reason: text('reason', { enum: REPORT_REASONS }).notNull(),
        text: text('text'),
        status: text('status', { enum: ['open', 'reviewed'] })
            .notNull()
            .default('open'),
        at: instant('at').notNull(),
    },
    (table) => [
        index('reports_reporter').on(table.reporterId),
        index('reports_reported').on(table.reportedId),
    ]
);

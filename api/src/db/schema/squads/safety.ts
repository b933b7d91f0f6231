import { REPORT_REASONS } from '@study-timer-friends/rules';
import { sql } from 'drizzle-orm';
import {
    boolean,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { userColumn, users } from '@/db/schema/account/users';
import { instant } from '@/db/schema/columns';
import type { voidedTime } from '@/db/schema/league';

import { squads } from './squads';

export const blocks = pgTable(
    'blocks',
    {
        blockerId: userColumn('blocker_id'),
        blockedId: userColumn('blocked_id'),
        at: instant('at').notNull(),
        /** As it was at the block. Null if the block was carried over. */
        nickname: text('nickname'),
        /** Made against another account with the same e-mail address, or a `+` form of it. */
        carriedOver: boolean('carried_over').notNull().default(false),
    },
    (table) => [
        primaryKey({ columns: [table.blockerId, table.blockedId] }),
        index('blocks_blocked').on(table.blockedId),
    ]
);

type VoidedStretch = Omit<typeof voidedTime.$inferSelect, 'userId'>;

/** What stands against a deleted account, in case its owner signs up again. */
export const deletedAccounts = pgTable(
    'deleted_accounts',
    {
        id: uuid('id').primaryKey().defaultRandom(),
        addressHash: text('address_hash').notNull(),
        suspended: boolean('suspended').notNull(),
        /** What a moderator ruled on the weeks that could still be posted to. */
        voidedTime: jsonb('voided_time')
            .$type<VoidedStretch[]>()
            .notNull()
            .default([]),
        weeksOffBoards: text('weeks_off_boards').array().notNull().default([]),
        expiresAt: instant('expires_at').notNull(),
    },
    (table) => [index('deleted_accounts_address').on(table.addressHash)]
);

const deletedAccountColumn = () =>
    uuid('deleted_account_id').references(() => deletedAccounts.id, {
        onDelete: 'cascade',
    });

const optionalUserColumn = (name: string) =>
    uuid(name).references(() => users.id, { onDelete: 'cascade' });

/** Blocks against deleted accounts. */
export const heldBlocks = pgTable(
    'held_blocks',
    {
        deletedAccountId: deletedAccountColumn().notNull(),
        blockerId: userColumn('blocker_id'),
        at: instant('at').notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.deletedAccountId, table.blockerId] }),
        index('held_blocks_blocker').on(table.blockerId),
    ]
);

/** Keys that the server makes for itself, so that every process has the same. */
export const serverKeys = pgTable('server_keys', {
    name: text('name').primaryKey(),
    value: text('value').notNull(),
});

export const reports = pgTable(
    'reports',
    {
        id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
        reporterId: userColumn('reporter_id'),
        /** Null while the report is about a deleted account. */
        reportedId: optionalUserColumn('reported_id'),
        deletedAccountId: deletedAccountColumn(),
        reason: text('reason', { enum: REPORT_REASONS }).notNull(),
        text: text('text'),
        status: text('status', { enum: ['open', 'reviewed'] })
            .notNull()
            .default('open'),
        at: instant('at').notNull(),
        /** The reported person's, and those of the squads that the two had to do with, as they were. */
        nicknames: text('nicknames').array().notNull().default([]),
        squadNames: text('squad_names').array().notNull().default([]),
        /** Whether the operator has been told of it as it now stands. */
        alerted: boolean('alerted').notNull().default(false),
    },
    (table) => [
        index('reports_unalerted')
            .on(table.id)
            .where(sql`not ${table.alerted}`),
        index('reports_reporter').on(table.reporterId),
        index('reports_reported').on(table.reportedId),
        index('reports_deleted_account').on(table.deletedAccountId),
    ]
);

/** Accounts and squads that a moderator changed, until the API follows up. */
export const moderatorChanges = pgTable('moderator_changes', {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    userId: optionalUserColumn('user_id'),
    squadId: uuid('squad_id').references(() => squads.id, {
        onDelete: 'cascade',
    }),
});

import {
    bigserial,
    boolean,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { userColumn, users } from '@/db/schema/account/users';
import { instant } from '@/db/schema/columns';

export const squads = pgTable(
    'squads',
    {
        id: uuid('id').primaryKey().defaultRandom(),
        name: text('name').notNull(),
        /** Who wrote the name, which those who block them are not shown. */
        namedBy: uuid('named_by').references(() => users.id, {
            onDelete: 'set null',
        }),
        /** The last name that a moderator took away. */
        resetName: text('reset_name'),
        inviteCode: text('invite_code').notNull().unique(),
        createdBy: uuid('created_by').references(() => users.id, {
            onDelete: 'set null',
        }),
        createdAt: instant('created_at').notNull(),
    },
    (table) => [
        index('squads_creator').on(table.createdBy),
        index('squads_namer').on(table.namedBy),
    ]
);

const squadColumn = () =>
    uuid('squad_id')
        .notNull()
        .references(() => squads.id, { onDelete: 'cascade' });

export const memberships = pgTable(
    'memberships',
    {
        squadId: squadColumn(),
        userId: userColumn(),
        role: text('role', { enum: ['admin', 'member'] }).notNull(),
        /** Lower for an earlier admin, whom no later one may remove or demote. */
        adminOrder: integer('admin_order').notNull().default(0),
        /** Someone whom this member had blocked wrote the name, and has since gone. */
        hidesName: boolean('hides_name').notNull().default(false),
        /** Added by an admin, and sharing nothing before Stay. */
        pending: boolean('pending').notNull(),
        /** That admin, while the add is pending and the admin is known. */
        addedBy: uuid('added_by').references(() => users.id, {
            onDelete: 'set null',
        }),
        joinedAt: instant('joined_at').notNull(),
        joinOrder: bigserial('join_order', { mode: 'number' }),
    },
    (table) => [
        primaryKey({ columns: [table.squadId, table.userId] }),
        index('memberships_user').on(table.userId),
        index('memberships_adder').on(table.addedBy),
    ]
);

/** The past week's adds, with the names that they showed. */
export const squadAdds = pgTable(
    'squad_adds',
    {
        userId: userColumn(),
        adderId: userColumn('adder_id'),
        nickname: text('nickname').notNull(),
        squadName: text('squad_name').notNull(),
        at: instant('at').notNull(),
    },
    (table) => [
        index('squad_adds_user').on(table.userId),
        index('squad_adds_adder').on(table.adderId),
    ]
);

/** Those who chose to leave, whom an admin may not add again. */
export const departures = pgTable(
    'departures',
    { squadId: squadColumn(), userId: userColumn() },
    (table) => [
        primaryKey({ columns: [table.squadId, table.userId] }),
        index('departures_user').on(table.userId),
    ]
);

export const cheers = pgTable(
    'cheers',
    {
        toUserId: userColumn('to_user_id'),
        /** The sitting's id, which is its first timer's. */
        timerId: uuid('timer_id').notNull(),
        fromUserId: userColumn('from_user_id'),
        at: instant('at').notNull(),
    },
    (table) => [
        primaryKey({
            columns: [table.toUserId, table.timerId, table.fromUserId],
        }),
        index('cheers_sender').on(table.fromUserId),
    ]
);

import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '@/db/schema/columns';

import { userColumn } from './users';

export const signInCodes = pgTable(
    'sign_in_codes',
    {
        id: uuid('id').primaryKey().defaultRandom(),
        email: text('email').notNull(),
        /** Empty when the call named no device. */
        deviceId: text('device_id').notNull().default(''),
        codeHash: text('code_hash').notNull(),
        triesLeft: integer('tries_left').notNull(),
        expiresAt: instant('expires_at').notNull(),
        /** Works on any device, and for longer. */
        longCodeHash: text('long_code_hash'),
    },
    (table) => [
        index('sign_in_codes_email').on(table.email),
        index('sign_in_codes_expiry').on(table.expiresAt),
    ]
);

/** Sign-in limits live here so that they hold across API processes. */
export const signInWindows = pgTable(
    'sign_in_windows',
    {
        key: text('key').primaryKey(),
        calls: integer('calls').notNull(),
        endsAt: instant('ends_at').notNull(),
    },
    (table) => [index('sign_in_windows_end').on(table.endsAt)]
);

export const tokens = pgTable(
    'tokens',
    {
        hash: text('hash').primaryKey(),
        userId: userColumn(),
        lastUsedAt: instant('last_used_at').notNull(),
    },
    (table) => [index('tokens_user').on(table.userId)]
);

/** Lets a deleted account's other devices learn of it. Names no person. */
export const orphanedTokens = pgTable('orphaned_tokens', {
    hash: text('hash').primaryKey(),
    expiresAt: instant('expires_at').notNull(),
});

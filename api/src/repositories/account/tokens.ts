import { toIso } from '@study-timer-friends/rules';
import { and, eq, gt, lte, ne, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
    activeTimers,
    markedWeeks,
    orphanedTokens,
    tokens,
    users,
} from '@/db/schema';
import {
    type Answer,
    answerEach,
    batched,
    type Questions,
} from '@/repositories/batched';
import { prepared } from '@/repositories/prepared';
import { epochMs } from '@/repositories/sqlParts';

import { type Account, ACCOUNT_COLUMNS } from './users';

interface TokenHolder extends Account {
    email: string;
    tokenHash: string;
    lastUsedAt: number;
    /** These ride on the query that every call makes, to spare a round trip. */
    weeksAreMarked: boolean;
    timerSaveAt: number | null;
}

const holderOf = (hash: SQLWrapper) => sql`
    select ${ACCOUNT_COLUMNS}, ${users.email}, ${tokens.hash} as "tokenHash",
        ${epochMs(tokens.lastUsedAt)} as "lastUsedAt",
        exists (select from ${markedWeeks}) as "weeksAreMarked",
        (select ${epochMs(activeTimers.saveAt)} from ${activeTimers}
            where ${activeTimers.userId} = ${users.id}) as "timerSaveAt"
    from ${tokens} join ${users} on ${users.id} = ${tokens.userId}
    where ${tokens.hash} = ${hash}`;

const listHolders = prepared<Questions, Answer<TokenHolder | null>>(
    'list_token_holders',
    ({ questions }) =>
        answerEach(questions, { hash: 'text' }, ({ hash }) => holderOf(hash))
);

export const findHolder = batched<{ hash: string }, TokenHolder | null>(
    listHolders
);

export async function insert(
    database: Database,
    token: typeof tokens.$inferInsert
) {
    await database.sql.insert(tokens).values(token);
}

/** Leaves out those of a suspended account. */
export async function selectUsedSince(
    database: Database,
    hashes: string[],
    since: number
) {
    const found = await database.sql
        .select({ hash: tokens.hash })
        .from(tokens)
        .innerJoin(users, eq(users.id, tokens.userId))
        .where(
            and(
                eq(users.suspended, false),
                // One parameter, however many sockets are open.
                sql`${tokens.hash} = any(${sql.param(hashes)})`,
                gt(tokens.lastUsedAt, since)
            )
        );
    return found.map(({ hash }) => hash);
}

export async function touch(database: Database, hash: string, now: number) {
    await database.sql
        .update(tokens)
        .set({ lastUsedAt: now })
        .where(eq(tokens.hash, hash));
}

export async function remove(database: Database, hash: string) {
    await database.sql.delete(tokens).where(eq(tokens.hash, hash));
}

/** Returns the hashes that it removed. */
export async function removeOthers(
    database: Database,
    userId: string,
    keptHash: string
) {
    const removed = await database.sql
        .delete(tokens)
        .where(and(eq(tokens.userId, userId), ne(tokens.hash, keptHash)))
        .returning();
    return removed.map(({ hash }) => hash);
}

export async function removeUnusedSince(
    database: Database,
    { userId, since }: { userId: string; since: number }
) {
    await database.sql
        .delete(tokens)
        .where(and(eq(tokens.userId, userId), lte(tokens.lastUsedAt, since)));
}

/** Copies the hashes of an account's tokens to where they outlive it. */
export async function orphanAll(
    database: Database,
    userId: string,
    expiresAt: number
) {
    const hashes = database.sql
        .select({
            hash: tokens.hash,
            expiresAt: sql`${toIso(expiresAt)}::timestamptz`.as('expiry'),
        })
        .from(tokens)
        .where(eq(tokens.userId, userId));
    await database.sql.insert(orphanedTokens).select(hashes);
}

export async function isOrphaned(
    database: Database,
    hash: string,
    now: number
) {
    const found = await database.sql.$count(
        orphanedTokens,
        and(eq(orphanedTokens.hash, hash), gt(orphanedTokens.expiresAt, now))
    );
    return found > 0;
}

export async function removeExpiredOrphans(database: Database, now: number) {
    await database.sql
        .delete(orphanedTokens)
        .where(lte(orphanedTokens.expiresAt, now));
}

import { and, eq, gt, inArray, lte, ne, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
    blocks,
    deletedAccounts,
    heldBlocks,
    reports,
    serverKeys,
} from '@/db/schema';
import { insertSelect } from '@/repositories/sqlParts';

/** The key of that name, which is `candidate` unless one is stored already. */
export async function findOrStoreKey(
    database: Database,
    name: string,
    candidate: string
) {
    const read = () =>
        database.sql.select().from(serverKeys).where(eq(serverKeys.name, name));
    const [stored] = await read();
    if (stored) return stored.value;
    await database.sql
        .insert(serverKeys)
        .values({ name, value: candidate })
        .onConflictDoNothing();
    return (await read())[0]!.value;
}

export async function isBlockedOrReported(database: Database, userId: string) {
    const blocked = await database.sql.$count(
        blocks,
        eq(blocks.blockedId, userId)
    );
    const reported = await database.sql.$count(
        reports,
        eq(reports.reportedId, userId)
    );
    return blocked + reported > 0;
}

/** Moves the reports against one account onto another, unless that one made them. */
export async function passReports(
    database: Database,
    fromId: string,
    toId: string
) {
    await database.sql
        .update(reports)
        .set({ reportedId: toId })
        .where(
            and(eq(reports.reportedId, fromId), ne(reports.reporterId, toId))
        );
}

/** Moves the blocks and reports against an account to where they outlive it. */
export async function hold(
    database: Database,
    userId: string,
    record: typeof deletedAccounts.$inferInsert
) {
    const [held] = await database.sql
        .insert(deletedAccounts)
        .values(record)
        .returning();
    const deletedAccountId = held!.id;
    await database.sql.execute(sql`
        ${insertSelect(heldBlocks, {
            deletedAccountId: sql`${deletedAccountId}::uuid`,
            blockerId: blocks.blockerId,
            at: blocks.at,
        })}
        from ${blocks} where ${blocks.blockedId} = ${userId}`);
    await database.sql
        .update(reports)
        .set({ reportedId: null, deletedAccountId })
        .where(eq(reports.reportedId, userId));
}

export function lockUnexpired(
    database: Database,
    addressHashes: string[],
    now: number
) {
    return database.sql
        .select()
        .from(deletedAccounts)
        .where(
            and(
                inArray(deletedAccounts.addressHash, addressHashes),
                gt(deletedAccounts.expiresAt, now)
            )
        )
        .for('update');
}

/** Moves what was held onto a new account. */
export async function handOver(database: Database, id: string, userId: string) {
    await database.sql.execute(sql`
        ${insertSelect(blocks, {
            blockerId: heldBlocks.blockerId,
            blockedId: sql`${userId}::uuid`,
            at: heldBlocks.at,
            carriedOver: sql`true`,
        })}
        from ${heldBlocks} where ${heldBlocks.deletedAccountId} = ${id}
        on conflict do nothing`);
    await database.sql
        .update(reports)
        .set({ reportedId: userId, deletedAccountId: null })
        .where(eq(reports.deletedAccountId, id));
    await database.sql
        .delete(deletedAccounts)
        .where(eq(deletedAccounts.id, id));
}

export async function removeExpired(database: Database, now: number) {
    await database.sql
        .delete(deletedAccounts)
        .where(lte(deletedAccounts.expiresAt, now));
}

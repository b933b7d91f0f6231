import { and, eq, notExists } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { blocks, cheers, users } from '@/db/schema';
import { NICKNAME } from '@/repositories/account/users';

import { isBlockBetween } from './safety';

const isForTimer = (userId: string, timerId: string) =>
    and(eq(cheers.toUserId, userId), eq(cheers.timerId, timerId));

/** False if that sender has already cheered that timer. */
export async function insertIfNew(
    database: Database,
    cheer: typeof cheers.$inferInsert
) {
    const saved = await database.sql
        .insert(cheers)
        .values(cheer)
        .onConflictDoNothing()
        .returning();
    return saved.length > 0;
}

export function listSenders(
    database: Database,
    userId: string,
    timerId: string
) {
    const blocked = database.sql
        .select()
        .from(blocks)
        .where(isBlockBetween(userId, users.id));
    return database.sql
        .select({ userId: users.id, nickname: NICKNAME })
        .from(cheers)
        .innerJoin(users, eq(users.id, cheers.fromUserId))
        .where(and(isForTimer(userId, timerId), notExists(blocked)))
        .orderBy(cheers.at);
}

export async function removeForTimer(
    database: Database,
    userId: string,
    timerId: string
) {
    await database.sql.delete(cheers).where(isForTimer(userId, timerId));
}

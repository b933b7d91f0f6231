import { and, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { takeOvers } from '@/db/schema';

export type TakeOver = typeof takeOvers.$inferSelect;

const isOfTimer = (userId: string, timerId: string) =>
    and(eq(takeOvers.userId, userId), eq(takeOvers.timerId, timerId));

export async function insert(database: Database, takeOver: TakeOver) {
    await database.sql.insert(takeOvers).values(takeOver);
}

export async function exists(
    database: Database,
    userId: string,
    timerId: string
) {
    return (
        (await database.sql.$count(takeOvers, isOfTimer(userId, timerId))) > 0
    );
}

/** Returns what it removed. */
export async function remove(
    database: Database,
    userId: string,
    timerId: string
) {
    const [takeOver] = await database.sql
        .delete(takeOvers)
        .where(isOfTimer(userId, timerId))
        .returning();
    return takeOver;
}

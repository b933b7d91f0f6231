import { and, eq, lt } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { seenPauses } from '@/db/schema';

const isForTimer = (userId: string, timerId: string) =>
    and(eq(seenPauses.userId, userId), eq(seenPauses.timerId, timerId));

export async function find(
    database: Database,
    userId: string,
    timerId: string
) {
    const [pause] = await database.sql
        .select()
        .from(seenPauses)
        .where(isForTimer(userId, timerId));
    return pause;
}

export async function save(
    database: Database,
    pause: typeof seenPauses.$inferInsert
) {
    await database.sql
        .insert(seenPauses)
        .values(pause)
        .onConflictDoUpdate({
            target: [seenPauses.userId, seenPauses.timerId],
            set: pause,
        });
}

export async function removeSeenBefore(database: Database, at: number) {
    await database.sql.delete(seenPauses).where(lt(seenPauses.seenAt, at));
}

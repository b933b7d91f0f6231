import { lt } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { seenPauses } from '@/db/schema';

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

import { lt } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { seenStarts } from '@/db/schema';
import { prepared, type Slots } from '@/repositories/prepared';

/** The first sighting of a timer stands. */
export const insert = prepared(
    'insert_seen_start',
    (db, { userId, timerId, seenAt }: Slots<typeof seenStarts.$inferInsert>) =>
        db
            .insert(seenStarts)
            .values({ userId, timerId, seenAt })
            .onConflictDoNothing()
);

export async function removeSeenBefore(database: Database, at: number) {
    await database.sql.delete(seenStarts).where(lt(seenStarts.seenAt, at));
}

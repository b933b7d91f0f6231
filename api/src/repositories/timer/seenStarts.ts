import { lt } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { seenStarts } from '@/db/schema';

/** The first sighting of a timer stands. */
export async function insert(
    database: Database,
    start: typeof seenStarts.$inferInsert
) {
    await database.sql.insert(seenStarts).values(start).onConflictDoNothing();
}

export async function removeSeenBefore(database: Database, at: number) {
    await database.sql.delete(seenStarts).where(lt(seenStarts.seenAt, at));
}

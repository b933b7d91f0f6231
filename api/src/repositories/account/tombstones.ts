import { and, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { tombstones } from '@/db/schema';

type Tombstone = typeof tombstones.$inferSelect;

export async function insert(database: Database, tombstone: Tombstone) {
    await database.sql
        .insert(tombstones)
        .values(tombstone)
        .onConflictDoNothing();
}

export async function exists(
    database: Database,
    { userId, kind, id }: Tombstone
) {
    const count = await database.sql.$count(
        tombstones,
        and(
            eq(tombstones.userId, userId),
            eq(tombstones.kind, kind),
            eq(tombstones.id, id)
        )
    );
    return count > 0;
}

import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { moderatorChanges } from '@/db/schema';

export function list(database: Database) {
    return database.sql
        .select()
        .from(moderatorChanges)
        .orderBy(moderatorChanges.id);
}

export async function remove(database: Database, id: number) {
    await database.sql
        .delete(moderatorChanges)
        .where(eq(moderatorChanges.id, id));
}

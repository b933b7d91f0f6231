import { and, desc, eq, gt, lte } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { squadAdds } from '@/db/schema';

export async function insert(
    database: Database,
    add: typeof squadAdds.$inferInsert
) {
    await database.sql.insert(squadAdds).values(add);
}

/** Newest first. */
export function listSince(database: Database, userId: string, since: number) {
    return database.sql
        .select()
        .from(squadAdds)
        .where(and(eq(squadAdds.userId, userId), gt(squadAdds.at, since)))
        .orderBy(desc(squadAdds.at));
}

export function listBetween(
    database: Database,
    adderId: string,
    userId: string
) {
    return database.sql
        .select()
        .from(squadAdds)
        .where(
            and(eq(squadAdds.userId, userId), eq(squadAdds.adderId, adderId))
        )
        .orderBy(squadAdds.at);
}

export async function removeUpTo(database: Database, at: number) {
    await database.sql.delete(squadAdds).where(lte(squadAdds.at, at));
}

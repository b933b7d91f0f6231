import { and, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { markedWeeks } from '@/db/schema';

import type { UserWeek } from './seats';

export function listMarkedWeeks(database: Database) {
    return database.sql.select().from(markedWeeks);
}

/** False if another call has already dealt with that mark. */
export async function unmarkWeek(database: Database, week: UserWeek) {
    const removed = await database.sql
        .delete(markedWeeks)
        .where(
            and(
                eq(markedWeeks.userId, week.userId),
                eq(markedWeeks.weekKey, week.weekKey)
            )
        )
        .returning();
    return removed.length > 0;
}

import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { activeTimers, subjects } from '@/db/schema';

export type TimerRow = typeof activeTimers.$inferSelect;
export type StoredTimer = TimerRow & { subjectName: string };

/** The user's last timer, which may have expired. */
export async function find(database: Database, userId: string) {
    const [timer] = await database.sql
        .select({
            ...getTableColumns(activeTimers),
            subjectName: subjects.name,
        })
        .from(activeTimers)
        .innerJoin(subjects, eq(subjects.id, activeTimers.subjectId))
        .where(eq(activeTimers.userId, userId));
    return timer;
}

export async function save(
    database: Database,
    { subjectName, ...timer }: StoredTimer
) {
    await database.sql
        .insert(activeTimers)
        .values(timer)
        .onConflictDoUpdate({ target: activeTimers.userId, set: timer });
}

/** False if that was not the user's timer. */
export async function remove(database: Database, userId: string, id: string) {
    const removed = await database.sql
        .delete(activeTimers)
        .where(and(eq(activeTimers.userId, userId), eq(activeTimers.id, id)))
        .returning({ id: activeTimers.id });
    return removed.length > 0;
}

import type { Sitting } from '@study-timer-friends/rules';
import { and, eq, getTableColumns, lte } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { activeTimers, subjects } from '@/db/schema';
import { withSitting } from '@/repositories/sessions/sittings';

export type TimerRow = typeof activeTimers.$inferSelect;
export type StoredTimer = TimerRow & { subjectName: string; sitting: Sitting };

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
    return timer && withSitting(timer);
}

export async function save(
    database: Database,
    { subjectName, sitting, ...timer }: StoredTimer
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

/** The users whose timers are to be saved by then, longest waiting first. */
export async function listDue(database: Database, now: number, limit: number) {
    const due = await database.sql
        .select({ userId: activeTimers.userId })
        .from(activeTimers)
        .where(lte(activeTimers.saveAt, now))
        .orderBy(activeTimers.saveAt)
        .limit(limit);
    return due.map(({ userId }) => userId);
}

import { and, desc, eq, gt, inArray, lt, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { tasks } from '@/db/schema';

export type TaskRow = typeof tasks.$inferSelect;

const isTask = (userId: string, id: string) =>
    and(eq(tasks.userId, userId), eq(tasks.id, id));

export async function find(database: Database, userId: string, id: string) {
    const [task] = await database.sql
        .select()
        .from(tasks)
        .where(isTask(userId, id));
    return task;
}

export function listOn(database: Database, userId: string, date: string) {
    return database.sql
        .select()
        .from(tasks)
        .where(and(eq(tasks.userId, userId), eq(tasks.date, date)))
        .orderBy(tasks.order);
}

/** Latest day first. */
export function listUnfinishedBefore(
    database: Database,
    userId: string,
    date: string,
    limit: number
) {
    return database.sql
        .select()
        .from(tasks)
        .where(
            and(
                eq(tasks.userId, userId),
                eq(tasks.done, false),
                lt(tasks.date, date)
            )
        )
        .orderBy(desc(tasks.date), tasks.order)
        .limit(limit);
}

/** Soonest day first. */
export function listAfter(
    database: Database,
    userId: string,
    date: string,
    limit: number
) {
    return database.sql
        .select()
        .from(tasks)
        .where(and(eq(tasks.userId, userId), gt(tasks.date, date)))
        .orderBy(tasks.date, tasks.order)
        .limit(limit);
}

export async function save(database: Database, task: TaskRow) {
    await database.sql
        .insert(tasks)
        .values(task)
        .onConflictDoUpdate({ target: [tasks.userId, tasks.id], set: task });
}

export async function setOrder(
    database: Database,
    userId: string,
    ids: string[]
) {
    await database.sql
        .update(tasks)
        .set({
            order: sql`array_position(${sql.param(ids)}::uuid[], ${tasks.id}) - 1`,
        })
        .where(and(eq(tasks.userId, userId), inArray(tasks.id, ids)));
}

export async function remove(database: Database, userId: string, id: string) {
    await database.sql.delete(tasks).where(isTask(userId, id));
}

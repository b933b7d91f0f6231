import { toIso } from '@study-timer-friends/rules';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { signInCodes, signInWindows } from '@/db/schema';

import { excluded } from './sqlParts';

/** Counts one more call, and returns how many its window has had. */
export async function countCall(
    database: Database,
    key: string,
    now: number,
    windowMs: number
): Promise<number> {
    const open = sql`${signInWindows.endsAt} > ${toIso(now)}`;
    const [window] = await database.sql
        .insert(signInWindows)
        .values({ key, calls: 1, endsAt: now + windowMs })
        .onConflictDoUpdate({
            target: signInWindows.key,
            set: {
                calls: sql`case when ${open} then ${signInWindows.calls} + 1 else 1 end`,
                endsAt: sql`case when ${open} then ${signInWindows.endsAt} else ${excluded(signInWindows.endsAt)} end`,
            },
        })
        .returning();
    return window!.calls;
}

export async function uncountCall(database: Database, key: string) {
    await database.sql
        .update(signInWindows)
        .set({ calls: sql`${signInWindows.calls} - 1` })
        .where(eq(signInWindows.key, key));
}

export async function deleteWindow(database: Database, key: string) {
    await database.sql.delete(signInWindows).where(eq(signInWindows.key, key));
}

export async function saveCode(
    database: Database,
    code: typeof signInCodes.$inferInsert
) {
    await database.sql
        .insert(signInCodes)
        .values(code)
        .onConflictDoUpdate({ target: signInCodes.email, set: code });
}

/** Uses up one try of the address's code, if it has a live one. */
export async function spendTry(database: Database, email: string, now: number) {
    const [code] = await database.sql
        .update(signInCodes)
        .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
        .where(
            and(
                eq(signInCodes.email, email),
                gt(signInCodes.triesLeft, 0),
                gt(signInCodes.expiresAt, now)
            )
        )
        .returning();
    return code;
}

export async function deleteCode(database: Database, email: string) {
    await database.sql.delete(signInCodes).where(eq(signInCodes.email, email));
}

export async function deleteExpired(database: Database, now: number) {
    await database.sql
        .delete(signInCodes)
        .where(lte(signInCodes.expiresAt, now));
    await database.sql
        .delete(signInWindows)
        .where(lte(signInWindows.endsAt, now));
}

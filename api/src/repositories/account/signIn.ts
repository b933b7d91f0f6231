import { and, eq, gt, lte, or, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { signInCodes, signInWindows } from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import { excluded } from '@/repositories/sqlParts';

const EMAIL_LOCKS = 7_101;

type Window = Pick<typeof signInWindows.$inferSelect, 'key' | 'endsAt'>;
type Code = Omit<typeof signInCodes.$inferSelect, 'id'>;

/**
 * Counts one more call and returns its window, unless that is full. `endsAt` is
 * for a new window, if none is open.
 */
export async function countCall(
    database: Database,
    { key, endsAt, now, limit }: Window & { now: number; limit: number }
) {
    const open = gt(signInWindows.endsAt, now);
    const [window] = await database.sql
        .insert(signInWindows)
        .values({ key, calls: 1, endsAt })
        .onConflictDoUpdate({
            target: signInWindows.key,
            set: {
                calls: sql`case when ${open} then ${signInWindows.calls} + 1 else 1 end`,
                endsAt: sql`case when ${open} then ${signInWindows.endsAt} else ${excluded(signInWindows.endsAt)} end`,
            },
            setWhere: sql`not ${open} or ${signInWindows.calls} < ${limit}`,
        })
        .returning();
    return window;
}

export async function uncountCall(database: Database, { key, endsAt }: Window) {
    await database.sql
        .update(signInWindows)
        .set({ calls: sql`${signInWindows.calls} - 1` })
        .where(
            and(eq(signInWindows.key, key), eq(signInWindows.endsAt, endsAt))
        );
}

export async function deleteWindow(database: Database, key: string) {
    await database.sql.delete(signInWindows).where(eq(signInWindows.key, key));
}

export async function insertCode(database: Database, code: Code) {
    const [inserted] = await database.sql
        .insert(signInCodes)
        .values(code)
        .returning({ id: signInCodes.id });
    return inserted;
}

/** Makes other tries for the address wait until this transaction ends. */
export const lockEmail = prepared<{ email: string }>(
    'lock_email',
    ({ email }) =>
        sql`select pg_advisory_xact_lock(${EMAIL_LOCKS}, hashtext(${email}))`
);

/** Uses up one try of each live code of that device, and returns their hashes. */
export function spendTries(
    database: Database,
    { email, deviceId, now }: Pick<Code, 'email' | 'deviceId'> & { now: number }
) {
    return database.sql
        .update(signInCodes)
        .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
        .where(
            and(
                eq(signInCodes.email, email),
                eq(signInCodes.deviceId, deviceId),
                gt(signInCodes.triesLeft, 0),
                gt(signInCodes.expiresAt, now)
            )
        )
        .returning({ hash: signInCodes.codeHash });
}

/** Deletes the code if it still has all its tries, and says whether it did. */
export async function deleteUntried(
    database: Database,
    id: string,
    allTries: number
) {
    const deleted = await database.sql
        .delete(signInCodes)
        .where(and(eq(signInCodes.id, id), eq(signInCodes.triesLeft, allTries)))
        .returning();
    return deleted.length > 0;
}

/** Whether that long code is live. `expiringAfter` is of its short code. */
export async function hasLongCode(
    database: Database,
    email: string,
    hash: string,
    expiringAfter: number
) {
    const found = await database.sql.$count(
        signInCodes,
        and(
            eq(signInCodes.email, email),
            eq(signInCodes.longCodeHash, hash),
            gt(signInCodes.expiresAt, expiringAfter)
        )
    );
    return found > 0;
}

/** Ends the mail that held that code, and every short code. Other long ones may serve another device. */
export async function useUp(database: Database, email: string, hash: string) {
    const isForAddress = eq(signInCodes.email, email);
    await database.sql
        .delete(signInCodes)
        .where(
            and(
                isForAddress,
                or(
                    eq(signInCodes.codeHash, hash),
                    eq(signInCodes.longCodeHash, hash)
                )
            )
        );
    await database.sql
        .update(signInCodes)
        .set({ triesLeft: 0 })
        .where(isForAddress);
}

export async function deleteCodes(database: Database, email: string) {
    await database.sql.delete(signInCodes).where(eq(signInCodes.email, email));
}

export async function deleteExpired(
    database: Database,
    now: number,
    codesExpiredBy: number
) {
    await database.sql
        .delete(signInCodes)
        .where(lte(signInCodes.expiresAt, codesExpiredBy));
    await database.sql
        .delete(signInWindows)
        .where(lte(signInWindows.endsAt, now));
}

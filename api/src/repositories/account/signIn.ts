import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { signInCodes, signInWindows } from '@/db/schema';
import { prepared, preparedRow, type Slots } from '@/repositories/prepared';
import { excluded } from '@/repositories/sqlParts';
import { statement } from '@/repositories/statement';

const EMAIL_LOCKS = 7_101;

type Window = Pick<typeof signInWindows.$inferSelect, 'key' | 'endsAt'>;
type Code = Omit<typeof signInCodes.$inferSelect, 'id'>;

/**
 * Counts one more call and returns its window, unless that is full. `endsAt` is
 * for a new window, if none is open.
 */
export const countCall = preparedRow(
    'count_sign_in_call',
    (
        db,
        {
            key,
            endsAt,
            now,
            limit,
        }: Slots<Window & { now: number; limit: number }>
    ) => {
        const open = gt(
            signInWindows.endsAt,
            sql.param(now, signInWindows.endsAt)
        );
        return db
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
    }
);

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

export const insertCode = preparedRow(
    'insert_sign_in_code',
    (db, { email, deviceId, codeHash, triesLeft, expiresAt }: Slots<Code>) =>
        db
            .insert(signInCodes)
            .values({ email, deviceId, codeHash, triesLeft, expiresAt })
            .returning({ id: signInCodes.id })
);

/** Makes other tries for the address wait until this transaction ends. */
export const lockEmail = statement<{ email: string }>(
    'lock_email',
    ({ email }) =>
        sql`select pg_advisory_xact_lock(${EMAIL_LOCKS}, hashtext(${email}))`
);

/** Uses up one try of each live code of that device, and returns their hashes. */
export const spendTries = prepared(
    'spend_sign_in_tries',
    (
        db,
        {
            email,
            deviceId,
            now,
        }: Slots<Pick<Code, 'email' | 'deviceId'> & { now: number }>
    ) =>
        db
            .update(signInCodes)
            .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
            .where(
                and(
                    eq(signInCodes.email, email),
                    eq(signInCodes.deviceId, deviceId),
                    gt(signInCodes.triesLeft, 0),
                    gt(
                        signInCodes.expiresAt,
                        sql.param(now, signInCodes.expiresAt)
                    )
                )
            )
            .returning({ hash: signInCodes.codeHash })
);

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

export const deleteCodes = prepared(
    'delete_sign_in_codes',
    (db, { email }: Slots<{ email: string }>) =>
        db.delete(signInCodes).where(eq(signInCodes.email, email))
);

export async function deleteExpired(database: Database, now: number) {
    await database.sql
        .delete(signInCodes)
        .where(lte(signInCodes.expiresAt, now));
    await database.sql
        .delete(signInWindows)
        .where(lte(signInWindows.endsAt, now));
}

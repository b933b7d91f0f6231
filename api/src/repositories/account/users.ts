import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { mailboxOf, universities, users } from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import { named, setting } from '@/repositories/sqlParts';

export type User = typeof users.$inferSelect;

/** The part of a user that most decisions need. */
export type Account = Pick<
    User,
    | 'id'
    | 'segment'
    | 'universityId'
    | 'timezone'
    | 'shareLeaderboards'
    | 'suspended'
    | 'version'
>;

export const ACCOUNT_COLUMNS = named({
    id: users.id,
    segment: users.segment,
    timezone: users.timezone,
    universityId: users.universityId,
    shareLeaderboards: users.shareLeaderboards,
    suspended: users.suspended,
    // The driver would hand a bigint over as text.
    version: sql`${users.version}::float8`,
});

/** For people whom others can meet: they have all chosen a nickname. */
export const NICKNAME = sql<string>`${users.nickname}`;

const takeRow = (userId: SQLWrapper) => sql`
    update ${users} ${setting(users, { version: sql`${users.version} + 1` })}
    where ${users.id} = ${userId}`;

/** Holds the user's row until the transaction ends. */
export const lock = prepared<{ userId: string }, Account>(
    'lock_user',
    ({ userId }) => sql`${takeRow(userId)} returning ${ACCOUNT_COLUMNS}`
);

/** Takes the user's row unless it has changed since that version. Null is any. */
export const lockIfUnchanged = (userId: SQLWrapper, version: SQLWrapper) =>
    sql`${takeRow(userId)} and ${users.version} = coalesce(${version}, ${users.version}) returning true`;

export async function find(database: Database, userId: string) {
    const [user] = await database.sql
        .select()
        .from(users)
        .where(eq(users.id, userId));
    return user;
}

export const hasAccount = async (database: Database, email: string) =>
    (await database.sql.$count(users, eq(users.email, email))) > 0;

/** The accounts at an address's `+` forms, its own included. */
export function listAtMailbox(database: Database, email: string) {
    return database.sql
        .select()
        .from(users)
        .where(eq(mailboxOf(users.email), mailboxOf(sql`${email}`)))
        .orderBy(users.id);
}

/** A suspended account is not to be found. */
export async function idForNicknameKey(database: Database, key: string) {
    const [user] = await database.sql
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.nicknameKey, key), eq(users.suspended, false)));
    return user?.id;
}

export async function suspend(database: Database, id: string) {
    await database.sql
        .update(users)
        .set({ suspended: true })
        .where(eq(users.id, id));
}

export async function findOrCreate(
    database: Database,
    email: string,
    now: number
) {
    const [user] = await database.sql
        .insert(users)
        .values({ email, createdAt: now })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning();
    return user!;
}

export async function update(
    database: Database,
    { id, email, createdAt, version, ...profile }: User
) {
    await database.sql.update(users).set(profile).where(eq(users.id, id));
}

/** Every record of the user's goes with this row. */
export async function remove(database: Database, id: string) {
    await database.sql.delete(users).where(eq(users.id, id));
}

export async function findUniversityName(database: Database, id: string) {
    const [university] = await database.sql
        .select({ name: universities.name })
        .from(universities)
        .where(eq(universities.id, id));
    return university?.name ?? null;
}

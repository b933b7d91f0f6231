import {
    and,
    arrayOverlaps,
    eq,
    isNotNull,
    isNull,
    ne,
    or,
    sql,
} from 'drizzle-orm';

import type { Database } from '@/db/database';
import { users } from '@/db/schema';

import { NICKNAME } from './users';

/** Whether anyone else has that nickname, or one that looks the same. */
export async function isTaken(
    database: Database,
    userId: string,
    key: string,
    looks: string[]
) {
    const isAlike = or(
        eq(users.nicknameKey, key),
        arrayOverlaps(users.nicknameLooks, looks)
    );
    return (
        (await database.sql.$count(users, and(isAlike, ne(users.id, userId)))) >
        0
    );
}

/** Stored look-alikes stay, so no unique index can make racing claims take turns. */
export async function lockLooks(database: Database, looks: string[]) {
    for (const look of [...looks].sort()) {
        await database.sql.execute(
            sql`select pg_advisory_xact_lock(hashtextextended(${look}, 0))`
        );
    }
}

export function listWithoutLooks(database: Database) {
    return database.sql
        .select({ id: users.id, nickname: NICKNAME })
        .from(users)
        .where(and(isNotNull(users.nickname), isNull(users.nicknameLooks)));
}

/** Skips anyone whose nickname has changed since it was read. */
export async function storeLooks(
    database: Database,
    rows: { id: string; nickname: string; looks: string[] }[]
) {
    await database.sql
        .update(users)
        .set({ nicknameLooks: sql`given.looks` })
        .from(
            sql`json_to_recordset(${JSON.stringify(rows)}::text::json)
            as given (id uuid, nickname text, looks text[])`
        )
        .where(
            sql`${users.id} = given.id and ${users.nickname} = given.nickname`
        );
}

import { type TakeOver, toIso } from '@study-timer-friends/rules';
import { lt, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { takeOvers } from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import { epochMs, named } from '@/repositories/sqlParts';

// Far more than anyone taps during one session.
const MOST_READ = 200;

/** False if that tap is stored already. */
export async function insertIfNew(
    database: Database,
    userId: string,
    tap: TakeOver
) {
    const inserted = await database.sql
        .insert(takeOvers)
        .values({ ...tap, userId })
        .onConflictDoNothing()
        .returning();
    return inserted.length > 0;
}

/** As JSON, the taps that may cut study which began at that time. */
export const tapsSince = (userId: SQLWrapper, startedAt: SQLWrapper) => sql`(
    select coalesce(json_agg(tap), '[]') from (
        select ${named({
            id: takeOvers.id,
            sittingId: takeOvers.sittingId,
            deviceId: takeOvers.deviceId,
            startedAt: epochMs(takeOvers.startedAt),
            runningSince: epochMs(takeOvers.runningSince),
            at: epochMs(takeOvers.at),
            endsOnly: takeOvers.endsOnly,
        })}
        from ${takeOvers}
        where ${takeOvers.userId} = ${userId} and ${takeOvers.at} >= ${startedAt}
        order by ${takeOvers.at} limit ${sql.raw(String(MOST_READ))}) tap)`;

const readSince = prepared<
    { userId: string; since: string },
    { taps: TakeOver[] }
>(
    'read_take_overs',
    ({ userId, since }) => sql`select ${tapsSince(userId, since)} as taps`
);

export async function listSince(
    database: Database,
    userId: string,
    startedAt: number
) {
    const [row] = await readSince(database, {
        userId,
        since: toIso(startedAt),
    });
    return row!.taps;
}

export async function removeBefore(database: Database, at: number) {
    await database.sql.delete(takeOvers).where(lt(takeOvers.at, at));
}

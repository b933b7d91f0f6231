// What a moderator has ruled on an account's weeks, to outlast the account.
import { and, eq, gte, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
    type deletedAccounts,
    users,
    voidedTime,
    weeklyScores,
} from '@/db/schema';

type Rulings = Pick<
    typeof deletedAccounts.$inferSelect,
    'voidedTime' | 'weeksOffBoards'
>;

export async function listSince(
    database: Database,
    user: typeof users.$inferSelect,
    sinceWeek: string
): Promise<Rulings> {
    const voided = await database.sql
        .select()
        .from(voidedTime)
        .where(
            and(
                eq(voidedTime.userId, user.id),
                gte(voidedTime.weekKey, sinceWeek)
            )
        );
    const seats = await database.sql
        .select({ weekKey: weeklyScores.weekKey, ruling: weeklyScores.ruling })
        .from(weeklyScores)
        .where(
            and(
                eq(weeklyScores.userId, user.id),
                gte(weeklyScores.weekKey, sinceWeek)
            )
        );
    const unseated = (user.weeksOffBoards ?? []).filter(
        (week) =>
            week >= sinceWeek && !seats.some(({ weekKey }) => weekKey === week)
    );
    return {
        voidedTime: voided.map(({ userId, ...stretch }) => stretch),
        weeksOffBoards: [
            ...unseated,
            ...seats
                .filter(({ ruling }) => ruling === 'off')
                .map(({ weekKey }) => weekKey),
        ],
    };
}

export async function restore(
    database: Database,
    userId: string,
    held: Rulings
) {
    for (const stretch of held.voidedTime) {
        await database.sql
            .insert(voidedTime)
            .values({ userId, ...stretch })
            .onConflictDoNothing();
    }
    await database.sql
        .update(users)
        .set({
            weeksOffBoards: sql`array(select distinct unnest(${users.weeksOffBoards} || ${sql.param(held.weeksOffBoards)}::text[]))`,
        })
        .where(eq(users.id, userId));
}

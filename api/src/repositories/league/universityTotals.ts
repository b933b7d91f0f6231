import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { universityWeeks, weeklyScores } from '@/db/schema';
import { prepared } from '@/repositories/prepared';

import type { UserWeek } from './seats';

/**
 * Changes that span several weeks or universities take turns, or they would
 * wait for each other's rows. Take this after the user's row, and before any squad's.
 */
export const lockLeagueTotals = prepared<object>(
    'lock_league_totals',
    () => sql`select pg_advisory_xact_lock(hashtext('league_totals'))`
);

/** Takes back the user's part of each week's total, or only of that week's. */
export async function withdrawFromUniversities(
    database: Database,
    userId: string,
    weekKey?: string
) {
    await database.sql
        .update(universityWeeks)
        .set({
            minutes: sql`${universityWeeks.minutes} - ${weeklyScores.sharedMinutes}`,
            activeStudents: sql`${universityWeeks.activeStudents} - 1`,
        })
        .from(weeklyScores)
        .where(
            and(
                eq(weeklyScores.userId, userId),
                weekKey ? eq(weeklyScores.weekKey, weekKey) : undefined,
                gt(weeklyScores.sharedMinutes, 0),
                eq(universityWeeks.weekKey, weeklyScores.weekKey),
                eq(universityWeeks.universityId, weeklyScores.universityId)
            )
        );
}

/** Reseats the user with nothing shared, so a recount must follow in the transaction. */
export async function moveToUniversity(
    database: Database,
    { userId, weekKey }: UserWeek,
    universityId: string | null
) {
    await lockLeagueTotals(database, {});
    await withdrawFromUniversities(database, userId, weekKey);
    await database.sql
        .update(weeklyScores)
        .set({ universityId, sharedMinutes: 0 })
        .where(
            and(
                eq(weeklyScores.userId, userId),
                eq(weeklyScores.weekKey, weekKey)
            )
        );
}

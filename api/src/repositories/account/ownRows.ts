import { eq, or, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
    cheers,
    memberships,
    reports,
    squads,
    tasks,
    weeklyScores,
} from '@/db/schema';
import { shownName } from '@/repositories/squads/squadMates';

// What the export needs, and no screen lists whole.

export function listTasks(database: Database, userId: string) {
    const { id, title, subjectId, date, done } = tasks;
    return database.sql
        .select({ id, title, subjectId, date, done })
        .from(tasks)
        .where(eq(tasks.userId, userId))
        .orderBy(date, tasks.order);
}

export function listWeeks(database: Database, userId: string) {
    const { weekKey, segment, minutes } = weeklyScores;
    return database.sql
        .select({ weekKey, segment, minutes })
        .from(weeklyScores)
        .where(eq(weeklyScores.userId, userId))
        .orderBy(weekKey);
}

export function listSquads(database: Database, userId: string) {
    const { role, pending, joinedAt } = memberships;
    return database.sql
        .select({ name: shownName(memberships), role, pending, joinedAt })
        .from(memberships)
        .innerJoin(squads, eq(squads.id, memberships.squadId))
        .where(eq(memberships.userId, userId))
        .orderBy(memberships.joinOrder);
}

/** Without the other person, whose study is not the user's to keep. */
export function listCheers(database: Database, userId: string) {
    return database.sql
        .select({
            at: cheers.at,
            sent: sql<boolean>`${eq(cheers.fromUserId, userId)}`,
        })
        .from(cheers)
        .where(or(eq(cheers.fromUserId, userId), eq(cheers.toUserId, userId)))
        .orderBy(cheers.at);
}

export function listReportsMade(database: Database, userId: string) {
    const { reason, text, at } = reports;
    return database.sql
        .select({ reason, text, at })
        .from(reports)
        .where(eq(reports.reporterId, userId))
        .orderBy(reports.id);
}

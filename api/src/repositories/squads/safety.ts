import { and, desc, eq, inArray, or, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { blocks, reports, users } from '@/db/schema';
import { NICKNAME } from '@/repositories/account/users';

type Person = string | SQLWrapper;

export type NewReport = typeof reports.$inferInsert;

const isBlock = (blocker: Person, blocked: Person) =>
    and(eq(blocks.blockerId, blocker), eq(blocks.blockedId, blocked));

export const isBlockBetween = (one: Person, other: Person) =>
    or(isBlock(one, other), isBlock(other, one));

/** The blocks, in either direction, between one person and any of the others. */
export function listBetween(
    database: Database,
    userId: string,
    otherIds: string[]
) {
    const { blockerId, blockedId } = blocks;
    return database.sql
        .select({ blockerId, blockedId })
        .from(blocks)
        .where(
            or(
                and(eq(blockerId, userId), inArray(blockedId, otherIds)),
                and(eq(blockedId, userId), inArray(blockerId, otherIds))
            )
        );
}

export function listBlocked(database: Database, blockerId: string) {
    return database.sql
        .select({
            userId: users.id,
            nickname: NICKNAME,
            carriedOver: blocks.carriedOver,
        })
        .from(blocks)
        .innerJoin(users, eq(users.id, blocks.blockedId))
        .where(eq(blocks.blockerId, blockerId))
        .orderBy(blocks.at);
}

export async function insertBlock(
    database: Database,
    block: typeof blocks.$inferInsert
) {
    await database.sql.insert(blocks).values(block).onConflictDoNothing();
}

export async function removeBlock(
    database: Database,
    blockerId: string,
    blockedId: string
) {
    await database.sql.delete(blocks).where(isBlock(blockerId, blockedId));
}

export async function insertReport(database: Database, report: NewReport) {
    await database.sql.insert(reports).values(report);
}

export async function findOpenReport(
    database: Database,
    reporterId: string,
    reportedId: string
) {
    const [report] = await database.sql
        .select()
        .from(reports)
        .where(
            and(
                eq(reports.reporterId, reporterId),
                eq(reports.reportedId, reportedId),
                eq(reports.status, 'open')
            )
        )
        .orderBy(desc(reports.id))
        .limit(1)
        .for('update');
    return report;
}

export async function setReportText(
    database: Database,
    id: number,
    text: string
) {
    await database.sql.update(reports).set({ text }).where(eq(reports.id, id));
}

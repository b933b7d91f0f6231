import { and, eq, or, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { blocks, reports, users } from '@/db/schema';

import { NICKNAME } from './users';

type Person = string | SQLWrapper;

export type NewReport = typeof reports.$inferInsert;

const isBlock = (blocker: Person, blocked: Person) =>
    and(eq(blocks.blockerId, blocker), eq(blocks.blockedId, blocked));

export const isBlockBetween = (one: Person, other: Person) =>
    or(isBlock(one, other), isBlock(other, one));

export async function eitherBlocks(
    database: Database,
    one: string,
    other: string
) {
    return (await database.sql.$count(blocks, isBlockBetween(one, other))) > 0;
}

export function listBlocked(database: Database, blockerId: string) {
    return database.sql
        .select({ userId: users.id, nickname: NICKNAME })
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

import {
    and,
    desc,
    eq,
    inArray,
    not,
    notInArray,
    or,
    sql,
    type SQLWrapper,
} from 'drizzle-orm';

import type { Database } from '@/db/database';
import { blocks, mailboxOf, reports, users } from '@/db/schema';
import { insertSelect } from '@/repositories/sqlParts';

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
            userId: blocks.blockedId,
            nickname: blocks.nickname,
            mailbox: mailboxOf(users.email),
        })
        .from(blocks)
        .innerJoin(users, eq(users.id, blocks.blockedId))
        .where(eq(blocks.blockerId, blockerId))
        .orderBy(blocks.carriedOver, blocks.at);
}

/** Whoever has blocked one of those accounts, from outside them, has blocked this one. */
export async function carryBlocks(
    database: Database,
    fromIds: string[],
    toId: string
) {
    await database.sql.execute(sql`
        ${insertSelect(blocks, {
            blockerId: blocks.blockerId,
            blockedId: sql`${toId}::uuid`,
            at: blocks.at,
            carriedOver: sql`true`,
        })}
        from ${blocks}
        where ${inArray(blocks.blockedId, fromIds)} and ${notInArray(blocks.blockerId, [...fromIds, toId])}
        on conflict do nothing`);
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

export async function amendReport(
    database: Database,
    id: number,
    changes: Pick<NewReport, 'text' | 'nicknames' | 'squadNames'>
) {
    await database.sql
        .update(reports)
        .set({ ...changes, alerted: false })
        .where(eq(reports.id, id));
}

const IS_NEWS = and(not(reports.alerted), eq(reports.status, 'open'));

export const hasUnalerted = async (database: Database) =>
    (await database.sql.$count(reports, IS_NEWS)) > 0;

export const countOpen = (database: Database) =>
    database.sql.$count(reports, eq(reports.status, 'open'));

/** Returns their ids. */
export async function markAlerted(database: Database) {
    const marked = await database.sql
        .update(reports)
        .set({ alerted: true })
        .where(not(reports.alerted))
        .returning({ id: reports.id });
    return marked.map(({ id }) => id);
}

export async function unmarkAlerted(database: Database, ids: number[]) {
    await database.sql
        .update(reports)
        .set({ alerted: false })
        .where(inArray(reports.id, ids));
}

import { and, eq, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { activeTimers, exams, sessions, tasks } from '@/db/schema';
import { loggedPapers } from '@/db/schema/exams';
import { bare } from '@/repositories/sqlParts';

/** Every table whose rows name one of a student's subjects. */
const RECORDS = [sessions, tasks, exams, loggedPapers, activeTimers];

export interface Move {
    fromId: string;
    toId: string;
}

export const usedSubjectIds = (userId: SQLWrapper) =>
    sql.join(
        RECORDS.map(
            (table) => sql`
                select ${table.subjectId} from ${table}
                where ${table.userId} = ${userId}
                    and ${table.subjectId} is not null`
        ),
        sql` union `
    );

/** Files all that the user has under one subject under another. */
export async function move(
    database: Database,
    userId: string,
    { fromId, toId }: Move
) {
    // As a correction, which the device's own record of a timer does not undo.
    await database.sql
        .update(sessions)
        .set({
            interimEdits: sql`array_append(
                array_remove(${sessions.interimEdits}, 'subjectId'), 'subjectId')`,
        })
        .where(
            and(
                eq(sessions.userId, userId),
                eq(sessions.subjectId, fromId),
                isNotNull(sessions.interimEdits)
            )
        );
    for (const table of RECORDS) {
        await database.sql.execute(sql`
            update ${table} set ${bare(table.subjectId)} = ${toId}
            where ${table.userId} = ${userId} and ${table.subjectId} = ${fromId}`);
    }
}

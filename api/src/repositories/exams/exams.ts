import { LIMITS } from '@study-timer-friends/rules';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { exams, practicePapers, sessions } from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import { epochMs, named } from '@/repositories/sqlParts';

export type ExamRow = typeof exams.$inferSelect;

const isExam = (userId: string, id: string) =>
    and(eq(exams.userId, userId), eq(exams.id, id));

export async function find(database: Database, userId: string, id: string) {
    const [exam] = await database.sql
        .select()
        .from(exams)
        .where(isExam(userId, id));
    return exam;
}

/** Soonest first. On one day, a paper with no time comes last. */
export const list = prepared<{ userId: string }, Omit<ExamRow, 'userId'>>(
    'list_exams',
    ({ userId }) => sql`
        select ${named({
            id: exams.id,
            subjectId: exams.subjectId,
            name: exams.name,
            date: exams.date,
            startTime: exams.startTime,
            readingMin: exams.readingMin,
            workingMin: exams.workingMin,
        })}
        from ${exams} where ${exams.userId} = ${userId}
        order by ${exams.date}, ${exams.startTime}, ${exams.id}`
);

export const count = (database: Database, userId: string) =>
    database.sql.$count(exams, eq(exams.userId, userId));

export async function save(database: Database, exam: ExamRow) {
    await database.sql
        .insert(exams)
        .values(exam)
        .onConflictDoUpdate({ target: [exams.userId, exams.id], set: exam });
}

export async function remove(database: Database, userId: string, id: string) {
    await database.sql.delete(exams).where(isExam(userId, id));
}

interface ListedPractice {
    sessionId: string;
    subjectId: string;
    startedAt: number;
    score: number | null;
    outOf: number | null;
}

/** Newest first. */
export const listPractice = prepared<{ userId: string }, ListedPractice>(
    'list_practice_papers',
    ({ userId }) => sql`
        select ${named({
            sessionId: sessions.id,
            subjectId: sessions.subjectId,
            startedAt: epochMs(sessions.startedAt),
            score: practicePapers.score,
            outOf: practicePapers.outOf,
        })}
        from ${practicePapers}, lateral (
            -- The limit keeps this to one look-up a paper, however many sessions the user has.
            select * from ${sessions}
            where ${sessions.userId} = ${practicePapers.userId}
                and ${sessions.id} = ${practicePapers.sessionId}
            limit 1) ${sessions}
        where ${practicePapers.userId} = ${userId}
        order by ${sessions.startedAt} desc
        limit ${sql.raw(String(LIMITS.practicePapersListed))}`
);

export async function removePractice(
    database: Database,
    userId: string,
    sessionId: string
) {
    await database.sql
        .delete(practicePapers)
        .where(
            and(
                eq(practicePapers.userId, userId),
                eq(practicePapers.sessionId, sessionId)
            )
        );
}

/** Fields that are left out keep what is stored. */
export async function savePractice(
    database: Database,
    row: typeof practicePapers.$inferInsert
) {
    await database.sql
        .insert(practicePapers)
        .values(row)
        .onConflictDoUpdate({
            target: [practicePapers.userId, practicePapers.sessionId],
            set: row,
        });
}

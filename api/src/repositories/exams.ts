import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { exams, practicePapers, sessions } from '@/db/schema';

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
export function list(database: Database, userId: string) {
    return database.sql
        .select()
        .from(exams)
        .where(eq(exams.userId, userId))
        .orderBy(exams.date, exams.startTime, exams.id);
}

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

/** Newest first. */
export function listPractice(
    database: Database,
    userId: string,
    limit: number
) {
    return database.sql
        .select({
            sessionId: sessions.id,
            subjectId: sessions.subjectId,
            startedAt: sessions.startedAt,
            score: practicePapers.score,
            outOf: practicePapers.outOf,
        })
        .from(practicePapers)
        .innerJoin(
            sessions,
            and(
                eq(sessions.userId, practicePapers.userId),
                eq(sessions.id, practicePapers.sessionId)
            )
        )
        .where(eq(practicePapers.userId, userId))
        .orderBy(desc(sessions.startedAt))
        .limit(limit);
}

export async function findPractice(
    database: Database,
    userId: string,
    sessionId: string
) {
    const [paper] = await database.sql
        .select()
        .from(practicePapers)
        .where(
            and(
                eq(practicePapers.userId, userId),
                eq(practicePapers.sessionId, sessionId)
            )
        );
    return paper;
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

import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { exams } from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import { named } from '@/repositories/sqlParts';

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
            kind: exams.kind,
            sat: exams.sat,
            score: exams.score,
            outOf: exams.outOf,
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

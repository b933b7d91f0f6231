import {
    date,
    doublePrecision,
    foreignKey,
    integer,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { userColumn } from './account/users';
import { sessions } from './sessions';

export const exams = pgTable(
    'exams',
    {
        userId: userColumn(),
        id: uuid('id').notNull(),
        subjectId: text('subject_id').notNull(),
        name: text('name').notNull(),
        date: date('date').notNull(),
        /** `HH:mm` on the user's wall, in their current zone. */
        startTime: text('start_time'),
        readingMin: integer('reading_min'),
        workingMin: integer('working_min'),
    },
    (table) => [primaryKey({ columns: [table.userId, table.id] })]
);

/** The sessions that were practice papers, with a mark if the user gave one. */
export const practicePapers = pgTable(
    'practice_papers',
    {
        userId: uuid('user_id').notNull(),
        sessionId: uuid('session_id').notNull(),
        score: doublePrecision('score'),
        outOf: integer('out_of'),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.sessionId] }),
        foreignKey({
            name: 'practice_papers_session',
            columns: [table.userId, table.sessionId],
            foreignColumns: [sessions.userId, sessions.id],
        }).onDelete('cascade'),
    ]
);

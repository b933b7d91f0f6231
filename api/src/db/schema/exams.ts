import type { ExamKind } from '@study-timer-friends/rules';
import {
    boolean,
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

/** Both are null until there is a mark. */
const markColumns = () => ({
    score: doublePrecision('score'),
    outOf: integer('out_of'),
});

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
        kind: text('kind').$type<ExamKind>().notNull().default('final'),
        /** The user has said that it is over, whatever the clock says. */
        sat: boolean('sat').notNull().default(false),
        ...markColumns(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.id] })]
);

/** The sessions that were practice papers, with a mark if the user gave one. */
export const practicePapers = pgTable(
    'practice_papers',
    {
        userId: uuid('user_id').notNull(),
        sessionId: uuid('session_id').notNull(),
        /** Such as "2023 VCAA". */
        name: text('name'),
        /** Which of its subject's papers it is, such as "Exam 1". */
        paper: text('paper'),
        ...markColumns(),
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

/** Practice papers that were sat without the timer, and so have no session. */
export const loggedPapers = pgTable(
    'logged_papers',
    {
        userId: userColumn(),
        id: uuid('id').notNull(),
        subjectId: text('subject_id').notNull(),
        name: text('name').notNull(),
        paper: text('paper'),
        date: date('date').notNull(),
        minutes: integer('minutes'),
        ...markColumns(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.id] })]
);

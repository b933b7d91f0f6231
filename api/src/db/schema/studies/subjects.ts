import {
    boolean,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { userColumn, users } from '@/db/schema/account/users';

/** Catalogue courses, and the subjects that students name themselves. */
export const subjects = pgTable(
    'subjects',
    {
        id: text('id').primaryKey(),
        name: text('name').notNull(),
        ownerUserId: uuid('owner_user_id').references(() => users.id, {
            onDelete: 'cascade',
        }),
        curriculum: text('curriculum'),
        learningArea: text('learning_area'),
        minYear: integer('min_year'),
        maxYear: integer('max_year'),
        aliases: text('aliases').array().notNull().default([]),
    },
    (table) => [index('subjects_owner').on(table.ownerUserId)]
);

export const userSubjects = pgTable(
    'user_subjects',
    {
        userId: userColumn(),
        subjectId: text('subject_id')
            .notNull()
            .references(() => subjects.id, { onDelete: 'cascade' }),
        position: integer('position').notNull(),
        colour: integer('colour').notNull(),
        dropped: boolean('dropped').notNull().default(false),
        /** Where its records went, which late ones follow while it stays dropped. */
        movedTo: text('moved_to'),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.subjectId] }),
        index('user_subjects_subject').on(table.subjectId),
    ]
);

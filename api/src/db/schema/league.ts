import type { Segment } from '@study-timer-friends/rules';
import { sql } from 'drizzle-orm';
import {
    boolean,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
} from 'drizzle-orm/pg-core';

import { userColumn } from './users';

/** A row is a seat: its segment, university and division last the week. */
export const weeklyScores = pgTable(
    'weekly_scores',
    {
        userId: userColumn(),
        weekKey: text('week_key').notNull(),
        segment: text('segment').$type<Segment>().notNull(),
        universityId: text('university_id'),
        division: integer('division').notNull(),
        /** Points and tier follow from these. */
        minutes: integer('minutes').notNull().default(0),
        /** What this row has added to its university's total. */
        sharedMinutes: integer('shared_minutes').notNull().default(0),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.weekKey] }),
        index('weekly_scores_division').on(
            table.weekKey,
            table.segment,
            table.division
        ),
    ]
);

export const seatCounters = pgTable(
    'seat_counters',
    {
        weekKey: text('week_key').notNull(),
        segment: text('segment').$type<Segment>().notNull(),
        taken: integer('taken').notNull(),
    },
    (table) => [primaryKey({ columns: [table.weekKey, table.segment] })]
);

export const subjectMinutes = pgTable(
    'subject_minutes',
    {
        userId: userColumn(),
        weekKey: text('week_key').notNull(),
        /** Names the week, the segment and the course. */
        boardKey: text('board_key').notNull(),
        minutes: integer('minutes').notNull(),
        visible: boolean('visible').notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.weekKey, table.boardKey] }),
        index('subject_minutes_board')
            .on(table.boardKey, table.minutes.desc().nullsFirst(), table.userId)
            .where(sql`${table.visible}`),
    ]
);

export const universityWeeks = pgTable(
    'university_weeks',
    {
        weekKey: text('week_key').notNull(),
        universityId: text('university_id').notNull(),
        minutes: integer('minutes').notNull(),
        activeStudents: integer('active_students').notNull(),
    },
    (table) => [primaryKey({ columns: [table.weekKey, table.universityId] })]
);

/** Weeks in which a moderator voided a session, until the API recounts. */
export const markedWeeks = pgTable(
    'marked_weeks',
    { userId: userColumn(), weekKey: text('week_key').notNull() },
    (table) => [primaryKey({ columns: [table.userId, table.weekKey] })]
);

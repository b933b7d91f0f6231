import type {
    OffBoardsReason,
    Ruling,
    Segment,
} from '@study-timer-friends/rules';
import { sql } from 'drizzle-orm';
import {
    boolean,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { userColumn } from './account/users';
import { instant } from './columns';

/** A row is a seat: its segment and division last the week. */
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
        longestDayMin: integer('longest_day_min').notNull().default(0),
        ruling: text('ruling').$type<Ruling>(),
        offBoards: text('off_boards').$type<OffBoardsReason>(),
        /** Whether its owner shares it, which is fixed once the week ends. */
        listed: boolean('listed').notNull().default(true),
        /** What it is ranked by, once it has changed since its division closed. */
        settledMinutes: integer('settled_minutes'),
        /** The minutes of rivals whose accounts went after the week ended. */
        departedMinutes: integer('departed_minutes').array(),
        recapSeen: boolean('recap_seen').notNull().default(false),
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

/** Whether a student saw a rival as their week ended, if a block came or went since. */
export const pastRivals = pgTable(
    'past_rivals',
    {
        userId: userColumn(),
        weekKey: text('week_key').notNull(),
        rivalId: userColumn('rival_id'),
        seen: boolean('seen').notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.weekKey, table.rivalId] }),
        index('past_rivals_rival').on(table.rivalId),
    ]
);

/** Each stretch of focus in a voided session. It outlasts the session. */
export const voidedTime = pgTable(
    'voided_time',
    {
        userId: userColumn(),
        sessionId: uuid('session_id').notNull(),
        weekKey: text('week_key').notNull(),
        startedAt: instant('started_at').notNull(),
        endedAt: instant('ended_at').notNull(),
    },
    (table) => [
        primaryKey({
            columns: [table.userId, table.sessionId, table.startedAt],
        }),
    ]
);

/** Whoever is taking a seat holds this row. */
export const seatCounters = pgTable(
    'seat_counters',
    {
        weekKey: text('week_key').notNull(),
        segment: text('segment').$type<Segment>().notNull(),
        taken: integer('taken').notNull(),
        /** Each band's lowest tier, fixed at the first seating. */
        bands: integer('bands').array().notNull().default([0]),
    },
    (table) => [primaryKey({ columns: [table.weekKey, table.segment] })]
);

export const divisions = pgTable(
    'divisions',
    {
        weekKey: text('week_key').notNull(),
        segment: text('segment').$type<Segment>().notNull(),
        division: integer('division').notNull(),
        /** Its band's lowest tier. */
        band: integer('band').notNull().default(0),
        taken: integer('taken').notNull().default(0),
        /** Monday 12:00 in its latest member's zone. Null while it is empty. */
        closesAt: instant('closes_at'),
    },
    (table) => [
        primaryKey({ columns: [table.weekKey, table.segment, table.division] }),
    ]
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

/** Weeks that a moderator has changed, until the API recounts. */
export const markedWeeks = pgTable(
    'marked_weeks',
    { userId: userColumn(), weekKey: text('week_key').notNull() },
    (table) => [primaryKey({ columns: [table.userId, table.weekKey] })]
);

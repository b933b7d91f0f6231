import type {
    Interval,
    SessionSource,
    UncountedReason,
} from '@study-timer-friends/rules';
import { isNotNull } from 'drizzle-orm';
import {
    bigint,
    boolean,
    date,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { userColumn } from './account/users';
import { instant } from './columns';

// `subject_id` has no foreign key in these tables. A subject goes only with
// its owner, and a key would make every post lock a popular course's row.

export type CorrectedField = 'endedAt' | 'subjectId' | 'note';

export const sessions = pgTable(
    'sessions',
    {
        userId: userColumn(),
        id: uuid('id').notNull(),
        subjectId: text('subject_id').notNull(),
        taskId: uuid('task_id'),
        startedAt: instant('started_at').notNull(),
        endedAt: instant('ended_at').notNull(),
        pauses: jsonb('pauses').$type<Interval[]>().notNull(),
        pausedMs: bigint('paused_ms', { mode: 'number' }).notNull(),
        durationMin: integer('duration_min').notNull(),
        source: text('source').$type<SessionSource>().notNull(),
        /** Null for a session that counts. */
        uncountedReason: text('uncounted_reason').$type<UncountedReason>(),
        /** Set if it came late, and only what the server saw in time counts. */
        countableMin: integer('countable_min'),
        /** The voided time that it lies over, which earns nothing. */
        voidedTime: jsonb('voided_time').$type<Interval[]>(),
        /** Null for a session from before arrivals were recorded. */
        arrivedAt: instant('arrived_at'),
        /** When the server heard its timer start, if it ever did. */
        timerSeenAt: instant('timer_seen_at'),
        note: text('note'),
        localDate: date('local_date').notNull(),
        weekKey: text('week_key').notNull(),
        timezone: text('timezone').notNull(),
        takenOverAt: instant('taken_over_at'),
        /**
         * Set from Take over until the device's own record arrives. It lists
         * what the user corrected meanwhile, which that record may not undo.
         */
        interimEdits: text('interim_edits').array().$type<CorrectedField[]>(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.id] }),
        index('sessions_history').on(table.userId, table.startedAt, table.id),
        index('sessions_task')
            .on(table.userId, table.taskId)
            .where(isNotNull(table.taskId)),
    ]
);

/**
 * Enough of a deleted session to refuse a retry that would revive it. A timer
 * that was taken over before its first whole minute leaves one too.
 */
export const deletedSessions = pgTable(
    'deleted_sessions',
    {
        userId: userColumn(),
        id: uuid('id').notNull(),
        endedAt: instant('ended_at').notNull(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.id] })]
);

export const activeTimers = pgTable('active_timers', {
    userId: userColumn().primaryKey(),
    id: uuid('id').notNull(),
    deviceId: text('device_id').notNull(),
    subjectId: text('subject_id').notNull(),
    startedAt: instant('started_at').notNull(),
    pausedAt: instant('paused_at'),
    pauses: jsonb('pauses').$type<Interval[]>().notNull(),
});

/** When each timer's start arrived, until its session does. */
export const seenStarts = pgTable(
    'seen_starts',
    {
        userId: userColumn(),
        timerId: uuid('timer_id').notNull(),
        seenAt: instant('seen_at').notNull(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.timerId] })]
);

/**
 * The last pause of a timer that arrived within the timer's week. It is kept
 * apart from the timer, which another device may displace.
 */
export const seenPauses = pgTable(
    'seen_pauses',
    {
        userId: userColumn(),
        timerId: uuid('timer_id').notNull(),
        focusMs: bigint('focus_ms', { mode: 'number' }).notNull(),
        seenAt: instant('seen_at').notNull(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.timerId] })]
);

/** A timer that was taken over, until its device's own record arrives. */
export const takeOvers = pgTable(
    'take_overs',
    {
        userId: userColumn(),
        timerId: uuid('timer_id').notNull(),
        subjectId: text('subject_id').notNull(),
        startedAt: instant('started_at').notNull(),
        /** The record is cut here. */
        endedAt: instant('ended_at').notNull(),
        /** Its standing, which was fixed when the Take over arrived. */
        uncountedReason: text('uncounted_reason').$type<UncountedReason>(),
        countableMin: integer('countable_min'),
    },
    (table) => [primaryKey({ columns: [table.userId, table.timerId] })]
);

export const tasks = pgTable(
    'tasks',
    {
        userId: userColumn(),
        id: uuid('id').notNull(),
        title: text('title').notNull(),
        subjectId: text('subject_id'),
        date: date('date').notNull(),
        order: integer('position').notNull(),
        done: boolean('done').notNull().default(false),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.id] }),
        index('tasks_day').on(table.userId, table.date, table.order),
        index('tasks_unfinished').on(table.userId, table.done, table.date),
    ]
);

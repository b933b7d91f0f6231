import type {
    Interval,
    SessionSource,
    Span,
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
import { instant, sittingColumns } from './columns';

// `subject_id` has no foreign key, here or in timers and tasks. A subject goes only with
// its owner, and a key would make every post lock a popular course's row.

export type CorrectedField = 'subjectId' | 'note';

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
        ...sittingColumns(),
        /** The round that its sitting had reached. */
        round: integer('round').notNull().default(1),
        deviceId: text('device_id'),
        takenOverAt: instant('taken_over_at'),
        /** What its device timed, while a Take over cuts it. */
        uncut: jsonb('uncut').$type<Span>(),
        /** The user went on studying there, so no Take over cuts it. */
        keptWhole: boolean('kept_whole').notNull().default(false),
        /** When its timer stopped being open, which decides Monday's grace. */
        closedAt: instant('closed_at'),
        /** Its sitting's study up to here was saved in time, by a Take over. */
        savedUntil: instant('saved_until'),
        /**
         * Set while it is the server's record of a timer, and not its device's.
         * It lists the fields corrected meanwhile, which that record may not undo.
         */
        interimEdits: text('interim_edits').array().$type<CorrectedField[]>(),
        /** Set if it ever was the server's record: the time that the user took out. */
        interimRemovals: jsonb('interim_removals').$type<Interval[]>(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.id] }),
        index('sessions_history').on(table.userId, table.startedAt, table.id),
        index('sessions_sitting')
            .on(table.userId, table.sittingId)
            .where(isNotNull(table.sittingId)),
        index('sessions_task')
            .on(table.userId, table.taskId)
            .where(isNotNull(table.taskId)),
    ]
);

/** Enough of a deleted session to refuse a retry that would revive it. */
export const deletedSessions = pgTable(
    'deleted_sessions',
    {
        userId: userColumn(),
        id: uuid('id').notNull(),
        endedAt: instant('ended_at').notNull(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.id] })]
);

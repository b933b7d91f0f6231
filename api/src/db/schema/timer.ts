import type { Interval, Progress } from '@study-timer-friends/rules';
import { isNotNull } from 'drizzle-orm';
import {
    bigint,
    index,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { userColumn } from './account/users';
import { instant, sittingColumns } from './columns';

/** What another device needs to show a timer and carry it on. */
export type TimerProgress = Progress & {
    taskId: string | null;
    taskTitle: string | null;
};

export const activeTimers = pgTable(
    'active_timers',
    {
        userId: userColumn().primaryKey(),
        id: uuid('id').notNull(),
        deviceId: text('device_id').notNull(),
        subjectId: text('subject_id').notNull(),
        startedAt: instant('started_at').notNull(),
        pausedAt: instant('paused_at'),
        pauses: jsonb('pauses').$type<Interval[]>().notNull(),
        ...sittingColumns(),
        progress: jsonb('progress').$type<TimerProgress>(),
        /** When to save what is known of it. Null once that is done, or if nothing is. */
        saveAt: instant('save_at'),
    },
    (table) => [
        index('active_timers_due')
            .on(table.saveAt)
            .where(isNotNull(table.saveAt)),
    ]
);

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
 * A timer's last pause that arrived in time for its week. It is kept
 * apart from the timer, which another device may displace.
 */
export const seenPauses = pgTable(
    'seen_pauses',
    {
        userId: userColumn(),
        timerId: uuid('timer_id').notNull(),
        weekKey: text('week_key').notNull(),
        focusMs: bigint('focus_ms', { mode: 'number' }).notNull(),
        seenAt: instant('seen_at').notNull(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.timerId] })]
);

/** Each tap on Take over, which also cuts sessions that arrive after it. */
export const takeOvers = pgTable(
    'take_over_taps',
    {
        userId: userColumn(),
        at: instant('at').notNull(),
        id: uuid('timer_id').notNull(),
        sittingId: uuid('sitting_id').notNull(),
        deviceId: text('device_id').notNull(),
        startedAt: instant('started_at').notNull(),
        runningSince: instant('running_since').notNull(),
        endsOnly: uuid('ends_only'),
    },
    (table) => [primaryKey({ columns: [table.userId, table.at, table.id] })]
);

import {
    type AustralianState,
    type Segment,
    THEMES,
} from '@study-timer-friends/rules';
import { sql, type SQLWrapper } from 'drizzle-orm';
import {
    type AnyPgColumn,
    bigint,
    boolean,
    index,
    integer,
    pgTable,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '@/db/schema/columns';
import { schools, universities } from '@/db/schema/studies/catalogue';

/** An address without its `+` part. Mail to any such form reaches one person. */
export const mailboxOf = (email: SQLWrapper) =>
    sql<string>`regexp_replace(${email}, '[+][^@]*@', '@')`;

export const users = pgTable(
    'users',
    {
        id: uuid('id').primaryKey().defaultRandom(),
        email: text('email').notNull().unique(),
        nickname: text('nickname'),
        nicknameKey: text('nickname_key').unique(),
        /** Shared with any nickname that looks the same. Null until worked out. */
        nicknameLooks: text('nickname_looks').array(),
        /** The last nickname that a moderator took away. */
        resetNickname: text('reset_nickname'),
        suspended: boolean('suspended').notNull().default(false),
        /** Weeks that a moderator took off the boards, under an earlier account. */
        weeksOffBoards: text('weeks_off_boards').array(),
        /** Null until onboarding is finished. */
        segment: text('segment').$type<Segment>(),
        schoolId: text('school_id').references(() => schools.id),
        /** With `schoolState`, a school that the catalogue does not list. */
        schoolName: text('school_name'),
        schoolState: text('school_state').$type<AustralianState>(),
        yearGroup: integer('year_group'),
        universityId: text('university_id').references(() => universities.id),
        /** An institution that the catalogue does not list. */
        universityName: text('university_name'),
        timezone: text('timezone').notNull().default('UTC'),
        sharePresence: boolean('share_presence').notNull().default(true),
        shareTotals: boolean('share_totals').notNull().default(true),
        shareLeaderboards: boolean('share_leaderboards')
            .notNull()
            .default(true),
        appBlockingOn: boolean('app_blocking_on').notNull().default(false),
        theme: text('theme', { enum: THEMES }).notNull().default('system'),
        dailyGoalMin: integer('daily_goal_min'),
        /** What Start counts down from, and the break after it. */
        lengthMin: integer('length_min'),
        breakMin: integer('break_min'),
        createdAt: instant('created_at').notNull(),
        /** Rises whenever a write takes this row, as all that touch the user's study do. */
        version: bigint('version', { mode: 'number' }).notNull().default(0),
    },
    (table) => [
        index('users_nickname_looks').using('gin', table.nicknameLooks),
        index('users_mailbox').on(mailboxOf(table.email)),
    ]
);

/** A column whose row goes when that account is deleted. */
export const userColumn = (name = 'user_id') =>
    uuid(name)
        .notNull()
        .references((): AnyPgColumn => users.id, { onDelete: 'cascade' });

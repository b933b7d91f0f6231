import type { AustralianState } from '@study-timer-friends/rules';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

export const schools = pgTable('schools', {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    suburb: text('suburb').notNull(),
    state: text('state').$type<AustralianState>().notNull(),
    /** Other suburbs and campus names. */
    localities: text('places').array().notNull().default([]),
    source: text('source', { enum: ['starter', 'acara'] }).notNull(),
    /** An unlisted school is left out of search, and keeps its students. */
    listed: boolean('listed').notNull().default(true),
    replacedBy: text('replaced_by'),
});

export const universities = pgTable('universities', {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    shortName: text('short_name').notNull(),
    state: text('state').notNull(),
    aliases: text('aliases').array().notNull().default([]),
});

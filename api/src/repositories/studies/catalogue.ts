import { eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '@/db/database';
import { schools, subjects, universities } from '@/db/schema';
import { excluded } from '@/repositories/sqlParts';

type SchoolSource = (typeof schools.source.enumValues)[number];

const CATALOGUE_LOCK = 7_002;
// Keeps one statement under the protocol's limit on parameters.
const ROWS_PER_INSERT = 1_000;

/** The `set` of an upsert that takes these columns from the new row. */
function fromNewRow<
    Table extends { [Key in Field]: PgColumn },
    Field extends string,
>(table: Table, fields: Field[]): Record<string, SQL> {
    return Object.fromEntries(
        fields.map((field) => [field, excluded(table[field])])
    );
}

export function createCatalogueRepository(database: Database) {
    return {
        /** Makes other writers of the catalogue wait until this transaction ends. */
        async lock() {
            await database.sql.execute(
                sql`select pg_advisory_xact_lock(${CATALOGUE_LOCK})`
            );
        },

        async allUniversities() {
            return database.sql.select().from(universities);
        },

        async saveUniversities(rows: (typeof universities.$inferInsert)[]) {
            await database.sql
                .insert(universities)
                .values(rows)
                .onConflictDoUpdate({
                    target: universities.id,
                    set: fromNewRow(universities, [
                        'name',
                        'shortName',
                        'state',
                        'aliases',
                    ]),
                });
        },

        async allCourses() {
            return database.sql
                .select()
                .from(subjects)
                .where(isNull(subjects.ownerUserId));
        },

        async saveCourses(rows: (typeof subjects.$inferInsert)[]) {
            await database.sql
                .insert(subjects)
                .values(rows)
                .onConflictDoUpdate({
                    target: subjects.id,
                    set: fromNewRow(subjects, [
                        'name',
                        'curriculum',
                        'learningArea',
                        'minYear',
                        'maxYear',
                        'aliases',
                    ]),
                });
        },

        /** Makes these the only listed schools. The others stay, for their students. */
        async listOnly(
            rows: Omit<typeof schools.$inferInsert, 'source'>[],
            source: SchoolSource
        ) {
            await database.sql
                .update(schools)
                .set({ listed: false, replacedBy: null });
            for (let at = 0; at < rows.length; at += ROWS_PER_INSERT) {
                const batch = rows.slice(at, at + ROWS_PER_INSERT);
                await database.sql
                    .insert(schools)
                    .values(batch.map((row) => ({ ...row, source })))
                    .onConflictDoUpdate({
                        target: schools.id,
                        set: fromNewRow(schools, [
                            'name',
                            'suburb',
                            'state',
                            'localities',
                            'listed',
                        ]),
                    });
            }
        },

        async setSuccessor(id: string, replacedBy: string) {
            await database.sql
                .update(schools)
                .set({ replacedBy })
                .where(eq(schools.id, id));
        },

        /** Changes at every `listOnly`, which rewrites each row and so its xmin. */
        async schoolsVersion(): Promise<string | undefined> {
            const [first] = await database.sql
                .select({ version: sql<string>`xmin::text` })
                .from(schools)
                .orderBy(schools.id)
                .limit(1);
            return first?.version;
        },

        async allSchools() {
            return database.sql
                .select()
                .from(schools)
                .orderBy(schools.name, schools.id);
        },

        async hasImportedSchools(): Promise<boolean> {
            const found = await database.sql
                .select({ id: schools.id })
                .from(schools)
                .where(eq(schools.source, 'acara'))
                .limit(1);
            return found.length > 0;
        },

        async findSchool(id: string) {
            const [school] = await database.sql
                .select()
                .from(schools)
                .where(eq(schools.id, id));
            return school;
        },
    };
}

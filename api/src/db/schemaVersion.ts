import { readMigrationFiles } from 'drizzle-orm/migrator';

import { MIGRATIONS, type SqlHandle } from './driver';

export const MIGRATIONS_TABLE = 'drizzle.__drizzle_migrations';

export class NewerDatabaseError extends Error {
    constructor(databaseName: string) {
        super(
            `${databaseName} was migrated by a newer version of Study Timer Friends. Run that version, or restore a backup from before the upgrade.`
        );
        this.name = 'NewerDatabaseError';
    }
}

/** Above zero if a newer version migrated it, and below if migrations are due. */
async function schemaLead(sql: SqlHandle) {
    const known = readMigrationFiles(MIGRATIONS).at(-1)!.folderMillis;
    const { rows } = await sql.execute(
        `select max(created_at)::text as latest from ${MIGRATIONS_TABLE}`
    );
    return Number(rows[0]?.latest) - known;
}

export async function hasBeenMigrated(sql: SqlHandle) {
    const { rows } = await sql.execute(
        `select to_regclass('${MIGRATIONS_TABLE}') as found`
    );
    return rows[0]!.found !== null;
}

/** Drizzle passes over migrations that it does not know, and queries then fail. */
export async function refuseNewerSchema(sql: SqlHandle, databaseName: string) {
    if ((await schemaLead(sql)) > 0) throw new NewerDatabaseError(databaseName);
}

/** For work that must not migrate a database just by opening it. */
export async function refuseOlderSchema(sql: SqlHandle) {
    if (!(await hasBeenMigrated(sql)) || (await schemaLead(sql)) < 0) {
        throw new Error(
            'That database is empty, or from an older version, whose guide says how to back it up.'
        );
    }
}

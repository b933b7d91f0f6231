import { readMigrationFiles } from 'drizzle-orm/migrator';

import { MIGRATIONS, type SqlHandle } from './driver';

export class NewerDatabaseError extends Error {
    constructor(databaseName: string) {
        super(
            `${databaseName} was migrated by a newer version of Study Timer Friends. Run that version, or restore a backup from before the upgrade.`
        );
        this.name = 'NewerDatabaseError';
    }
}

/** Drizzle passes over migrations that it does not know, and queries then fail. */
export async function refuseNewerSchema(sql: SqlHandle, databaseName: string) {
    const known = readMigrationFiles(MIGRATIONS).at(-1)!.folderMillis;
    const { rows } = await sql.execute(
        'select max(created_at)::text as latest from drizzle.__drizzle_migrations'
    );
    if (Number(rows[0]?.latest) > known) {
        throw new NewerDatabaseError(databaseName);
    }
}

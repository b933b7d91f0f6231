import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { copyEmbeddedTemplate } from '../../../testing/embeddedTemplate';
import { onPostgres, openTestDatabase } from '../../test/database';
import { type Database, NewerDatabaseError, openDatabase } from './database';

const migrateFurther = (database: Database) =>
    database.sql.execute(
        `insert into drizzle.__drizzle_migrations (hash, created_at)
        select 'newer', max(created_at) + 1 from drizzle.__drizzle_migrations`
    );

it.skipIf(onPostgres)(
    'refuses a folder that a newer version migrated',
    async () => {
        const dataDir = mkdtempSync(join(tmpdir(), 'study-timer-'));
        onTestFinished(() => rmSync(dataDir, { recursive: true }));
        await copyEmbeddedTemplate(dataDir);
        const open = () => openDatabase({ kind: 'embedded', dataDir });
        const database = await open();
        await migrateFurther(database);
        await database.close();

        await expect(open()).rejects.toThrow(
            `The database in ${dataDir} was migrated by a newer version`
        );
        // The same refusal, and not "in use": the first one let the folder go.
        await expect(open()).rejects.toThrow(NewerDatabaseError);
    }
);

it.runIf(onPostgres)(
    'refuses a PostgreSQL database that a newer version migrated',
    async () => {
        const { database, discard } = await openTestDatabase();
        onTestFinished(discard);
        await migrateFurther(database);
        const url = database.postgresUrl!;
        await expect(openDatabase({ kind: 'postgres', url })).rejects.toThrow(
            `"${new URL(url).pathname.slice(1)}" was migrated by a newer version`
        );
    }
);

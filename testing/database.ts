import { openDatabase } from '../api/src/db/database';
import { copyEmbeddedTemplate } from './embeddedTemplate';
import { createDatabase } from './localPostgres';
import { scratchFolder } from './scratch';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(POSTGRES_URL);

export async function openEmbeddedTestDatabase() {
    const { path: dataDir, remove } = scratchFolder();
    await copyEmbeddedTemplate(dataDir);
    const database = await openDatabase({ kind: 'embedded', dataDir });
    return { database, discard: () => database.close().then(remove) };
}

/** A database with no accounts: embedded, or on the server at TEST_DATABASE_URL. */
export async function openTestDatabase() {
    if (!POSTGRES_URL) return openEmbeddedTestDatabase();
    const { url, drop } = await createDatabase(POSTGRES_URL);
    const database = await openDatabase({
        kind: 'postgres',
        url,
        // On a busy machine, the last of a burst waits long for a connection.
        connectTimeoutMs: 60_000,
    });
    return { database, discard: () => database.close().then(drop) };
}

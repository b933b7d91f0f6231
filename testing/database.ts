import { openDatabase } from '../api/src/db/database';
import { createDatabase } from './localPostgres';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(POSTGRES_URL);

/** An empty database: in memory, or on the server at TEST_DATABASE_URL. */
export async function openTestDatabase() {
    if (!POSTGRES_URL) {
        const database = await openDatabase({ kind: 'memory' });
        return { database, discard: () => database.close() };
    }
    const { url, drop } = await createDatabase(POSTGRES_URL);
    const database = await openDatabase({ kind: 'postgres', url });
    return { database, discard: () => database.close().then(drop) };
}

import { hasPostgres, startLocalPostgres } from '../../testing/localPostgres';

/** Where it is installed, PostgreSQL does the same work as PGlite far sooner. */
export async function setup() {
    if (process.env.TEST_DATABASE_URL || !hasPostgres()) return;
    const postgres = await startLocalPostgres(['fsync=off']);
    process.env.TEST_DATABASE_URL = postgres.url;
    return postgres.remove;
}

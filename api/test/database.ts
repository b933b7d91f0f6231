import { sql } from 'drizzle-orm';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';

import type { Database } from '@/db/database';

export { onPostgres, openTestDatabase } from '../../testing/database';

/** Runs SQL as the moderator would, in the database console. */
export async function runSql<Row = Record<string, unknown>>(
    database: Database,
    text: string
): Promise<Row[]> {
    const result = await database.sql.execute(sql.raw(text));
    return (result as { rows: Row[] }).rows;
}

/** A read that is being gathered, or waits for a connection, can be overtaken. */
export async function queriesAnswered(database: Database) {
    await setImmediate();
    if (!database.postgresUrl) return;
    const pool = (database.sql as unknown as { $client: pg.Pool }).$client;
    while (pool.idleCount < pool.totalCount) await sleep(5);
}

/** Every row that is not the catalogue's, as text, by table. */
export async function dumpTables(database: Database) {
    const tables = await runSql<{ name: string }>(
        database,
        `select tablename as name from pg_tables where schemaname = 'public'
            and tablename not in ('schools', 'universities')`
    );
    const columns = tables.map(({ name }) => {
        const filter = name === 'subjects' ? 'where curriculum is null' : '';
        return `(select coalesce(string_agg(t::text, ' ' order by t::text), '')
            from ${name} t ${filter}) as ${name}`;
    });
    const [dump] = await runSql<Record<string, string>>(
        database,
        `select ${columns.join(', ')}`
    );
    return dump!;
}

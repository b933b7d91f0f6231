import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { type Database, openDatabase } from '@/db/database';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(POSTGRES_URL);

async function administer(command: string) {
    const client = new pg.Client(POSTGRES_URL);
    await client.connect();
    await client.query(command).finally(() => client.end());
}

/** An empty database: in memory, or on the server at TEST_DATABASE_URL. */
export async function openTestDatabase() {
    if (!POSTGRES_URL) {
        const database = await openDatabase({ kind: 'memory' });
        return { database, discard: () => database.close() };
    }
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    const url = new URL(POSTGRES_URL);
    url.pathname = name;
    const database = await openDatabase({ kind: 'postgres', url: url.href });
    return {
        database,
        async discard() {
            await database.close();
            await administer(`drop database ${name} with (force)`);
        },
    };
}

/** Runs SQL as the moderator would, in the database console. */
export async function runSql<Row = Record<string, unknown>>(
    database: Database,
    text: string
): Promise<Row[]> {
    const result = await database.sql.execute(sql.raw(text));
    return (result as { rows: Row[] }).rows;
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

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import {
    type Driver,
    MIGRATIONS,
    type Preparation,
    type SqlHandle,
} from './driver';
import { refuseNewerSchema } from './schemaVersion';

const MIGRATION_LOCK = 7_001;
const CONNECT_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 30_000;

// A lost connection also fails the query that was using it, which is where it
// is reported. Without a listener the event would end the process.
function ignoreLostConnection() {}

async function migrateAlone(
    connection: pg.ClientConfig,
    prepare?: Preparation
): Promise<void> {
    const client = new pg.Client(connection);
    client.on('error', ignoreLostConnection);
    await client.connect();
    try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        const sql = drizzle(client);
        await prepare?.(sql as SqlHandle);
        await migrate(sql, MIGRATIONS);
        const name = `The PostgreSQL database "${client.database}"`;
        await refuseNewerSchema(sql as SqlHandle, name);
    } finally {
        await client.end();
    }
}

export async function openPostgres(
    url: string,
    connectTimeoutMs = CONNECT_TIMEOUT_MS,
    prepare?: Preparation
): Promise<Driver> {
    const connection = {
        connectionString: url,
        connectionTimeoutMillis: connectTimeoutMs,
    };
    await migrateAlone(connection, prepare);

    const pool = new pg.Pool({
        ...connection,
        query_timeout: QUERY_TIMEOUT_MS,
        keepAlive: true,
    });
    pool.on('error', ignoreLostConnection);
    pool.on('connect', (client) => client.on('error', ignoreLostConnection));

    const handles = new WeakMap<pg.PoolClient, SqlHandle>();
    pool.on('connect', (client) =>
        handles.set(client, drizzle(client) as SqlHandle)
    );

    // Drizzle's own transaction keeps the connection for ever if BEGIN fails,
    // so a few database restarts would drain the pool.
    async function transact<T>(work: (sql: SqlHandle) => Promise<T>) {
        const client = await pool.connect();
        let broken = false;
        try {
            await client.query('begin');
            const result = await work(handles.get(client)!);
            await client.query('commit');
            return result;
        } catch (error) {
            await client.query('rollback').catch(() => (broken = true));
            throw error;
        } finally {
            client.release(broken);
        }
    }

    return {
        sql: drizzle(pool) as SqlHandle,
        transact,
        close: () => pool.end(),
    };
}

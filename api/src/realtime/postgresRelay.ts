import { createAdapter } from '@socket.io/postgres-adapter';
import { SECOND_MS } from '@study-timer-friends/rules';
import pg from 'pg';
import type { Server } from 'socket.io';

import type { OnFailure } from './connections';
import { createOutbox } from './outbox';
import { deliver, type Dispatch } from './publisher';

/**
 * The adapter never gives back a listener that has lost its connection. After
 * one database restart, that would leave no room in the pool for the sender.
 */
function reclaimLostClients(pool: pg.Pool) {
    const lent = new Set<pg.PoolClient>();
    pool.on('acquire', (client) => lent.add(client));
    pool.on('release', (_error, client) => lent.delete(client));
    pool.on('connect', (client) =>
        client.once('end', () => lent.has(client) && client.release(true))
    );
}

/** Carries events between API processes. */
export async function relayThroughPostgres(
    io: Server,
    url: string,
    onFailure: OnFailure
) {
    // One connection listens and one sends: a second sender reorders events.
    const pool = new pg.Pool({
        connectionString: url,
        max: 2,
        connectionTimeoutMillis: 5 * SECOND_MS,
        // The listener sends nothing, so a firewall would drop it unnoticed.
        keepAlive: true,
        keepAliveInitialDelayMillis: 30 * SECOND_MS,
    });
    // Unheard, the error from a lost connection would end the process.
    pool.on('error', onFailure);
    pool.on('connect', (client) => client.on('error', onFailure));
    reclaimLostClients(pool);

    // With both open, the adapter starts to listen before any request comes.
    const clients = await Promise.all([pool.connect(), pool.connect()]);
    for (const client of clients) client.release();
    io.adapter(createAdapter(pool, { errorHandler: onFailure }));
    await pool.query('select 1');

    const outbox = createOutbox((dispatches) =>
        io.serverSideEmit('dispatches', dispatches)
    );
    io.on('dispatches', (dispatches: Dispatch[]) => {
        for (const dispatch of dispatches) deliver(io, dispatch);
    });
    return {
        send: outbox.add,
        async stop() {
            outbox.flush();
            await io.sockets.adapter.close();
            await pool.end();
        },
    };
}

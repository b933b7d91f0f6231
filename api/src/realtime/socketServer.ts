import type { FastifyInstance } from 'fastify';
import type { Duplex } from 'node:stream';
import { Server } from 'socket.io';

import type { OnFailure } from './connections';
import { relayThroughPostgres } from './postgresRelay';
import { createPublisher } from './publisher';

// The app sends a token and small events.
const MAX_MESSAGE_BYTES = 4096;

/** Attaches Socket.IO to the app's server, and closes it with the app. */
export async function attachSocketServer(
    app: FastifyInstance,
    postgresUrl: string | null,
    onFailure: OnFailure
) {
    const io = new Server(app.server, {
        serveClient: false,
        maxHttpBufferSize: MAX_MESSAGE_BYTES,
    });

    // A locked phone never answers a polite close, so shutdown cuts the links.
    // Clients see a lost connection, and reconnect by themselves.
    const links = new Set<Duplex>();
    let closing = false;
    app.server.on('upgrade', (_request, link) => {
        if (closing) return link.destroy();
        links.add(link);
        link.once('close', () => links.delete(link));
    });
    app.addHook('preClose', async () => {
        closing = true;
        io.engine.close();
        for (const link of links) link.destroy();
    });

    const relay = postgresUrl
        ? await relayThroughPostgres(io, postgresUrl, onFailure)
        : null;
    if (relay) app.addHook('onClose', relay.stop);
    return { io, publisher: createPublisher(io, relay?.send) };
}

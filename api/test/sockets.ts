import type { FastifyInstance } from 'fastify';
import { io } from 'socket.io-client';
import { expect, vi } from 'vitest';

const PATIENCE = { timeout: 30_000, interval: 10 };

/** A real socket that keeps all that it hears. */
export async function openSocket(app: FastifyInstance, token: unknown) {
    const socket = io(app.listeningOrigin, {
        auth: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
    });
    const heard: [name: string, payload: unknown][] = [];
    socket.onAny((name, payload) => heard.push([name, payload]));
    const disconnected = new Promise<string>((resolve) =>
        socket.once('disconnect', resolve)
    );
    await new Promise<void>((resolve, reject) => {
        socket.once('connect', resolve);
        socket.once('connect_error', reject);
    });

    return {
        disconnected,
        close: () => socket.close(),
        ask: (name: string, ...payload: unknown[]) =>
            socket.emitWithAck(name, ...payload),
        hears: (name: string, payload: unknown = {}) =>
            vi.waitFor(
                () => expect(heard).toContainEqual([name, payload]),
                PATIENCE
            ),
        /**
         * Returns and forgets all that was sent so far, but the listener's own
         * presence. Events keep their order, so that, asked for now, arrives last.
         */
        async drain(ownId: string) {
            const isOwn = ([, payload]: (typeof heard)[number]) =>
                (payload as { userId?: string }).userId === ownId;
            const before = heard.length;
            await socket.emitWithAck('presence:set');
            await vi.waitFor(() => {
                expect(heard.length).toBeGreaterThan(before);
                expect(isOwn(heard.at(-1)!)).toBe(true);
            }, PATIENCE);
            return heard.splice(0).filter((event) => !isOwn(event));
        },
    };
}

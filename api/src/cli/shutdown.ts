import type { FastifyInstance } from 'fastify';

const GRACE_MS = 10_000;
const SWEEP_MS = 100;

/** Resolves at the first stop signal. npm passes Ctrl+C on, so it comes twice. */
export function stopSignal(): Promise<unknown> {
    return new Promise((resolve) => {
        process.on('SIGTERM', resolve).on('SIGINT', resolve);
    });
}

/** Finishes the requests in flight, and waits only so long for a stalled one. */
export async function drain(app: FastifyInstance): Promise<void> {
    const { server } = app;
    // A kept-alive connection would otherwise stay open after its last reply.
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    try {
        await app.close();
    } finally {
        clearInterval(sweep);
        clearTimeout(deadline);
    }
}

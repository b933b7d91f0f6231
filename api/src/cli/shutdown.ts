import type { FastifyInstance } from 'fastify';

import { printFailure } from './terminal';

const GRACE_MS = 10_000;
const GIVE_UP_MS = 13_000;
const SWEEP_MS = 100;

/** npm passes SIGTERM to a shell, which may die without passing it on. */
function whenNpmIsGone(stop: () => void) {
    if (!process.env.npm_lifecycle_event) return;
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && stop(), SWEEP_MS).unref();
}

/** Resolves at the first stop signal. npm passes Ctrl+C on, so it comes twice. */
export async function stopSignal(): Promise<void> {
    await new Promise<void>((resolve) => {
        process.on('SIGTERM', resolve).on('SIGINT', resolve);
        whenNpmIsGone(resolve);
    });
    // A database that never answers must not keep the process alive.
    setTimeout(() => {
        printFailure('Gave up waiting for connections to close.');
        process.exit();
    }, GIVE_UP_MS).unref();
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

import { join } from 'node:path';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { copyEmbeddedTemplate } from '../../testing/embeddedTemplate';
import {
    type LocalPostgres,
    startLocalPostgres,
} from '../../testing/localPostgres';
import { freePort, scratchFolder } from '../../testing/scratch';
import { startServerProcess } from '../../testing/serverProcess';
import type { Student } from '../../testing/students';

export const ENGINES = ['embedded', 'postgres'] as const;

/** A PostgreSQL for one test file. */
export function sharedPostgres(): () => LocalPostgres {
    let postgres: LocalPostgres;
    beforeAll(async () => {
        postgres = await startLocalPostgres();
    });
    afterAll(() => postgres.remove());
    return () => postgres;
}

/** A folder and a port where one test can start the server again and again. */
export async function installation(settings: Record<string, string> = {}) {
    const folder = scratchFolder();
    onTestFinished(folder.remove);
    const port = await freePort();
    const setUp = {
        cwd: folder.path,
        env: { PORT: String(port), ...settings },
    };
    return {
        ...setUp,
        url: `http://127.0.0.1:${port}`,
        async start() {
            const server = await startServerProcess({
                ...setUp,
                args: ['--api-only'],
            });
            onTestFinished(async () => void (await server.stop('SIGKILL')));
            return server;
        },
    };
}

/** With its embedded database already made, where the first start is not the point. */
export async function usedInstallation(settings?: Record<string, string>) {
    const site = await installation(settings);
    await copyEmbeddedTemplate(join(site.cwd, 'data'), { syncs: true });
    return site;
}

export async function installationOn(
    engine: (typeof ENGINES)[number],
    postgres: LocalPostgres,
    settings: Record<string, string> = {}
) {
    if (engine === 'embedded') return usedInstallation(settings);
    const DATABASE_URL = await postgres.createDatabase();
    return installation({ ...settings, DATABASE_URL });
}

/** Opens the student's socket, and collects the ids of the people it sees studying. */
export async function watchPresence(url: string, { token }: Student) {
    const socket = io(url, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
    });
    onTestFinished(() => void socket.close());
    const seen = new Set<string>();
    socket.on(
        'presence:update',
        (update: { userId: string; studying: boolean }) => {
            if (update.studying) seen.add(update.userId);
        }
    );
    await new Promise<void>((resolve) => socket.once('connect', resolve));
    return { socket, seen };
}

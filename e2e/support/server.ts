import { fileURLToPath } from 'node:url';
import type { BrowserContext } from 'playwright-core';

import { serveBrowserApp } from '@/cli/browserApp';
import { buildServer, type ServerOptions } from '@/server';

import { at } from '../../testing/clock';
import { openTestDatabase } from '../../testing/database';
import {
    type Answers,
    FIXED_CODE,
    signIn,
    signUp,
} from '../../testing/students';

export const WEB_EXPORT = fileURLToPath(
    new URL('../../mobile-app/dist/web', import.meta.url)
);

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real API and browser app, on a clock that runs and can be moved. */
export async function startServer(options: {
    date: string;
    time: string;
    demo?: boolean;
}) {
    let shiftMs = at(`${options.date} ${options.time}`) - Date.now();
    const now = () => Date.now() + shiftMs;
    const codes = new Map<string, string>();
    const { database, discard } = await openTestDatabase();
    let moving = Promise.resolve();
    async function listen(
        folder: string,
        port: number,
        changes?: Partial<ServerOptions>
    ) {
        const app = await buildServer({
            database,
            clock: now,
            demo: options.demo,
            codeDelivery: options.demo
                ? { kind: 'fixed' }
                : {
                      kind: 'terminal',
                      print(line) {
                          const [, email = '', code = ''] =
                              line.match(/for (\S+): (\d+)/) ?? [];
                          codes.set(email, code);
                      },
                  },
            ...changes,
        });
        app.addHook('onRequest', () => moving);
        await serveBrowserApp(app, folder);
        await app.listen({ host: '127.0.0.1', port });
        return app;
    }
    let app = await listen(WEB_EXPORT, 0);
    const url = app.listeningOrigin;
    const port = Number(new URL(url).port);
    async function stop() {
        const closed = app.close();
        app.server.closeAllConnections();
        await closed;
    }

    const codeFor = (email: string) => codes.get(email) ?? FIXED_CODE;

    return {
        url,
        port,
        database,
        now,
        codeFor,
        /** Requests wait meanwhile, or the app would see the clocks disagree. */
        moveClocks(to: number, devices: BrowserContext[]) {
            const moves = devices.map(({ clock }) => clock.setSystemTime(to));
            moving = Promise.all(moves).then(() => {
                shiftMs = to - Date.now();
            });
            return moving;
        },
        signIn: (email: string) => signIn(url, { email, codeFor }),
        signUp: (answers: Answers) => signUp(url, answers, { codeFor }),
        stop,
        /** At the same address and on the same data, with any build of the app. */
        async restart(folder = WEB_EXPORT, changes?: Partial<ServerOptions>) {
            await stop();
            app = await listen(folder, port, changes);
        },
        async close() {
            await app.close();
            await discard();
        },
    };
}

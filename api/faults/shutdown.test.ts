import { HOUR_MS } from '@study-timer-friends/rules';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { type IncomingMessage, request } from 'node:http';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { send } from '../../testing/requests';
import { BUILT_COMMAND, startServerProcess } from '../../testing/serverProcess';
import { enrol, pointsOf, timedSession } from '../../testing/students';
import {
    ENGINES,
    installation,
    installationOn,
    sharedPostgres,
    watchPresence,
} from './rig';

const postgres = sharedPostgres();

describe('SIGTERM', () => {
    it.each(ENGINES)(
        'finishes a request in flight, then exits cleanly: %s',
        async (engine) => {
            const site = await installationOn(engine, postgres());
            const server = await site.start();
            const student = await enrol(server, 'student');
            await watchPresence(site.url, student);

            const posting = request(`${site.url}/sessions`, {
                method: 'POST',
                headers: {
                    authorization: `Bearer ${student.token}`,
                    'content-type': 'application/json',
                    expect: '100-continue',
                },
            });
            await once(posting, 'continue');
            const exited = server.stop('SIGTERM');
            const isRefusing = () =>
                send(site.url, 'GET /health').then(
                    () => false,
                    () => true
                );
            await expect.poll(isRefusing).toBe(true);
            posting.end(
                JSON.stringify(
                    timedSession(student.subjectId, Date.now() - HOUR_MS, 30)
                )
            );

            const [reply] = (await once(posting, 'response')) as [
                IncomingMessage,
            ];
            expect(reply.resume().statusCode).toBe(200);
            expect(await exited).toBe(0);
            await site.start();
            expect(await pointsOf(site.url, student)).toBe(5);
        }
    );

    it('sent to npm stops the server too', async () => {
        const site = await installation();
        const scripts = {
            start: `node "${BUILT_COMMAND}" --api-only --in-memory`,
        };
        writeFileSync(
            join(site.cwd, 'package.json'),
            JSON.stringify({ scripts })
        );
        const npm = await startServerProcess({
            ...site,
            command: ['npm', 'start'],
        });
        await npm.stop('SIGTERM');
        await expect(send(site.url, 'GET /health')).rejects.toThrow();
    });

    it('exits while PostgreSQL is down', async () => {
        const server = await (
            await installationOn('postgres', postgres())
        ).start();
        await postgres().stop('fast');
        const code = await server.stop('SIGTERM');
        await postgres().start();
        expect(code).toBe(0);
    });
});

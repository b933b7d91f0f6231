import { describe, expect, it } from 'vitest';

import { call, send } from '../../testing/requests';
import { importOneSchool } from '../../testing/schoolImport';
import { runCommand } from '../../testing/serverProcess';
import { enrol, newTimer } from '../../testing/students';
import {
    installation,
    sharedPostgres,
    usedInstallation,
    watchPresence,
} from './rig';

const postgres = sharedPostgres();

/** Started at the same moment, so they race to migrate and seed. */
async function startPair() {
    const settings = { DATABASE_URL: await postgres().createDatabase() };
    const [one, two] = [
        await installation(settings),
        await installation(settings),
    ];
    const [first, second] = await Promise.all([one.start(), two.start()]);
    return { first, second, site: one };
}

describe('two processes on one PostgreSQL', () => {
    it('pass presence between them, also after it restarts', async () => {
        const { first, second } = await startPair();
        const studier = await enrol(first, 'studier');
        const mate = await enrol(second, 'mate');
        const squad = await call<object>(
            first.url,
            'POST /squads',
            studier.token,
            { name: 'Library' }
        );
        await call(second.url, 'POST /squads/join', mate.token, squad);
        const { seen } = await watchPresence(second.url, mate);
        const timer = newTimer(studier.subjectId, Date.now());
        const tap = (action: string) =>
            send(first.url, `POST /timer/${action}`, studier.token, timer);

        await tap('start');
        await expect.poll(() => [...seen]).toEqual([studier.id]);

        await postgres().stop('fast');
        await postgres().start();
        seen.clear();
        await expect
            .poll(
                async () => {
                    await tap('pause');
                    await tap('resume');
                    return [...seen];
                },
                { interval: 1_000 }
            )
            .toEqual([studier.id]);
    });

    it('drop a socket that signed out just after it restarted', async () => {
        const { first, second } = await startPair();
        const student = await enrol(first, 'student');
        const { socket } = await watchPresence(second.url, student);
        await postgres().stop('fast');
        await postgres().start();
        await expect
            .poll(() => call(first.url, 'POST /auth/sign-out', student.token))
            .toBeNull();
        await expect.poll(() => socket.connected).toBe(false);
    });

    it('share the limit on sign-in codes', async () => {
        const { first, second } = await startPair();
        const replies = await Promise.all(
            Array.from({ length: 16 }, (_, at) =>
                send(
                    (at % 2 ? first : second).url,
                    'POST /auth/request-code',
                    undefined,
                    { email: 'student@example.com' }
                )
            )
        );
        const statuses = replies.map(({ status }) => status).sort();
        expect(statuses).toEqual([
            ...Array(10).fill(200),
            ...Array(6).fill(429),
        ]);
    });

    it('see an import without a restart', async () => {
        const { first, second, site } = await startPair();
        const { token } = await enrol(first, 'student');
        const search = () => call(second.url, 'GET /schools?q=hilltown', token);
        expect(await search()).toEqual({ items: [] });
        expect(await importOneSchool(site)).toMatchObject({ code: 0 });
        expect(await search()).toMatchObject({ items: [{ id: '1' }] });
    });
});

describe('an embedded database in use', () => {
    it('turns away a second server and an import', async () => {
        const site = await usedInstallation();
        await site.start();
        const refusal = {
            code: 1,
            output: expect.stringMatching(/is in use\. Stop the server/),
        };
        expect(await importOneSchool(site)).toEqual(refusal);
        expect(
            await runCommand({ cwd: site.cwd, args: ['--api-only'] })
        ).toEqual(refusal);
        expect((await send(site.url, 'GET /health')).status).toBe(200);
    });
});

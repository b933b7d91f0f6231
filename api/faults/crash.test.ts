import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { send } from '../../testing/requests';
import { launch } from '../../testing/serverProcess';
import { ENGINES, installation, installationOn, sharedPostgres } from './rig';
import { startWriteLoad } from './writeLoad';

const KILLS = 20;
const postgres = sharedPostgres();

describe('kill -9', () => {
    it.each(ENGINES)(
        `${KILLS} times under write load loses and doubles nothing: %s`,
        async (engine) => {
            const site = await installationOn(engine, postgres());
            let server = await site.start();
            const load = await startWriteLoad(server);
            for (let kills = 0; kills < KILLS; kills++) {
                await load.progress();
                await server.stop('SIGKILL');
                server = await site.start();
            }
            await load.expectAllSaved();
            expect([...load.statuses]).toEqual([200]);
        }
    );

    it('of two processes in turn loses and doubles nothing', async () => {
        const settings = { DATABASE_URL: await postgres().createDatabase() };
        const sites = [
            await installation(settings),
            await installation(settings),
        ];
        const servers = await Promise.all(sites.map((site) => site.start()));
        const load = await startWriteLoad(
            servers[0]!,
            sites.map(({ url }) => url)
        );
        for (let kills = 0; kills < KILLS / 2; kills++) {
            const turn = kills % 2;
            await load.progress();
            await servers[turn]!.stop('SIGKILL');
            servers[turn] = await sites[turn]!.start();
        }
        await load.expectAllSaved();
        expect([...load.statuses]).toEqual([200]);
    });

    it.each(['database.new/PG_VERSION', 'database'])(
        'in a first start, once %s exists, spoils nothing',
        async (path) => {
            const site = await installation();
            const first = launch({ ...site, args: ['--api-only'] });
            // The draft may be renamed between two looks.
            const reached = () =>
                [path, 'database'].some((one) =>
                    existsSync(join(site.cwd, 'data', one))
                );
            await expect.poll(reached, { interval: 1 }).toBe(true);
            await first.stop('SIGKILL');

            await site.start();
            expect((await send(site.url, 'GET /health')).status).toBe(200);
        }
    );
});

describe('a PostgreSQL restart', () => {
    it.each(['fast', 'immediate'] as const)(
        'gives 503s, then recovers unaided: %s stop',
        async (mode) => {
            const site = await installationOn('postgres', postgres());
            const load = await startWriteLoad(await site.start());
            for (let restarts = 0; restarts < 3; restarts++) {
                await load.progress();
                await postgres().stop(mode);
                const health = await send(site.url, 'GET /health');
                await postgres().start();
                expect(health.status).toBe(503);
                expect(JSON.parse(health.body)).toMatchObject({
                    error: { code: 'database_unavailable' },
                });
            }
            await load.progress();
            await load.expectAllSaved();
            expect([...load.statuses].sort()).toEqual([200, 503]);
        }
    );
});

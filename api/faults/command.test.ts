import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { send } from '../../testing/requests';
import { madeUpSchools } from '../../testing/schoolImport';
import { freePort } from '../../testing/scratch';
import { runCommand } from '../../testing/serverProcess';
import { enrol } from '../../testing/students';
import { installation, usedInstallation } from './rig';

describe('the command', () => {
    it.each([
        ['--demmo', {}, /Unknown option '--demmo'/],
        ['import', {}, /no command "import"/],
        ['import-schools', {}, /takes one file/],
        ['import-schools none.xlsx', {}, /no such file.*Nothing was changed/],
        ['import-schools none.xlsx --in-memory', {}, /option of serve only/],
        ['--allow-large-removal', {}, /option of import-schools only/],
        ['console', {}, /no database in/],
        ['serve', { PORT: 'eighty' }, /PORT must be a number/],
        ['serve', { HOST: '0.0.0.0' }, /without SMTP_URL/],
        ['--demo', { HOST: '0.0.0.0' }, /fixed code/],
    ])('refuses "%s" with %j, and writes nothing', async (line, env, cause) => {
        const { cwd } = await installation();
        expect(await runCommand({ cwd, env, args: line.split(' ') })).toEqual({
            code: 1,
            output: expect.stringMatching(cause),
        });
        expect(readdirSync(cwd)).toEqual([]);
    });

    it('reads .env, and explains a port that is taken', async () => {
        const site = await installation();
        writeFileSync(join(site.cwd, '.env'), 'DATA_DIR=elsewhere\n');
        await site.start();
        expect(readdirSync(site.cwd).sort()).toEqual(['.env', 'elsewhere']);
        const neighbour = await usedInstallation(site.env);
        expect(
            await runCommand({ ...neighbour, args: ['--api-only'] })
        ).toEqual({
            code: 1,
            output: expect.stringMatching(/Port \d+ is in use/),
        });
    });

    it('explains a PostgreSQL that is down, without its password', async () => {
        const site = await installation({
            DATABASE_URL: `postgres://study:secret@127.0.0.1:${await freePort()}/study`,
        });
        const { code, output } = await runCommand({
            ...site,
            args: ['--api-only'],
        });
        expect(code).toBe(1);
        expect(output).toMatch(/DATABASE_URL: connect ECONNREFUSED/);
        expect(output).not.toContain('secret');
    });

    it('explains a mail server that is down, and logs no address', async () => {
        const site = await usedInstallation({
            SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
        });
        const server = await site.start();
        const reply = await send(
            site.url,
            'POST /auth/request-code',
            undefined,
            { email: 'student@example.com' }
        );
        expect(JSON.parse(reply.body)).toMatchObject({
            error: { code: 'mail_unavailable' },
        });
        await server.waitFor(/(mail_unavailable)/);
        expect(server.output()).not.toContain('student@');
    });

    it('imports a list that is cut short only when asked by name', async () => {
        const site = await usedInstallation();
        function importing(schools: number, ...flags: string[]) {
            writeFileSync(join(site.cwd, 'list.csv'), madeUpSchools(schools));
            const args = ['import-schools', 'list.csv', ...flags];
            return runCommand({ ...site, args });
        }
        await importing(100);
        expect(await importing(20)).toEqual({
            code: 1,
            output: expect.stringMatching(
                /lacks 80 of the 100.*Nothing was changed.*--allow-large-removal/
            ),
        });
        expect(await importing(20, '--allow-large-removal')).toEqual({
            code: 0,
            output: expect.stringContaining('80 schools of the last import'),
        });
    });

    it('has a console that runs whole statements only', async () => {
        const site = await usedInstallation();
        const server = await site.start();
        await enrol(server, 'student');
        await server.stop();
        const sql = (input: string) =>
            runCommand({ ...site, args: ['console'], input });

        expect(await sql('select nothing;\ndelete from users')).toEqual({
            code: 1,
            output: expect.stringMatching(/does not exist\n.*was not run/),
        });
        expect(await sql('select 1; select nickname\nfrom users;')).toEqual({
            code: 0,
            output: expect.stringContaining("'student'"),
        });
    });
});

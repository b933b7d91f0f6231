import { HOUR_MS } from '@study-timer-friends/rules';
import { execSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { postgresProgram } from '../../testing/localPostgres';
import { call } from '../../testing/requests';
import { runCommand } from '../../testing/serverProcess';
import {
    enrol,
    pointsOf,
    studyHalfAnHour,
    timedSession,
} from '../../testing/students';
import { ENGINES, installation, sharedPostgres } from './rig';

const postgres = sharedPostgres();

async function serverWithStudent(settings?: Record<string, string>) {
    const site = await installation(settings);
    const server = await site.start();
    const student = await enrol(server, 'student');
    await studyHalfAnHour(student);
    return { server, student, cwd: site.cwd };
}

const GUIDE = readFileSync(
    new URL('../../docs/self-hosting.md', import.meta.url),
    'utf8'
);

/** Runs the guide's own line, as a user whose new files anyone can read. */
function runDocumented(start: string, cwd: string, env = {}) {
    const line = GUIDE.split('\n').find((text) => text.includes(start));
    const PATH = [dirname(postgresProgram('pg_dump')), process.env.PATH];
    execSync(`umask 022; ${line}`, {
        cwd,
        env: { ...env, PATH: PATH.join(delimiter) },
    });
}

const modeOf = (file: string) => statSync(file).mode & 0o777;

describe('a backup is private, and restores the user’s sign-in and points', () => {
    it.each(ENGINES)(
        'from a running embedded database, into %s',
        async (engine) => {
            const { server, student, cwd } = await serverWithStudent();
            const rival = await enrol(server, 'rival');
            const note = `it's a \\ "note";\n--> statement-breakpoint\n\u2028 中文`;
            await rival.ask('POST /sessions', {
                ...timedSession(rival.subjectId, Date.now() - 2 * HOUR_MS, 60),
                note,
            });
            const { inviteCode } = await rival.ask('POST /squads', {
                name: 'Library',
            });
            await student.ask('POST /reports', {
                userId: rival.id,
                reason: 'spam',
            });
            const file = join(cwd, 'backup.sql');
            writeFileSync(file, 'An earlier backup', { mode: 0o644 });
            expect(
                await runCommand({ cwd, args: ['backup', 'backup.sql'] })
            ).toMatchObject({ code: 0 });
            expect(modeOf(file)).toBe(0o600);

            const restored = await installation(
                engine === 'postgres'
                    ? { DATABASE_URL: await postgres().createDatabase() }
                    : {}
            );
            const restore = (from: string) =>
                runCommand({ ...restored, args: ['restore', from] });
            writeFileSync(
                `${file}.cut`,
                readFileSync(file, 'utf8').slice(0, -100)
            );
            expect((await restore(`${file}.cut`)).output).toMatch(
                /is not a whole backup/
            );
            expect(await restore(file)).toMatchObject({ code: 0 });
            expect((await restore(file)).output).toMatch(/already in use/);

            const moved = await restored.start();
            for (const route of [
                'GET /me',
                'GET /league/division',
                'GET /sessions',
                'GET /squads',
            ]) {
                expect(await call(moved.url, route, rival.token)).toEqual(
                    await rival.ask(route)
                );
            }
            // These take the next numbers of their sequences.
            const newcomer = await enrol(moved, 'newcomer');
            await newcomer.ask('POST /squads/join', { inviteCode });
            await newcomer.ask('POST /reports', {
                userId: rival.id,
                reason: 'spam',
            });
            await studyHalfAnHour(newcomer);
            expect(await newcomer.division()).toMatchObject({
                rank: 2,
                items: { length: 3 },
            });
        }
    );

    it('on PostgreSQL, dumped while the server runs', async () => {
        const [DATABASE_URL, NEW_DATABASE_URL] = [
            await postgres().createDatabase(),
            await postgres().createDatabase(),
        ];
        const { student, cwd } = await serverWithStudent({ DATABASE_URL });
        runDocumented('pg_dump --', cwd, { DATABASE_URL });
        expect(modeOf(join(cwd, 'backup.dump'))).toBe(0o600);
        runDocumented('pg_restore --', cwd, { NEW_DATABASE_URL });

        const restored = await installation({ DATABASE_URL: NEW_DATABASE_URL });
        await enrol(await restored.start(), 'newcomer');
        expect(await pointsOf(restored.url, student)).toBe(5);
    });
});

it.each(ENGINES)(
    'keeps the last backup when the %s database is not the server’s, and migrates nothing',
    async (engine) => {
        const site = await installation(
            engine === 'postgres'
                ? { DATABASE_URL: await postgres().createDatabase() }
                : { DATA_DIR: '.' }
        );
        const file = join(site.cwd, 'backup.sql');
        writeFileSync(file, 'An earlier backup');
        // A second try would find any tables that the first had made.
        for (let attempt = 0; attempt < 2; attempt += 1) {
            expect(
                await runCommand({ ...site, args: ['backup', file] })
            ).toMatchObject({
                code: 1,
                output: expect.stringMatching(
                    /empty, or from an older version.+up\.$/m
                ),
            });
        }
        expect(readFileSync(file, 'utf8')).toBe('An earlier backup');
    }
);

it('lets the console reach a running embedded database, with the folder’s secret alone', async () => {
    const { server, student, cwd } = await serverWithStudent();
    const inConsole = (input: string) =>
        runCommand({ cwd, args: ['console'], input });
    expect(
        (await inConsole(`select suspend_account('${student.id}');`)).output
    ).toContain('suspended');
    expect((await student.ask('GET /me')).suspended).toBe(true);

    for (const comment of ['', '-- A dry run\n', '/* A dry\nrun */ ']) {
        expect(
            await inConsole(`${comment}begin;\ndelete from users;\nrollback;`)
        ).toMatchObject({
            code: 1,
            output: expect.stringMatching(/commits alone/),
        });
    }
    expect(
        (await inConsole('select nonsense;\nselect nickname from users;'))
            .output
    ).toMatch(/does not exist[^]+student/);

    const door = join(cwd, 'data/operator.json');
    expect(modeOf(door)).toBe(0o600);
    const { port } = JSON.parse(readFileSync(door, 'utf8'));
    const body = JSON.stringify({ sql: 'select 1' });
    expect(
        (await fetch(`http://127.0.0.1:${port}`, { method: 'POST', body }))
            .status
    ).toBe(403);

    await server.stop('SIGKILL');
    expect((await inConsole('select nickname from users;')).output).toContain(
        'student'
    );
});

import { execSync } from 'node:child_process';
import { copyFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { postgresProgram } from '../../testing/localPostgres';
import { enrol, pointsOf, studyHalfAnHour } from '../../testing/students';
import { installation, sharedPostgres } from './rig';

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
    it('on the embedded database', async () => {
        const { server, student, cwd } = await serverWithStudent();
        await server.stop();
        const backup = join(cwd, 'backup.tar.gz');
        writeFileSync(backup, 'An earlier backup', { mode: 0o644 });
        runDocumented('tar -czf', cwd);
        expect(modeOf(backup)).toBe(0o600);

        const restored = await installation();
        copyFileSync(backup, join(restored.cwd, 'backup.tar.gz'));
        runDocumented('tar -xzf', restored.cwd);
        expect(modeOf(join(restored.cwd, 'data'))).toBe(0o700);
        await enrol(await restored.start(), 'newcomer');
        expect(await pointsOf(restored.url, student)).toBe(5);
    });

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

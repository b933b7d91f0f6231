import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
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

// These run the commands of docs/self-hosting.md.
describe('a restored backup has her sign-in and points, and takes writes', () => {
    it('on the embedded database', async () => {
        const { server, student, cwd } = await serverWithStudent();
        await server.stop();
        execFileSync('tar', ['-czf', 'backup.tar.gz', 'data'], { cwd });

        const restored = await installation();
        execFileSync('tar', ['-xzf', join(cwd, 'backup.tar.gz')], {
            cwd: restored.cwd,
        });
        await enrol(await restored.start(), 'newcomer');
        expect(await pointsOf(restored.url, student)).toBe(5);
    });

    it('on PostgreSQL, dumped while the server runs', async () => {
        const [source, target] = [
            await postgres().createDatabase(),
            await postgres().createDatabase(),
        ];
        const { student, cwd } = await serverWithStudent({
            DATABASE_URL: source,
        });
        const run = (program: string, args: string[]) =>
            execFileSync(postgresProgram(program), args, { cwd });
        run('pg_dump', ['--format=custom', '--file=backup.dump', source]);
        run('pg_restore', [
            '--no-owner',
            '--single-transaction',
            `--dbname=${target}`,
            'backup.dump',
        ]);

        const restored = await installation({ DATABASE_URL: target });
        await enrol(await restored.start(), 'newcomer');
        expect(await pointsOf(restored.url, student)).toBe(5);
    });
});

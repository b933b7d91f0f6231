// Runs the API's tests on real PostgreSQL: TEST_DATABASE_URL, or a throwaway one.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startLocalPostgres } from '../testing/localPostgres';

const given = process.env.TEST_DATABASE_URL;
const postgres = given
    ? null
    : await startLocalPostgres(['fsync=off', 'max_connections=300']);
try {
    const tests = spawn('npm test --workspace api', {
        shell: true,
        stdio: 'inherit',
        env: { ...process.env, TEST_DATABASE_URL: given || postgres?.url },
    });
    const [code] = await once(tests, 'close');
    process.exitCode = code ?? 1;
} finally {
    await postgres?.remove();
}

// Runs the API's tests and the whole model test on real PostgreSQL:
// TEST_DATABASE_URL, or a throwaway one.
import { concurrently } from 'concurrently';

import { startLocalPostgres } from '../testing/localPostgres';

const SUITES = [
    { name: 'model', command: 'npx vitest run model.test', cwd: 'mobile-app' },
    { name: 'api', command: 'npm test', cwd: 'api' },
];

const given = process.env.TEST_DATABASE_URL;
const postgres = given
    ? null
    : await startLocalPostgres(['fsync=off', 'max_connections=300']);
const env = {
    TEST_DATABASE_URL: given || postgres?.url,
    MODEL_RUNS: process.env.MODEL_RUNS ?? '1000',
};
try {
    await concurrently(
        SUITES.map((suite) => ({ ...suite, env })),
        { group: true, prefix: 'none' }
    ).result;
} catch {
    process.exitCode = 1;
} finally {
    await postgres?.remove();
}

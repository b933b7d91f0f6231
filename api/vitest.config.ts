import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// These open the embedded database whatever TEST_DATABASE_URL says.
const EMBEDDED_ONLY =
    'src/db/{database,diskFloor,inProcessClient,releases}.test.ts';

export default defineConfig({
    resolve: {
        alias: { '@': fileURLToPath(new URL('src', import.meta.url)) },
    },
    test: {
        include: ['src/**/*.test.ts'],
        exclude: process.env.TEST_DATABASE_URL ? [EMBEDDED_ONLY] : [],
        // A worker loads and warms up the server once, not once for each file.
        isolate: false,
        // Each file starts a database, and CI shares its two cores.
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});

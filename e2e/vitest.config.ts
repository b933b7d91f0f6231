import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
    resolve: {
        alias: { '@': fileURLToPath(new URL('../api/src', import.meta.url)) },
    },
    test: {
        globalSetup: 'support/postgres.ts',
        // Each file runs a database, a server and a browser, and mostly waits.
        maxWorkers: 3,
        // A worker loads and warms up the server once, not once for each file.
        isolate: false,
        testTimeout: 180_000,
        hookTimeout: 120_000,
        expect: { poll: { timeout: 20_000 } },
    },
});

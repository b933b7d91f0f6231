import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
    resolve: {
        alias: { '@': fileURLToPath(new URL('src', import.meta.url)) },
    },
    test: {
        include: ['src/**/*.test.ts'],
        // A worker loads and warms up the server once, not once for each file.
        isolate: false,
        // Each file starts a database, and CI shares its two cores.
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});

import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
    resolve: {
        alias: { '@': fileURLToPath(new URL('../src', import.meta.url)) },
    },
    test: {
        // These start, kill and restart real servers, one file at a time.
        fileParallelism: false,
        testTimeout: 600_000,
        hookTimeout: 120_000,
        expect: { poll: { timeout: 60_000, interval: 100 } },
    },
});

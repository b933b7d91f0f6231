import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const app = fileURLToPath(new URL('.', import.meta.url));
const server = fileURLToPath(new URL('../api/', import.meta.url));

// These mock no module, so they can share their worker's.
const SHARING = ['{account,api,screenData}/**/*.test.ts'];

export default defineConfig({
    plugins: [
        {
            // Tests run the real API, in whose files `@/` means its own source.
            name: 'workspace-alias',
            resolveId(source, importer) {
                if (!source.startsWith('@/')) return null;
                const root = importer?.startsWith(server)
                    ? `${server}src/`
                    : app;
                return this.resolve(root + source.slice(2));
            },
        },
    ],
    test: {
        setupFiles: ['test/twentyFourHours.ts'],
        exclude: ['**/node_modules/**', 'native-test/**'],
        projects: [
            {
                extends: true,
                // A worker loads and warms up the server once, not once for each file.
                test: { name: 'account', include: SHARING, isolate: false },
            },
            {
                extends: true,
                test: {
                    name: 'units',
                    include: ['**/*.test.ts'],
                    exclude: SHARING,
                },
            },
        ],
        testTimeout: 60_000,
        hookTimeout: 120_000,
    },
});

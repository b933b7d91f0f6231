import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const app = fileURLToPath(new URL('.', import.meta.url));
const server = fileURLToPath(new URL('../api/', import.meta.url));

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
        include: ['**/*.test.ts'],
        exclude: ['**/node_modules/**', 'native-test/**'],
        testTimeout: 60_000,
        hookTimeout: 120_000,
    },
});

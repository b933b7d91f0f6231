import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** The longest file is a short one to read, so by size it would end the run alone. */
class TourFirst extends BaseSequencer {
    override async sort(files: TestSpecification[]) {
        const isTour = ({ moduleId }: TestSpecification) =>
            Number(moduleId.endsWith('accessibility.test.ts'));
        return (await super.sort(files)).sort((a, b) => isTour(b) - isTour(a));
    }
}

export default defineConfig({
    resolve: {
        alias: { '@': fileURLToPath(new URL('../api/src', import.meta.url)) },
    },
    test: {
        globalSetup: 'support/postgres.ts',
        // Each worker runs a database, a server and a browser, and mostly waits.
        maxWorkers: 3,
        // A worker loads and warms up the server once, not once for each file.
        isolate: false,
        sequence: { sequencer: TourFirst },
        testTimeout: 180_000,
        hookTimeout: 120_000,
        expect: { poll: { timeout: 20_000 } },
    },
});

// Builds the named targets, each only if what it is made from has changed.
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import manifest from '../package.json';
import { filesUnder } from './sourceFiles';
import { buildBrowserApp } from './web/export';

interface Target {
    label: string;
    output: string;
    sources: string[];
    make(output: string): unknown;
}

const SHARED_SOURCES = ['rules/src', 'package-lock.json', 'scripts/build.ts'];

const TARGETS: Record<string, Target> = {
    server: {
        label: 'the server',
        output: 'api/dist/cli',
        sources: ['api/src'],
        make: () =>
            build({
                entryPoints: ['api/src/cli/main.ts'],
                outdir: 'api/dist/cli',
                bundle: true,
                splitting: true,
                platform: 'node',
                format: 'esm',
                target: 'node20',
                // The package's own dependencies hold WebAssembly or native code.
                external: Object.keys(manifest.dependencies),
                // The bundled CommonJS libraries expect a `require`.
                banner: {
                    js: `#!/usr/bin/env node\nconst require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`,
                },
                logLevel: 'warning',
            }),
    },
    web: {
        label: 'the browser app',
        output: 'mobile-app/dist/web',
        sources: ['mobile-app', 'scripts/web'],
        make: buildBrowserApp,
    },
};

function fingerprint({ sources }: Target): string {
    const hash = createHash('sha256');
    for (const file of [...sources, ...SHARED_SOURCES].flatMap(filesUnder)) {
        hash.update(file).update(readFileSync(file));
    }
    return hash.digest('hex');
}

async function buildIfStale(target: Target): Promise<void> {
    const stamp = `${target.output}.stamp`;
    const wanted = fingerprint(target);
    const isBuilt = [stamp, target.output].every(existsSync);
    if (isBuilt && readFileSync(stamp, 'utf8') === wanted) return;

    // Not on standard output, where `npm pack` prints the tarball's name.
    console.error(`Building ${target.label}...`);
    rmSync(stamp, { force: true });
    rmSync(target.output, { force: true, recursive: true });
    await target.make(target.output);
    writeFileSync(stamp, wanted);
}

for (const name of process.argv.slice(2)) {
    const target = TARGETS[name];
    if (!target) throw new Error(`There is no build target "${name}".`);
    await buildIfStale(target);
}

// Builds the named targets, each only if what it is made from has changed.
import { build } from 'esbuild';
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import manifest from '../package.json';
import { checkIconFont } from './iconFont';
import { filesUnder } from './sourceFiles';

interface Target {
    label: string;
    output: string;
    sources: string[];
    make(): unknown;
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
        sources: ['mobile-app'],
        make: async () => {
            await checkIconFont();
            execSync('npx expo export -p web --output-dir dist/web', {
                cwd: 'mobile-app',
                env: {
                    ...process.env,
                    EXPO_OFFLINE: '1',
                    EXPO_NO_TELEMETRY: '1',
                    // A phone's address is no use here: the page calls the server that sent it.
                    EXPO_NO_DOTENV: '1',
                    EXPO_PUBLIC_API_URL: '',
                },
                // Shown only on failure: a good export lists every asset.
                stdio: 'pipe',
                encoding: 'utf8',
            });
        },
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
    await target.make();
    writeFileSync(stamp, wanted);
}

for (const name of process.argv.slice(2)) {
    const target = TARGETS[name];
    if (!target) throw new Error(`There is no build target "${name}".`);
    await buildIfStale(target);
}

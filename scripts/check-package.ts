// Installs the package outside the checkout, from a tarball and from a git
// URL, and uses each as an operator would. The git install takes HEAD.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import manifest from '../package.json';
import { call } from '../testing/requests';
import { importOneSchool } from '../testing/schoolImport';
import { scratchFolder } from '../testing/scratch';
import {
    type ServerProcess,
    startServerProcess,
} from '../testing/serverProcess';
import { enrol, pointsOf, studyHalfAnHour } from '../testing/students';
import { checkBrowserApp } from './web/checkServed';

// What `npm run` exports would tie the inner npm to this checkout.
const env = Object.fromEntries(
    Object.entries(process.env).filter(
        ([name]) =>
            !/^(npm_(?!config_)|npm_config_local_prefix|INIT_CWD)/.test(name)
    )
);
const npm = (cwd: string, ...args: string[]) =>
    execFileSync('npm', [...args, '--prefer-offline', '--loglevel=error'], {
        cwd,
        env,
        stdio: ['ignore', 'ignore', 'inherit'],
    });

async function checkInstall(source: string) {
    const project = scratchFolder();
    const cwd = project.path;
    const setUp = {
        cwd,
        command: [join(cwd, 'node_modules/.bin', manifest.name)],
    };
    async function whileServing<T>(
        check: (server: ServerProcess) => Promise<T>
    ) {
        const server = await startServerProcess(setUp);
        return check(server).finally(() => server.stop());
    }
    try {
        writeFileSync(join(cwd, 'package.json'), '{"private": true}');
        npm(cwd, 'install', '--no-audit', '--no-fund', source);
        assert.ok(!existsSync(join(cwd, 'node_modules/react-native')));

        const student = await whileServing(async (server) => {
            await checkBrowserApp(server.url);
            const enrolled = await enrol(server, 'student');
            await studyHalfAnHour(enrolled);
            return enrolled;
        });
        assert.ok(existsSync(join(cwd, 'data/database')));

        const imported = await importOneSchool(setUp);
        assert.equal(imported.code, 0, imported.output);
        await whileServing(async ({ url }) => {
            assert.equal(await pointsOf(url, student), 5);
            const found = await call<{ items: unknown[] }>(
                url,
                'GET /schools?q=hilltown',
                student.token
            );
            assert.equal(found.items.length, 1);
        });
    } finally {
        project.remove();
    }
}

const packed = scratchFolder();
try {
    npm('.', 'pack', '--pack-destination', packed.path);
    await checkInstall(join(packed.path, readdirSync(packed.path)[0]!));
    console.log('The tarball installs and works.');
} finally {
    packed.remove();
}
await checkInstall(`git+${pathToFileURL('.').href}`);
console.log('The git URL installs and works.');

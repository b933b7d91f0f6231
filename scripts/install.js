// Installs the dependencies if any is missing or at another version. This is
// plain JavaScript because it runs before tsx is there.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const WANTED = 'package-lock.json';
// npm writes this last, so an interrupted install does not have it.
const INSTALLED = 'node_modules/.package-lock.json';

const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

function isUpToDate() {
    const installed = packagesIn(INSTALLED);
    return Object.entries(packagesIn(WANTED)).every(
        ([path, { version, optional }]) =>
            path === '' || optional || installed[path]?.version === version
    );
}

const isFresh = !existsSync(INSTALLED);
if (isFresh || !isUpToDate()) {
    console.log(
        'Installing dependencies. The first time takes a minute or two.'
    );
    const command = isFresh ? 'ci' : 'install';
    const { status } = spawnSync(
        `npm ${command} --include=dev --no-audit --no-fund --loglevel=error`,
        { shell: true, stdio: 'inherit' }
    );
    process.exitCode = status ?? 1;
}

import { hasHashedName, WORKER_FILE } from '@study-timer-friends/rules';
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { filesOf } from './files';
import { addToHead } from './installable';

const SOURCE = fileURLToPath(
    new URL('../../mobile-app/worker/index.ts', import.meta.url)
);

const sha256 = (content: Buffer | string) =>
    createHash('sha256').update(content);

function precacheList(folder: string) {
    return filesOf(folder).map(({ name, content }) => ({
        url: `/${name}`,
        // With none, the copy that the page has just loaded is not fetched again.
        revision: hasHashedName(name) ? null : sha256(content).digest('hex'),
        // So that no wifi sign-in page, and no other build's file, is kept.
        integrity: `sha256-${sha256(content).digest('base64')}`,
    }));
}

/** Names the build in its page, and adds a worker that keeps all its files. */
export async function addServiceWorker(folder: string): Promise<void> {
    const id = sha256(JSON.stringify(precacheList(folder))).digest('hex');
    addToHead(folder, `<meta name="build" content="${id.slice(0, 16)}" />`);
    await build({
        entryPoints: [SOURCE],
        outfile: join(folder, WORKER_FILE),
        bundle: true,
        minify: true,
        target: 'es2020',
        define: {
            APP_FILES: JSON.stringify(precacheList(folder)),
            'process.env.NODE_ENV': '"production"',
        },
        logLevel: 'warning',
    });
}

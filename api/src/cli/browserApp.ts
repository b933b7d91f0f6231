import serveFiles from '@fastify/static';
import {
    hasHashedName,
    PAGE_FILE,
    PAGE_ROOTS,
} from '@study-timer-friends/rules';
import type { FastifyInstance } from 'fastify';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** The page's own inline scripts, each by its hash. */
function inlineScriptsOf(page: string): string[] {
    return [...page.matchAll(/<script>([^]*?)<\/script>/g)].map(
        ([, script = '']) =>
            `'sha256-${createHash('sha256').update(script).digest('base64')}'`
    );
}

const contentPolicyFor = (page: string) =>
    [
        // Calls, sockets and the manifest.
        "default-src 'self'",
        ["script-src 'self'", ...inlineScriptsOf(page)].join(' '),
        // React Native Web and the icon fonts write their styles at run time.
        "style-src 'self' 'unsafe-inline'",
        // The sticker is drawn through these.
        "img-src 'self' data: blob:",
        // The Lock Screen's track is made on the device.
        "media-src 'self' blob:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ].join('; ');

/** Serves a web export beside the API. Call it before `listen`. */
export async function serveBrowserApp(
    app: FastifyInstance,
    folder: string
): Promise<void> {
    const page = join(folder, PAGE_FILE);
    if (!existsSync(page)) {
        throw new Error(
            `There is no browser app in ${folder}. Build it with "npm run build:web", or serve with --api-only.`
        );
    }
    const contentPolicy = contentPolicyFor(readFileSync(page, 'utf8'));
    await app.register(async (files) => {
        await files.register(serveFiles, {
            root: resolve(folder),
            // One route a file, so that any other path gets the API's 404.
            wildcard: false,
            // The build leaves these beside each file, so no visitor waits for one.
            preCompressed: true,
            globIgnore: ['**/*.{br,gz}'],
            cacheControl: false,
            setHeaders(reply, path) {
                reply.header(
                    'cache-control',
                    hasHashedName(path)
                        ? 'public, max-age=31536000, immutable'
                        : 'no-store'
                );
                reply.header('x-content-type-options', 'nosniff');
                reply.header('content-security-policy', contentPolicy);
            },
        });
        for (const path of PAGE_ROOTS.flatMap((root) => [root, `${root}/*`])) {
            files.get(path, (_, reply) => reply.sendFile(PAGE_FILE));
        }
    });
}

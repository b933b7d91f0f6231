import compress from '@fastify/compress';
import serveFiles from '@fastify/static';
import { PAGE_ROOTS } from '@study-timer-friends/rules';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

// Expo puts a hash of the content in the name of each bundle and asset.
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

const CONTENT_POLICY = [
    // Scripts, calls, sockets, sounds, workers and the manifest.
    "default-src 'self'",
    // React Native Web and the icon fonts write their styles at run time.
    "style-src 'self' 'unsafe-inline'",
    // The sticker is drawn through these.
    "img-src 'self' data: blob:",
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
    if (!existsSync(join(folder, 'index.html'))) {
        throw new Error(
            `There is no browser app in ${folder}. Build it with "npm run build:web", or serve with --api-only.`
        );
    }
    await app.register(async (files) => {
        await files.register(compress, {
            encodings: ['br', 'gzip'],
            globalDecompression: false,
        });
        await files.register(serveFiles, {
            root: resolve(folder),
            // One route a file, so that any other path gets the API's 404.
            wildcard: false,
            cacheControl: false,
            setHeaders(reply, path) {
                reply.header(
                    'cache-control',
                    HASHED_NAME.test(basename(path))
                        ? 'public, max-age=31536000, immutable'
                        : 'no-store'
                );
                reply.header('x-content-type-options', 'nosniff');
                reply.header('content-security-policy', CONTENT_POLICY);
            },
        });
        for (const path of PAGE_ROOTS.flatMap((root) => [root, `${root}/*`])) {
            files.get(path, (_, reply) => reply.sendFile('index.html'));
        }
    });
}

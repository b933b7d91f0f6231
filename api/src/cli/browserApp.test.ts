import Fastify from 'fastify';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { serveBrowserApp } from './browserApp';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';
const SCRIPT = 'start();\n'.repeat(1_000);
const PAGE = '<title>App</title><script>paint()</script>';
const COPIES = {
    br: brotliCompressSync(SCRIPT),
    gzip: gzipSync(SCRIPT),
    identity: Buffer.from(SCRIPT),
};
const folder = mkdtempSync(join(tmpdir(), 'study-timer-'));
const app = Fastify();

beforeAll(async () => {
    writeFileSync(join(folder, 'index.html'), PAGE);
    writeFileSync(join(folder, BUNDLE), SCRIPT);
    writeFileSync(join(folder, `${BUNDLE}.br`), COPIES.br);
    writeFileSync(join(folder, `${BUNDLE}.gz`), COPIES.gzip);
    await serveBrowserApp(app, folder);
});
afterAll(() => rmSync(folder, { recursive: true }));

describe('the browser app', () => {
    it('has a page that is never cached', async () => {
        const page = await app.inject('/');
        expect(page.body).toBe(PAGE);
        expect(page.headers['cache-control']).toBe('no-store');
    });

    it('has a page that runs and reaches only its own origin', async () => {
        const { headers } = await app.inject('/');
        const policy = String(headers['content-security-policy']).split('; ');
        expect(policy).toContain("default-src 'self'");
        expect(policy).toContain("frame-ancestors 'none'");
        expect(policy).toContain(
            "script-src 'self' 'sha256-6Z05mR7jGVRSmyHx7iStJaiOybZYZUjxiGbPhYYXh1o='"
        );
        expect(policy.join()).not.toMatch(/connect-src|http|\*/);
    });

    it.each([
        ['gzip, deflate, br, zstd', 'br'],
        ['gzip, deflate', 'gzip'],
        ['identity', 'identity'],
    ] as const)(
        'answers "%s" with the build’s %s copy, cached for good',
        async (accepted, sent) => {
            const { rawPayload, headers } = await app.inject({
                url: `/${BUNDLE}`,
                headers: { 'accept-encoding': accepted },
            });
            expect(rawPayload).toEqual(COPIES[sent]);
            expect(headers['content-encoding'] ?? 'identity').toBe(sent);
            expect(headers['content-type']).toContain('javascript');
            expect(headers['cache-control']).toContain('immutable');
            expect(headers.vary).toBe('accept-encoding');
        }
    );

    it.each(['/app', '/app/squads/7', '/join/ABCD-EFGH'])(
        'is the page at %s',
        async (path) => {
            expect((await app.inject(path)).body).toBe(PAGE);
        }
    );

    it('does not answer for an unknown path', async () => {
        expect((await app.inject('/sessions/typo')).statusCode).toBe(404);
    });

    it('says how to build a missing export', async () => {
        await expect(
            serveBrowserApp(Fastify(), join(folder, 'none'))
        ).rejects.toThrow(/build:web/);
    });
});

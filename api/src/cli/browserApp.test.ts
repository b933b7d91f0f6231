import Fastify from 'fastify';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { serveBrowserApp } from './browserApp';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';
const SCRIPT = 'start();\n'.repeat(1_000);
const folder = mkdtempSync(join(tmpdir(), 'study-timer-'));
const app = Fastify();

beforeAll(async () => {
    writeFileSync(join(folder, 'index.html'), '<title>App</title>');
    writeFileSync(join(folder, BUNDLE), SCRIPT);
    await serveBrowserApp(app, folder);
});
afterAll(() => rmSync(folder, { recursive: true }));

describe('the browser app', () => {
    it('has a page that is never cached', async () => {
        const page = await app.inject('/');
        expect(page.body).toBe('<title>App</title>');
        expect(page.headers['cache-control']).toBe('no-store');
    });

    it('has a page that runs and reaches only its own origin', async () => {
        const { headers } = await app.inject('/');
        const policy = String(headers['content-security-policy']).split('; ');
        expect(policy).toContain("default-src 'self'");
        expect(policy).toContain("frame-ancestors 'none'");
        expect(policy.join()).not.toMatch(/script-src|connect-src|http|\*/);
    });

    it('has a bundle that is compressed and cached for good', async () => {
        const bundle = await app.inject({
            url: `/${BUNDLE}`,
            headers: { 'accept-encoding': 'gzip' },
        });
        expect(gunzipSync(bundle.rawPayload).toString()).toBe(SCRIPT);
        expect(bundle.headers['cache-control']).toContain('immutable');
    });

    it.each(['/app', '/app/squads/7', '/join/ABCD-EFGH'])(
        'is the page at %s',
        async (path) => {
            expect((await app.inject(path)).body).toBe('<title>App</title>');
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

import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, it, onTestFinished, vi } from 'vitest';

import * as schema from '@/db/schema';

import { createClient } from '../test/client';
import { runSql } from '../test/database';
import { setUpApi } from '../test/harness';

const api = setUpApi();

it.each([
    ['/health', 200],
    ['/me', 401],
    ['/nowhere', 404],
    ['/sessions/%E0%A4%A/cheers', 400],
])('stamps the reply to %s, and forbids caching it', async (url, status) => {
    const reply = await api.app.inject({ url });
    expect(reply.statusCode).toBe(status);
    expect(reply.headers).toMatchObject({
        'x-server-time': String(api.now),
        'cache-control': 'no-store',
    });
    expect(reply.json()).toEqual(
        status === 200
            ? { status: 'ok', codeDelivery: 'fixed' }
            : {
                  error: {
                      code: expect.any(String),
                      message: expect.any(String),
                  },
              }
    );
});

it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'takes a call with no body that says it is %s',
    async (type) => {
        for (const [method, url] of [
            ['POST', '/auth/sign-out'],
            ['DELETE', '/me'],
        ] as const) {
            const { inject } = await api.signIn();
            const headers = { 'content-type': type };
            expect((await inject({ method, url, headers })).statusCode).toBe(
                204
            );
        }
    }
);

it('rolls back a failed post, and logs no token, note or e-mail', async () => {
    const lines: string[] = [];
    const stream = { write: (line: string) => lines.push(line) };
    const app = await api.secondServer({ logger: { level: 'debug', stream } });
    const mia = await api.student();
    const client = createClient(app, mia.token);
    await runSql(
        api.database,
        `alter table sessions add constraint no_notes check (note is null)`
    );
    await runSql(
        api.database,
        `alter table weekly_scores add constraint no_scores check (minutes = 0)`
    );
    const note = 'Secret\n    at my desk';
    for (const rest of [{ note }, {}]) {
        const session = mia.session('Tue 16:00', 30, rest);
        expect(await client.outcome('postSession', session)).toBe(
            '500 internal'
        );
    }
    await client.call('requestCode', { email: mia.email });
    await client.call('checkNickname', { nickname: 'Secret' });
    expect((await client.call('listSessions')).items).toEqual([]);
    expect((await client.call('getDivision')).rank).toBeNull();

    const log = lines.join('');
    expect(log).toContain('POST /sessions');
    for (const secret of [mia.token, mia.email, 'Secret', 'my desk']) {
        expect(log).not.toContain(secret);
    }
    await runSql(api.database, 'alter table sessions drop constraint no_notes');
    await runSql(
        api.database,
        'alter table weekly_scores drop constraint no_scores'
    );
});

it('finishes a request in flight when it closes, and drops its sockets', async () => {
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    onTestFinished(release);
    const print = vi.fn(() => held);
    const app = await api.secondServer({
        codeDelivery: { kind: 'terminal', print },
    });
    const socket = await (await api.student()).connect(app);
    const reply = fetch(`${app.listeningOrigin}/auth/request-code`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email: 'late@example.com' }),
    });
    await vi.waitUntil(() => print.mock.calls.length, { timeout: 30_000 });

    const closed = app.close();
    // After this reason, unlike a server's goodbye, a client reconnects.
    expect(await socket.disconnected).toMatch(/^transport/);
    release();
    const { status, headers } = await reply;
    expect([status, headers.get('connection')]).toEqual([200, 'close']);
    await closed;
});

it('has migrations that match the schema', async () => {
    const folder = new URL('../migrations/meta/', import.meta.url);
    const latest = readdirSync(folder)
        .filter((name) => name.endsWith('_snapshot.json'))
        .sort()
        .at(-1)!;
    const migrated = JSON.parse(readFileSync(new URL(latest, folder), 'utf8'));
    expect(
        await generateMigration(migrated, await generateDrizzleJson(schema))
    ).toEqual([]);
});

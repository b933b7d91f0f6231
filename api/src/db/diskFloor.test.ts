import { DAY_MS } from '@study-timer-friends/rules';
import fs from 'node:fs';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { buildServer } from '@/server';

import { at } from '../../../testing/clock';
import { openEmbeddedTestDatabase } from '../../../testing/database';
import { scratchFolder } from '../../../testing/scratch';
import { signUp, timedSession } from '../../../testing/students';
import { createClient } from '../../test/client';
import { runSql } from '../../test/database';
import { openDatabase } from './database';

function leaveFree(megabytes: number) {
    const reading = { bsize: 2 ** 20, bavail: megabytes } as fs.StatsFs;
    vi.spyOn(fs, 'statfsSync').mockReturnValue(reading);
}

function dataFolder() {
    const { path, remove } = scratchFolder();
    onTestFinished(remove);
    return { kind: 'embedded', dataDir: path } as const;
}

afterEach(() => vi.restoreAllMocks());

it('refuses writes and serves reads on a full disk, until there is room', async () => {
    const { database, discard } = await openEmbeddedTestDatabase();
    onTestFinished(discard);
    let now = at('2027-06-08 12:00');
    const lines: string[] = [];
    const app = await buildServer({
        database,
        clock: () => now,
        codeDelivery: { kind: 'fixed' },
        logger: { stream: { write: (line) => lines.push(line) } },
    });
    onTestFinished(() => app.close());
    const { token, subjectId, email } = await signUp(app);
    const client = createClient(app, token);
    const session = timedSession(subjectId, now, 30);
    // After a day, even a read would note the user's token's use.
    now += DAY_MS;
    // And any call would recount a week that a moderator has marked.
    await runSql(
        database,
        `insert into marked_weeks select id, '2027-W23' from users`
    );

    leaveFree(12);
    for (const [name, input] of [
        ['postSession', session],
        ['requestCode', { email }],
        ['signOut', {}],
    ] as const) {
        expect(await client.outcome(name, input)).toBe('503 storage_full');
    }
    expect(lines.join()).toContain('storage_full');
    expect((await client.call('listSessions')).items).toEqual([]);

    expect((await client.call('getDivision')).points).toBe(0);
    expect(await client.outcome('listSquads')).toBe('200');

    leaveFree(500);
    expect(await client.outcome('postSession', session)).toBe('200');
    expect((await client.call('getDivision')).points).toBe(5);
});

it('says why it cannot open on a full disk', async () => {
    leaveFree(12);
    await expect(openDatabase(dataFolder())).rejects.toThrow(
        /under 64 MB free/
    );
});

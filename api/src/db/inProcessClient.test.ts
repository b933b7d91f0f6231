import fs from 'node:fs';
import { join } from 'node:path';
import type pg from 'pg';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { copyEmbeddedTemplate } from '../../../testing/embeddedTemplate';
import { scratchFolder } from '../../../testing/scratch';
import { connectInProcess } from './inProcessClient';
import { startDurably } from './syncedFiles';

const folder = scratchFolder();
let client: pg.Client;

beforeAll(async () => {
    await copyEmbeddedTemplate(folder.path, { syncs: true });
    const engine = await startDurably(join(folder.path, 'database'));
    client = await connectInProcess(engine);
});
afterAll(folder.remove);

it('carries megabytes of any script both ways', async () => {
    const text = '化学 Ζ 📚'.repeat(200_000);
    const { rows } = await client.query('select $1::text as text', [text]);
    expect(rows[0].text === text).toBe(true);
});

it('keeps a named plan, and its place after an error', async () => {
    const divide = (by: number) =>
        client.query({
            name: 'divide',
            text: 'select 12 / $1 as part',
            values: [by],
        });
    await expect(divide(0)).rejects.toThrow('division by zero');
    await expect(client.query('select $1 from nothing', [1])).rejects.toThrow(
        'does not exist'
    );
    expect((await divide(3)).rows).toEqual([{ part: 4 }]);
    const kept = await client.query('select name from pg_prepared_statements');
    expect(kept.rows).toEqual([{ name: 'divide' }]);
});

// Last, since the database does not survive it.
it('confirms no write that the disk failed to sync, and reports itself broken', async () => {
    const broken = vi.fn();
    client.on('error', broken);
    const fsync = vi.spyOn(fs, 'fsyncSync').mockImplementation(() => {
        throw new Error('EIO: i/o error, fsync');
    });
    onTestFinished(() => fsync.mockRestore());
    await expect(client.query('create table notes ()')).rejects.toThrow(
        'Check its disk'
    );
    expect(broken).toHaveBeenCalled();
});

import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import {
    afterAll,
    afterEach,
    beforeAll,
    describe,
    expect,
    it,
    vi,
} from 'vitest';

import { type Database, isDatabaseUnavailable, openDatabase } from './database';
import { UPKEEP_INTERVAL_MS } from './vacuum';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'study-timer-'));
const open = () => openDatabase({ kind: 'embedded', dataDir });
let database: Database;

const note = (text: string) =>
    database.sql.execute(sql`insert into notes values (${text})`);
async function hasNote(text: string) {
    const query = sql`select 1 from notes where text = ${text}`;
    return (await database.sql.execute(query)).rows.length > 0;
}

beforeAll(async () => {
    // What a kill during the first start leaves behind.
    fs.mkdirSync(join(dataDir, 'database.new'));
    fs.writeFileSync(join(dataDir, 'database.new', 'PG_VERSION'), '');
    database = await open();
    await database.sql.execute('create table notes (text text)');
});
afterEach(() => {
    vi.restoreAllMocks();
    vi.useRealTimers();
});
afterAll(async () => {
    await database.close();
    fs.rmSync(dataDir, { recursive: true });
});

describe('the embedded database', () => {
    it('clears away a first start that was cut short', () => {
        expect(fs.readdirSync(dataDir).sort()).toEqual(['database', 'lock']);
    });

    it('syncs each commit to disk', async () => {
        const fsync = vi.spyOn(fs, 'fsyncSync');
        for (let count = 0; count < 20; count++) await note('synced');
        expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
    });

    it('refuses a second opener, and keeps its data for the next', async () => {
        await note('kept');
        await expect(open()).rejects.toThrow(/is in use/);
        await database.close();
        database = await open();
        expect(await hasNote('kept')).toBe(true);
    });

    it('vacuums, analyses and checkpoints by itself, only what has changed', async () => {
        const read = async (query: string) =>
            (await database.sql.execute(query)).rows;
        const checkpoint = () =>
            read('select checkpoint_lsn::text from pg_control_checkpoint()');
        async function upkeepAfter(...changes: string[]) {
            for (const change of changes) await read(change);
            const before = await checkpoint();
            vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
            while (isDeepStrictEqual(await checkpoint(), before))
                await sleep(50);
            const [counts] = await read(
                `select vacuum_count::int as vacuums, analyze_count::int as analyses
                from pg_stat_user_tables where relname = 'pages'`
            );
            return counts;
        }
        await database.close();
        vi.useFakeTimers({ toFake: ['setInterval'] });
        database = await open();

        expect(
            await upkeepAfter(
                'create table pages as select generate_series(1, 1000) as number'
            )
        ).toEqual({ vacuums: 0, analyses: 1 });
        expect(
            await upkeepAfter('delete from pages where number <= 10')
        ).toEqual({ vacuums: 0, analyses: 1 });
        expect(
            await upkeepAfter('delete from pages where number <= 500')
        ).toEqual({ vacuums: 1, analyses: 2 });
    });
});

describe('a transaction', () => {
    it('takes a nested one with it when it fails', async () => {
        const failing = database.transaction(async () => {
            await database.transaction(() => note('nested'));
            expect(await hasNote('nested')).toBe(true);
            throw new Error('Changed my mind');
        });
        await expect(failing).rejects.toThrow('Changed my mind');
        expect(await hasNote('nested')).toBe(false);
    });

    it('lets a callback that outlives it use the database', async () => {
        let late: Promise<unknown> | undefined;
        let release = () => {};
        const ended = new Promise<void>((resolve) => (release = resolve));
        await database.transaction(async () => {
            late = ended.then(() => note('late'));
        });
        release();
        await late;
        expect(await hasNote('late')).toBe(true);
    });
});

describe('isDatabaseUnavailable', () => {
    it('is false for a wrong query', async () => {
        const error = await database.sql
            .execute('select nothing')
            .catch((e) => e);
        expect(error).toBeInstanceOf(Error);
        expect(isDatabaseUnavailable(error)).toBe(false);
    });

    it.each(['57P01', '08006', 'ECONNREFUSED'])(
        'is true for a wrapped %s',
        (code) => {
            const cause = Object.assign(new Error('Lost'), { code });
            expect(isDatabaseUnavailable(new Error('Failed', { cause }))).toBe(
                true
            );
        }
    );
});

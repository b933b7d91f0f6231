import { PGlite } from '@electric-sql/pglite';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';

import { buildServer } from '@/server';

import { openDatabase } from './database';

const FIXTURES = fileURLToPath(new URL('../../fixtures', import.meta.url));

interface Expected {
    now: number;
    embeddedMajorVersion: number;
    replies: { token: string; path: string; body: object }[];
}

it.each(readdirSync(FIXTURES))(
    'opens the database of release %s whole',
    async (release) => {
        const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
        const expected: Expected = JSON.parse(
            read(FIXTURES, release, 'expected.json')
        );
        const dataDir = mkdtempSync(join(tmpdir(), 'study-timer-'));
        onTestFinished(() => rmSync(dataDir, { recursive: true }));

        const restored = await PGlite.create(join(dataDir, 'database'));
        await restored.exec(read(FIXTURES, release, 'database.sql'));
        await restored.close();
        // A PGlite on another major version could not open that release's folders.
        expect(Number(read(dataDir, 'database', 'PG_VERSION'))).toBe(
            expected.embeddedMajorVersion
        );

        const database = await openDatabase({ kind: 'embedded', dataDir });
        onTestFinished(() => database.close());
        const app = await buildServer({
            database,
            clock: () => expected.now,
            codeDelivery: { kind: 'fixed' },
        });
        onTestFinished(() => app.close());
        for (const { token, path, body } of expected.replies) {
            const reply = await app.inject({
                url: path,
                headers: { authorization: `Bearer ${token}` },
            });
            expect(reply.json(), path).toMatchObject(body);
        }
    }
);

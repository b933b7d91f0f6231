import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createHash } from 'node:crypto';
import {
    cpSync,
    existsSync,
    mkdirSync,
    mkdtempSync,
    readFileSync,
    renameSync,
    rmSync,
    truncateSync,
} from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { openDatabase } from '../api/src/db/database';
import { MIGRATIONS } from '../api/src/db/driver';
import { createCatalogueService } from '../api/src/services/studies/catalogue';
import { dependencies } from '../package.json';
import { filesUnder } from '../scripts/sourceFiles';

const CACHE = fileURLToPath(
    new URL('../node_modules/.cache/test-databases', import.meta.url)
);

const LISTS = fileURLToPath(new URL('../api/catalogue', import.meta.url));

function fingerprint(): string {
    const lists = filesUnder(LISTS).map((file) => readFileSync(file));
    return createHash('sha256')
        .update(dependencies['@electric-sql/pglite'])
        .update(readFileSync(new URL(import.meta.url)))
        .update(JSON.stringify(readMigrationFiles(MIGRATIONS)))
        .update(Buffer.concat(lists))
        .digest('hex');
}

/** Made aside and renamed, since several test files may be at it together. */
async function makeTemplate(template: string) {
    mkdirSync(CACHE, { recursive: true });
    const draft = mkdtempSync(join(CACHE, 'draft-'));
    // The server's own first start would sync each of a thousand files.
    const blank = await PGlite.create(join(draft, 'database'));
    await blank.exec('alter system set fsync = off');
    // Each start zeroes all of it, and the default is 128 MB.
    await blank.exec(`alter system set shared_buffers = '24MB'`);
    // Two thirds of the files that each copy would make.
    for (const name of ['template0', 'template1']) {
        await blank.exec(`alter database ${name} is_template false`);
        await blank.exec(`drop database ${name}`);
    }
    await blank.close();
    const database = await openDatabase({ kind: 'embedded', dataDir: draft });
    await createCatalogueService(database).seed();
    await database.close();
    try {
        renameSync(draft, template);
    } catch (error) {
        rmSync(draft, { recursive: true });
        if (!existsSync(template)) throw error;
    }
}

/** Fills `dataDir` as a first start would. That takes far longer. */
export async function copyEmbeddedTemplate(
    dataDir: string,
    { syncs = false } = {}
) {
    const template = join(CACHE, fingerprint());
    if (!existsSync(template)) await makeTemplate(template);
    cpSync(template, dataDir, { recursive: true });
    // Where `alter system` keeps its settings. A new database has none.
    if (syncs) truncateSync(join(dataDir, 'database/postgresql.auto.conf'));
}

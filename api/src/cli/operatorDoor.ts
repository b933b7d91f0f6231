// How the console and backups reach an embedded database that is being served:
// a port on loopback, whose secret is in a file that only the folder's owner can read.
import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { writeBackup } from '@/db/backup';
import type { Database } from '@/db/database';
import { digest } from '@/services/digest';

import { reasonOf } from './terminal';

type Errand = { sql: string } | { backupTo: string };
/** The rows of each statement. */
export type Results = Record<string, unknown>[][];

const doorFile = (dataDir: string) => join(dataDir, 'operator.json');

// The server's own requests share the one connection.
const OUTLASTS_ITS_STATEMENT =
    /(^|;)(\s|--.*\n|\/\*((?!\*\/)[^])*\*\/)*(begin|start|commit|rollback|end|abort|set|reset|discard|deallocate)\b/i;

export async function runErrand(
    database: Database,
    errand: Errand
): Promise<Results> {
    if ('backupTo' in errand)
        return writeBackup(database, errand.backupTo).then(() => []);
    // A line with several statements has a result for each.
    return [await database.sql.execute(errand.sql)]
        .flat()
        .map(({ rows }) => rows);
}

/** Returns what closes it. */
export async function openOperatorDoor(database: Database, dataDir: string) {
    const secret = randomBytes(32).toString('base64url');
    const hashOf = (text = '') => Buffer.from(digest(text));
    const server = createServer(async (request, reply) => {
        if (
            !timingSafeEqual(
                hashOf(request.headers.authorization),
                hashOf(secret)
            )
        )
            return reply.writeHead(403).end();
        const outcome = await json(request)
            .then((errand) =>
                database.transaction(() =>
                    runErrand(database, errand as Errand)
                )
            )
            .then(
                (results) => ({ results }),
                (error) => ({ failure: reasonOf(error) })
            );
        reply.end(JSON.stringify(outcome));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const file = doorFile(dataDir);
    const { port } = server.address() as AddressInfo;
    await rm(file, { force: true });
    await writeFile(file, JSON.stringify({ port, secret }), {
        flag: 'wx',
        mode: 0o600,
    });
    return async () => {
        await rm(file, { force: true });
        await once(server.close(), 'close');
    };
}

export class UnsafeWhileServedError extends Error {}

/** Null if no server has left word of its door. */
export async function findOperatorDoor(dataDir: string) {
    const text = await readFile(doorFile(dataDir), 'utf8').catch(() => null);
    if (text === null) return null;
    const { port, secret } = JSON.parse(text);

    return async (errand: Errand): Promise<Results> => {
        if ('sql' in errand && OUTLASTS_ITS_STATEMENT.test(errand.sql)) {
            throw new UnsafeWhileServedError(
                'While the server runs, each statement commits alone. Stop it to use BEGIN or SET.'
            );
        }
        const reply = await fetch(`http://127.0.0.1:${port}`, {
            method: 'POST',
            headers: { authorization: secret },
            body: JSON.stringify(errand),
        });
        const { results, failure } = (await reply.json()) as {
            results: Results;
            failure?: string;
        };
        if (failure) throw new Error(failure);
        return results;
    };
}

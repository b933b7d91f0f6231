import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

import { freePort, scratchFolder } from './scratch';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function programFolder(): string | undefined {
    const debian = existsSync(DEBIAN_VERSIONS)
        ? readdirSync(DEBIAN_VERSIONS)
              .sort((a, b) => Number(b) - Number(a))
              .map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
        : [];
    return [...debian, ...(process.env.PATH ?? '').split(delimiter)].find(
        (candidate) => existsSync(join(candidate, 'initdb'))
    );
}

export const hasPostgres = () => programFolder() !== undefined;

export function postgresProgram(name: string): string {
    const folder = programFolder();
    if (folder) return join(folder, name);
    throw new Error(
        "This needs PostgreSQL's server programs, and initdb is not on the PATH."
    );
}

/** PostgreSQL refuses to run as root. */
function unprivilegedAccount() {
    if (process.getuid?.() !== 0) return undefined;
    const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
    return { uid: id('-u'), gid: id('-g') };
}

/** Makes a new, empty database on the server at `serverUrl`. */
export async function createDatabase(serverUrl: string) {
    async function administer(command: string) {
        const client = new pg.Client(serverUrl);
        await client.connect();
        await client.query(command).finally(() => client.end());
    }
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    const url = new URL(serverUrl);
    url.pathname = name;
    return {
        url: url.href,
        drop: () => administer(`drop database ${name} with (force)`),
    };
}

export type LocalPostgres = Awaited<ReturnType<typeof startLocalPostgres>>;

/** A throwaway server on loopback. `settings` are lines like `fsync=off`. */
export async function startLocalPostgres(settings: string[] = []) {
    const [initdb, pgCtl] = [
        postgresProgram('initdb'),
        postgresProgram('pg_ctl'),
    ];
    const folder = scratchFolder();
    const account = unprivilegedAccount();
    if (account) chownSync(folder.path, account.uid, account.gid);
    const run = (program: string, ...flags: string[]) =>
        promisify(execFile)(program, ['-D', 'data', ...flags], {
            cwd: folder.path,
            ...account,
        });

    const port = await freePort();
    const options = [
        `port=${port}`,
        'listen_addresses=127.0.0.1',
        "unix_socket_directories=''",
        ...settings,
    ].map((setting) => `-c ${setting}`);
    const start = () =>
        run(pgCtl, 'start', '-l', 'log', '-o', options.join(' '));
    /** `immediate` is a crash: the next start has to recover. */
    const stop = (mode: 'fast' | 'immediate') => run(pgCtl, 'stop', '-m', mode);
    await run(
        initdb,
        '-U',
        'postgres',
        '-A',
        'trust',
        '-E',
        'UTF8',
        '--no-locale',
        '--no-sync'
    );
    await start();

    const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
    async function remove() {
        process.off('SIGINT', removeAndExit).off('SIGTERM', removeAndExit);
        await stop('immediate').finally(folder.remove);
    }
    // pg_ctl detaches the server, which would outlive an interrupted run.
    const removeAndExit = () => void remove().finally(() => process.exit(1));
    process.once('SIGINT', removeAndExit).once('SIGTERM', removeAndExit);

    return {
        url,
        start,
        stop,
        remove,
        /** Returns the URL of a new, empty database. */
        createDatabase: async () => (await createDatabase(url)).url,
    };
}

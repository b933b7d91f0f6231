import { Console } from 'node:console';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';

import type { Database } from '@/db/database';

import type { Settings } from './settings';
import { openStorage } from './storage';
import { print, printFailure } from './terminal';

async function runStatement(database: Database, statement: string) {
    try {
        // A line with several statements has a result for each.
        for (const { rows } of [await database.sql.execute(statement)].flat()) {
            if (rows.length > 0) new Console(process.stdout).table(rows);
            else print('Done. No rows to show.');
        }
    } catch (error) {
        printFailure(error);
    }
}

/** Runs SQL from standard input on the embedded database. */
export async function runSqlConsole(settings: Settings) {
    if (settings.DATABASE_URL) {
        throw new Error('On PostgreSQL, use psql "$DATABASE_URL" instead.');
    }
    if (!existsSync(settings.DATA_DIR)) {
        throw new Error(
            `There is no database in ${settings.DATA_DIR}. Set DATA_DIR to the server's.`
        );
    }
    const database = await openStorage(settings);
    const interactive = process.stdin.isTTY;
    const lines = createInterface({
        input: process.stdin,
        output: interactive ? process.stdout : undefined,
    });
    if (interactive) print('End each statement with ";". Ctrl+D leaves.');
    lines.prompt();

    let open = true;
    lines.on('close', () => (open = false));
    let statement = '';
    for await (const line of lines) {
        statement += `${line}\n`;
        if (line.trimEnd().endsWith(';')) {
            await runStatement(database, statement);
            statement = '';
        }
        if (open) lines.prompt();
    }
    // Half a statement may be a DELETE without its WHERE.
    if (statement.trim()) {
        printFailure(
            'The last statement did not end with ";" and was not run.'
        );
    }
    await database.close();
}

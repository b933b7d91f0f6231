import { Console } from 'node:console';
import { createInterface } from 'node:readline';

import { type Results, UnsafeWhileServedError } from './operatorDoor';
import { reachStorage } from './reachStorage';
import type { Settings } from './settings';
import { print, printFailure } from './terminal';

function printResults(results: Results) {
    for (const rows of results) {
        if (rows.length > 0) new Console(process.stdout).table(rows);
        else print('Done. No rows to show.');
    }
}

/** Runs SQL from standard input on the embedded database. */
export async function runSqlConsole(settings: Settings) {
    if (settings.DATABASE_URL) {
        throw new Error('On PostgreSQL, use psql "$DATABASE_URL" instead.');
    }
    const storage = await reachStorage(settings);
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
            const sql = statement;
            statement = '';
            try {
                printResults(await storage.run({ sql }));
            } catch (error) {
                printFailure(error);
                // What follows was meant to be undone by a ROLLBACK.
                if (error instanceof UnsafeWhileServedError) break;
            }
        }
        if (open) lines.prompt();
    }
    lines.close();
    // Half a statement may be a DELETE without its WHERE.
    if (statement.trim()) {
        printFailure(
            'The last statement did not end with ";" and was not run.'
        );
    }
    await storage.close();
}

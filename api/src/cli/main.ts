import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { HELP } from './help';
import { readSettings } from './settings';
import { print, printFailure, reasonOf } from './terminal';

const flag = { type: 'boolean' } as const;

function usageError(problem: string): Error {
    return new Error(`${problem}\nSee study-timer-friends --help.`);
}

function readArguments() {
    try {
        return parseArgs({
            allowPositionals: true,
            options: {
                'api-only': flag,
                'in-memory': flag,
                demo: flag,
                'allow-insecure-sign-in': flag,
                'allow-large-removal': flag,
                help: { ...flag, short: 'h' },
            },
        });
    } catch (error) {
        // What follows the first sentence is advice about positionals.
        throw usageError(`${reasonOf(error).split('. ')[0]}.`);
    }
}

async function main(): Promise<void> {
    const { values: flags, positionals } = readArguments();
    if (flags.help) return print(HELP);
    const [command = 'serve', ...files] = positionals;
    for (const name of Object.keys(flags)) {
        const owner =
            name === 'allow-large-removal' ? 'import-schools' : 'serve';
        if (command !== owner) {
            throw usageError(`--${name} is an option of ${owner} only.`);
        }
    }

    if (existsSync('.env')) process.loadEnvFile();
    const settings = readSettings(process.env);

    // Each command loads on demand, so the server never holds the xlsx reader.
    if (command === 'import-schools') {
        const [file] = files;
        if (!file || files.length > 1) {
            throw usageError('import-schools takes one file, xlsx or CSV.');
        }
        return (await import('./importSchools')).importSchools(settings, file, {
            allowLargeRemoval: flags['allow-large-removal'],
        });
    }
    if (command === 'backup' || command === 'restore') {
        const [file] = files;
        if (!file || files.length > 1)
            throw usageError(`${command} takes one file.`);
        return (await import('./backups'))[command](settings, file);
    }
    if (command === 'console' && files.length === 0) {
        return (await import('./sqlConsole')).runSqlConsole(settings);
    }
    if (command === 'serve' && files.length === 0) {
        return (await import('./serve')).serve(settings, {
            apiOnly: flags['api-only'] ?? false,
            inMemory: flags['in-memory'] ?? false,
            demo: flags.demo ?? false,
            allowInsecureSignIn: flags['allow-insecure-sign-in'] ?? false,
        });
    }
    throw usageError(`There is no command "${positionals.join(' ')}".`);
}

await main().catch(printFailure);

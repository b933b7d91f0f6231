import { existsSync } from 'node:fs';

import type { Preparation } from '@/db/driver';
import { FolderInUseError } from '@/db/folderLock';

import { findOperatorDoor, runErrand } from './operatorDoor';
import type { Settings } from './settings';
import { openStorage } from './storage';

/** The database itself or, if a server has the embedded one open, that server. */
export async function reachStorage(settings: Settings, prepare?: Preparation) {
    const { DATABASE_URL, DATA_DIR } = settings;
    if (!DATABASE_URL && !existsSync(DATA_DIR)) {
        throw new Error(
            `There is no database in ${DATA_DIR}. Set DATA_DIR to the server's.`
        );
    }
    try {
        const database = await openStorage(settings, prepare);
        return { run: runErrand.bind(null, database), close: database.close };
    } catch (error) {
        const run =
            error instanceof FolderInUseError &&
            (await findOperatorDoor(DATA_DIR));
        if (!run) throw error;
        return { run, close: async () => {} };
    }
}

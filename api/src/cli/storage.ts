import { type Database, NewerDatabaseError, openDatabase } from '@/db/database';
import type { Preparation } from '@/db/driver';

import type { Settings } from './settings';
import { reasonOf } from './terminal';

/** Opens the database that the settings name. */
export async function openStorage(
    settings: Settings,
    prepare?: Preparation
): Promise<Database> {
    const { DATABASE_URL: url, DATA_DIR: dataDir } = settings;
    if (!url) return openDatabase({ kind: 'embedded', dataDir, prepare });
    return openDatabase({ kind: 'postgres', url, prepare }).catch((error) => {
        if (error instanceof NewerDatabaseError) throw error;
        throw new Error(
            `Cannot use the database at DATABASE_URL: ${reasonOf(error).replace(/\.$/, '')}.`
        );
    });
}

export function describeStorage({ DATABASE_URL, DATA_DIR }: Settings): string {
    return DATABASE_URL ? 'PostgreSQL at DATABASE_URL' : DATA_DIR;
}

import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { restoreBackup } from '@/db/backup';
import { refuseOlderSchema } from '@/db/schemaVersion';

import { reachStorage } from './reachStorage';
import type { Settings } from './settings';
import { describeStorage, openStorage } from './storage';
import { print } from './terminal';

export async function backup(settings: Settings, file: string) {
    const storage = await reachStorage(settings, refuseOlderSchema);
    await storage.run({ backupTo: resolve(file) }).finally(storage.close);
    print(`Saved ${describeStorage(settings)} to ${resolve(file)}.`);
}

export async function restore(settings: Settings, file: string) {
    if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
    const database = await openStorage(settings, (sql) =>
        restoreBackup(sql, file)
    );
    await database.close();
    print(`Restored ${file} into ${describeStorage(settings)}.`);
}

import { closeSync, openSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

// Version 1.5 has no types, and 1.6 crashes Node 20 on import.
const { tryLock } = createRequire(import.meta.url)('fs-native-extensions') as {
    tryLock(descriptor: number): boolean;
};

export class FolderInUseError extends Error {
    constructor(folder: string) {
        super(
            `The embedded database in ${folder} is in use. Stop the server that has it open, then try again.`
        );
    }
}

/**
 * Claims a data folder and returns the function that gives it back. The lock
 * is the operating system's, so it ends with the process, however that ends.
 */
export function lockFolder(folder: string): () => void {
    const descriptor = openSync(join(folder, 'lock'), 'a');
    if (tryLock(descriptor)) return () => closeSync(descriptor);
    closeSync(descriptor);
    throw new FolderInUseError(folder);
}

import { execSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { checkIconFont } from '../iconFont';
import { addCompileHint } from './compileHint';
import { compressExport } from './compress';
import { makeInstallable } from './installable';
import { addServiceWorker } from './worker';

function exportWithExpo(folder: string) {
    execSync(`npx expo export -p web --output-dir "${resolve(folder)}"`, {
        cwd: 'mobile-app',
        env: {
            ...process.env,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            // A phone's address is no use here: the page calls the server that sent it.
            EXPO_NO_DOTENV: '1',
            EXPO_PUBLIC_API_URL: '',
        },
        // Shown only on failure: a good export lists every asset.
        stdio: 'pipe',
        encoding: 'utf8',
    });
    // Only Expo's own update service reads this.
    rmSync(join(folder, 'metadata.json'));
}

export async function buildBrowserApp(folder: string): Promise<void> {
    await checkIconFont();
    exportWithExpo(folder);
    addCompileHint(folder);
    makeInstallable(folder);
    // The worker checks each file by its hash, so none may change after this.
    await addServiceWorker(folder);
    await compressExport(folder);
}

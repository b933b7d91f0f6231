import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { APP, run, type Settings } from './expoTools';

const PLATFORMS = ['ios', 'android'];
// Hermes's compiler, which also checks the syntax, has no build for Linux on Arm.
const COMPILES = process.platform !== 'linux' || process.arch === 'x64';

/** In one run, so that the second platform finds Babel warmed up. */
export function exportBundles(scratch: string, settings?: Settings) {
    const output = join(scratch, 'bundles');
    const flags = [
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        ...(COMPILES ? [] : ['--no-bytecode']),
    ];
    run('cli', ['export', ...flags, '--output-dir', output], APP, settings);
    for (const platform of PLATFORMS) {
        const folder = join(output, '_expo/static/js', platform);
        const bytes = readdirSync(folder).reduce(
            (sum, file) => sum + statSync(join(folder, file)).size,
            0
        );
        const form = COMPILES ? 'Hermes bytecode' : 'minified JavaScript';
        console.log(
            `${platform} bundle: ${(bytes / 1e6).toFixed(2)} MB of ${form}`
        );
    }
}

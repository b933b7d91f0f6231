import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { APP, run, type Settings } from './expoTools';

// Hermes's compiler, which also checks the syntax, has no build for Linux on Arm.
const COMPILES = process.platform !== 'linux' || process.arch === 'x64';

export function exportBundle(
    scratch: string,
    platform: 'ios' | 'android',
    settings?: Settings
) {
    const output = join(scratch, `bundle-${platform}`);
    const flags = ['--platform', platform, '--output-dir', output];
    run(
        'cli',
        ['export', ...flags, ...(COMPILES ? [] : ['--no-bytecode'])],
        APP,
        settings
    );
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

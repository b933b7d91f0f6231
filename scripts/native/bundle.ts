import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { APP, requireFromApp, run, type Settings } from './expoTools';

const PLATFORMS = ['ios', 'android'];
const HERMES_BUILDS: Record<string, string> = {
    'darwin arm64': 'osx-bin/hermesc',
    'darwin x64': 'osx-bin/hermesc',
    'linux x64': 'linux64-bin/hermesc',
    'win32 x64': 'win64-bin/hermesc.exe',
};

/** React Native's own copy of Hermes's compiler, if this machine can run it. */
function findHermes(): string | undefined {
    const build = HERMES_BUILDS[`${process.platform} ${process.arch}`];
    const reactNative = requireFromApp.resolve('react-native/package.json');
    const manifest = createRequire(reactNative).resolve(
        'hermes-compiler/package.json'
    );
    return build && join(dirname(manifest), 'hermesc', build);
}

export function exportBundles(scratch: string, settings?: Settings) {
    const output = join(scratch, 'bundles');
    const flags = [
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        // What a release hands to Hermes's compiler.
        '--no-bytecode',
        '--no-minify',
    ];
    run('cli', ['export', ...flags, '--output-dir', output], APP, settings);
    const hermes = findHermes();
    for (const platform of PLATFORMS) {
        const folder = join(output, '_expo/static/js', platform);
        const bundles = readdirSync(folder).map((file) => join(folder, file));
        if (hermes) for (const bundle of bundles) compile(hermes, bundle);
        console.log(
            `The ${platform} bundle builds${hermes ? ', and Hermes compiles it' : ''}.`
        );
    }
}

/** Optimising takes seven times as long, and refuses nothing more. */
function compile(hermes: string, bundle: string) {
    const flags = ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`];
    execFileSync(hermes, [...flags, bundle]);
}

// Runs Expo's own command-line tools on the app.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const APP = fileURLToPath(new URL('../../mobile-app', import.meta.url));
const PREBUILD_INPUTS = [
    'app.config.ts',
    'assets',
    'package.json',
    'plugins',
    'theme.ts',
];

export const requireFromApp = createRequire(join(APP, 'package.json'));

export const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
export const matches = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map((match) => match[1] ?? '');

export type Settings = Partial<
    Record<'APPLE_TEAM_ID' | 'EXPO_PUBLIC_API_URL', string>
>;

export function run(
    bin: string,
    args: string[],
    cwd: string,
    settings: Settings = {}
): string {
    return execFileSync(
        process.execPath,
        [requireFromApp.resolve(`expo/bin/${bin}`), ...args],
        {
            cwd,
            encoding: 'utf8',
            stdio: 'pipe',
            env: {
                ...process.env,
                CI: '1',
                EXPO_OFFLINE: '1',
                EXPO_NO_DOTENV: '1',

                APPLE_TEAM_ID: '',
                EXPO_PUBLIC_API_URL: 'https://api.example',
                ...settings,
            },
        }
    );
}

/** Prebuilds a copy of the app, so that the checkout stays as it is. */
export function prebuild(
    scratch: string,
    platform: 'ios' | 'android',
    settings: Settings = {}
): string {
    const copy = mkdtempSync(join(scratch, platform));
    for (const input of PREBUILD_INPUTS) {
        cpSync(join(APP, input), join(copy, input), { recursive: true });
    }
    run(
        'cli',
        ['prebuild', '--clean', '--no-install', '--platform', platform],
        copy,
        settings
    );
    return join(copy, platform);
}

export function autolinking(command: string, platform: string) {
    return JSON.parse(
        run('autolinking', [command, '--platform', platform, '--json'], APP)
    );
}

export function linkedLibraries(
    platform: string
): Record<string, { platforms: { android?: { sourceDir: string } } }> {
    return autolinking('react-native-config', platform).dependencies;
}

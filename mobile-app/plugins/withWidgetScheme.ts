/// <reference types="node" />
import plist from '@expo/plist';
import { type ConfigPlugin, withFinalizedMod } from 'expo/config-plugins';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const addScheme = (infoPlist: string, scheme: string) =>
    plist.build({
        ...plist.parse(infoPlist),
        CFBundleURLTypes: [{ CFBundleURLSchemes: [scheme] }],
    });

/**
 * A tap on the live activity takes its URL's scheme from the widget's own
 * plist, which the package copies in with none. This runs after that copy.
 */
const withWidgetScheme: ConfigPlugin = (config) =>
    withFinalizedMod(config, [
        'ios',
        async (mod) => {
            const path = join(
                mod.modRequest.platformProjectRoot,
                'LiveActivity',
                'Info.plist'
            );
            await writeFile(
                path,
                addScheme(await readFile(path, 'utf8'), String(mod.scheme))
            );
            return mod;
        },
    ]);

export default withWidgetScheme;

/// <reference types="node" />
import {
    type ConfigPlugin,
    IOSConfig,
    withFinalizedMod,
} from 'expo/config-plugins';
import { readFile, writeFile } from 'node:fs/promises';

const MINIMUM_IOS = /IPHONEOS_DEPLOYMENT_TARGET = "?[\d.]+"?;/g;
const APP_IOS_VERSION = '16.4';

/**
 * The Screen Time extensions default to iOS 18. On an older phone the app would
 * raise shields, and the extension that lifts them would never run. Their
 * plugin writes the project after the usual Xcode mods, so this one runs last.
 */
const withExtensionsAtAppVersion: ConfigPlugin = (config) =>
    withFinalizedMod(config, [
        'ios',
        async (mod) => {
            const path = IOSConfig.Paths.getPBXProjectPath(
                mod.modRequest.projectRoot
            );
            const project = await readFile(path, 'utf8');
            await writeFile(
                path,
                project.replace(
                    MINIMUM_IOS,
                    `IPHONEOS_DEPLOYMENT_TARGET = ${APP_IOS_VERSION};`
                )
            );
            return mod;
        },
    ]);

export default withExtensionsAtAppVersion;

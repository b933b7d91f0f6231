/// <reference types="node" />
import {
    type ConfigPlugin,
    IOSConfig,
    withFinalizedMod,
    withInfoPlist,
    withXcodeProject,
} from 'expo/config-plugins';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const DEBUG_PLIST = 'Info-Debug.plist';
const LOCAL_HTTP_OFF = /(<key>NSAllowsLocalNetworking<\/key>\s*)<false\/>/;

const withStrictPlist: ConfigPlugin = (config) =>
    withInfoPlist(config, (mod) => {
        mod.modResults.NSAppTransportSecurity = {
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: false,
        };
        return mod;
    });

const withDebugPlistSetting: ConfigPlugin = (config) =>
    withXcodeProject(config, (mod) => {
        const { projectName } = mod.modRequest;
        const debug =
            IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
                mod.modResults,
                {
                    configurationListId: IOSConfig.Target.findFirstNativeTarget(
                        mod.modResults
                    )[1].buildConfigurationList,
                    buildConfiguration: 'Debug',
                }
            )[1];
        debug.buildSettings.INFOPLIST_FILE = `"${projectName}/${DEBUG_PLIST}"`;
        return mod;
    });

/** Runs last, so that the copy holds every other plugin's keys. */
const withDebugPlistFile: ConfigPlugin = (config) =>
    withFinalizedMod(config, [
        'ios',
        async (mod) => {
            const folder = IOSConfig.Paths.getSourceRoot(
                mod.modRequest.projectRoot
            );
            const strict = await readFile(join(folder, 'Info.plist'), 'utf8');
            await writeFile(
                join(folder, DEBUG_PLIST),
                strict.replace(LOCAL_HTTP_OFF, '$1<true/>')
            );
            return mod;
        },
    ]);

/**
 * Expo's iOS template lets every build use http on the local network. This
 * keeps that for Debug alone, as its Android template already does.
 */
const withDebugOnlyLocalHttp: ConfigPlugin = (config) =>
    withDebugPlistFile(withDebugPlistSetting(withStrictPlist(config)));

export default withDebugOnlyLocalHttp;

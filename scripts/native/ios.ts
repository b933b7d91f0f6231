import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { linkedLibraries, matches, prebuild, read } from './expoTools';

const IOS_APP = 'StudyTimerFriends';
const SCREEN_TIME_EXTENSIONS = [
    'ActivityMonitorExtension',
    'ShieldAction',
    'ShieldConfiguration',
];
const FAMILY_CONTROLS = 'com.apple.developer.family-controls';
const TIME_SENSITIVE = 'com.apple.developer.usernotifications.time-sensitive';
const WIDGET_IMAGES = { mark: 90, island: 36 };
const SCHEME = 'studytimerfriends';
const SAMPLE_TEAM_ID = 'ABCDE12345';

function plistSays(plist: string, key: string, value: boolean): boolean {
    return new RegExp(`<key>${key}</key>\\s*<${value}/>`).test(plist);
}

const firstSchemeOf = (plist: string) =>
    matches(plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>([^<]+)/g)[0];

/** Each target's build settings: a block for Debug, and one for Release. */
function buildSettings(ios: string, target: string): string[] {
    const project = read(ios, `${IOS_APP}.xcodeproj`, 'project.pbxproj');
    const ownPlist = new RegExp(`INFOPLIST_FILE = .*\\b${target}/Info`);
    return matches(project, /buildSettings = \{([^]*?)\n\s*\};/g).filter(
        (block) => ownPlist.test(block)
    );
}

function minimumIos(ios: string, target: string): string[] {
    return matches(
        buildSettings(ios, target).join(),
        /IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)/g
    );
}

function checkLiveActivity(ios: string) {
    assert.equal(
        buildSettings(ios, 'LiveActivity').length,
        2,
        'No live activity target'
    );
    const widgetPlist = read(ios, 'LiveActivity', 'Info.plist');
    assert.match(widgetPlist, /com\.apple\.widgetkit-extension/);
    assert.equal(
        firstSchemeOf(widgetPlist),
        SCHEME,
        'A tap on the live activity has no URL'
    );
    assert.match(
        read(ios, 'LiveActivity', 'LiveActivityWidget.swift'),
        /countsDown: false,\s*showsHours/,
        'The widget cannot count up'
    );
    for (const [name, mostPixels] of Object.entries(WIDGET_IMAGES)) {
        const png = readFileSync(
            join(
                ios,
                `LiveActivity/Assets.xcassets/${name}.imageset/${name}.png`
            )
        );
        const widthInHeader = png.readUInt32BE(16);
        assert.ok(
            png.length < 4000 && widthInHeader <= mostPixels,
            `${name}.png is too large for a live activity`
        );
    }
    for (const plist of ['Info.plist', 'Info-Debug.plist']) {
        assert.ok(
            plistSays(
                read(ios, IOS_APP, plist),
                'NSSupportsLiveActivities',
                true
            ),
            `${plist} does not allow live activities`
        );
    }
}

function checkIosApp(ios: string) {
    const release = read(ios, IOS_APP, 'Info.plist');
    const debug = read(ios, IOS_APP, 'Info-Debug.plist');
    assert.match(
        release,
        /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>instagram</
    );
    for (const plist of [release, debug]) {
        assert.match(plist, /UIApplicationSceneManifest/, 'No scene manifest');
        assert.equal(firstSchemeOf(plist), SCHEME);
    }
    assert.match(
        read(ios, IOS_APP, 'AppDelegate.swift'),
        /ExpoReactNativeFactoryProvider/,
        'The scene cannot start React Native'
    );
    assert.match(
        read(ios, `${IOS_APP}.xcodeproj`, 'project.pbxproj'),
        /chime\.wav in Resources/
    );
    assert.doesNotMatch(release, /NSMicrophoneUsageDescription|<string>audio</);
    assert.match(release, /NSPhotoLibraryAddUsageDescription/);
    assert.doesNotMatch(release, /remote-notification/);
    assert.doesNotMatch(
        read(ios, IOS_APP, `${IOS_APP}.entitlements`),
        /aps-environment/
    );

    for (const key of ['NSAllowsArbitraryLoads', 'NSAllowsLocalNetworking']) {
        assert.ok(plistSays(release, key, false), `Release has ${key}`);
    }
    assert.ok(
        plistSays(debug, 'NSAllowsLocalNetworking', true),
        'Debug cannot use local http'
    );
    const usesDebugPlist = buildSettings(ios, IOS_APP).filter((block) =>
        block.includes('Info-Debug.plist')
    );
    assert.equal(usesDebugPlist.length, 1);
    assert.match(
        usesDebugPlist.join(),
        /EXPO_CONFIGURATION_DEBUG|"DEBUG=1"|-Onone/,
        'Release uses the Debug plist'
    );
}

export function checkIos(scratch: string) {
    const plain = prebuild(scratch, 'ios');
    const withTeam = prebuild(scratch, 'ios', {
        APPLE_TEAM_ID: SAMPLE_TEAM_ID,
    });
    for (const ios of [plain, withTeam]) {
        checkLiveActivity(ios);
        checkIosApp(ios);
    }

    const entitlements = (ios: string) =>
        read(ios, IOS_APP, `${IOS_APP}.entitlements`);
    for (const key of [FAMILY_CONTROLS, TIME_SENSITIVE]) {
        assert.ok(!entitlements(plain).includes(key), `${key} without a team`);
        assert.ok(plistSays(entitlements(withTeam), key, true), `No ${key}`);
    }

    // The plain build has the version of Expo's template, untouched by plugins.
    const appVersions = minimumIos(plain, IOS_APP);
    assert.equal(appVersions.length, 2);
    for (const target of [IOS_APP, ...SCREEN_TIME_EXTENSIONS]) {
        assert.deepEqual(
            minimumIos(withTeam, target),
            appVersions,
            `${target} is not at iOS ${appVersions[0]}`
        );
    }
    for (const target of SCREEN_TIME_EXTENSIONS) {
        assert.deepEqual(
            buildSettings(plain, target),
            [],
            `${target} without a team`
        );
    }
    assert.ok(
        !('react-native-notify-kit' in linkedLibraries('ios')),
        'notify-kit is linked on iOS'
    );
    console.log(
        `iOS ${appVersions[0]}: scenes; live activity; Screen Time only with a team; no remote push; http only in Debug`
    );
}

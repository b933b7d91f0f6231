// Checks all that can be checked of the phone builds without Xcode or the
// Android SDK: the generated projects, then the two JavaScript bundles.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
    cpSync,
    existsSync,
    mkdirSync,
    mkdtempSync,
    readdirSync,
    readFileSync,
    rmSync,
    statSync,
    symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import {
    BLOCKED_PERMISSIONS,
    USED_PERMISSIONS,
} from '../mobile-app/plugins/androidPermissions';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const APP = join(ROOT, 'mobile-app');
const PREBUILD_INPUTS = [
    'app.config.ts',
    'assets',
    'package.json',
    'plugins',
    'theme.ts',
];
const IOS_APP = 'StudyTimerFriends';
const SCREEN_TIME_EXTENSIONS = [
    'ActivityMonitorExtension',
    'ShieldAction',
    'ShieldConfiguration',
];
const FAMILY_CONTROLS = 'com.apple.developer.family-controls';
const SAMPLE_TEAM_ID = 'ABCDE12345';

const requireFromApp = createRequire(join(APP, 'package.json'));
const scratch = mkdtempSync(join(tmpdir(), 'check-native-'));

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
const matches = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map((match) => match[1] ?? '');

function run(
    bin: string,
    args: string[],
    cwd: string,
    appleTeamId = ''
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
                APPLE_TEAM_ID: appleTeamId,
            },
        }
    );
}

/** Prebuilds a copy of the app, so that the checkout stays as it is. */
function prebuild(platform: 'ios' | 'android', appleTeamId = ''): string {
    const copy = join(scratch, `${platform}${appleTeamId}`);
    mkdirSync(copy);
    for (const input of PREBUILD_INPUTS) {
        cpSync(join(APP, input), join(copy, input), { recursive: true });
    }
    run(
        'cli',
        ['prebuild', '--clean', '--no-install', '--platform', platform],
        copy,
        appleTeamId
    );
    return join(copy, platform);
}

function plistSays(plist: string, key: string, value: boolean): boolean {
    return new RegExp(`<key>${key}</key>\\s*<${value}/>`).test(plist);
}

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
    assert.match(
        read(ios, 'LiveActivity', 'Info.plist'),
        /com\.apple\.widgetkit-extension/
    );
    assert.match(
        read(ios, 'LiveActivity', 'LiveActivityWidget.swift'),
        /countsDown: false,\s*showsHours/,
        'The widget cannot count up'
    );
    assert.ok(
        existsSync(join(ios, 'LiveActivity/Assets.xcassets/mark.imageset')),
        'The widget lacks its image'
    );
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

function checkIos() {
    const plain = prebuild('ios');
    const withTeam = prebuild('ios', SAMPLE_TEAM_ID);
    for (const ios of [plain, withTeam]) {
        checkLiveActivity(ios);
        checkIosApp(ios);
    }

    const entitlements = (ios: string) =>
        read(ios, IOS_APP, `${IOS_APP}.entitlements`);
    assert.ok(
        !entitlements(plain).includes(FAMILY_CONTROLS),
        'Screen Time without a team'
    );
    assert.ok(
        plistSays(entitlements(withTeam), FAMILY_CONTROLS, true),
        'No Screen Time entitlement'
    );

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
        `iOS ${appVersions[0]}: live activity; Screen Time only with a team; no remote push; http only in Debug`
    );
}

function autolinking(command: string, platform: string) {
    return JSON.parse(
        run('autolinking', [command, '--platform', platform, '--json'], APP)
    );
}

function linkedLibraries(
    platform: string
): Record<string, { platforms: { android?: { sourceDir: string } } }> {
    return autolinking('react-native-config', platform).dependencies;
}

function linkedAndroidManifests(): string[] {
    const modules: { projects: { sourceDir: string }[] }[] = autolinking(
        'resolve',
        'android'
    ).modules;
    return [
        ...modules.flatMap(({ projects }) => projects),
        ...Object.values(linkedLibraries('android')).flatMap(
            ({ platforms }) => platforms.android ?? []
        ),
    ]
        .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
        .filter((path) => existsSync(path))
        .map((path) => read(path));
}

function checkAndroid() {
    const sources = join(prebuild('android'), 'app/src');
    const manifest = read(sources, 'main/AndroidManifest.xml');
    const everyManifest = [manifest, ...linkedAndroidManifests()].join();

    const asked = matches(
        everyManifest,
        /<uses-permission[^>]*android:name="([^"]+)"/g
    );
    const removed = matches(
        manifest,
        /android:name="([^"]+)" tools:node="remove"/g
    );
    const kept = new Set(asked.filter((name) => !removed.includes(name)));
    assert.deepEqual(removed.sort(), [...BLOCKED_PERMISSIONS].sort());
    assert.deepEqual([...kept].sort(), [...USED_PERMISSIONS].sort());

    const cleartext = /usesCleartextTraffic="true"/;
    assert.doesNotMatch(everyManifest, cleartext);
    assert.match(read(sources, 'debug/AndroidManifest.xml'), cleartext);
    assert.match(manifest, /android:scheme="instagram"/);
    assert.ok(
        existsSync(
            join(sources, 'main/res/drawable-xxhdpi/notification_icon.png')
        ),
        'No notification icon'
    );
    console.log(
        `Android: ${kept.size} permissions used, ${removed.length} blocked; http only in debug`
    );
}

function exportBundle(platform: 'ios' | 'android') {
    const output = join(scratch, `bundle-${platform}`);
    // The bytecode compiler has no build for Linux on Arm.
    run(
        'cli',
        [
            'export',
            '--platform',
            platform,
            '--no-bytecode',
            '--output-dir',
            output,
        ],
        APP
    );
    const folder = join(output, '_expo/static/js', platform);
    const bytes = readdirSync(folder).reduce(
        (sum, file) => sum + statSync(join(folder, file)).size,
        0
    );
    console.log(
        `${platform} bundle: ${(bytes / 1e6).toFixed(2)} MB of minified JavaScript`
    );
}

try {
    symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
    checkIos();
    checkAndroid();
    exportBundle('ios');
    exportBundle('android');
} finally {
    rmSync(scratch, { recursive: true });
}

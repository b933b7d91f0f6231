import type { ExpoConfig } from 'expo/config';

// Expo compiles this file alone. The hook lets it require other TypeScript.
import 'tsx/cjs';

import { BLOCKED_PERMISSIONS } from './plugins/androidPermissions';
import { brand } from './theme';

const appId = process.env.APP_ID || 'app.studytimerfriends';
// Screen Time, and sounding through a Focus, need entitlements
// that only a paid Apple team can sign.
const appleTeamId = process.env.APPLE_TEAM_ID || undefined;

const screenTimePlugins: ExpoConfig['plugins'] = [
    ['react-native-device-activity', { appGroup: `group.${appId}` }],
    './plugins/withExtensionsAtAppVersion.ts',
];

const config: ExpoConfig = {
    name: 'Study Timer Friends',
    slug: 'study-timer-friends',
    scheme: 'studytimerfriends',
    version: '0.3.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: appId,
        buildNumber: '1',
        appleTeamId,
        entitlements: appleTeamId
            ? { 'com.apple.developer.usernotifications.time-sensitive': true }
            : {},
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: appId,
        versionCode: 1,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: brand.primary,
        },
        // A restored backup would bring back an old timer and write queue.
        allowBackup: false,
        // No linked package declares it.
        permissions: ['android.permission.USE_EXACT_ALARM'],
        blockedPermissions: BLOCKED_PERMISSIONS,
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    extra: { hasScreenTime: appleTeamId !== undefined },
    plugins: [
        // Mods run in reverse order, so this one sees what the others added.
        './plugins/withoutRemotePush.ts',
        './plugins/withInstagramQuery.ts',
        './plugins/withDebugOnlyLocalHttp.ts',
        './plugins/withApiUrl.ts',
        './plugins/withWidgetScheme.ts',
        // Built with Xcode 27, an app with no scene manifest crashes at launch.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        'expo-live-activity',
        [
            'expo-notifications',
            {
                icon: './assets/notification-icon.png',
                color: brand.primary,
                sounds: ['./assets/chime.wav'],
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-media-library',
            {
                photosPermission:
                    'Study Timer Friends only adds your stickers to Photos. It never reads your library.',
                savePhotosPermission:
                    'Save your study sticker to Photos, to add it to a story.',
                granularPermissions: [],
            },
        ],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 160,
                backgroundColor: brand.onNight,
                dark: { backgroundColor: brand.night },
            },
        ],
        ...(appleTeamId ? screenTimePlugins : []),
    ],
};

export default config;

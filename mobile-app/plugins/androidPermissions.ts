// Linked packages bring their own permissions. scripts/check-native.ts fails on
// any that is in neither list.
const qualified = (name: string) => `android.permission.${name}`;

export const USED_PERMISSIONS = [
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    // expo-audio, which plays the chime, declares it.
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    // Scheduled reminders survive a restart.
    'RECEIVE_BOOT_COMPLETED',
    // Signals come on time: by the first on Android 12, and the second after it.
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    // WorkManager, which the notification library runs on, takes wake locks.
    'WAKE_LOCK',
    // Saving a sticker, on Android 12 and older.
    'WRITE_EXTERNAL_STORAGE',
].map(qualified);

export const BLOCKED_PERMISSIONS = [
    ...[
        'ACCESS_NOTIFICATION_POLICY',
        'ACCESS_WIFI_STATE',
        'FOREGROUND_SERVICE',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'SYSTEM_ALERT_WINDOW',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
    ].map(qualified),
    // Remote push, from the Firebase library that expo-notifications links.
    'com.google.android.c2dm.permission.RECEIVE',
    // From the install referrer library that expo-application links.
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    // Launcher badges, from ShortcutBadger, which expo-notifications links.
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

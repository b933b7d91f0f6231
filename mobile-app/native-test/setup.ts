// Only native modules are replaced. Each package's own JavaScript runs.
import { afterEach, beforeEach, jest } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';

import { ExpoLiveActivity } from './fakes/activityKit';
import { appleFormatToParts } from './fakes/appleIntl';
import { installAppState } from './fakes/appState';
import { ExpoSecureStore } from './fakes/keychain';
import { ExpoMediaLibraryNext, ExpoSharing, RNViewShot } from './fakes/media';
import {
    ExpoNotificationChannelManager,
    ExpoNotificationPermissionsModule,
    ExpoNotificationPresenter,
    ExpoNotificationScheduler,
    ExpoNotificationsEmitter,
    ExpoNotificationsHandlerModule,
} from './fakes/notificationCentre';
import {
    installHeadlessTasks,
    NotifeeApiModule,
} from './fakes/notificationShade';
import { ReactNativeDeviceActivity } from './fakes/screenTime';
import { ExpoAudio } from './fakes/speaker';
import { ExpoLocalization, ExpoScreenOrientation } from './fakes/system';
import { resetPhone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
        '@react-native-async-storage/async-storage/jest/async-storage-mock'
    )
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

const FAKES: Record<string, object | null> = {
    // Absent, as in a development build.
    ExpoGo: null,
    // Looked up at import, and never called.
    ExpoNotificationChannelGroupManager: {},
    ExpoAudio,
    ExpoCrypto: { randomUUID },
    ExpoLiveActivity,
    ExpoLocalization,
    ExpoMediaLibraryNext,
    ExpoNotificationChannelManager,
    ExpoNotificationPermissionsModule,
    ExpoNotificationPresenter,
    ExpoNotificationScheduler,
    ExpoNotificationsEmitter,
    ExpoNotificationsHandlerModule,
    ExpoScreenOrientation,
    ExpoSecureStore,
    ExpoSharing,
    ReactNativeDeviceActivity,
};

const core =
    jest.requireMock<Record<string, (name: string) => unknown>>(
        'expo-modules-core'
    );
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const stock = core[lookUp];
    core[lookUp] = (name) => (name in FAKES ? FAKES[name] : stock?.(name));
}
Object.defineProperties(NativeModules, {
    NotifeeApiModule: { value: NotifeeApiModule },
    RNViewShot: { value: RNViewShot },
    RNCDatePicker: { value: {} },
    RNCTimePicker: { value: {} },
    RNCMaterialDatePicker: { value: {} },
    RNCMaterialTimePicker: { value: {} },
});
Object.defineProperty(Platform, 'Version', {
    value: Platform.select<unknown>({ ios: '16.4', android: 35 }),
});
installAppState();
installHeadlessTasks();
if (Platform.OS === 'ios') {
    Intl.DateTimeFormat.prototype.formatToParts = appleFormatToParts;
}

beforeEach(resetPhone);
afterEach(() => {
    jest.restoreAllMocks();
});

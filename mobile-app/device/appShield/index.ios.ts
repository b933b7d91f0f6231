import Constants from 'expo-constants';
import { isAvailable } from 'react-native-device-activity';

import type { AppShield } from './contract';
import { screenTimeShield } from './screenTimeShield';
import { unavailableShield } from './unavailableShield';

// Without its extensions a build could raise shields that nothing would lift.
const hasExtensions = Constants.expoConfig?.extra?.hasScreenTime === true;

export const appShield: AppShield =
    hasExtensions && isAvailable()
        ? screenTimeShield
        : unavailableShield(
              'This version of the app was built without Screen Time access, so it cannot block apps.'
          );

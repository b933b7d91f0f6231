import { getCalendars } from 'expo-localization';

import { onForeground } from '@/device/lifecycle';

let known: boolean | undefined;
// The user can only change the setting by leaving the app.
onForeground(() => (known = undefined));

/** The system's own setting, which Hermes's `Intl` does not follow. */
export const uses24Hours = (): boolean =>
    (known ??= getCalendars()[0].uses24hourClock ?? false);

import notifications, {
    AndroidNotificationSetting,
} from 'react-native-notify-kit';

import { logFault } from '@/log';

import type { ExactAlarms } from './contract';

// Android 14 starts with them denied.
export const exactAlarms: ExactAlarms = {
    async areAllowed() {
        const { android } = await notifications.getNotificationSettings();
        return android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    openSetting() {
        notifications
            .openAlarmPermissionSettings()
            .catch((error) => logFault('Opening Alarms & reminders', error));
    },
};

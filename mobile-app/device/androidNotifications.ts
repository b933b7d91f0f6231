// What the timer's face and its signals share, for react-native-notify-kit.
import {
    AlarmType,
    type TimestampTrigger,
    TriggerType,
} from 'react-native-notify-kit';

import { brand } from '@/theme';

export const APP_MARK = {
    // The drawable that expo-notifications' plugin makes.
    smallIcon: 'notification_icon',
    color: brand.primary,
};

/** The library reads titles and bodies as HTML. */
export function escapeHtml(text: string): string {
    return text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

export const exactlyAt = (timestamp: number): TimestampTrigger => ({
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
});

// An ongoing notification whose chronometer the system ticks. It needs no
// foreground service, and outlives the app's process.
import notifications, {
    AndroidCategory,
    AndroidImportance,
    AndroidVisibility,
    type Notification,
} from 'react-native-notify-kit';

import type { LockScreenFace } from '@/device/display';
import { pushGateway } from '@/device/pushGateway';
import { brand } from '@/theme';

import type { LockScreen } from './contract';
import { pausedLabel, savingLabel } from './pausedLabel';

const NOTIFICATION_ID = 'running-timer';

// Soundless, but of default importance: lock screens hide the lower ones.
const CHANNEL = {
    id: 'running-timer',
    name: 'Running timer',
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    lights: false,
    badge: false,
};

// A tap only opens the app, but the library warns without a handler.
notifications.onBackgroundEvent(async () => {});

/** The library reads titles as HTML. */
function escapeHtml(text: string): string {
    return text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

function notificationOf(face: LockScreenFace): Notification {
    const running = face.state === 'running';
    return {
        id: NOTIFICATION_ID,
        title: escapeHtml(face.subjectName),
        // Android may deliver the last call late, so the limit is always here.
        body: running
            ? `Focusing · finish by ${face.actBy}`
            : `${pausedLabel(face.focusMs)} · ${savingLabel(face.actBy)}`,
        android: {
            channelId: CHANNEL.id,
            category: AndroidCategory.STATUS,
            visibility: AndroidVisibility.PUBLIC,
            // The drawable that expo-notifications' plugin makes.
            smallIcon: 'notification_icon',
            color: brand.primary,
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
            // A duration, whatever the library's validator calls it.
            ...(!running && {
                timeoutAfter: Math.max(1, face.savedAt - Date.now()),
            }),
            ...(running && {
                showChronometer: true,
                showTimestamp: true,
                // Android draws a start in the future as a negative time.
                timestamp: Math.min(face.countsFrom, Date.now()),
            }),
        },
    };
}

export const lockScreen: LockScreen = {
    async show(face) {
        if (!face) {
            await notifications.cancelNotification(NOTIFICATION_ID);
            return 'idle';
        }
        const permission = await pushGateway.permission();
        if (permission === 'undetermined') return 'needs-permission';
        if (permission !== 'granted') return 'disabled';

        await notifications.createChannel(CHANNEL);
        if (await notifications.isChannelBlocked(CHANNEL.id)) return 'disabled';
        await notifications.displayNotification(notificationOf(face));
        return 'showing';
    },
};

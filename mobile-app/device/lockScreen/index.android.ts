// An ongoing notification whose chronometer the system ticks. It needs no
// foreground service, and outlives the app's process.
import { SECOND_MS } from '@study-timer-friends/rules';
import notifications, {
    AlarmType,
    type AndroidAction,
    AndroidCategory,
    AndroidImportance,
    AndroidStyle,
    AndroidVisibility,
    type Notification,
    TriggerType,
} from 'react-native-notify-kit';

import { type Button, BUTTONS } from '@/device/lockScreenEvents/contract';
import { pushGateway } from '@/device/pushGateway';
import { brand } from '@/theme';
import { startRoundText } from '@/wording';

import type { LockScreen } from './contract';
import type { LockScreenFace, Stage } from './face';
import { pausedLabel, savingLabel, subjectLabel, tickingLabel } from './words';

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

// An open app replaces the face at zero. Waiting keeps the two from racing.
const NEXT_STAGE_DELAY_MS = SECOND_MS;

/** The library reads titles as HTML. */
function escapeHtml(text: string): string {
    return text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

const actionOf = (id: Button, title: string = BUTTONS[id]): AndroidAction => ({
    title,
    // The others work on a locked phone, since they open nothing.
    pressAction: { id, ...(id === 'finish' && { launchActivity: 'default' }) },
});

function mainActionOf(face: LockScreenFace) {
    if (face.state === 'paused') return actionOf('resume');
    if (face.state === 'break')
        return actionOf('resume', startRoundText(face.round!));
    const isRoundOver =
        face.round !== null && face.stages[0].kind === 'overtime';
    return actionOf(isRoundOver ? 'takeBreak' : 'pause');
}

function chronometerOf({ counts, zeroAt }: Stage, shownAt: number) {
    return {
        showChronometer: true,
        showTimestamp: true,
        chronometerDirection: counts,
        // Android draws a start in the future as a negative time.
        timestamp: counts === 'up' ? Math.min(zeroAt, shownAt) : zeroAt,
    };
}

function notificationOf(face: LockScreenFace, shownAt: number): Notification {
    const ticking = face.state !== 'paused';
    const body = ticking
        ? tickingLabel(face)
        : `${pausedLabel(face.reading)} · ${savingLabel(face.actBy)}`;
    return {
        id: NOTIFICATION_ID,
        title: escapeHtml(subjectLabel(face)),
        body,
        data: { timerId: face.sittingId },
        android: {
            channelId: CHANNEL.id,
            category: AndroidCategory.STATUS,
            visibility: AndroidVisibility.PUBLIC,
            // The drawable that expo-notifications' plugin makes.
            smallIcon: 'notification_icon',
            color: brand.primary,
            style: { type: AndroidStyle.BIGTEXT, text: body },
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
            actions: [mainActionOf(face), actionOf('finish')],
            // A duration, whatever the library's validator calls it.
            timeoutAfter: Math.max(1, face.liveUntil - shownAt),
            ...(ticking && chronometerOf(face.stages[0], shownAt)),
        },
    };
}

/** One face can wait with Android. Showing it wakes the app, to leave the next. */
async function leaveNextStage(face: LockScreenFace) {
    if (face.state === 'paused') return;
    const [present, next, ...later] = face.stages;
    const timestamp =
        Math.max(present.zeroAt, Date.now()) + NEXT_STAGE_DELAY_MS;
    if (!next || timestamp >= face.liveUntil) return;
    const notification = notificationOf(
        { ...face, stages: [next, ...later] },
        timestamp
    );
    await notifications.createTriggerNotification(
        {
            ...notification,
            data: { ...notification.data, wasScheduled: 'yes' },
        },
        {
            type: TriggerType.TIMESTAMP,
            timestamp,
            // The library falls back to an inexact one where this is denied.
            alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        }
    );
}

export const lockScreen: LockScreen = {
    async show(face) {
        if (!face || face.liveUntil <= Date.now()) {
            await notifications.cancelNotification(NOTIFICATION_ID);
            return 'idle';
        }
        await notifications.cancelTriggerNotification(NOTIFICATION_ID);
        const permission = await pushGateway.permission();
        if (permission === 'undetermined') return 'needs-permission';
        if (permission !== 'granted') return 'disabled';

        await notifications.createChannel(CHANNEL);
        if (await notifications.isChannelBlocked(CHANNEL.id)) return 'disabled';
        await notifications.displayNotification(
            notificationOf(face, Date.now())
        );
        await leaveNextStage(face);
        return 'showing';
    },
};

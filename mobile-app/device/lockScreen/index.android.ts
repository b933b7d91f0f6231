// An ongoing notification whose chronometer the system ticks. It needs no
// foreground service, and outlives the app's process.
import { SECOND_MS } from '@study-timer-friends/rules';
import notifications, {
    type AndroidAction,
    AndroidCategory,
    AndroidImportance,
    AndroidStyle,
    AndroidVisibility,
    type Notification,
} from 'react-native-notify-kit';

import { APP_MARK, escapeHtml, exactlyAt } from '@/device/androidNotifications';
import { type Button, BUTTONS } from '@/device/lockScreenEvents/contract';
import { pushGateway } from '@/device/pushGateway';
import { startRoundText } from '@/wording';

import type { LockScreen } from './contract';
import type { LockScreenFace, Stage } from './face';
import { pausedLabel, savingLabel, subjectLabel, tickingLabel } from './words';

// Android holds one waiting face for each id, and a paper has three stages.
const FACE_IDS = ['running-timer', 'running-timer-next', 'running-timer-last'];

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

/** When the next stage's face takes its place, or the timer stops being live. */
function shownUntil(face: LockScreenFace): number {
    if (face.state === 'paused' || face.stages.length === 1)
        return face.liveUntil;
    const endsAt = Math.max(face.stages[0].zeroAt, Date.now());
    return Math.min(endsAt + NEXT_STAGE_DELAY_MS, face.liveUntil);
}

function notificationOf(
    face: LockScreenFace,
    place: number,
    shownAt: number
): Notification {
    const ticking = face.state !== 'paused';
    const body = ticking
        ? // There is room here, and no way to add the deadline later.
          tickingLabel({ ...face, mustActSoon: true })
        : `${pausedLabel(face.reading)} · ${savingLabel(face.actBy)}`;
    return {
        id: FACE_IDS[place],
        title: escapeHtml(subjectLabel(face)),
        body,
        data: { timerId: face.sittingId },
        android: {
            channelId: CHANNEL.id,
            // Or Android folds it, and its buttons, into a bundle with a reminder.
            groupId: CHANNEL.id,
            category: AndroidCategory.STATUS,
            visibility: AndroidVisibility.PUBLIC,
            ...APP_MARK,
            style: { type: AndroidStyle.BIGTEXT, text: body },
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
            actions: [mainActionOf(face), actionOf('finish')],
            // A duration, whatever the library's validator calls it.
            timeoutAfter: Math.max(1, shownUntil(face) - shownAt),
            ...(ticking && chronometerOf(face.stages[0], shownAt)),
        },
    };
}

/** All at once, since Android may not let the app run as each is shown. */
async function leaveLaterStages(face: LockScreenFace, place = 1) {
    if (face.state === 'paused') return;
    const [, next, ...later] = face.stages;
    const at = shownUntil(face);
    if (!next || at >= face.liveUntil) return;
    const nextFace: LockScreenFace = { ...face, stages: [next, ...later] };
    await notifications.createTriggerNotification(
        notificationOf(nextFace, place, at),
        exactlyAt(at)
    );
    await leaveLaterStages(nextFace, place + 1);
}

export const lockScreen: LockScreen = {
    async show(face) {
        if (!face || face.liveUntil <= Date.now()) {
            await notifications.cancelAllNotifications(FACE_IDS);
            return 'idle';
        }
        await notifications.cancelAllNotifications(FACE_IDS.slice(1));

        const permission = await pushGateway.permission();
        if (permission === 'undetermined') return 'needs-permission';
        if (permission !== 'granted') return 'disabled';

        await notifications.createChannel(CHANNEL);
        if (await notifications.isChannelBlocked(CHANNEL.id)) return 'disabled';
        await notifications.displayNotification(
            notificationOf(face, 0, Date.now())
        );
        await leaveLaterStages(face);
        return 'showing';
    },
};

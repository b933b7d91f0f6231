import { HOUR_MS, LIMITS } from '@study-timer-friends/rules';
import {
    type LiveActivityConfig,
    type LiveActivityState,
    startActivity,
    stopActivity,
    updateActivity,
} from 'expo-live-activity';

import type { LockScreenStatus } from '@/device/display';
import { TIMER_LINK } from '@/device/lockScreenEvents/contract';
import { brand } from '@/theme';

import type { LockScreen } from './contract';
import type { LockScreenFace } from './face';
import {
    type LiveActivityRecord,
    recallActivity,
    rememberActivity,
} from './liveActivityRecord';
import { pausedLabel, savingLabel, subjectLabel, tickingLabel } from './words';

// iOS ends an activity at this age, and may leave it showing, deaf to updates.
const ACTIVITY_LIFE_MS = 8 * HOUR_MS;
// From the reasons in the package's LiveActivityExceptions.swift.
const NOT_FOUND = /Activity with ID .* not found/;
const DISABLED = /Live Activities are currently disabled/;

// The package's plugin copies assets/liveActivity into the widget.
const IMAGES = { imageName: 'mark', dynamicIslandImageName: 'island' };

const LOOK: LiveActivityConfig = {
    backgroundColor: brand.night,
    titleColor: brand.onNight,
    subtitleColor: brand.quietOnNight,
    progressViewTint: brand.live,
    progressViewLabelColor: brand.live,
    imagePosition: 'rightStretch',
    imageAlign: 'center',
    imageSize: { width: 30, height: 30 },
    padding: 16,
    // Or the Dynamic Island draws a countdown as a ring with no digits.
    timerType: 'digital',
    deepLinkUrl: TIMER_LINK,
};

function stateOf(face: LockScreenFace): LiveActivityState {
    if (face.state === 'paused') {
        const { reading } = face;
        // With no progress to draw, the Dynamic Island's slots would be empty.
        const progress =
            reading.state === 'counting'
                ? 1 - reading.fraction
                : Math.min(1, face.focusMs / LIMITS.timerLifeMs);
        return {
            ...IMAGES,
            title: pausedLabel(reading),
            subtitle: `${subjectLabel(face)} · ${savingLabel(face.actBy)}`,
            progressBar: { progress },
        };
    }
    const [{ counts, zeroAt }] = face.stages;
    return {
        ...IMAGES,
        title: subjectLabel(face),
        subtitle: tickingLabel(face),
        // A countdown stops at zero, and stays there until the app next runs.
        progressBar:
            counts === 'down'
                ? { date: zeroAt }
                : { elapsedTimer: { startDate: zeroAt } },
    };
}

/** False when the activity is gone: swiped away, or removed by the system. */
function reach(call: () => void): boolean {
    try {
        call();
        return true;
    } catch (error) {
        if (NOT_FOUND.test(String(error))) return false;
        throw error;
    }
}

function update(record: LiveActivityRecord, face: LockScreenFace): boolean {
    return (
        record.timerId === face.sittingId &&
        Date.now() - record.startedAt < ACTIVITY_LIFE_MS &&
        reach(() => updateActivity(record.activityId, stateOf(face)))
    );
}

async function stop({ activityId }: LiveActivityRecord) {
    reach(() => stopActivity(activityId, { title: 'Finished' }));
    await rememberActivity(null);
}

async function start(face: LockScreenFace): Promise<LockScreenStatus> {
    try {
        const activityId = startActivity(stateOf(face), LOOK);
        if (!activityId) return 'disabled';
        await rememberActivity({
            activityId,
            timerId: face.sittingId,
            startedAt: Date.now(),
        });
        return 'showing';
    } catch (error) {
        if (DISABLED.test(String(error))) return 'disabled';
        throw error;
    }
}

export const lockScreen: LockScreen = {
    async show(face) {
        const record = await recallActivity();
        if (record && face && update(record, face)) return 'showing';
        if (record) await stop(record);
        return face ? start(face) : 'idle';
    },
};

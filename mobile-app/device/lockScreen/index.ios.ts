import { HOUR_MS, LIMITS } from '@study-timer-friends/rules';
import {
    type LiveActivityConfig,
    type LiveActivityState,
    startActivity,
    stopActivity,
    updateActivity,
} from 'expo-live-activity';

import { isAway } from '@/device/lifecycle';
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
                : Math.min(1, face.elapsedMs / LIMITS.timerLifeMs);
        return {
            ...IMAGES,
            title: pausedLabel(reading),
            // If the card cuts it short, only the subject is lost.
            subtitle: `${savingLabel(face.actBy)} · ${subjectLabel(face)}`,
            progressBar: { progress },
        };
    }
    // It cannot move from reading to writing by itself, so one countdown spans both.
    const { counts, zeroAt } =
        face.stages.filter((stage) => stage.counts === 'down').at(-1) ??
        face.stages[0];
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

/** False when iOS no longer lists the activity. */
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

const stop = ({ activityId }: LiveActivityRecord) =>
    reach(() => stopActivity(activityId, { title: 'Finished' }));

/** Null where the user has turned activities off. Throws with the app off screen. */
function start(face: LockScreenFace): LiveActivityRecord | null {
    try {
        const activityId = startActivity(stateOf(face), LOOK);
        if (!activityId) return null;
        return { activityId, timerId: face.sittingId, startedAt: Date.now() };
    } catch (error) {
        if (DISABLED.test(String(error))) return null;
        throw error;
    }
}

export const lockScreen: LockScreen = {
    async show(face, mayBeGone) {
        const old = await recallActivity();
        const isUpdated = old && face && update(old, face);
        // One that was swiped away takes updates and shows none, so it is replaced.
        if (isUpdated && (!mayBeGone || isAway())) return 'showing';

        // One that may still be right goes only once its replacement has started.
        if (old && !isUpdated) stop(old);
        const started = face && start(face);
        if (isUpdated) stop(old);
        if (old || started) await rememberActivity(started);
        if (!face) return 'idle';
        return started ? 'showing' : 'disabled';
    },
};

// Each line stays true once its time has passed, since iOS cannot change it by
// itself, and Android may do so late.
import {
    formatStopwatch,
    type LengthReading,
} from '@study-timer-friends/rules';

import type { LockScreenFace, Stage, TickingFace } from './face';

const STAGE_NAMES: Record<Stage['kind'], string> = {
    open: 'Focusing',
    focus: 'Focusing',
    reading: 'Reading',
    writing: 'Writing',
    overtime: 'Overtime',
    break: 'Break',
    rested: 'Break’s over',
};

/** The first round goes unnamed, since it may be the only one. */
export function subjectLabel({
    subjectName,
    round,
    state,
}: LockScreenFace): string {
    return round && round > 1 && state !== 'break'
        ? `${subjectName} · Round ${round}`
        : subjectName;
}

/** `Reading until 9:30 am, writing until 12:30 pm · finish by 3:25 pm`. */
export function tickingLabel({
    state,
    stages,
    round,
    actBy,
}: TickingFace): string {
    const phases = stages.flatMap((stage, index) => {
        if (stage.counts === 'up') return [];
        const name = STAGE_NAMES[stage.kind];
        return `${index === 0 ? name : name.toLowerCase()} until ${stage.until}`;
    });
    const doing = phases.join(', ') || STAGE_NAMES[stages[0].kind];
    const next = state === 'break' ? `start round ${round! + 1}` : 'finish';
    return `${doing} · ${next} by ${actBy}`;
}

/** No system clock can be frozen, so a paused timer is drawn as still text. */
export function pausedLabel(reading: LengthReading): string {
    const time = formatStopwatch(reading.shownMs);
    if (reading.state !== 'counting') {
        return reading.state === 'open'
            ? `Paused at ${time}`
            : `Paused, ${time} over`;
    }
    return reading.phase === 'focus'
        ? `Paused, ${time} left`
        : `${STAGE_NAMES[reading.phase]} paused, ${time} left`;
}

export function savingLabel(time: string): string {
    return `saved at ${time} unless resumed`;
}

// Each line stays true once its time has passed, since iOS cannot change it by
// itself, and Android may do so late.
import {
    formatStopwatch,
    type LengthReading,
} from '@study-timer-friends/rules';

import type { LockScreenFace, Stage, Stages, TickingFace } from './face';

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

function doingLabel([present, next]: Stages): string {
    if (present.counts === 'up') return STAGE_NAMES[present.kind];
    if (next?.counts === 'down') {
        return `Reading to ${present.until} · pens down ${next.until}`;
    }
    return present.kind === 'writing'
        ? `Pens down ${present.until}`
        : `${STAGE_NAMES[present.kind]} until ${present.until}`;
}

/** `Focusing until 4:25 pm`, and `· finish by 5 pm` once that is near. */
export function tickingLabel(face: TickingFace): string {
    const doing = doingLabel(face.stages);
    if (!face.mustActSoon) return doing;
    return `${doing} · ${face.state === 'break' ? 'resume' : 'finish'} by ${face.actBy}`;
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
    return `Saved at ${time} unless resumed`;
}

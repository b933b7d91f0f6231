import { formatStopwatch, SECOND_MS } from '@study-timer-friends/rules';

import type { LockScreenFace, Stage } from './face';
import { pausedLabel, subjectLabel } from './words';

let idleTitle: string | null = null;
let nextTick: ReturnType<typeof setTimeout> | undefined;

const SUFFIXES: Record<Stage['kind'], string> = {
    open: '',
    focus: ' left',
    reading: ' of reading left',
    writing: ' of writing left',
    overtime: ' over',
    break: ' of break left',
    rested: ' since your break ended',
};

function draw(face: LockScreenFace) {
    if (face.state === 'paused') {
        document.title = `${pausedLabel(face.reading)} · ${subjectLabel(face)}`;
        return;
    }
    const now = Date.now();
    const { kind, counts, zeroAt } =
        face.stages.find(
            (stage) => stage.counts === 'up' || now < stage.zeroAt
        ) ?? face.stages[0];
    // Rounding down before zero rounds the time left up, as the app does.
    const seconds = Math.floor((now - zeroAt) / SECOND_MS);
    const shownMs =
        Math.max(0, counts === 'up' ? seconds : -seconds) * SECOND_MS;
    document.title = `${formatStopwatch(shownMs)}${SUFFIXES[kind]} · ${subjectLabel(face)}`;
    nextTick = setTimeout(
        () => draw(face),
        zeroAt + (seconds + 1) * SECOND_MS - now
    );
}

export function showInTabTitle(face: LockScreenFace | null): void {
    clearTimeout(nextTick);
    if (face) {
        idleTitle ??= document.title;
        draw(face);
    } else if (idleTitle !== null) {
        document.title = idleTitle;
        idleTitle = null;
    }
}

// A browser has no Lock Screen, so the tab's title shows the time.
import { formatStopwatch, SECOND_MS } from '@study-timer-friends/rules';

import type { LockScreenFace } from '@/device/display';

import type { LockScreen } from './contract';
import { pausedLabel } from './pausedLabel';

let idleTitle: string | null = null;
let nextTick: ReturnType<typeof setTimeout> | undefined;

function draw(face: LockScreenFace) {
    if (face.state === 'paused') {
        document.title = `${pausedLabel(face.focusMs)} · ${face.subjectName}`;
        return;
    }
    const elapsedMs = Math.max(0, Date.now() - face.countsFrom);
    document.title = `${formatStopwatch(elapsedMs)} · ${face.subjectName}`;
    nextTick = setTimeout(
        () => draw(face),
        SECOND_MS - (elapsedMs % SECOND_MS)
    );
}

export const lockScreen: LockScreen = {
    async show(face) {
        clearTimeout(nextTick);
        if (face) {
            idleTitle ??= document.title;
            draw(face);
            return 'showing';
        }
        if (idleTitle !== null) document.title = idleTitle;
        idleTitle = null;
        return 'idle';
    },
};

import {
    focusMs,
    instantOfFocus,
    type Length,
    lengthEndMs,
    liveUntil,
    type Phase,
    readLength,
    type Stopwatch,
    type TimerReading,
} from '@study-timer-friends/rules';

import { timeText } from '@/device/clockText';

export type ShownTimer = Stopwatch & {
    id: string;
    subjectName: string;
    length: Length | null;
    seenFocusMs?: number;
};

/** A stretch through which the system can draw the clock with no help. */
export type Stage =
    | { counts: 'up'; kind: 'open' | 'overtime'; zeroAt: number }
    | { counts: 'down'; kind: Phase['kind']; zeroAt: number; until: string };

/** The present stage, then those to come. */
export type Stages = [Stage, ...Stage[]];

/** Its instants are on the device's own clock. */
export type LockScreenFace = {
    timerId: string;
    subjectName: string;
    /** The time by which to finish if running, or to resume if paused. */
    actBy: string;
    /** That same moment. */
    liveUntil: number;
} & (
    | { state: 'running'; stages: Stages }
    | { state: 'paused'; focusMs: number; reading: TimerReading }
);

/** `now` is the server's time, which is `offsetMs` ahead of the device's. */
export function faceOf(
    timer: ShownTimer,
    { now, offsetMs, zone }: { now: number; offsetMs: number; zone: string }
): LockScreenFace {
    const { length } = timer;

    function stagesFrom(doneMs: number): Stages {
        const reading = readLength(length, doneMs);
        if (reading.state !== 'counting') {
            const from = instantOfFocus(
                timer,
                length ? lengthEndMs(length) : 0
            );
            return [
                { counts: 'up', kind: reading.state, zeroAt: from - offsetMs },
            ];
        }
        const end = instantOfFocus(timer, reading.endsAtFocusMs);
        return [
            {
                counts: 'down',
                kind: reading.phase,
                zeroAt: end - offsetMs,
                until: timeText(end, zone),
            },
            ...stagesFrom(reading.endsAtFocusMs),
        ];
    }

    const names = {
        timerId: timer.id,
        subjectName: timer.subjectName,
        actBy: timeText(liveUntil(timer), zone),
        liveUntil: liveUntil(timer) - offsetMs,
    };
    const doneMs = focusMs(timer, now);
    if (timer.pausedAt === null) {
        return { ...names, state: 'running', stages: stagesFrom(doneMs) };
    }
    const reading = readLength(length, doneMs);
    return { ...names, state: 'paused', focusMs: doneMs, reading };
}

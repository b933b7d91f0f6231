import {
    breakEndsAt,
    focusMs,
    hasRounds,
    HOUR_MS,
    instantOfFocus,
    lengthEndMs,
    type LengthReading,
    liveUntil,
    type Phase,
    readLength,
    sittingFocusMs,
    type SittingTimer,
} from '@study-timer-friends/rules';

import { timeText } from '@/device/clockText';

export type ShownTimer = SittingTimer & {
    subjectName: string;
    seenFocusMs?: number;
};

/** A stretch through which the system can draw the clock with no help. */
export type Stage =
    | { counts: 'up'; kind: 'open' | 'overtime' | 'rested'; zeroAt: number }
    | {
          counts: 'down';
          kind: Phase['kind'] | 'break';
          zeroAt: number;
          until: string;
      };

/** The present stage, then those to come. */
export type Stages = [Stage, ...Stage[]];

/** Its instants are on the device's own clock. */
export type LockScreenFace = {
    sittingId: string;
    subjectName: string;
    /** Null where there can be no rounds. */
    round: number | null;
    /** The time by which to finish if running, or else to resume. */
    actBy: string;
    /** That same moment. */
    liveUntil: number;
    /** Whether that moment is near enough to earn room on a small card. */
    mustActSoon: boolean;
} & (
    | { state: 'running' | 'break'; stages: Stages }
    | { state: 'paused'; focusMs: number; reading: LengthReading }
);

export type TickingFace = Extract<LockScreenFace, { stages: Stages }>;

export const actSoonFrom = (timer: ShownTimer) => liveUntil(timer) - HOUR_MS;

/** `now` is the server's time, which is `offsetMs` ahead of the device's. */
export function faceOf(
    timer: ShownTimer,
    { now, offsetMs, zone }: { now: number; offsetMs: number; zone: string }
): LockScreenFace {
    const { length } = timer;
    const countdownTo = (end: number) =>
        ({
            counts: 'down',
            zeroAt: end - offsetMs,
            until: timeText(end, zone),
        }) as const;

    function stagesFrom(doneMs: number): Stages {
        const reading = readLength(length, doneMs);
        if (reading.state !== 'counting') {
            const from = instantOfFocus(
                timer,
                length ? lengthEndMs(length) : -timer.carriedMs
            );
            return [
                { counts: 'up', kind: reading.state, zeroAt: from - offsetMs },
            ];
        }
        const end = instantOfFocus(timer, reading.endsAtFocusMs);
        return [
            { ...countdownTo(end), kind: reading.phase },
            ...stagesFrom(reading.endsAtFocusMs),
        ];
    }

    const names = {
        sittingId: timer.sitting.id,
        subjectName: timer.subjectName,
        round: hasRounds(length) ? timer.round : null,
        actBy: timeText(liveUntil(timer), zone),
        liveUntil: liveUntil(timer) - offsetMs,
        mustActSoon: now >= actSoonFrom(timer),
    };
    const breakEnd = breakEndsAt(timer);
    if (breakEnd !== null) {
        const rested: Stage = {
            counts: 'up',
            kind: 'rested',
            zeroAt: breakEnd - offsetMs,
        };
        const stages: Stages =
            now < breakEnd
                ? [{ ...countdownTo(breakEnd), kind: 'break' }, rested]
                : [rested];
        return { ...names, state: 'break', stages };
    }
    if (timer.pausedAt === null) {
        return {
            ...names,
            state: 'running',
            stages: stagesFrom(focusMs(timer, now)),
        };
    }
    const doneMs = sittingFocusMs(timer, now);
    const reading = readLength(length, length ? focusMs(timer, now) : doneMs);
    return { ...names, state: 'paused', focusMs: doneMs, reading };
}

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
    signalsOf,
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

/** What a browser plays, to be given a card on the Lock Screen. */
export type CardSound = 'quiet' | 'noise';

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
    /** From the start of the length or the break, whose end is the last. */
    signalsMs: number[];
    sound: CardSound | null;
} & (
    | { state: 'running' | 'break'; stages: Stages }
    | {
          state: 'paused';
          /** Since the start of the length, or else of the sitting. */
          elapsedMs: number;
          reading: LengthReading;
      }
);

export type TickingFace = Extract<LockScreenFace, { stages: Stages }>;

export const actSoonFrom = (timer: ShownTimer) => liveUntil(timer) - HOUR_MS;

/** `now` is the server's time, which is `offsetMs` ahead of the device's. */
export function faceOf(
    timer: ShownTimer,
    { now, offsetMs, zone }: { now: number; offsetMs: number; zone: string },
    sound: CardSound | null = null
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
        signalsMs: signalsOf(length && { ...length, carriedMs: 0 }).map(
            ({ atFocusMs }) => atFocusMs
        ),
        sound,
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
        return {
            ...names,
            signalsMs: [timer.breakMs!],
            state: 'break',
            stages,
        };
    }
    if (timer.pausedAt === null) {
        return {
            ...names,
            state: 'running',
            stages: stagesFrom(focusMs(timer, now)),
        };
    }
    const doneMs = (length ? focusMs : sittingFocusMs)(timer, now);
    return {
        ...names,
        state: 'paused',
        elapsedMs: doneMs + (length?.carriedMs ?? 0),
        reading: readLength(length, doneMs),
    };
}

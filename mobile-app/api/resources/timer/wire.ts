import {
    parseIntervals,
    type Sitting,
    spanToIso,
    startSitting,
    type TakeOver,
    toIso,
} from '@study-timer-friends/rules';

import type { ServerTakeOver, ServerTimer } from '@/api/types';
import type { Timer } from '@/stores/ledger';

// A timer as the API takes it and gives it.

export type WireProgress = NonNullable<ServerTimer['progress']>;

export const sittingToWire = ({ id, startedAt }: Sitting) => ({
    id,
    startedAt: toIso(startedAt),
});

export const sittingFromWire = ({
    id,
    startedAt,
}: ServerTimer['sitting']): Sitting => ({
    id,
    startedAt: Date.parse(startedAt),
});

export function progressOf(timer: Timer): WireProgress {
    const { carriedMs, length, round, breakMs, taskId, taskTitle } = timer;
    return { carriedMs, length, round, breakMs, taskId, taskTitle };
}

export function timerToWire(timer: Timer, deviceId: string) {
    const { id, subjectId, pausedAt } = timer;
    const { startedAt, pauses } = spanToIso({
        ...timer,
        endedAt: timer.startedAt,
    });
    return {
        ...{ id, deviceId, subjectId, startedAt, pauses },
        pausedAt: pausedAt === null ? null : toIso(pausedAt),
        sitting: sittingToWire(timer.sitting),
        progress: progressOf(timer),
    };
}

/** One that was started with no `progress` is an open timer. */
export function timerFromWire(timer: ServerTimer): Timer {
    const { id, subjectId, subjectName, pausedAt } = timer;
    return {
        ...startSitting(id, Date.parse(timer.startedAt), null),
        ...{ subjectId, subjectName, taskId: null, taskTitle: null },
        ...timer.progress,
        sitting: sittingFromWire(timer.sitting),
        pauses: parseIntervals(timer.pauses),
        pausedAt: pausedAt === null ? null : Date.parse(pausedAt),
    };
}

export const takeOverFromWire = (tap: ServerTakeOver): TakeOver => ({
    ...tap,
    startedAt: Date.parse(tap.startedAt),
    runningSince: Date.parse(tap.runningSince),
    at: Date.parse(tap.at),
});

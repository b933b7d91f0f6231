import type { Sitting } from '../sessions/session';
import {
    focusIntervals,
    type Interval,
    type Span,
    spanOf,
    withoutTime,
} from '../sessions/span';
import { isLive, lastResumedAt, type Stopwatch } from './stopwatch';

/** A tap on Take over, or on Finish for another device's timer. */
export interface TakeOver {
    /** The timer that took over, with its sitting and device. */
    id: string;
    sittingId: string;
    deviceId: string;
    startedAt: number;
    /** That timer's last Resume, or the time of the tap if it was paused. */
    runningSince: number;
    at: number;
    /** Set if it may end that sitting alone. */
    endsOnly: string | null;
}

/** Whose study a timer or a session is. */
export interface Timed {
    id: string;
    sitting: Sitting;
    deviceId: string | null;
    startedAt: number;
}

const isTaker = (timed: Timed, tap: TakeOver) =>
    timed.id === tap.id ||
    (timed.sitting.id === tap.sittingId &&
        timed.deviceId === tap.deviceId &&
        (timed.startedAt >= tap.startedAt || tap.endsOnly !== null));

/** When the taps end a stretch that began at `from`, or Infinity if none does. */
function endOfStretch(
    timed: Timed,
    { from, to }: Interval,
    taps: TakeOver[]
): number {
    // Where each device took over from the other, the later tap wins.
    const reclaimedAt = Math.max(
        ...taps
            .filter(
                (tap) =>
                    isTaker(timed, tap) &&
                    from <= tap.at &&
                    to > tap.runningSince
            )
            .map(({ at }) => at)
    );
    const ends = taps
        .filter(
            (tap) =>
                !isTaker(timed, tap) &&
                (tap.endsOnly ?? timed.sitting.id) === timed.sitting.id
        )
        .filter(({ at }) => from <= at && at <= to && at >= reclaimedAt)
        .map(({ startedAt, runningSince, at }) =>
            // One that began during the taker's pause keeps the time until it resumed.
            Math.max(
                from,
                Math.min(at, from <= startedAt ? startedAt : runningSince)
            )
        );
    return Math.min(...ends);
}

/**
 * What is left of a session as its device timed it. A Take over ends only the
 * stretch that was running, so the order in which things arrive cannot matter.
 */
export function cutByTakeOvers(timed: Timed & Span, taps: TakeOver[]) {
    if (taps.length === 0) return { span: spanOf(timed), takenOverAt: null };
    const cuts = focusIntervals(timed)
        .map((stretch) => ({
            from: endOfStretch(timed, stretch, taps),
            to: stretch.to,
        }))
        .filter(({ from, to }) => from < to);
    return {
        span: withoutTime(timed, cuts),
        takenOverAt: cuts.at(-1)?.from ?? null,
    };
}

/** When the taps ended a timer, running or paused. Null if it goes on, or was over by then. */
export function takenOverAt(
    timer: Timed & Stopwatch,
    taps: TakeOver[]
): number | null {
    const at = endOfStretch(
        timer,
        { from: lastResumedAt(timer), to: Infinity },
        taps
    );
    return at < Infinity && isLive(timer, at) ? at : null;
}

import {
    localDate,
    weekAround,
    weekEndsAt,
    weekKeyOf,
    weekSettlesAt,
} from '../calendar';
import { MINUTE_MS, wholeMinutes } from '../duration';
import { LIMITS } from '../limits';
import {
    cutSpan,
    type Interval,
    type Span,
    spanFocusMs,
    spanOf,
    totalMs,
    withoutTime,
} from './span';

export const SESSION_SOURCES = ['timed', 'added'] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

export const UNCOUNTED_REASONS = [
    'added',
    'too_short',
    'synced_late',
    'clock',
    'voided',
] as const;
export type UncountedReason = (typeof UNCOUNTED_REASONS)[number];

/** From Start to Finish or a long pause. Its id is its first session's. */
export interface Sitting {
    id: string;
    startedAt: number;
}

/** A sitting's first session, or one that is all of it, need not name it. */
export interface InSitting {
    startedAt: number;
    sitting?: Sitting;
}

/** The moment that gives a session its day and week. Those that share one share a cap. */
export function datedAt({ startedAt, sitting }: InSitting): number {
    const isEarly =
        sitting && startedAt - sitting.startedAt < LIMITS.timerLifeMs;
    return isEarly ? sitting.startedAt : startedAt;
}

/** Why that cannot be its sitting, or null. */
export const sittingProblem = ({ startedAt, sitting }: InSitting) =>
    sitting && sitting.startedAt > startedAt
        ? 'A sitting cannot start after one of its sessions.'
        : null;

export interface MeasuredSpan extends Span {
    pausedMs: number;
    durationMin: number;
    uncountedReason: UncountedReason | null;
}

export interface JudgedSession extends MeasuredSpan {
    localDate: string;
    weekKey: string;
    /** Set if it came late, and only what the server saw in time counts. */
    countableMin: number | null;
}

/** `lastingReason` is one that no change of length can lift. */
export function measureSpan(
    span: Span,
    lastingReason: UncountedReason | null
): MeasuredSpan {
    const durationMin = wholeMinutes(spanFocusMs(span));
    const tooShort = durationMin < LIMITS.minCountedMin;
    return {
        startedAt: span.startedAt,
        endedAt: span.endedAt,
        pauses: span.pauses,
        pausedMs: totalMs(span.pauses),
        durationMin,
        uncountedReason: lastingReason ?? (tooShort ? 'too_short' : null),
    };
}

export interface Closed {
    endedAt: number;
    /** When its timer stopped being open, if that was after its study ended. */
    closedAt?: number | null;
}

export const openUntil = ({ endedAt, closedAt }: Closed) =>
    Math.max(endedAt, closedAt ?? endedAt);

/** Without Monday's grace, no study that crosses Sunday midnight could count. */
export function hasGrace(
    { localDate: date, timezone }: { localDate: string; timezone: string },
    closedAt: number,
    arrivedAt: number
) {
    return (
        date === weekAround(date).to &&
        closedAt >= weekEndsAt(date, timezone) - MINUTE_MS &&
        arrivedAt < weekSettlesAt(date, timezone)
    );
}

/** Whether a timed session came in time for its week, and how much of it. */
function judgeArrival(
    span: Span & Closed,
    day: { localDate: string; timezone: string },
    arrivedAt: number,
    seenFocusMs: number | null
): Pick<JudgedSession, 'countableMin'> & { late: boolean } {
    const isInTime =
        arrivedAt < weekEndsAt(day.localDate, day.timezone) ||
        hasGrace(day, openUntil(span), arrivedAt);
    const seenMin = wholeMinutes(seenFocusMs ?? -MINUTE_MS);
    if (isInTime || wholeMinutes(spanFocusMs(span)) <= seenMin) {
        return { late: false, countableMin: null };
    }
    return seenMin < LIMITS.minCountedMin
        ? { late: true, countableMin: null }
        : { late: false, countableMin: seenMin };
}

/** An end that is well ahead of the server's clock is cut back to its arrival. */
export function endingBy(span: Span, arrivedAt: number): Span {
    const latest = arrivedAt + LIMITS.clockToleranceMs;
    const overruns = span.startedAt <= latest && span.endedAt > latest;
    return overruns ? cutSpan(span, arrivedAt) : span;
}

/**
 * Fixes a session's length, day, week and standing as it arrives.
 * `seenFocusMs` is how much of it the server had heard of in time.
 */
export function judgeSession(
    posted: Span & InSitting & Closed & { source: SessionSource },
    arrivedAt: number,
    timezone: string,
    seenFocusMs: number | null = null
): JudgedSession {
    const date = localDate(datedAt(posted), timezone);
    const judged = (
        span: Span,
        reason: UncountedReason | null,
        countableMin: number | null = null
    ) => ({
        ...measureSpan(span, reason),
        localDate: date,
        weekKey: weekKeyOf(date),
        countableMin,
    });

    if (posted.source === 'added') return judged(posted, 'added');
    if (posted.startedAt > arrivedAt + LIMITS.clockToleranceMs)
        return judged(posted, 'clock');
    const span = endingBy(posted, arrivedAt);
    const day = { localDate: date, timezone };
    const { late, countableMin } = judgeArrival(
        { closedAt: posted.closedAt, ...spanOf(span) },
        day,
        arrivedAt,
        seenFocusMs
    );
    return judged(span, late ? 'synced_late' : null, countableMin);
}

/** The focus of a timer's span if it is in time for its week now, and otherwise null. */
export function focusSeenInTime(
    timed: Span & InSitting & Closed,
    now: number,
    timezone: string
) {
    const judged = judgeSession({ ...timed, source: 'timed' }, now, timezone);
    return judged.uncountedReason === 'synced_late' ? null : spanFocusMs(timed);
}

/** What the user can take out of a saved session. Nothing makes one longer. */
export interface SpanCorrection {
    /** "I stopped earlier". A later end changes nothing. */
    endedAt?: number;
    /** A break that the timer ran through. */
    pause?: Interval;
}

export const correctSpan = (
    span: Span,
    { endedAt = Infinity, pause }: SpanCorrection
) => withoutTime(cutSpan(span, endedAt), pause ? [pause] : []);

/** Why this cannot be saved as added study, or null. */
export function addedStudyProblem(span: Span, now: number): string | null {
    const minutes = wholeMinutes(spanFocusMs(span));
    if (minutes < 1 || minutes > LIMITS.maxAddedMin) {
        return `Added study must last 1 to ${LIMITS.maxAddedMin} minutes.`;
    }
    if (span.endedAt > now + LIMITS.clockToleranceMs) {
        return 'That would end in the future. Choose an earlier time.';
    }
    return null;
}

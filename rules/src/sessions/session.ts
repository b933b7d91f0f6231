import {
    localDate,
    weekAround,
    weekEndsAt,
    weekKeyOf,
    weekSettlesAt,
} from '../calendar';
import { MINUTE_MS, wholeMinutes } from '../duration';
import { LIMITS } from '../limits';
import { cutSpan, type Span, spanFocusMs, totalMs } from './span';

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

/** Whether a timed session came in time for its week, and how much of it. */
function judgeArrival(
    span: Span,
    arrivedAt: number,
    zone: string,
    seenFocusMs: number | null
): Pick<JudgedSession, 'countableMin'> & { late: boolean } {
    const whole = { late: false, countableMin: null };
    const late = { late: true, countableMin: null };
    const date = localDate(span.startedAt, zone);
    const weekEnd = weekEndsAt(date, zone);
    if (arrivedAt < weekEnd) return whole;
    if (arrivedAt >= weekSettlesAt(date, zone)) return late;

    // Without this grace, no session that crosses midnight could count.
    const isSunday = date === weekAround(date).to;
    if (isSunday && span.endedAt >= weekEnd - MINUTE_MS) return whole;

    if (seenFocusMs === null) return late;
    const seenMin = wholeMinutes(seenFocusMs);
    if (wholeMinutes(spanFocusMs(span)) <= seenMin) return whole;
    return seenMin < LIMITS.minCountedMin
        ? late
        : { late: false, countableMin: seenMin };
}

/**
 * Fixes a session's length, day, week and standing as it arrives.
 * `seenFocusMs` is its focus at the last pause that reached the server before
 * its week closed.
 */
export function judgeSession(
    posted: Span & { source: SessionSource },
    arrivedAt: number,
    zone: string,
    seenFocusMs: number | null = null
): JudgedSession {
    const date = localDate(posted.startedAt, zone);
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
    const latest = arrivedAt + LIMITS.clockToleranceMs;
    if (posted.source === 'added') return judged(posted, 'added');
    if (posted.startedAt > latest) return judged(posted, 'clock');

    const span = posted.endedAt > latest ? cutSpan(posted, arrivedAt) : posted;
    const { late, countableMin } = judgeArrival(
        span,
        arrivedAt,
        zone,
        seenFocusMs
    );
    return judged(span, late ? 'synced_late' : null, countableMin);
}

/** "I stopped earlier". A later end changes nothing. */
export function shortenSession(
    session: Span & { uncountedReason: UncountedReason | null },
    endedAt: number
): MeasuredSpan {
    return measureSpan(cutSpan(session, endedAt), session.uncountedReason);
}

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

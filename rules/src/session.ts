import {
    instantAt,
    localDate,
    nextMonday,
    weekEndsAt,
    weekKeyOf,
} from './calendar';
import { MINUTE_MS, wholeMinutes } from './duration';
import { LIMITS } from './limits';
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

/** The instant from which a session is history only. */
function syncDeadline(span: Span, zone: string): number {
    const date = localDate(span.startedAt, zone);
    const weekEnd = weekEndsAt(date, zone);
    // Without this grace, no session that crosses midnight could count.
    return span.endedAt >= weekEnd - MINUTE_MS
        ? instantAt(nextMonday(date), '12:00', zone)
        : weekEnd;
}

/** Fixes a session's length, day, week and standing as it arrives. */
export function judgeSession(
    posted: Span & { source: SessionSource },
    arrivedAt: number,
    zone: string
): JudgedSession {
    const date = localDate(posted.startedAt, zone);
    const place = { localDate: date, weekKey: weekKeyOf(date) };
    const latest = arrivedAt + LIMITS.clockToleranceMs;
    if (posted.source === 'added') {
        return { ...measureSpan(posted, 'added'), ...place };
    }
    if (posted.startedAt > latest) {
        return { ...measureSpan(posted, 'clock'), ...place };
    }
    const span = posted.endedAt > latest ? cutSpan(posted, arrivedAt) : posted;
    const late = arrivedAt >= syncDeadline(span, zone);
    return { ...measureSpan(span, late ? 'synced_late' : null), ...place };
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

import { MINUTE_MS, wholeMinutes } from './duration';
import { LIMITS } from './limits';
import type { SessionSource } from './session';
import { focusIntervals, type Interval, type Span, totalMs } from './span';
import { sweep } from './sweep';
import { pointsFor, type Tier, tierFor } from './tiers';

export interface ScoredSpan extends Span {
    id: string;
    subjectId: string;
    weekKey: string;
    counted: boolean;
    /** If set, only this much of its focus counts. */
    countableMin?: number | null;
}

/** A session's part of the time that several may cover. */
export interface TimeShare {
    minutes: number;
    /** Minutes left out because another session covers them. */
    overlapMin: number;
}

/** What one counted session gave its week. */
export interface SessionCredit extends TimeShare {
    pointsBefore: number;
    pointsAfter: number;
}

export interface WeekScore {
    minutes: number;
    points: number;
    tier: Tier;
    minutesBySubject: Map<string, number>;
    /** By session id. */
    credits: Map<string, SessionCredit>;
}

type IdentifiedSpan = Span & { id: string };

const byStart = (a: IdentifiedSpan, b: IdentifiedSpan) =>
    a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1);

/** Rounds down what is uncovered, so that no sum exceeds the time that passed. */
function shareTime<Session>(
    inOrder: Session[],
    intervalsOf: (session: Session) => Interval[]
): [Session, TimeShare][] {
    const claims = inOrder.map(intervalsOf);
    return sweep(claims).map((wonMs, index) => {
        const minutes = wholeMinutes(wonMs);
        const overlapMin = wholeMinutes(totalMs(claims[index]!)) - minutes;
        return [inOrder[index]!, { minutes, overlapMin }];
    });
}

/**
 * Each session's minutes in a personal total, by id. A moment belongs to timed
 * study before added, and then to the earlier start.
 */
export function countOnce(
    sessions: (IdentifiedSpan & { source: SessionSource })[]
): Map<string, TimeShare & { overlaps: boolean }> {
    const inOrder = [...sessions].sort(
        (a, b) =>
            Number(a.source === 'added') - Number(b.source === 'added') ||
            byStart(a, b)
    );
    return new Map(
        shareTime(inOrder, focusIntervals).map(([{ id }, share]) => [
            id,
            { ...share, overlaps: share.overlapMin > 0 },
        ])
    );
}

/** The session's focus, as far as it may earn points. */
function countableIntervals(session: ScoredSpan): Interval[] {
    const capMin = session.countableMin ?? Infinity;
    let left = Math.min(capMin, LIMITS.maxCountedMin) * MINUTE_MS;
    return focusIntervals(session).map(({ from, to }) => {
        const length = Math.min(to - from, left);
        left -= length;
        return { from, to: from + length };
    });
}

/**
 * The one recount behind every score and board. Pass the previous Sunday's
 * sessions too: one that runs past midnight can cover Monday's time.
 */
export function scoreWeek(sessions: ScoredSpan[], weekKey: string): WeekScore {
    const inOrder = sessions.filter(({ counted }) => counted).sort(byStart);
    const minutesBySubject = new Map<string, number>();
    const credits = new Map<string, SessionCredit>();
    let total = 0;

    for (const [session, share] of shareTime(inOrder, countableIntervals)) {
        if (session.weekKey !== weekKey) continue;
        const { minutes } = share;
        credits.set(session.id, {
            ...share,
            pointsBefore: pointsFor(total),
            pointsAfter: pointsFor(total + minutes),
        });
        total += minutes;
        if (minutes > 0) {
            const before = minutesBySubject.get(session.subjectId) ?? 0;
            minutesBySubject.set(session.subjectId, before + minutes);
        }
    }

    const points = pointsFor(total);
    const tier = tierFor(points);
    return { minutes: total, points, tier, minutesBySubject, credits };
}

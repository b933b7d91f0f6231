import { MINUTE_MS, wholeMinutes } from './duration';
import { LIMITS } from './limits';
import { focusIntervals, type Interval, type Span, totalMs } from './span';
import { pointsFor, type Tier, tierFor } from './tiers';

export interface ScoredSpan extends Span {
    id: string;
    subjectId: string;
    weekKey: string;
    counted: boolean;
}

/** What one counted session gave its week. */
export interface SessionCredit {
    minutes: number;
    /** Minutes left out because an earlier session covers them. */
    overlapMin: number;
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

/** The first 360 minutes of focus. */
function countableIntervals(span: Span): Interval[] {
    let left = LIMITS.maxCountedMin * MINUTE_MS;
    return focusIntervals(span).map(({ from, to }) => {
        const length = Math.min(to - from, left);
        left -= length;
        return { from, to: from + length };
    });
}

function union(intervals: Interval[]): Interval[] {
    const merged: Interval[] = [];
    for (const next of [...intervals].sort((a, b) => a.from - b.from)) {
        const last = merged.at(-1);
        if (last && next.from <= last.to) last.to = Math.max(last.to, next.to);
        else merged.push({ ...next });
    }
    return merged;
}

/**
 * The one recount behind every score and board. Pass the previous Sunday's
 * sessions too: one that runs past midnight can cover Monday's time.
 */
export function scoreWeek(sessions: ScoredSpan[], weekKey: string): WeekScore {
    const inOrder = sessions
        .filter(({ counted }) => counted)
        .sort((a, b) => a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1));
    const minutesBySubject = new Map<string, number>();
    const credits = new Map<string, SessionCredit>();
    let total = 0;
    let covered: Interval[] = [];

    for (const session of inOrder) {
        const own = countableIntervals(session);
        const earlier = covered.filter(({ to }) => to > session.startedAt);
        covered = union([...earlier, ...own]);
        if (session.weekKey !== weekKey) continue;

        const overlapMin = wholeMinutes(
            totalMs(earlier) + totalMs(own) - totalMs(covered)
        );
        const minutes = wholeMinutes(totalMs(own)) - overlapMin;
        credits.set(session.id, {
            minutes,
            overlapMin,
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

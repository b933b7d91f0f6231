import { MINUTE_MS, wholeMinutes } from '../duration';
import { LIMITS } from '../limits';
import type { SessionSource } from '../sessions/session';
import {
    focusIntervals,
    type Interval,
    type Span,
    subtractIntervals,
    totalMs,
} from '../sessions/span';
import { sweep } from './sweep';
import { pointsFor, type Tier, tierFor } from './tiers';

interface CountableSpan extends Span {
    /** If set, only this much of its focus counts. */
    countableMin?: number | null;
    /** Time that a moderator voided, under this id or another. */
    voidedTime?: Interval[] | null;
}

export interface ScoredSpan extends CountableSpan {
    id: string;
    subjectId: string;
    weekKey: string;
    counted: boolean;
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
): Map<string, TimeShare> {
    const inOrder = [...sessions].sort(
        (a, b) =>
            Number(a.source === 'added') - Number(b.source === 'added') ||
            byStart(a, b)
    );
    return new Map(
        shareTime(inOrder, focusIntervals).map(([{ id }, share]) => [id, share])
    );
}

/** The session's focus, up to the most of it that may count. */
function cappedIntervals(session: CountableSpan): Interval[] {
    const capMin = session.countableMin ?? Infinity;
    let left = Math.min(capMin, LIMITS.maxCountedMin) * MINUTE_MS;
    return focusIntervals(session).map(({ from, to }) => {
        const length = Math.min(to - from, left);
        left -= length;
        return { from, to: from + length };
    });
}

function countableIntervals(session: CountableSpan): Interval[] {
    const capped = cappedIntervals(session);
    const { voidedTime } = session;
    return voidedTime ? subtractIntervals(capped, voidedTime) : capped;
}

/** The minutes that a session loses by lying over voided time. */
export function voidedMinutes(session: CountableSpan): number {
    return (
        wholeMinutes(totalMs(cappedIntervals(session))) -
        wholeMinutes(totalMs(countableIntervals(session)))
    );
}

/** Whether it only repeats voided time, with no whole minute of its own. */
export function isWhollyVoided(session: CountableSpan): boolean {
    return (
        Boolean(session.voidedTime) &&
        totalMs(countableIntervals(session)) < MINUTE_MS
    );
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
        const { minutes, overlapMin } = share;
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

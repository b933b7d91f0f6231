import { MINUTE_MS, wholeMinutes } from '../duration';
import { LIMITS } from '../limits';
import {
    datedAt,
    type InSitting,
    type SessionSource,
} from '../sessions/session';
import { byStart, carryingSeconds } from '../sessions/sitting';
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

export interface ScoredSpan extends CountableSpan, InSitting {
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

type SharedSpan = Span & InSitting & { id: string; weekKey?: string };

/** Sessions with the same key carry their seconds over to one another. */
const roundingKey = ({ id, sitting, weekKey }: SharedSpan) =>
    `${sitting?.id ?? id} ${weekKey}`;

/** Rounds down what is uncovered, so that no sum exceeds the time that passed. */
function shareTime<Session extends SharedSpan>(
    inOrder: Session[],
    intervalsOf: (session: Session) => Interval[],
    allow: (session: Session, wonMs: number) => number = (_, wonMs) => wonMs
): [Session, TimeShare][] {
    const claims = inOrder.map(intervalsOf);
    const minutesOf = carryingSeconds();
    return sweep(claims).map((wonMs, index) => {
        const session = inOrder[index]!;
        const minutes = minutesOf(roundingKey(session), allow(session, wonMs));
        const overlapMin =
            wholeMinutes(totalMs(claims[index]!)) - wholeMinutes(wonMs);
        return [session, { minutes, overlapMin }];
    });
}

/**
 * Each session's minutes in a personal total, by id. A moment belongs to timed
 * study before added, and then to the earlier start.
 */
export function countOnce(
    sessions: (SharedSpan & { source: SessionSource })[]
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

/** The sessions that begin in a sitting's first six hours have one cap between them. */
function sharingCaps() {
    const used = new Map<string, number>();
    return (session: SharedSpan, wonMs: number) => {
        const key = `${roundingKey(session)} ${datedAt(session)}`;
        const usedMs = used.get(key) ?? 0;
        const allowedMs = Math.min(
            wonMs,
            LIMITS.maxCountedMin * MINUTE_MS - usedMs
        );
        used.set(key, usedMs + allowedMs);
        return allowedMs;
    };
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

    for (const [session, share] of shareTime(
        inOrder,
        countableIntervals,
        sharingCaps()
    )) {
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

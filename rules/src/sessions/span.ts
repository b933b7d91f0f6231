import { LIMITS } from '../limits';

/** Two instants, in milliseconds since the epoch. */
export interface Interval {
    from: number;
    to: number;
}

/** A stretch of study. Its pauses are in order and lie within it. */
export interface Span {
    startedAt: number;
    endedAt: number;
    pauses: Interval[];
}

/** A span as the API sends and takes it, in ISO 8601. */
export interface IsoSpan {
    startedAt: string;
    endedAt: string;
    pauses: { from: string; to: string }[];
}

export const spanOf = ({ startedAt, endedAt, pauses }: Span): Span => ({
    startedAt,
    endedAt,
    pauses,
});

export const toIso = (at: number) => new Date(at).toISOString();

export const parseIntervals = (intervals: IsoSpan['pauses']): Interval[] =>
    intervals.map(({ from, to }) => ({
        from: Date.parse(from),
        to: Date.parse(to),
    }));

export function parseSpan(span: IsoSpan): Span {
    return {
        startedAt: Date.parse(span.startedAt),
        endedAt: Date.parse(span.endedAt),
        pauses: parseIntervals(span.pauses),
    };
}

export function spanToIso(span: Span): IsoSpan {
    return {
        startedAt: toIso(span.startedAt),
        endedAt: toIso(span.endedAt),
        pauses: span.pauses.map(({ from, to }) => ({
            from: toIso(from),
            to: toIso(to),
        })),
    };
}

export function shiftIntervals(
    intervals: Interval[],
    byMs: number
): Interval[] {
    return intervals.map(({ from, to }) => ({
        from: from + byMs,
        to: to + byMs,
    }));
}

export function totalMs(intervals: Interval[]): number {
    return intervals.reduce((sum, { from, to }) => sum + to - from, 0);
}

/** What is left of the intervals outside the holes, which may overlap. */
export function subtractIntervals(
    intervals: Interval[],
    holes: Interval[]
): Interval[] {
    const inOrder = [...holes].sort((a, b) => a.from - b.from);
    const left: Interval[] = [];
    for (const { from, to } of intervals) {
        let at = from;
        for (const hole of inOrder) {
            if (hole.from >= to) break;
            if (hole.from > at) left.push({ from: at, to: hole.from });
            at = Math.max(at, hole.to);
        }
        if (at < to) left.push({ from: at, to });
    }
    return left;
}

export function spanFocusMs(span: Span): number {
    return span.endedAt - span.startedAt - totalMs(span.pauses);
}

/** The stretches between the pauses. */
export function focusIntervals(span: Span): Interval[] {
    const starts = [span.startedAt, ...span.pauses.map(({ to }) => to)];
    return starts.map((from, index) => ({
        from,
        to: span.pauses[index]?.from ?? span.endedAt,
    }));
}

/** Ends the span no later than `at`. It never grows or turns negative. */
export function cutSpan(span: Span, at: number): Span {
    const endedAt = Math.max(span.startedAt, Math.min(span.endedAt, at));
    return {
        startedAt: span.startedAt,
        endedAt,
        pauses: span.pauses
            .filter(({ from }) => from < endedAt)
            .map(({ from, to }) => ({ from, to: Math.min(to, endedAt) })),
    };
}

/** The span without any pause that runs on to its end. */
export function untilLastFocus(span: Span): Span {
    const stretches = focusIntervals(span).filter(({ from, to }) => to > from);
    return cutSpan(span, stretches.at(-1)?.to ?? span.startedAt);
}

/** The span with those times taken out: as pauses, or off its end. It keeps its start. */
export function withoutTime(span: Span, holes: Interval[]): Span {
    const { startedAt } = span;
    const left = subtractIntervals(focusIntervals(span), holes);
    if (totalMs(left) === spanFocusMs(span)) return spanOf(span);
    const resumes = left.map(({ from }, index) => ({
        from: left[index - 1]?.to ?? startedAt,
        to: from,
    }));
    return {
        startedAt,
        endedAt: left.at(-1)?.to ?? startedAt,
        // One of no length marks a tap, which a Take over goes by.
        pauses: resumes.filter(({ to }) => to > startedAt),
    };
}

export const TOO_MANY_PAUSES = `A session can have at most ${LIMITS.pausesPerSession} pauses.`;

/** Why no timer could have made this span, or null. */
export function spanProblem(span: Span): string | null {
    if (span.endedAt < span.startedAt) {
        return 'A session cannot end before it starts.';
    }
    const reversed = ({ from, to }: Interval) => to < from;
    if (span.pauses.some(reversed) || focusIntervals(span).some(reversed)) {
        return 'Pauses must be in order and lie within the session.';
    }
    return null;
}

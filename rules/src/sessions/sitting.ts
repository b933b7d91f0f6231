import { wholeMinutes } from '../duration';
import { LIMITS } from '../limits';
import {
    type Closed,
    hasGrace,
    openUntil,
    type UncountedReason,
} from './session';
import { type Span, spanFocusMs } from './span';

/** What a session's sitting can change of it. */
export interface Standing {
    durationMin: number;
    uncountedReason: UncountedReason | null;
    countableMin: number | null;
}

export interface SittingPart extends Span, Closed, Standing {
    id: string;
    localDate: string;
    weekKey: string;
    timezone: string;
    arrivedAt: number | null;
}

const isGenuine = ({ uncountedReason: reason }: Standing) =>
    reason === null || reason === 'too_short' || reason === 'synced_late';

export const byStart = (a: Span & { id: string }, b: Span & { id: string }) =>
    a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1);

/**
 * Rounds down a running total for each key, so that seconds carry from one
 * session to the next. Returns the whole minutes that each amount adds.
 */
export function carryingSeconds() {
    const totals = new Map<string, number>();
    return (key: string, ms: number) => {
        const before = totals.get(key) ?? 0;
        totals.set(key, before + ms);
        return wholeMinutes(before + ms) - wholeMinutes(before);
    };
}

/**
 * The standing of each of one sitting's sessions, by id. The minimum, the
 * rounding and Monday's grace are the sitting's, so that no split costs anything.
 */
export function standingsInSitting(
    sessions: SittingPart[]
): Map<string, Standing> {
    const parts = sessions.filter(isGenuine).sort(byStart);
    const totalMin = wholeMinutes(
        parts.reduce((sum, part) => sum + spanFocusMs(part), 0)
    );
    const byLength = totalMin < LIMITS.minCountedMin ? 'too_short' : null;
    const closedAt = Math.max(...parts.map(openUntil));
    const minutesOf = carryingSeconds();

    return new Map(
        parts.map((part) => {
            const wasLate = part.uncountedReason === 'synced_late';
            const isExcused =
                (wasLate || part.countableMin !== null) &&
                hasGrace(part, closedAt, part.arrivedAt ?? Infinity);
            const standing: Standing = {
                durationMin: minutesOf(part.weekKey, spanFocusMs(part)),
                uncountedReason:
                    wasLate && !isExcused ? 'synced_late' : byLength,
                countableMin: isExcused ? null : part.countableMin,
            };
            return [part.id, standing];
        })
    );
}

import {
    addDays,
    addedStudyProblem,
    countOnce,
    formatMinutes,
    instantAt,
    LIMITS,
    localDate,
    localTime,
    MINUTE_MS,
    type Span,
    spanFocusMs,
    type TimeShare,
    wholeMinutes,
} from '@study-timer-friends/rules';

import type { KnownSession } from '@/api/resources/sessions/known';
import { timesText } from '@/device/clockText';
import { minutesProblem, minutesTyped } from '@/screenData/typedMinutes';

interface Entry {
    date: string;
    time: string;
    minutes: string;
}

const USUAL_MINUTES = 60;
const USUAL_END = '18:00';

/** The entry's span, or why it is not possible. */
export function readEntry(
    entry: Entry,
    zone: string,
    now: number
): { span: Span; problem: null } | { span: null; problem: string } {
    const minutes = minutesTyped(entry.minutes);
    if (minutes === null) {
        const problem = minutesProblem(1, LIMITS.maxAddedMin);
        return { span: null, problem };
    }
    const startedAt = instantAt(entry.date, entry.time, zone);
    const span = {
        startedAt,
        endedAt: startedAt + minutes * MINUTE_MS,
        pauses: [],
    };
    const problem = addedStudyProblem(span, now);
    return problem === null ? { span, problem } : { span: null, problem };
}

const toMinute = (at: number) => at - (at % MINUTE_MS);

/** The latest start from which `lengthMs` is free, and ends by `latestEnd`. */
function freeStart(busy: Span[], latestEnd: number, lengthMs: number): number {
    let end = toMinute(latestEnd);
    for (const other of [...busy].sort((a, b) => b.endedAt - a.endedAt)) {
        if (other.startedAt < end && other.endedAt > end - lengthMs) {
            end = toMinute(other.startedAt);
        }
    }
    return end - lengthMs;
}

/** A start time on the entry's date at which it overlaps nothing, if there is one. */
export function proposedStart(
    { date, minutes }: Omit<Entry, 'time'>,
    busy: Span[],
    zone: string,
    now: number
): string {
    const lengthMs =
        Math.min(minutesTyped(minutes) || USUAL_MINUTES, LIMITS.maxAddedMin) *
        MINUTE_MS;
    const dayEnd = Math.min(now, instantAt(addDays(date, 1), '00:00', zone));
    const justNow = now - dayEnd < lengthMs;
    const preferredEnd = justNow ? now : instantAt(date, USUAL_END, zone);
    const start = [preferredEnd, dayEnd]
        .map((end) => freeStart(busy, end, lengthMs))
        .find((at) => localDate(at, zone) === date);
    return start === undefined ? '00:00' : localTime(start, zone);
}

/** Names the sessions that the span runs into, or null. */
export function clashText(span: Span, sessions: KnownSession[], zone: string) {
    const entry = { ...span, id: 'entry', source: 'added' as const };
    const addsTo = (others: KnownSession[]) => {
        const sum = (shares: Map<string, TimeShare>) =>
            [...shares.values()].reduce(
                (total, { minutes }) => total + minutes,
                0
            );
        return sum(countOnce([...others, entry])) - sum(countOnce(others));
    };
    const length = wholeMinutes(spanFocusMs(span));
    const near = sessions.filter(
        ({ startedAt, endedAt }) =>
            startedAt < span.endedAt && endedAt > span.startedAt
    );
    const clashes = near.filter((other) => addsTo([other]) < length);
    const [first] = clashes;
    if (!first) return null;
    const times = timesText(first.startedAt, first.endedAt, zone);
    const more = clashes.length > 1 ? ` and ${clashes.length - 1} more` : '';
    const added = Math.max(0, addsTo(clashes));
    return `This overlaps ${first.subjectName}, ${times}${more}. Time counts once, so it adds ${added === 0 ? 'nothing' : formatMinutes(added)} to your totals.`;
}

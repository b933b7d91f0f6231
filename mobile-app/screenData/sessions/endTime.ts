import {
    addDays,
    addedStudyProblem,
    cutSpan,
    instantAt,
    localDate,
    MINUTE_MS,
    type Span,
    spanFocusMs,
    wholeMinutes,
    withoutTime,
} from '@study-timer-friends/rules';

import { timeText } from '@/device/clockText';
import type { BreakOutcome, EndTimeOutcome } from '@/viewModels';

/** A time on the wall means the first such time from the start onwards. */
function firstInstantAt(time: string, startedAt: number, zone: string): number {
    const date = localDate(startedAt, zone);
    const sameDay = instantAt(date, time, zone);
    return sameDay + MINUTE_MS > startedAt
        ? sameDay
        : instantAt(addDays(date, 1), time, zone);
}

/** What ending `span` at a picked `HH:mm` gives. It can only get shorter. */
export function endAt(span: Span, time: string, zone: string): EndTimeOutcome {
    const picked = firstInstantAt(time, span.startedAt, zone);
    if (picked > span.endedAt) {
        const [from, to] = [span.startedAt, span.endedAt].map((at) =>
            timeText(at, zone)
        );
        return { problem: `Choose a time between ${from} and ${to}.` };
    }
    // The picker has no seconds. The minute that it ended in keeps its own, and
    // any other takes the start's, so that 14:00 to 15:00 is a full hour.
    const unchanged = span.endedAt - picked < MINUTE_MS;
    const cut = unchanged
        ? span
        : cutSpan(span, picked + (span.startedAt % MINUTE_MS));
    const minutes = wholeMinutes(spanFocusMs(cut));
    return { endedAt: cut.endedAt, minutes, problem: null };
}

/** "I stopped earlier". */
export function earlierEnd(
    span: Span,
    time: string,
    zone: string
): EndTimeOutcome {
    const outcome = endAt(span, time, zone);
    const emptied =
        outcome.problem === null &&
        outcome.minutes === 0 &&
        outcome.endedAt < span.endedAt;
    return emptied
        ? {
              problem:
                  'That leaves less than a minute. Choose a later time, or delete the session.',
          }
        : outcome;
}

/** For a forgotten timer, which is saved as added study. */
export function forgottenEnd(
    span: Span,
    time: string,
    zone: string
): EndTimeOutcome {
    const outcome = endAt(span, time, zone);
    if (outcome.problem !== null) return outcome;
    const problem = addedStudyProblem(
        cutSpan(span, outcome.endedAt),
        span.endedAt
    );
    return problem === null ? outcome : { problem };
}

/** What taking out a break between two picked times gives. */
export function withBreak(
    span: Span,
    times: { from: string; to: string },
    zone: string
): BreakOutcome {
    const [from, to] = [
        endAt(span, times.from, zone),
        endAt(span, times.to, zone),
    ];
    if (from.problem !== null) return from;
    if (to.problem !== null) return to;
    if (to.endedAt <= from.endedAt)
        return { problem: 'The break must end after it starts.' };

    const pause = { from: from.endedAt, to: to.endedAt };
    const leftMs = spanFocusMs(withoutTime(span, [pause]));
    if (leftMs === spanFocusMs(span))
        return { problem: 'The timer was already paused then.' };
    if (leftMs < MINUTE_MS)
        return {
            problem:
                'That leaves less than a minute. Choose a shorter break, or delete the session.',
        };
    return { pause, minutes: wholeMinutes(leftMs), problem: null };
}

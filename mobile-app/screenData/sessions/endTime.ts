import {
    addDays,
    addedStudyProblem,
    cutSpan,
    HOUR_MS,
    instantAt,
    localDate,
    MINUTE_MS,
    type Span,
    spanFocusMs,
    wholeMinutes,
} from '@study-timer-friends/rules';

import { timeText } from '@/device/clockText';
import type { EndTimeOutcome } from '@/viewModels';

/** A time on the wall means the first such time from the start onwards. */
function firstInstantAt(time: string, startedAt: number, zone: string): number {
    const date = localDate(startedAt, zone);
    const sameDay = instantAt(date, time, zone);
    return sameDay + MINUTE_MS > startedAt
        ? sameDay
        : instantAt(addDays(date, 1), time, zone);
}

/** What ending `span` at a picked `HH:mm` gives. It can only get shorter. */
function endAt(span: Span, time: string, zone: string): EndTimeOutcome {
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

/** A first guess for a forgotten timer: an hour after the user's last tap. */
export function proposedEnd({ startedAt, endedAt, pauses }: Span): number {
    return Math.min(endedAt, (pauses.at(-1)?.to ?? startedAt) + HOUR_MS);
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

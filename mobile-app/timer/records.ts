import {
    isPaper,
    lastResumedAt,
    type Span,
    spanFocusMs,
    wholeMinutes,
} from '@study-timer-friends/rules';

import type { Write } from '@/api/queue/writes';
import type { SessionPost } from '@/api/resources/sessions/writes';
import { progressOf } from '@/api/resources/timer/wire';
import type { TimerWrite } from '@/api/resources/timer/writes';
import type { Timer } from '@/stores/ledger';

// The queued writes that describe a timer.

export const startOf = (timer: Timer): TimerWrite => ({
    kind: 'timer.start',
    id: timer.id,
    timer,
});

/** The Pause or Resume that has just left the timer as it is. */
export const lastTapOf = (timer: Timer): TimerWrite => ({
    kind: timer.pausedAt === null ? 'timer.resume' : 'timer.pause',
    id: timer.id,
    at: timer.pausedAt ?? lastResumedAt(timer),
    progress: progressOf(timer),
});

export function takeOverWith(
    timer: Timer,
    at: number,
    runningSince = at
): TimerWrite {
    return { kind: 'timer.takeOver', id: timer.id, timer, at, runningSince };
}

export const isFirstPart = ({ id, sitting }: Timer) => id === sitting.id;

/** The session, and after a paper's first part the record that it was one. */
export function writesToSave(
    timer: Timer,
    span: Span,
    details: Partial<
        Pick<SessionPost, 'source' | 'takeOvers' | 'closedAt' | 'next'>
    > = {}
): Write[] {
    const { id, subjectId, subjectName, taskId, seenFocusMs, sitting, round } =
        timer;
    const named = { id, subjectId, subjectName };
    const session: SessionPost = {
        kind: 'session.post',
        source: 'timed',
        ...{ ...named, taskId, span, seenFocusMs, sitting, round },
        ...details,
    };
    if (!isPaper(timer.length) || !isFirstPart(timer)) return [session];
    const paper = timer.length?.paper;
    return [
        session,
        {
            kind: 'practice.save',
            ...named,
            ...(paper && { paper }),
            startedAt: timer.startedAt,
            minutes: wholeMinutes(spanFocusMs(span)),
        },
    ];
}

/** The server takes a new subject, or gives up a timer, only this way. */
export const clearingOf = ({ id }: Timer, at: number): TimerWrite => ({
    kind: 'timer.finish',
    id,
    at,
});

// The queued writes that describe a timer.
import {
    isPaper,
    type SessionSource,
    type Span,
} from '@study-timer-friends/rules';

import type { Write } from '@/api/queue/writes';
import type { SessionPost } from '@/api/resources/sessions/writes';
import type { TimerWrite } from '@/api/resources/timer/writes';
import type { Timer } from '@/stores/ledger';

export const openingOf = ({ id, subjectId, startedAt }: Timer) => ({
    id,
    subjectId,
    startedAt,
});

export function pausesOf({ id, pauses, pausedAt }: Timer): TimerWrite[] {
    const past = pauses.flatMap(({ from, to }): TimerWrite[] => [
        { kind: 'timer.pause', id, at: from },
        { kind: 'timer.resume', id, at: to },
    ]);
    if (pausedAt === null) return past;
    return [...past, { kind: 'timer.pause', id, at: pausedAt }];
}

export function takeOverWith(timer: Timer, at: number): TimerWrite {
    const lastResume = timer.pauses.at(-1)?.to ?? timer.startedAt;
    const runningSince = timer.pausedAt === null ? lastResume : at;
    return { kind: 'timer.takeOver', ...openingOf(timer), at, runningSince };
}

/** The session, and after it the record that it was a practice paper. */
export function writesToSave(timer: Timer, session: SessionPost): Write[] {
    if (!isPaper(timer.length)) return [session];
    const { id, subjectId, subjectName, startedAt } = timer;
    return [
        session,
        { kind: 'practice.save', id, subjectId, subjectName, startedAt },
    ];
}

export function sessionOf(
    { id, subjectId, subjectName, taskId, seenFocusMs }: Timer,
    span: Span,
    source: SessionSource
): SessionPost {
    const subject = { subjectId, subjectName };
    return {
        kind: 'session.post',
        id,
        ...subject,
        taskId,
        span,
        source,
        seenFocusMs,
    };
}

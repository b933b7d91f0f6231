import {
    countOnce,
    type Interval,
    type JudgedSession,
    judgeSession,
    parseIntervals,
    parseSpan,
    type SessionSource,
    shortenSession,
    stopStopwatch,
    type TimeShare,
} from '@study-timer-friends/rules';

import type { QueuedWrite } from '@/api/queue/writes';
import type { Session } from '@/api/types';
import type { SubjectChoice, Timer } from '@/stores/ledger';

import {
    isSessionWrite,
    type SessionChanges,
    type SessionPost,
} from './writes';

interface MergedSession extends JudgedSession, SubjectChoice {
    id: string;
    source: SessionSource;
    counted: boolean;
    voidedTime?: Interval[] | null;
    note: string;
    taskId: string | null;
    timezone: string;
    waiting: boolean;
    /** Why the server would not take it. */
    refusal: string | null;
}

/**
 * A session as this device knows it: the server's, with the user's unsent changes.
 * Totals add up `minutes`, which leaves out what another session covers.
 */
export type KnownSession = MergedSession & TimeShare;

function fromServer(session: Session): MergedSession {
    return {
        ...session,
        ...parseSpan(session),
        voidedTime: session.voidedTime && parseIntervals(session.voidedTime),
        note: session.note ?? '',
        waiting: false,
        refusal: null,
    };
}

function fromPost(
    { kind, span, seenFocusMs, ...post }: SessionPost,
    refusal: string | null,
    now: number,
    timezone: string
): MergedSession {
    const judged = judgeSession(
        { ...span, ...post },
        now,
        timezone,
        seenFocusMs
    );
    return {
        ...post,
        ...judged,
        counted: judged.uncountedReason === null && refusal === null,
        note: '',
        timezone,
        waiting: refusal === null,
        refusal,
    };
}

function edited(
    session: MergedSession,
    changes: SessionChanges
): MergedSession {
    const measured = shortenSession(session, changes.endedAt ?? Infinity);
    return {
        ...session,
        ...measured,
        ...changes.subject,
        counted: session.counted && measured.uncountedReason === null,
        note: changes.note ?? session.note,
        waiting: session.refusal === null,
    };
}

function withShares(sessions: MergedSession[]): KnownSession[] {
    const shares = countOnce(sessions);
    return sessions
        .map((session) => ({ ...session, ...shares.get(session.id)! }))
        .sort((a, b) => b.startedAt - a.startedAt);
}

/** Newest first. Merging by id is what keeps a session from showing twice. */
export function knownSessions(
    saved: Session[],
    queue: QueuedWrite[],
    now: number,
    timezone: string
): KnownSession[] {
    const byId = new Map(saved.map((one) => [one.id, fromServer(one)]));
    for (const { write, refusal } of queue) {
        if (!isSessionWrite(write)) continue;
        const session = byId.get(write.id);
        if (write.kind === 'session.post') {
            if (session) continue;
            byId.set(
                write.id,
                fromPost(write, refusal && refusal.message, now, timezone)
            );
        } else if (session && refusal === null) {
            if (write.kind === 'session.delete') byId.delete(write.id);
            else byId.set(write.id, edited(session, write.changes));
        }
    }
    return withShares([...byId.values()]);
}

/** The same sessions, and the timer as if it finished now. */
export function withRunningTimer(
    sessions: KnownSession[],
    timer: Timer,
    now: number,
    timezone: string
): KnownSession[] {
    const span = stopStopwatch(timer, now);
    const post = {
        ...timer,
        kind: 'session.post',
        source: 'timed',
        span,
    } as const;
    const others = sessions.filter(({ id }) => id !== timer.id);
    return withShares([...others, fromPost(post, null, now, timezone)]);
}

export const totalMinutes = (sessions: KnownSession[]) =>
    sessions.reduce((sum, { minutes }) => sum + minutes, 0);

import {
    type Closed,
    correctSpan,
    countOnce,
    cutByTakeOvers,
    type Interval,
    type JudgedSession,
    judgeSession,
    measureSpan,
    parseIntervals,
    parseSpan,
    type SessionSource,
    type Sitting,
    spanFocusMs,
    standingsInSitting,
    stopStopwatch,
    type TimeShare,
} from '@study-timer-friends/rules';

import type { QueuedWrite } from '@/api/queue/writes';
import { sittingFromWire } from '@/api/resources/timer/wire';
import type { Session } from '@/api/types';
import type { SubjectChoice, Timer } from '@/stores/ledger';

import {
    isEmptyPost,
    isSessionWrite,
    type SessionChanges,
    type SessionPost,
} from './writes';

interface MergedSession extends JudgedSession, Closed, SubjectChoice {
    id: string;
    source: SessionSource;
    counted: boolean;
    sitting: Sitting;
    round: number;
    provisional?: boolean;
    wasTakenOver: boolean;
    /** No later than this, which is all that Monday's grace needs to know. */
    arrivedAt: number;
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

function fromServer(session: Session, now: number): MergedSession {
    return {
        ...session,
        ...parseSpan(session),
        sitting: sittingFromWire(session.sitting),
        voidedTime: session.voidedTime && parseIntervals(session.voidedTime),
        note: session.note ?? '',
        wasTakenOver: session.takenOverAt !== null,
        arrivedAt: now,
        waiting: false,
        refusal: null,
    };
}

function fromPost(
    post: SessionPost,
    refusal: string | null,
    now: number,
    timezone: string
): MergedSession {
    const { id, source, subjectId, subjectName, taskId, round = 1 } = post;
    const sitting = (source === 'timed' && post.sitting) || {
        id,
        startedAt: post.span.startedAt,
    };
    const cut = cutByTakeOvers(
        { id, sitting, deviceId: null, ...post.span },
        post.takeOvers ?? []
    );
    const closedAt = post.closedAt ?? post.span.endedAt;
    const judged = judgeSession(
        { source, sitting, closedAt, ...cut.span },
        now,
        timezone,
        post.seenFocusMs
    );
    return {
        ...{
            id,
            source,
            subjectId,
            subjectName,
            taskId,
            round,
            sitting,
            timezone,
            refusal,
            closedAt,
        },
        ...judged,
        counted: judged.uncountedReason === null && refusal === null,
        note: '',
        wasTakenOver: cut.takenOverAt !== null,
        arrivedAt: now,
        waiting: refusal === null,
    };
}

function edited(
    session: MergedSession,
    changes: SessionChanges
): MergedSession {
    return {
        ...session,
        ...measureSpan(correctSpan(session, changes), session.uncountedReason),
        ...changes.subject,
        note: changes.note ?? session.note,
        waiting: session.refusal === null,
    };
}

/** As the server will, once the changes to these sittings have arrived. */
function restate(sessions: MergedSession[], changedSittings: Set<string>) {
    const standings = new Map(
        [...changedSittings].flatMap((id) => [
            ...standingsInSitting(
                sessions.filter(
                    ({ sitting, refusal }) => sitting.id === id && !refusal
                )
            ),
        ])
    );
    return sessions.map((session) => {
        const standing = standings.get(session.id);
        return standing
            ? {
                  ...session,
                  ...standing,
                  counted: standing.uncountedReason === null,
              }
            : session;
    });
}

function withShares(sessions: MergedSession[]): KnownSession[] {
    const shares = countOnce(sessions);
    return sessions
        .map((session) => ({ ...session, ...shares.get(session.id)! }))
        .sort((a, b) => b.startedAt - a.startedAt);
}

/** A pause that the server saved gives way to a record that went on from it. */
const outgrows = (post: SessionPost, saved: MergedSession) =>
    saved.provisional &&
    !saved.wasTakenOver &&
    post.source === 'timed' &&
    spanFocusMs(post.span) > spanFocusMs(saved);

/** Newest first. Merging by id is what keeps a session from showing twice. */
export function knownSessions(
    saved: Session[],
    queue: QueuedWrite[],
    now: number,
    timezone: string
): KnownSession[] {
    const byId = new Map(saved.map((one) => [one.id, fromServer(one, now)]));
    const changedSittings = new Set<string>();
    const emptyIds = new Set<string>();
    for (const { write, refusal } of queue) {
        if (!isSessionWrite(write)) continue;
        let session = byId.get(write.id);
        if (write.kind === 'session.post') {
            if (session && !outgrows(write, session)) continue;
            session = fromPost(
                write,
                refusal && refusal.message,
                now,
                timezone
            );
            byId.set(write.id, session);
            if (isEmptyPost(write)) emptyIds.add(write.id);
        } else if (session && refusal === null) {
            if (write.kind === 'session.delete') byId.delete(write.id);
            else byId.set(write.id, edited(session, write.changes));
        }
        if (session) changedSittings.add(session.sitting.id);
    }
    const restated = restate([...byId.values()], changedSittings);
    return withShares(restated.filter(({ id }) => !emptyIds.has(id)));
}

/** The same sessions, and the timer as if it finished now. */
export function withRunningTimer(
    sessions: KnownSession[],
    timer: Timer,
    now: number,
    timezone: string
): KnownSession[] {
    const span = stopStopwatch(timer, now);
    const running = fromPost(
        { ...timer, kind: 'session.post', source: 'timed', span },
        null,
        now,
        timezone
    );
    const others = sessions.filter(({ id }) => id !== timer.id);
    return withShares(
        restate([...others, running], new Set([timer.sitting.id]))
    );
}

export const totalMinutes = (sessions: { minutes: number }[]) =>
    sessions.reduce((sum, { minutes }) => sum + minutes, 0);

import {
    formatDate,
    formatMinutes,
    localDate,
    type SessionSource,
    type Sitting,
    type Span,
    type SpanCorrection,
    spanFocusMs,
    spanToIso,
    type TakeOver,
    toIso,
    wholeMinutes,
} from '@study-timer-friends/rules';

import { Refusal } from '@/api/errors';
import {
    familyTest,
    type Handlers,
    type WriteContext,
} from '@/api/queue/handler';
import { waitingWrites } from '@/api/queue/waiting';
import { zoneOf } from '@/api/resources/account/profileStore';
import {
    noteAlreadySaved,
    notePauseTakenOver,
} from '@/api/resources/timer/alreadySaved';
import { sittingToWire } from '@/api/resources/timer/wire';
import type { Session } from '@/api/types';
import { timeText } from '@/device/clockText';
import type { QueueEntry, SubjectChoice } from '@/stores/ledger';

import { cacheSession, findCachedSession } from './cache';

export interface SessionPost extends SubjectChoice {
    kind: 'session.post';
    id: string;
    source: SessionSource;
    span: Span;
    taskId: string | null;
    /** See Timer. The server has its own record, so this is not sent. */
    seenFocusMs?: number;
    /** These two come with a session that a timer made. */
    sitting?: Sitting;
    round?: number;
    /** When its sitting ended, if that was after its study did. */
    closedAt?: number;
    /** The timer that went on from it. */
    next?: { id: string; startedAt: number };
    /** The cuts that the server will make, so that it shows rightly meanwhile. */
    takeOvers?: TakeOver[];
}

export interface SessionChanges extends SpanCorrection {
    subject?: SubjectChoice;
    note?: string;
    /** The note that the edit began from. */
    previousNote?: string;
    /** "I kept studying here". */
    keptWhole?: true;
}

export type SessionWrite =
    | SessionPost
    | { kind: 'session.edit'; id: string; changes: SessionChanges }
    | { kind: 'session.delete'; id: string };

function deletedElsewhere(error: unknown): null {
    if (error instanceof Refusal && error.code === 'session_deleted') {
        return null;
    }
    throw error;
}

/** `reply` holds the session as stored, or null once it is deleted. */
async function storeReply(
    { cache }: WriteContext,
    id: string,
    reply: Promise<{ data: Session } | null>
) {
    const stored = (await reply.catch(deletedElsewhere))?.data ?? null;
    await cacheSession(cache.queryClient, id, stored);
    await cache.save();
    return stored;
}

function findSession({ ledger, cache }: WriteContext, id: string) {
    for (const { write } of ledger.getState().queue) {
        if (
            isSessionWrite(write) &&
            write.kind === 'session.post' &&
            write.id === id
        ) {
            return { ...write, ...write.span };
        }
    }
    const saved = findCachedSession(cache.queryClient, id);
    return saved && { ...saved, startedAt: Date.parse(saved.startedAt) };
}

/** Such as "Chemistry at 16:00 on Tue 5 Jan", whether it is saved or waiting. */
function nameSession(account: WriteContext, id: string): string {
    const session = findSession(account, id);
    if (!session) return 'a session';
    const { subjectName, startedAt } = session;
    const zone = zoneOf(account.profile.getState());
    const day = formatDate(localDate(startedAt, zone), 'ddd D MMM');
    return `${subjectName} at ${timeText(startedAt, zone)} on ${day}`;
}

export const sessionRecord = (id: string) => `session:${id}`;

const shared = {
    recordsOf: ({ id }: SessionWrite) => [sessionRecord(id)],
    makesStale: ['sessions', 'squads'],
} as const;

export const SESSION_WRITES: Handlers<SessionWrite> = {
    'session.post': {
        ...shared,
        effect: 'creates',
        isStamped: true,
        alsoDelays: ({ next }) => (next ? [sessionRecord(next.id)] : []),
        // The week's room, the time and the server's catalogue can all change.
        retryableCodes: [
            'too_many_sessions',
            'invalid_input',
            'unknown_subject',
        ],
        async deliver(account, post) {
            const {
                id,
                subjectId,
                source,
                taskId,
                span,
                round,
                closedAt,
                next,
            } = post;
            const body = {
                ...{ id, subjectId, source, taskId, round },
                ...spanToIso(span),
                sitting: post.sitting && sittingToWire(post.sitting),
                deviceId: account.deviceId,
                closedAt: closedAt === undefined ? undefined : toIso(closedAt),
                next: next && { id: next.id, startedAt: toIso(next.startedAt) },
            };
            const reply = account.client.postSession(null, body);
            const stored = await storeReply(account, id, reply);
            if (source === 'added' && stored?.source === 'timed') {
                noteAlreadySaved(account, { ...post, ...span });
            } else if (stored?.takenOverAt) {
                notePauseTakenOver(account, id);
            }
        },
        describe({ span, subjectName }, { profile }) {
            const length = formatMinutes(wholeMinutes(spanFocusMs(span)));
            const date = localDate(span.startedAt, zoneOf(profile.getState()));
            return `${subjectName}, ${length} on ${formatDate(date, 'ddd D MMM')}`;
        },
    },
    'session.edit': {
        ...shared,
        effect: 'changes',
        goneCode: 'session_not_found',
        retryableCodes: ['note_changed'],
        deliver(
            account,
            { id, changes: { subject, endedAt, pause, ...rest } }
        ) {
            const body = {
                ...rest,
                subjectId: subject?.subjectId,
                endedAt: endedAt === undefined ? undefined : toIso(endedAt),
                pause: pause && {
                    from: toIso(pause.from),
                    to: toIso(pause.to),
                },
            };
            const reply = account.client.updateSession({ id }, body);
            return storeReply(account, id, reply);
        },
        describe({ id, changes: { subject, note, pause } }, account) {
            const part = subject
                ? 'subject of'
                : note === undefined
                  ? pause
                      ? 'break in'
                      : 'end of'
                  : 'note on';
            // Or a note that was refused could not be read again.
            const words = note ? `: “${note}”` : '';
            return `The ${part} ${nameSession(account, id)}${words}`;
        },
    },
    'session.delete': {
        ...shared,
        effect: 'deletes',
        deliver(account, { id }) {
            const reply = account.client.deleteSession({ id }).then(() => null);
            return storeReply(account, id, reply);
        },
        describe: ({ id }, account) => `Deleting ${nameSession(account, id)}`,
    },
};

export const isSessionWrite = familyTest<SessionWrite>(SESSION_WRITES);

/** It only tells the server that a timer ended with nothing to add to its sitting. */
export const isEmptyPost = ({ id, span, sitting }: SessionPost) =>
    span.endedAt === span.startedAt && id !== (sitting?.id ?? id);

export const countWaitingSessions = (queue: QueueEntry<{ kind: string }>[]) =>
    waitingWrites(queue)
        .filter(isSessionWrite)
        .filter((write) => write.kind === 'session.post' && !isEmptyPost(write))
        .length;

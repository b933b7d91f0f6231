import {
    addedStudyProblem,
    cutSpan,
    judgeSession,
    measureSpan,
    type SessionSource,
    shiftIntervals,
    type Span,
    spanProblem,
} from '@study-timer-friends/rules';

import { Refusal, refuseProblem } from '@/errors';
import * as sessionRows from '@/repositories/sessions';
import * as subjectRows from '@/repositories/subjects';
import * as taskRows from '@/repositories/tasks';
import { type Account, withAccount } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { recountAround } from '@/services/league/scores';
import { announceTimer } from '@/services/squads/presence';

import { findLiving, withCounted } from './sessionHistory';

export interface PostedSession extends Span {
    id: string;
    subjectId: string;
    source: SessionSource;
    taskId: string | null;
    note: string | null;
}

/** Judges, saves and scores a session. Null if nothing could be inserted. */
export async function saveIfNew(
    context: ServiceContext,
    account: Account,
    posted: PostedSession
) {
    const { id: userId, timezone } = account;
    const judged = judgeSession(posted, context.clock(), timezone);
    const row = { userId, timezone, ...posted, ...judged };
    const saved = await sessionRows.insertIfNew(context.database, row);
    if (!saved) return null;
    if (!row.uncountedReason) await recountAround(context, account, row);
    const { endedTimer, ...links } = saved;
    return { session: { ...row, ...links }, endedTimer };
}

function shiftSpan({ startedAt, endedAt, pauses }: Span, by: number): Span {
    return {
        startedAt: startedAt + by,
        endedAt: endedAt + by,
        pauses: shiftIntervals(pauses, by),
    };
}

/** The device's own record replaces the one that Take over made. */
async function replaceInterim(
    context: ServiceContext,
    account: Account,
    interim: sessionRows.StoredSession,
    posted: PostedSession
) {
    const { database } = context;
    const { userId, id, takenOverAt, uncountedReason } = interim;
    const edited = new Set(interim.interimEdits);

    // The stored start differs only if the device's clock was ahead.
    const span = shiftSpan(posted, interim.startedAt - posted.startedAt);
    const latestEnd = edited.has('endedAt') ? interim.endedAt : takenOverAt;
    const measured = measureSpan(
        cutSpan(span, latestEnd ?? interim.endedAt),
        uncountedReason === 'too_short' ? null : uncountedReason
    );
    const [subject] = await subjectRows.findUsable(database, {
        userId,
        id: edited.has('subjectId') ? interim.subjectId : posted.subjectId,
    });
    const task = posted.taskId
        ? await taskRows.find(database, userId, posted.taskId)
        : undefined;
    await sessionRows.update(database, interim, {
        ...measured,
        subjectId: subject?.id ?? interim.subjectId,
        taskId: task?.id ?? null,
        note: edited.has('note') ? interim.note : posted.note,
        interimEdits: null,
    });
    await recountAround(context, account, {
        ...interim,
        endedAt: Math.max(interim.endedAt, measured.endedAt),
    });
    return (await sessionRows.find(database, userId, id))!;
}

async function receive(
    context: ServiceContext,
    account: Account,
    posted: PostedSession
) {
    const problem =
        posted.source === 'added'
            ? addedStudyProblem(posted, context.clock())
            : null;
    const saved = problem ? null : await saveIfNew(context, account, posted);
    if (saved) return { ...saved, changed: true };

    const stored = await findLiving(context, account.id, posted.id);
    if (!stored) {
        refuseProblem(problem);
        throw new Refusal('unknown_subject');
    }
    const changed = stored.interimEdits !== null;
    const session = changed
        ? await replaceInterim(context, account, stored, posted)
        : stored;
    return { session, changed, endedTimer: false };
}

/** Saves a session exactly once, however often it is posted. */
export async function postSession(
    context: ServiceContext,
    userId: string,
    posted: PostedSession
) {
    refuseProblem(spanProblem(posted));
    const { session, changed, endedTimer } = await withAccount(
        context,
        userId,
        (account) => receive(context, account, posted)
    );
    if (changed) context.publisher.publish([userId], 'sessions:changed', {});
    if (endedTimer) await announceTimer(context, userId);
    return withCounted(session);
}

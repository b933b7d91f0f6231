import { addedStudyProblem, spanProblem } from '@study-timer-friends/rules';

import { Refusal, refuseProblem } from '@/errors';
import { merged } from '@/merged';
import * as sessionRows from '@/repositories/sessions/sessions';
import * as takeOverRows from '@/repositories/timer/takeOvers';
import { type Account, withAccount } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { announceTimer } from '@/services/squads/presence';
import { requireSubject } from '@/services/studies/subjects';
import { saveOwnRecord } from '@/services/timer/takenOverPart';

import { judgeOnArrival } from './grace';
import { findLiving, withCounted } from './sessionHistory';
import {
    type PostedSession,
    saveIfNew,
    saveIfUnchanged,
} from './sessionSaving';

/** Nothing if the post is neither a retry nor a taken-over timer's record. */
async function receiveKnown(
    context: ServiceContext,
    account: Account,
    posted: PostedSession
) {
    const { database } = context;
    const stored = await sessionRows.find(database, {
        userId: account.id,
        id: posted.id,
    });
    // Added study is a guess at an end, which a saved session already has.
    const isFinal = stored?.interimEdits === null || posted.source === 'added';
    if (stored && isFinal) return { session: stored, changed: false };

    const takeOver = await takeOverRows.remove(database, account.id, posted.id);
    if (takeOver) {
        const session = await saveOwnRecord(
            context,
            account,
            takeOver,
            stored,
            posted
        );
        return { session, changed: true };
    }
    const session = await findLiving(context, account.id, posted.id);
    return session && { session, changed: false };
}

async function judge(
    context: ServiceContext,
    account: Account,
    posted: PostedSession
): Promise<sessionRows.NewSession> {
    const { id: userId, timezone } = account;
    const judged = await judgeOnArrival(context, account, posted);
    return merged({ userId, timezone, ...posted }, judged);
}

/** Settles any post. The caller holds her row. */
async function receive(
    context: ServiceContext,
    account: Account,
    posted: PostedSession
) {
    const problem =
        posted.source === 'added'
            ? addedStudyProblem(posted, context.clock())
            : null;
    if (!problem) {
        const row = await judge(context, account, posted);
        const saved = await saveIfNew(context, account, row);
        if (saved) return { ...saved, changed: true };
    }
    const known = await receiveKnown(context, account, posted);
    if (known) return { ...known, endedTimer: false };

    refuseProblem(problem);
    await requireSubject(context, account.id, posted.subjectId);
    throw new Refusal('too_many_sessions');
}

/** The second try waits for her row, so no race can make it need a third. */
async function receiveInTwoTries(
    context: ServiceContext,
    caller: Account,
    posted: PostedSession
) {
    const row = await judge(context, caller, posted);
    const saved = await saveIfUnchanged(context, caller, row);
    if (saved) return { changed: true, ...saved };
    return withAccount(context, caller.id, (account) =>
        receive(context, account, posted)
    );
}

/** Saves a session exactly once, however often it is posted. */
export async function postSession(
    context: ServiceContext,
    caller: Account,
    posted: PostedSession
) {
    refuseProblem(spanProblem(posted));
    const { id: userId } = caller;
    const { session, changed, endedTimer } = await receiveInTwoTries(
        context,
        caller,
        posted
    );
    if (changed) context.publisher.publish([userId], 'sessions:changed', {});
    if (endedTimer) await announceTimer(context, userId);
    // Refused only now, so that the interim record's removal has committed.
    if (!session) throw new Refusal('session_deleted');
    return withCounted(session);
}

import { addedStudyProblem, spanProblem } from '@study-timer-friends/rules';

import { Refusal, refuseProblem } from '@/errors';
import * as sessionRows from '@/repositories/sessions';
import * as takeOverRows from '@/repositories/takeOvers';
import { type Account, withAccount } from '@/services/account/accounts';
import { requireSubject } from '@/services/account/subjects';
import type { ServiceContext } from '@/services/context';
import { announceTimer } from '@/services/squads/presence';

import { judgeOnArrival } from './grace';
import { findLiving, withCounted } from './sessionHistory';
import { type PostedSession, saveIfNew } from './sessionSaving';
import { saveOwnRecord } from './takenOverPart';

/** Nothing if the post is neither a retry nor a taken-over timer's record. */
async function receiveKnown(
    context: ServiceContext,
    account: Account,
    posted: PostedSession
) {
    const { database } = context;
    const stored = await sessionRows.find(database, account.id, posted.id);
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

async function receive(
    context: ServiceContext,
    account: Account,
    posted: PostedSession
) {
    const { id: userId, timezone } = account;
    const problem =
        posted.source === 'added'
            ? addedStudyProblem(posted, context.clock())
            : null;
    if (!problem) {
        const judged = await judgeOnArrival(context, account, posted);
        const row = { userId, timezone, ...posted, ...judged };
        const saved = await saveIfNew(context, account, row);
        if (saved) return { ...saved, changed: true };
    }
    const known = await receiveKnown(context, account, posted);
    if (known) return { ...known, endedTimer: false };

    refuseProblem(problem);
    await requireSubject(context, userId, posted.subjectId);
    throw new Refusal('too_many_sessions');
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
    // Refused only now, so that the interim record's removal has committed.
    if (!session) throw new Refusal('session_deleted');
    return withCounted(session);
}

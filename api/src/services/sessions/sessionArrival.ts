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
import { type PostedSession, saveIfNew } from './sessionSaving';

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

const problemOf = ({ clock }: ServiceContext, posted: PostedSession) =>
    posted.source === 'added' ? addedStudyProblem(posted, clock()) : null;

/** Null if it is not a new session, or could not be saved on those terms. */
async function receiveNew(
    context: ServiceContext,
    account: Account,
    posted: PostedSession,
    isLocked: boolean
) {
    if (problemOf(context, posted)) return null;
    const { id: userId, timezone } = account;
    const judged = await judgeOnArrival(context, account, posted);
    const row = merged({ userId, timezone, ...posted }, judged);
    const saved = await saveIfNew(context, account, row, { isLocked });
    return saved && { changed: true, ...saved };
}

/** Settles any post, and cannot lose a race. */
function receiveUnderLock(
    context: ServiceContext,
    userId: string,
    posted: PostedSession
) {
    return withAccount(context, userId, async (account) => {
        const saved = await receiveNew(context, account, posted, true);
        if (saved) return saved;
        const known = await receiveKnown(context, account, posted);
        if (known) return { ...known, endedTimer: false };
        refuseProblem(problemOf(context, posted));
        await requireSubject(context, userId, posted.subjectId);
        throw new Refusal('too_many_sessions');
    });
}

/** Saves a session exactly once, however often it is posted. */
export async function postSession(
    context: ServiceContext,
    caller: Account,
    posted: PostedSession
) {
    refuseProblem(spanProblem(posted));
    const { id: userId } = caller;
    const { session, changed, endedTimer } =
        (await receiveNew(context, caller, posted, false)) ??
        (await receiveUnderLock(context, userId, posted));
    if (changed) context.publisher.publish([userId], 'sessions:changed', {});
    if (endedTimer) await announceTimer(context, userId);
    // Refused only now, so that the interim record's removal has committed.
    if (!session) throw new Refusal('session_deleted');
    return withCounted(session);
}

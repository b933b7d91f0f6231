import {
    addedStudyProblem,
    idAfter,
    sittingProblem,
    spanProblem,
    withoutTime,
} from '@study-timer-friends/rules';

import { Refusal, refuseProblem } from '@/errors';
import * as sessionRows from '@/repositories/sessions/sessions';
import * as timerRows from '@/repositories/timer/timers';
import { type Account, withAccount } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { announceTimer } from '@/services/squads/presence';
import { requireSubject } from '@/services/studies/subjects';

import type { TimedRecord } from './sessionDecision';
import { findLiving, findTimerEnd, toReply } from './sessionHistory';
import { saveRecord } from './sessionSaving';

const problemOf = ({ clock }: ServiceContext, posted: TimedRecord) =>
    posted.source === 'added' ? addedStudyProblem(posted, clock()) : null;

/**
 * Added study is a guess at an end, and changes nothing that the server saved.
 * What it adds after a pause that was saved becomes a session of its own.
 */
async function addAfter(
    context: ServiceContext,
    account: Account,
    interim: sessionRows.StoredSession,
    posted: TimedRecord
) {
    const pauses = posted.pauses.filter(({ from }) => from >= interim.endedAt);
    const startedAt = pauses.shift()?.to ?? posted.endedAt;
    const rest = { ...posted, id: idAfter(posted.id), startedAt, pauses };
    if (interim.takenOverAt === null && !problemOf(context, rest)) {
        await saveRecord(context, account, rest, { isLocked: true });
    }
    const endedTimer = await timerRows.remove(
        context.database,
        account.id,
        posted.id
    );
    return { session: interim, endedTimer, changed: true };
}

/**
 * What a Take over saved beyond the end of this record passes to the timer
 * that went on from it, with the user's corrections.
 */
async function passOnRest(
    context: ServiceContext,
    account: Account,
    interim: sessionRows.StoredSession,
    next: NonNullable<TimedRecord['next']>
) {
    const { takenOverAt, interimEdits, pauses } = interim;
    if (takenOverAt === null || takenOverAt <= next.startedAt) return;
    if (next.startedAt < interim.startedAt) return;
    if ((await findTimerEnd(context, account.id, next.id)) !== null) return;
    const endedAt = Math.max(interim.endedAt, next.startedAt);
    const rest = {
        ...interim,
        ...withoutTime(
            { startedAt: next.startedAt, endedAt, pauses: [] },
            pauses
        ),
        id: next.id,
        note: null,
        interimEdits: interimEdits!.filter((field) => field !== 'note'),
    };
    await saveRecord(
        context,
        account,
        { ...rest, interim: { takenOverAt } },
        { isLocked: true, replaced: rest }
    );
}

/** Settles any post, and cannot lose a race. */
async function receiveUnderLock(
    context: ServiceContext,
    account: Account,
    posted: TimedRecord
) {
    const stored = await findLiving(context, account.id, posted.id);
    if (stored?.interimEdits === null)
        return { session: stored, endedTimer: false, changed: false };
    if (stored && posted.source === 'added')
        return addAfter(context, account, stored, posted);

    refuseProblem(problemOf(context, posted));
    const terms = { isLocked: true, replaced: stored };
    const saved =
        (await saveRecord(context, account, posted, terms)) ??
        // The device's subject may be gone by now, and the server's is not.
        (stored &&
            (await saveRecord(
                context,
                account,
                { ...posted, subjectId: stored.subjectId },
                terms
            )));
    if (saved && stored && posted.next)
        await passOnRest(context, account, stored, posted.next);
    if (saved) return { changed: true, ...saved };
    await requireSubject(context, account.id, posted.subjectId);
    throw new Refusal('too_many_sessions');
}

/** Saves a session exactly once, however often it is posted. */
export async function postSession(
    context: ServiceContext,
    caller: Account,
    posted: TimedRecord
) {
    refuseProblem(spanProblem(posted) ?? sittingProblem(posted));
    const { id: userId } = caller;
    const usual =
        posted.source === 'timed' &&
        (await saveRecord(context, caller, posted, { isLocked: false }));
    const { session, changed, endedTimer } = usual
        ? { changed: true, ...usual }
        : await withAccount(context, userId, (account) =>
              receiveUnderLock(context, account, posted)
          );
    if (changed) context.publisher.publish([userId], 'sessions:changed', {});
    // A device asks what was cut when it hears that the timer has changed.
    if (endedTimer || (changed && session.uncut))
        await announceTimer(context, userId);
    // Refused only now, so that what it did to an interim record has committed.
    if (sessionRows.isEmptied(session)) throw new Refusal('session_deleted');
    return toReply(session);
}

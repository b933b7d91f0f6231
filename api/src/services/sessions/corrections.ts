import {
    correctSpan,
    cutByTakeOvers,
    DAY_MS,
    focusSeenInTime,
    type Interval,
    LIMITS,
    measureSpan,
    mergeNotes,
    type SpanCorrection,
    spanOf,
    type TakeOver,
    textProblem,
    TOO_MANY_PAUSES,
} from '@study-timer-friends/rules';
import { isDeepStrictEqual } from 'node:util';

import { Refusal, refuseProblem } from '@/errors';
import type { Account } from '@/repositories/account/users';
import * as practiceRows from '@/repositories/exams/practice';
import * as sessionRows from '@/repositories/sessions/sessions';
import * as cheerRows from '@/repositories/squads/cheers';
import * as takeOverRows from '@/repositories/timer/takeOvers';
import { withAccount } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { requireSubject } from '@/services/studies/subjects';

import { recut } from './sessionDecision';
import { findLiving, toReply } from './sessionHistory';
import { settleSitting } from './sittings';

type Stored = sessionRows.StoredSession;

export interface Correction extends SpanCorrection {
    subjectId?: string;
    note?: string | null;
    /** The note that the edit began from, which tells if another device has changed it. */
    previousNote?: string;
    /** "I kept studying here". */
    keptWhole?: true;
}

function correctionProblem(stored: Stored, { endedAt, pause }: Correction) {
    if (endedAt !== undefined && endedAt > (stored.uncut ?? stored).endedAt)
        return 'A session can only end earlier.';
    if (endedAt !== undefined && endedAt < stored.startedAt)
        return 'A session cannot end before it starts.';
    if (pause && pause.to <= pause.from)
        return 'A break must end after it starts.';
    const isFull =
        correctSpan(stored, { pause }).pauses.length > LIMITS.pausesPerSession;
    return isFull ? TOO_MANY_PAUSES : null;
}

function noteAfter(stored: Stored, { note, previousNote }: Correction) {
    if (note === undefined) return stored.note;
    if (previousNote === undefined) return note || null;
    const both = mergeNotes(stored.note ?? '', previousNote, note ?? '');
    if (textProblem('note', both)) throw new Refusal('note_changed');
    return both || null;
}

/** The time that a correction takes out of what the user could see. */
function removedBy(
    { startedAt, endedAt: end }: Stored,
    { endedAt = end, pause }: Correction
) {
    return [
        { from: endedAt, to: end },
        pause && {
            from: Math.max(pause.from, startedAt),
            to: Math.min(pause.to, end),
        },
    ].filter(
        (time): time is Interval => time !== undefined && time.from < time.to
    );
}

function changesFor(
    before: Stored,
    correction: Correction
): Partial<sessionRows.SessionRow> {
    const { keptWhole = before.keptWhole } = correction;
    const restored =
        correction.keptWhole && recut({ ...before, keptWhole }, []);
    const stored = { ...before, ...restored };
    const { uncut, interimEdits, interimRemovals } = stored;
    const removed = removedBy(stored, correction);
    const fields = {
        subjectId: correction.subjectId ?? stored.subjectId,
        note: noteAfter(stored, correction),
    };
    return {
        ...restored,
        ...(removed.length > 0 &&
            measureSpan(
                correctSpan(stored, correction),
                stored.uncountedReason
            )),
        ...fields,
        keptWhole,
        uncut: uncut && correctSpan(uncut, correction),
        interimRemovals: interimRemovals && [...interimRemovals, ...removed],
        interimEdits:
            interimEdits &&
            (['subjectId', 'note'] as const).filter(
                (field) =>
                    interimEdits.includes(field) ||
                    fields[field] !== stored[field]
            ),
    };
}

const scoredPartOf = (session: Stored) => [
    spanOf(session),
    session.subjectId,
    session.durationMin,
    session.uncountedReason,
];

async function store(
    context: ServiceContext,
    account: Account,
    stored: Stored,
    changes: Partial<sessionRows.SessionRow>
) {
    await sessionRows.update(context.database, stored, changes);
    const next = { ...stored, ...changes };
    if (!isDeepStrictEqual(scoredPartOf(next), scoredPartOf(stored))) {
        await settleSitting(context, account, stored.sitting.id, [
            stored,
            next,
        ]);
    }
}

export async function correct(
    context: ServiceContext,
    userId: string,
    id: string,
    correction: Correction
) {
    const session = await withAccount(context, userId, async (account) => {
        const stored = await findLiving(context, userId, id);
        if (!stored) throw new Refusal('session_not_found');
        refuseProblem(correctionProblem(stored, correction));
        const subjectId =
            correction.subjectId &&
            (await requireSubject(context, userId, correction.subjectId)).id;
        const changes = changesFor(stored, { ...correction, subjectId });
        await store(context, account, stored, changes);
        return (await sessionRows.find(context.database, { userId, id }))!;
    });
    context.publisher.publish([userId], 'sessions:changed', {});
    if (sessionRows.isEmptied(session)) throw new Refusal('session_deleted');
    return toReply(session);
}

const reachOf = ({ startedAt, at }: TakeOver) => ({
    from: Math.min(startedAt, at) - DAY_MS,
    to: at,
});

/** The study that took over would be too late to make up for such a cut. */
export async function cutsClosedWeek(
    { database, clock }: ServiceContext,
    userId: string,
    tap: TakeOver
) {
    const nearby = await sessionRows.listTimedWithin(
        database,
        userId,
        reachOf(tap)
    );
    return nearby.some(
        (stored) =>
            stored.uncountedReason === null &&
            focusSeenInTime(stored, clock(), stored.timezone) === null &&
            cutByTakeOvers(stored, [tap]).takenOverAt !== null
    );
}

/** Applies the user's Take overs afresh to the sessions that this one may touch. */
export async function recutAround(
    context: ServiceContext,
    account: Account,
    tap: TakeOver
) {
    const { database } = context;
    const reach = reachOf(tap);
    const nearby = await sessionRows.listTimedWithin(
        database,
        account.id,
        reach
    );
    const taps = await takeOverRows.listSince(database, account.id, reach.from);
    for (const stored of nearby) {
        const changes = recut(stored, taps);
        const isSame = isDeepStrictEqual(
            spanOf({ ...stored, ...changes }),
            spanOf(stored)
        );
        if (!isSame) await store(context, account, stored, changes);
    }
}

export async function remove(
    context: ServiceContext,
    userId: string,
    id: string
) {
    const { database, publisher } = context;
    const removed = await withAccount(context, userId, async (account) => {
        const stored = await sessionRows.find(database, { userId, id });
        if (!stored) return false;
        await cheerRows.removeForTimer(database, userId, id);
        if (stored.interimEdits) {
            // Its device may have studied on offline, and only this much was deleted.
            const emptied = changesFor(stored, {
                endedAt: stored.startedAt,
                note: null,
            });
            await store(context, account, stored, emptied);
            await practiceRows.removeTimed(database, userId, id);
            return true;
        }
        const endedAt = stored.takenOverAt ?? stored.endedAt;
        await sessionRows.remove(database, userId, id);
        await sessionRows.insertTombstone(database, { userId, id, endedAt });
        await settleSitting(context, account, stored.sitting.id, [stored]);
        return true;
    });
    if (removed) publisher.publish([userId], 'sessions:changed', {});
}

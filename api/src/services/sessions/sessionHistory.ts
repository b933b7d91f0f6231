import { shortenSession } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as sessionRows from '@/repositories/sessions/sessions';
import * as cheerRows from '@/repositories/squads/cheers';
import * as takeOverRows from '@/repositories/timer/takeOvers';
import { withAccount } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { recountAround } from '@/services/league/scores';
import { requireSubject } from '@/services/studies/subjects';

type Stored = sessionRows.StoredSession;

const CORRECTABLE = ['endedAt', 'subjectId', 'note'] as const;
type Correction = Partial<Pick<Stored, (typeof CORRECTABLE)[number]>>;

export function withCounted<Row extends sessionRows.NewSession>(session: Row) {
    return { counted: session.uncountedReason === null, ...session };
}

/** The user's session of that id, if any. Refuses a deleted one. */
export async function findLiving(
    { database }: ServiceContext,
    userId: string,
    id: string
) {
    const session = await sessionRows.find(database, { userId, id });
    if (
        !session &&
        (await sessionRows.findTombstone(database, { userId, id }))
    ) {
        throw new Refusal('session_deleted');
    }
    return session;
}

const timerEndOf = (session: Stored) => session.takenOverAt ?? session.endedAt;

/** When the timer of that id ended, if it ever became a session. */
export async function findTimerEnd(
    { database }: ServiceContext,
    userId: string,
    id: string
): Promise<number | null> {
    const session = await sessionRows.find(database, { userId, id });
    if (session) return timerEndOf(session);
    const tombstone = await sessionRows.findTombstone(database, { userId, id });
    return tombstone?.endedAt ?? null;
}

/** One page, newest first. `next` is the cursor for the page after it. */
export async function list(
    { database }: ServiceContext,
    userId: string,
    query: sessionRows.HistoryQuery
) {
    const limit = query.limit + 1;
    const rows = await sessionRows.list(database, userId, { ...query, limit });
    const items = rows.slice(0, query.limit).map(withCounted);
    return { items, next: rows.length === limit ? items.at(-1) : undefined };
}

function changesFor(
    stored: Stored,
    correction: Correction
): Partial<sessionRows.SessionRow> {
    const { endedAt, subjectId, note } = { ...stored, ...correction };
    if (endedAt > stored.endedAt) {
        throw new Refusal('invalid_input', 'A session can only end earlier.');
    }
    if (endedAt < stored.startedAt) {
        throw new Refusal(
            'invalid_input',
            'A session cannot end before it starts.'
        );
    }
    const next = {
        ...(endedAt < stored.endedAt && shortenSession(stored, endedAt)),
        endedAt,
        subjectId,
        note: note || null,
    };
    const { interimEdits } = stored;
    return {
        ...next,
        interimEdits:
            interimEdits &&
            CORRECTABLE.filter(
                (field) =>
                    interimEdits.includes(field) ||
                    next[field] !== stored[field]
            ),
    };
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
        const changes = changesFor(stored, correction);
        const { name: subjectName } = await requireSubject(
            context,
            userId,
            correction.subjectId ?? stored.subjectId
        );
        await sessionRows.update(context.database, stored, changes);
        const mayScoreAnew =
            changes.endedAt !== stored.endedAt ||
            changes.subjectId !== stored.subjectId;
        if (mayScoreAnew && !stored.uncountedReason) {
            await recountAround(context, account, stored);
        }
        return { ...stored, ...changes, subjectName };
    });
    context.publisher.publish([userId], 'sessions:changed', {});
    return withCounted(session);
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
        const endedAt = timerEndOf(stored);
        await sessionRows.remove(database, userId, id);
        await takeOverRows.remove(database, userId, id);
        await sessionRows.insertTombstone(database, {
            userId,
            id,
            endedAt,
        });
        await cheerRows.removeForTimer(database, userId, id);
        if (!stored.uncountedReason) {
            await recountAround(context, account, stored);
        }
        return true;
    });
    if (removed) publisher.publish([userId], 'sessions:changed', {});
}

import { DAY_MS, spanFocusMs, wholeMinutes } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import type { DecidedSession } from '@/repositories/sessions/newSessions';
import * as sessionRows from '@/repositories/sessions/sessions';
import type { ServiceContext } from '@/services/context';

type Stored = sessionRows.StoredSession;

export function toReply(
    session: DecidedSession & Pick<Stored, 'sitting' | 'subjectName'>
) {
    const { uncountedReason, interimEdits, uncut } = session;
    return Object.assign(session, {
        counted: uncountedReason === null,
        provisional: interimEdits !== null,
        cutMin:
            uncut && !interimEdits
                ? wholeMinutes(spanFocusMs(uncut) - spanFocusMs(session))
                : 0,
    });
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

/** When the timer of that id ended. Null if it may go on, as after a pause that the server saved. */
export async function findTimerEnd(
    { database }: ServiceContext,
    userId: string,
    id: string
): Promise<number | null> {
    const session = await sessionRows.find(database, { userId, id });
    if (session)
        return (
            session.takenOverAt ??
            (session.interimEdits ? null : session.endedAt)
        );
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
    const items = rows.slice(0, query.limit).map(toReply);
    return { items, next: rows.length === limit ? items.at(-1) : undefined };
}

// A device that has been away for longer is told of no cut.
const CUTS_TOLD_FOR_MS = 30 * DAY_MS;

/** That device's sessions from which a Take over has cut a minute or more. */
export async function listShortened(
    { database, clock }: ServiceContext,
    userId: string,
    deviceId: string
) {
    const starts = { from: clock() - CUTS_TOLD_FOR_MS, to: clock() };
    const cut = await sessionRows.listCutWithin(
        database,
        userId,
        deviceId,
        starts
    );
    return cut.map(toReply).filter(({ cutMin }) => cutMin > 0);
}

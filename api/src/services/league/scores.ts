import {
    scoreWeek,
    shiftWeekKey,
    type Span,
    weekKeyAt,
} from '@study-timer-friends/rules';

import * as scoreRows from '@/repositories/scores';
import * as userRows from '@/repositories/users';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';

import { boardKeyFor, seatFor } from './boardKeys';

/**
 * The one recount: her score, subject boards and university total for a week,
 * from its sessions alone. The caller holds her row. Returns what it read.
 */
async function recountWeek(
    { database }: ServiceContext,
    account: Account,
    weekKey: string
): Promise<scoreRows.CountedSession[]> {
    const week = { userId: account.id, weekKey };
    const { seat: held, sessions } = await scoreRows.readWeek(database, week);
    const { minutes, credits } = scoreWeek(sessions, weekKey);
    if (!held && credits.size === 0) return sessions;

    const seat = held ?? seatFor(account);
    if (!held) await scoreRows.takeSeat(database, { ...week, ...seat });

    const boards = new Map<string, number>();
    for (const session of sessions) {
        const credit = credits.get(session.id)?.minutes;
        if (!credit) continue;
        const key = boardKeyFor(weekKey, seat, session);
        boards.set(key, (boards.get(key) ?? 0) + credit);
    }

    const visible = account.shareLeaderboards;
    const sharedMinutes = visible && seat.universityId ? minutes : 0;
    const sharedBefore = held?.sharedMinutes ?? 0;
    await scoreRows.writeWeek(database, {
        userId: account.id,
        weekKey,
        minutes,
        visible,
        boardKeys: [...boards.keys()],
        boardMinutes: [...boards.values()],
        universityId: seat.universityId,
        sharedMinutes,
        sharedMinutesChange: sharedMinutes - sharedBefore,
        activeStudentsChange:
            Math.sign(sharedMinutes) - Math.sign(sharedBefore),
    });
    return sessions;
}

/** Recounts a session's week, and any other whose sessions it overlaps. */
export async function recountAround(
    context: ServiceContext,
    account: Account,
    { weekKey, startedAt, endedAt }: Span & { weekKey: string }
) {
    const nearby = await recountWeek(context, account, weekKey);
    const overlapped = nearby
        .filter((other) => other.weekKey !== weekKey)
        .filter((other) => other.startedAt < endedAt)
        .filter((other) => other.endedAt > startedAt);
    for (const otherWeek of new Set(overlapped.map((one) => one.weekKey))) {
        await recountWeek(context, account, otherWeek);
    }
}

async function recountWithNeighbours(
    context: ServiceContext,
    account: Account,
    weekKey: string
) {
    for (const offset of [-1, 0, 1]) {
        await recountWeek(context, account, shiftWeekKey(weekKey, offset));
    }
}

/** Recounts each week that a board may be showing, in any zone. */
export function recountCurrentWeeks(context: ServiceContext, account: Account) {
    const weekKey = weekKeyAt(context.clock(), account.timezone);
    return recountWithNeighbours(context, account, weekKey);
}

/** Follows up the sessions that a moderator has voided. */
export async function recountMarkedWeeks(context: ServiceContext) {
    const { database } = context;
    for (const week of await scoreRows.listMarkedWeeks(database)) {
        await database.transaction(async () => {
            const [account] = await userRows.lock(database, week);
            if (account && (await scoreRows.unmarkWeek(database, week))) {
                await recountWithNeighbours(context, account, week.weekKey);
            }
        });
        context.publisher.publish([week.userId], 'sessions:changed', {});
    }
}

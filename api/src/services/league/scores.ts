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
import { noteTotal } from '@/services/squads/totalsNews';

import { boardKeyFor, seatFor } from './boardKeys';

/** Stores a week's totals, shown or hidden as she now chooses. */
function storeTotals(
    { database }: ServiceContext,
    account: Account,
    weekKey: string,
    seat: scoreRows.HeldSeat,
    boards: Record<string, number>
) {
    const { minutes, universityId, sharedMinutes: sharedBefore } = seat;
    const visible = account.shareLeaderboards && !account.suspended;
    const sharedMinutes = visible && universityId ? minutes : 0;
    return scoreRows.writeWeek(database, {
        userId: account.id,
        weekKey,
        minutes,
        visible,
        boardKeys: Object.keys(boards),
        boardMinutes: Object.values(boards),
        universityId,
        sharedMinutes,
        sharedMinutesChange: sharedMinutes - sharedBefore,
        activeStudentsChange:
            Math.sign(sharedMinutes) - Math.sign(sharedBefore),
    });
}

/**
 * The one recount: her score, subject boards and university total for a week,
 * from its sessions alone. The caller holds her row. Returns what it read.
 */
async function recountWeek(
    context: ServiceContext,
    account: Account,
    weekKey: string
): Promise<scoreRows.CountedSession[]> {
    const { database } = context;
    const week = { userId: account.id, weekKey };
    const { seat: held, sessions } = await scoreRows.readWeek(database, week);
    const { minutes, credits } = scoreWeek(sessions, weekKey);
    if (!held && credits.size === 0) return sessions;

    const seat = { sharedMinutes: 0, ...(held ?? seatFor(account)), minutes };
    if (!held) await scoreRows.takeSeat(database, { ...week, ...seat });

    const boards: Record<string, number> = {};
    for (const session of sessions) {
        const credit = credits.get(session.id)?.minutes;
        if (!credit) continue;
        const key = boardKeyFor(weekKey, seat, session);
        boards[key] = (boards[key] ?? 0) + credit;
    }
    await storeTotals(context, account, weekKey, seat, boards);
    noteTotal(context, account, weekKey, minutes - (held?.minutes ?? 0));
    return sessions;
}

/**
 * Recounts a week whose own sessions changed, then the neighbours that are
 * still open. A finished week keeps its score, whatever the rules now say.
 */
async function recountWithNeighbours(
    context: ServiceContext,
    account: Account,
    weekKey: string,
    isAffected: (other: Span) => boolean = () => true
) {
    const nearby = await recountWeek(context, account, weekKey);
    const others = nearby
        .filter((other) => other.weekKey !== weekKey && isAffected(other))
        .map((other) => other.weekKey);
    for (const otherWeek of new Set(others)) {
        if (otherWeek >= weekKeyAt(context.clock(), account.timezone)) {
            await recountWeek(context, account, otherWeek);
        }
    }
}

/** Recounts a session's week, and any open one whose sessions it overlaps. */
export function recountAround(
    context: ServiceContext,
    account: Account,
    { weekKey, startedAt, endedAt }: Span & { weekKey: string }
) {
    return recountWithNeighbours(
        context,
        account,
        weekKey,
        (other) => other.startedAt < endedAt && other.endedAt > startedAt
    );
}

/** Shows or hides each week that a board may be showing, in any zone. */
export async function reshareCurrentWeeks(
    context: ServiceContext,
    account: Account
) {
    const thisWeek = weekKeyAt(context.clock(), account.timezone);
    for (const offset of [-1, 0, 1]) {
        const weekKey = shiftWeekKey(thisWeek, offset);
        const week = { userId: account.id, weekKey };
        const [totals] = await scoreRows.readTotals(context.database, week);
        if (!totals?.seat) continue;
        await storeTotals(
            context,
            account,
            weekKey,
            totals.seat,
            totals.boards ?? {}
        );
    }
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

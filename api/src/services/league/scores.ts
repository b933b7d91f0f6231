import {
    countedByDay,
    mondayOfWeekKey,
    offBoardsReason,
    scoreWeek,
    shiftWeekKey,
    type Span,
    weekKeyAt,
    weekSettlesAt,
} from '@study-timer-friends/rules';

import * as scoreRows from '@/repositories/scores';
import { isStorageFull } from '@/repositories/sqlState';
import * as userRows from '@/repositories/users';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { noteTotal } from '@/services/squads/totalsNews';

import { boardKeyFor, seatFor } from './boardKeys';

type Cause = 'student' | 'moderator';

const showsOnBoards = (account: Account) =>
    account.shareLeaderboards && !account.suspended;

/** Stores a seat's totals, shown or hidden as she now chooses. */
function storeTotals(
    { database }: ServiceContext,
    account: Account,
    weekKey: string,
    seat: scoreRows.HeldSeat,
    boards: Record<string, number>
) {
    const { minutes, universityId, sharedMinutes: sharedBefore } = seat;
    const visible = showsOnBoards(account) && !seat.offBoards;
    const sharedMinutes = visible && universityId ? minutes : 0;
    return scoreRows.writeWeek(database, {
        userId: account.id,
        weekKey,
        minutes,
        longestDayMin: seat.longestDayMin,
        offBoards: seat.offBoards,
        listed: seat.listed,
        settledMinutes: seat.settledMinutes,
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

async function takeSeat(
    { database }: ServiceContext,
    account: Account,
    weekKey: string
): Promise<scoreRows.HeldSeat> {
    const seat = seatFor(account);
    await scoreRows.takeSeat(database, {
        userId: account.id,
        weekKey,
        ...seat,
    });
    return {
        minutes: 0,
        sharedMinutes: 0,
        longestDayMin: 0,
        offBoards: null,
        listed: showsOnBoards(account),
        settledMinutes: null,
        ruling: null,
        ...seat,
    };
}

/** How her division is to see the seat, now that its longest day is known. */
function placeInDivision(
    { clock }: ServiceContext,
    account: Account,
    weekKey: string,
    held: scoreRows.HeldSeat,
    { longestDayMin, cause }: { longestDayMin: number; cause: Cause }
): Pick<scoreRows.SeatTotals, 'offBoards' | 'settledMinutes'> {
    const settlesAt = weekSettlesAt(mondayOfWeekKey(weekKey), account.timezone);
    if (cause === 'student' && clock() >= settlesAt) {
        const { offBoards, settledMinutes, minutes } = held;
        return { offBoards, settledMinutes: settledMinutes ?? minutes };
    }
    const offBoards = offBoardsReason(longestDayMin, held.ruling);
    return { offBoards, settledMinutes: null };
}

/**
 * The one recount: her score, subject boards and university total for a week,
 * from its sessions alone. The caller holds her row. Returns what it read.
 */
async function recountWeek(
    context: ServiceContext,
    account: Account,
    weekKey: string,
    cause: Cause = 'student'
): Promise<scoreRows.CountedSession[]> {
    const week = { userId: account.id, weekKey };
    const { seat, sessions } = await scoreRows.readWeek(context.database, week);
    const score = scoreWeek(sessions, weekKey);
    if (!seat && score.credits.size === 0) return sessions;
    const held = seat ?? (await takeSeat(context, account, weekKey));

    const boards: Record<string, number> = {};
    for (const session of sessions) {
        const credit = score.credits.get(session.id)?.minutes;
        if (!credit) continue;
        const key = boardKeyFor(weekKey, held, session);
        boards[key] = (boards[key] ?? 0) + credit;
    }
    const longestDayMin = Math.max(
        0,
        ...countedByDay(sessions, score).values()
    );
    const totals = Object.assign(
        { ...held, minutes: score.minutes, longestDayMin },
        placeInDivision(context, account, weekKey, held, {
            longestDayMin,
            cause,
        })
    );
    await storeTotals(context, account, weekKey, totals, boards);
    noteTotal(context, account, weekKey, score.minutes - held.minutes);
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
    cause: Cause,
    isAffected: (other: Span) => boolean = () => true
) {
    const nearby = await recountWeek(context, account, weekKey, cause);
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
export async function recountAround(
    context: ServiceContext,
    account: Account,
    { weekKey, startedAt, endedAt }: Span & { weekKey: string }
) {
    if (weekKeyAt(endedAt, account.timezone) !== weekKey) {
        await scoreRows.takeTurnAtTotals(context.database, {});
    }
    await recountWithNeighbours(
        context,
        account,
        weekKey,
        'student',
        (other) => other.startedAt < endedAt && other.endedAt > startedAt
    );
}

/** Shows or hides each week that a board may be showing, in any zone. */
export async function reshareCurrentWeeks(
    context: ServiceContext,
    account: Account
) {
    await scoreRows.takeTurnAtTotals(context.database, {});
    const thisWeek = weekKeyAt(context.clock(), account.timezone);
    for (const offset of [-1, 0, 1]) {
        const weekKey = shiftWeekKey(thisWeek, offset);
        const week = { userId: account.id, weekKey };
        const [totals] = await scoreRows.readTotals(context.database, week);
        if (!totals?.seat) continue;
        const { seat, boards } = totals;
        if (weekKey >= thisWeek) seat.listed = showsOnBoards(account);
        await storeTotals(context, account, weekKey, seat, boards ?? {});
    }
}

/** Takes this week's hours, and her units' boards, to her corrected university. */
export async function followUniversity(
    context: ServiceContext,
    account: Account
) {
    const { database, clock } = context;
    const { id: userId, universityId, timezone } = account;
    const week = { userId, weekKey: weekKeyAt(clock(), timezone) };
    const [totals] = await scoreRows.readTotals(database, week);
    const segments = [account.segment, totals?.seat?.segment];
    if (segments.some((segment) => segment !== 'university')) return;
    await scoreRows.moveToUniversity(database, week, universityId);
    await recountWeek(context, account, week.weekKey);
}

/** Takes this week's hours to the boards of her renamed or moved subjects. */
export async function followSubjects(
    context: ServiceContext,
    account: Account
) {
    const weekKey = weekKeyAt(context.clock(), account.timezone);
    await recountWeek(context, account, weekKey);
}

async function recountMarkedWeek(
    context: ServiceContext,
    week: scoreRows.UserWeek
) {
    const { database } = context;
    await database.transaction(async () => {
        const [account] = await userRows.lock(database, week);
        if (account && (await scoreRows.unmarkWeek(database, week))) {
            await scoreRows.takeTurnAtTotals(database, {});
            await recountWithNeighbours(
                context,
                account,
                week.weekKey,
                'moderator'
            );
        }
    });
    context.publisher.publish([week.userId], 'sessions:changed', {});
}

/** Follows up what a moderator has done in the console. */
export async function recountMarkedWeeks(context: ServiceContext) {
    try {
        for (const week of await scoreRows.listMarkedWeeks(context.database)) {
            await recountMarkedWeek(context, week);
        }
    } catch (error) {
        // Everyone can still read, and the marks wait until there is room.
        if (!isStorageFull(error)) throw error;
    }
}

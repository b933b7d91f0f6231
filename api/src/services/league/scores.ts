import { shiftWeekKey, type Span, weekKeyAt } from '@study-timer-friends/rules';

import * as userRows from '@/repositories/account/users';
import * as scoreRows from '@/repositories/league/scores';
import { isStorageFull } from '@/repositories/sqlState';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { noteTotal } from '@/services/squads/totalsNews';

import { seatFor } from './boardKeys';
import {
    type Cause,
    countWeek,
    showsOnBoards,
    totalsToStore,
} from './weekTotals';

type SpanInWeek = Span & { weekKey: string };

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

/** Counts and stores a week. The caller holds her row. Returns what it read. */
async function recountWeek(
    context: ServiceContext,
    account: Account,
    weekKey: string,
    cause: Cause = 'student'
): Promise<scoreRows.CountedSession[]> {
    const { database } = context;
    const week = { userId: account.id, weekKey };
    const { seat: held, sessions } = await scoreRows.readWeek(database, week);
    const hasStudy = sessions.some((session) => session.weekKey === weekKey);
    if (!held && !hasStudy) return sessions;

    const seat = held ?? (await takeSeat(context, account, weekKey));
    const { totals, minutesGained } = countWeek(
        context,
        account,
        weekKey,
        { seat, sessions },
        cause
    );
    await scoreRows.writeWeek(database, totals);
    noteTotal(context, account, weekKey, minutesGained);
    return sessions;
}

const overlaps = (one: Span) => (other: Span) =>
    other.startedAt < one.endedAt && other.endedAt > one.startedAt;

const runsIntoNextWeek = (account: Account, span: SpanInWeek) =>
    weekKeyAt(span.endedAt, account.timezone) !== span.weekKey;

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
    span: SpanInWeek
) {
    if (runsIntoNextWeek(account, span)) {
        await scoreRows.takeTurnAtTotals(context.database, {});
    }
    await recountWithNeighbours(
        context,
        account,
        span.weekKey,
        'student',
        overlaps(span)
    );
}

/** Whether `recountAround` would have only the session's own week to do. */
export function staysInItsWeek(
    account: Account,
    span: SpanInWeek,
    nearby: SpanInWeek[]
) {
    return (
        !runsIntoNextWeek(account, span) &&
        nearby
            .filter(overlaps(span))
            .every(({ weekKey }) => weekKey === span.weekKey)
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
        await scoreRows.writeWeek(
            context.database,
            totalsToStore(account, weekKey, seat, boards ?? {})
        );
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

import { shiftWeekKey, type Span, weekKeyAt } from '@study-timer-friends/rules';

import * as userRows from '@/repositories/account/users';
import * as markRows from '@/repositories/league/markedWeeks';
import type * as seatRows from '@/repositories/league/seats';
import * as universityRows from '@/repositories/league/universityTotals';
import * as weekRows from '@/repositories/league/weekRecords';
import * as totalRows from '@/repositories/league/weekTotals';
import { isStorageFull } from '@/repositories/sqlState';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { noteTotal } from '@/services/squads/noteTotal';

import { joinDivision } from './seating';
import {
    type Cause,
    countWeek,
    showsOnBoards,
    totalsToStore,
} from './weekTotals';

type SpanInWeek = Span & { weekKey: string };

/** Counts and stores a week, under the user's lock. Returns what it read. */
async function recountWeek(
    context: ServiceContext,
    account: Account,
    weekKey: string,
    cause: Cause = 'student'
): Promise<weekRows.CountedSession[]> {
    const { database } = context;
    const week = { userId: account.id, weekKey };
    const { seat: held, sessions } = await weekRows.readWeek(database, week);
    const hasStudy = sessions.some((session) => session.weekKey === weekKey);
    if (!held && !hasStudy) return sessions;

    const seat = held ?? (await joinDivision(context, account, weekKey));
    const { totals, minutesGained } = countWeek(
        context,
        account,
        weekKey,
        { seat, sessions },
        cause
    );
    await totalRows.writeWeek(database, totals);
    noteTotal(context, account, weekKey, minutesGained);
    return sessions;
}

const runsIntoNextWeek = (account: Account, span: SpanInWeek) =>
    weekKeyAt(span.endedAt, account.timezone) !== span.weekKey;

/** Those of other weeks that share some of its time. */
const neighboursOf = (span: SpanInWeek, nearby: SpanInWeek[]) =>
    nearby.filter(
        ({ weekKey, startedAt, endedAt }) =>
            weekKey !== span.weekKey &&
            startedAt < span.endedAt &&
            endedAt > span.startedAt
    );

/** Recounts these sessions' weeks. A finished one keeps its score, whatever the rules now say. */
async function recountOpenWeeks(
    context: ServiceContext,
    account: Account,
    sessions: SpanInWeek[]
) {
    for (const weekKey of new Set(sessions.map((one) => one.weekKey))) {
        if (weekKey >= weekKeyAt(context.clock(), account.timezone)) {
            await recountWeek(context, account, weekKey);
        }
    }
}

/** Recounts these sessions' weeks, and any open one whose sessions they overlap. */
export async function recountAround(
    context: ServiceContext,
    account: Account,
    spans: SpanInWeek[]
) {
    const weekKeys = new Set(spans.map(({ weekKey }) => weekKey));
    if (
        weekKeys.size > 1 ||
        spans.some((span) => runsIntoNextWeek(account, span))
    ) {
        await universityRows.lockLeagueTotals(context.database, {});
    }
    for (const weekKey of weekKeys) {
        const nearby = await recountWeek(context, account, weekKey);
        const neighbours = spans.flatMap((span) => neighboursOf(span, nearby));
        await recountOpenWeeks(
            context,
            account,
            neighbours.filter((one) => !weekKeys.has(one.weekKey))
        );
    }
}

/** Whether `recountAround` would have only the session's own week to do. */
export const staysInItsWeek = (
    account: Account,
    span: SpanInWeek,
    nearby: SpanInWeek[]
) =>
    !runsIntoNextWeek(account, span) && neighboursOf(span, nearby).length === 0;

/** Shows or hides each week that a board may be showing, in any zone. */
export async function reshareCurrentWeeks(
    context: ServiceContext,
    account: Account
) {
    await universityRows.lockLeagueTotals(context.database, {});
    const thisWeek = weekKeyAt(context.clock(), account.timezone);
    for (const offset of [-1, 0, 1]) {
        const weekKey = shiftWeekKey(thisWeek, offset);
        const week = { userId: account.id, weekKey };
        const [totals] = await totalRows.readTotals(context.database, week);
        if (!totals?.seat) continue;
        const { seat, boards } = totals;
        // A move to a zone further west can leave this week's division closed.
        if (weekKey >= thisWeek && context.clock() < seat.closesAt) {
            seat.listed = showsOnBoards(account);
        }
        await totalRows.writeWeek(
            context.database,
            totalsToStore(account, weekKey, seat, boards ?? {})
        );
    }
}

/** Takes this week's hours, and the user's units' boards, to their corrected university. */
export async function followUniversity(
    context: ServiceContext,
    account: Account
) {
    const { database, clock } = context;
    const { id: userId, universityId, timezone } = account;
    const week = { userId, weekKey: weekKeyAt(clock(), timezone) };
    const [totals] = await totalRows.readTotals(database, week);
    const segments = [account.segment, totals?.seat?.segment];
    if (segments.some((segment) => segment !== 'university')) return;
    await universityRows.moveToUniversity(database, week, universityId);
    await recountWeek(context, account, week.weekKey);
}

/** Takes this week's hours to the boards of the user's renamed or moved subjects. */
export async function followSubjects(
    context: ServiceContext,
    account: Account
) {
    const weekKey = weekKeyAt(context.clock(), account.timezone);
    await recountWeek(context, account, weekKey);
}

async function recountMarkedWeek(
    context: ServiceContext,
    week: seatRows.UserWeek
) {
    const { database } = context;
    await database.transaction(async () => {
        const [account] = await userRows.lock(database, week);
        if (account && (await markRows.unmarkWeek(database, week))) {
            await universityRows.lockLeagueTotals(database, {});
            const nearby = await recountWeek(
                context,
                account,
                week.weekKey,
                'moderator'
            );
            await recountOpenWeeks(
                context,
                account,
                nearby.filter(({ weekKey }) => weekKey !== week.weekKey)
            );
        }
    });
    context.publisher.publish([week.userId], 'sessions:changed', {});
}

/** Follows up what a moderator has done in the console. */
export async function recountMarkedWeeks(context: ServiceContext) {
    try {
        for (const week of await markRows.listMarkedWeeks(context.database)) {
            await recountMarkedWeek(context, week);
        }
    } catch (error) {
        // Everyone can still read, and the marks wait until there is room.
        if (!isStorageFull(error)) throw error;
    }
}

import {
    pointsFor,
    rankAmong,
    shiftWeekKey,
    weekKeyAt,
} from '@study-timer-friends/rules';

import * as userRows from '@/repositories/account/users';
import * as resultRows from '@/repositories/league/results';
import {
    lockLeagueTotals,
    withdrawFromUniversities,
} from '@/repositories/league/universityTotals';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';

import { scoreOf } from './league';

const WEEKS_A_PAGE = 20;

const readLatest = resultRows.weeksBefore(1);
// One more than a page tells whether another page follows.
const readPage = resultRows.weeksBefore(WEEKS_A_PAGE + 1);

function resultOf(week: resultRows.FinishedWeek) {
    const { weekKey, minutes, offBoards, rivalMinutes, earlierBest } = week;
    return {
        weekKey,
        ...scoreOf(minutes),
        rank: rankAmong(
            pointsFor(week.rankedMinutes),
            rivalMinutes.map(pointsFor)
        ),
        size: rivalMinutes.length + 1,
        offBoards,
        personalBest: !offBoards && minutes > (earlierBest ?? Infinity),
    };
}

export async function readLastWeek(
    { database, clock }: ServiceContext,
    viewer: Account
) {
    const weekKey = weekKeyAt(clock(), viewer.timezone);
    const [latest] = await readLatest(database, { userId: viewer.id, weekKey });
    const wasLastWeek = latest?.weekKey === shiftWeekKey(weekKey, -1);
    return { result: latest && wasLastWeek ? resultOf(latest) : null };
}

/** One page of finished weeks, newest first. The cursor is a week's key. */
export async function listWeeks(
    { database, clock }: ServiceContext,
    viewer: Account,
    cursor?: string
) {
    const thisWeek = weekKeyAt(clock(), viewer.timezone);
    const weeks = await readPage(database, {
        userId: viewer.id,
        weekKey: cursor && cursor < thisWeek ? cursor : thisWeek,
    });
    const items = weeks.slice(0, WEEKS_A_PAGE).map(resultOf);
    const hasMore = weeks.length > WEEKS_A_PAGE;
    return { items, nextCursor: hasMore ? items.at(-1)!.weekKey : null };
}

/** Call it before a block is made or lifted, so that no finished week changes. */
export async function keepResultsBetween(
    { database, clock }: ServiceContext,
    userId: string,
    otherId: string
) {
    const user = await userRows.find(database, userId);
    if (!user) return;
    const weekKey = weekKeyAt(clock(), user.timezone);
    await resultRows.recordRivalry(database, { userId, otherId, weekKey });
}

/** Call it while an account that is being deleted still has its blocks. */
export async function leaveLeague(
    { database, clock }: ServiceContext,
    { id: userId, timezone }: Pick<Account, 'id' | 'timezone'>
) {
    const weekKey = weekKeyAt(clock(), timezone);
    await lockLeagueTotals(database, {});
    await withdrawFromUniversities(database, userId);
    await resultRows.recordDeparture(database, { userId, weekKey });
}

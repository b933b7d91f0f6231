import {
    pointsFor,
    rankAmong,
    shiftWeekKey,
    toIso,
    weekKeyAt,
} from '@study-timer-friends/rules';

import * as userRows from '@/repositories/account/users';
import * as resultRows from '@/repositories/league/results';
import * as seatRows from '@/repositories/league/seats';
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

function resultOf(week: resultRows.FinishedWeek, now: number) {
    const { weekKey, minutes, offBoards, rivalMinutes, earlierBest } = week;
    return {
        weekKey,
        ...scoreOf(minutes),
        rank: rankAmong(
            pointsFor(week.rankedMinutes),
            rivalMinutes.map(pointsFor)
        ),
        size: rivalMinutes.length + 1,
        final: now >= week.closesAt,
        closesAt: toIso(week.closesAt),
        seen: week.seen,
        hidden: !week.listed,
        offBoards,
        personalBest: !offBoards && minutes > (earlierBest ?? Infinity),
    };
}

export async function readLastWeek(
    { database, clock }: ServiceContext,
    viewer: Account
) {
    // Read first, so that no result is called final from rows of before it closed.
    const now = clock();
    const weekKey = weekKeyAt(now, viewer.timezone);
    const [latest] = await readLatest(database, { userId: viewer.id, weekKey });
    const wasLastWeek = latest?.weekKey === shiftWeekKey(weekKey, -1);
    return { result: latest && wasLastWeek ? resultOf(latest, now) : null };
}

/** One page of finished weeks, newest first. The cursor is a week's key. */
export async function listWeeks(
    { database, clock }: ServiceContext,
    viewer: Account,
    cursor?: string
) {
    const now = clock();
    const thisWeek = weekKeyAt(now, viewer.timezone);
    const weeks = await readPage(database, {
        userId: viewer.id,
        weekKey: cursor && cursor < thisWeek ? cursor : thisWeek,
    });
    const items = weeks
        .slice(0, WEEKS_A_PAGE)
        .map((week) => resultOf(week, now));
    const hasMore = weeks.length > WEEKS_A_PAGE;
    return { items, nextCursor: hasMore ? items.at(-1)!.weekKey : null };
}

/** So that the recap comes once, whichever device the user opens. */
export async function markRecapSeen(
    { database, publisher }: ServiceContext,
    week: seatRows.UserWeek
) {
    await seatRows.markRecapSeen(database, week);
    publisher.publish([week.userId], 'profile:changed', {});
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
    await resultRows.recordRivalry(database, {
        userId,
        otherId,
        weekKey,
        now: clock(),
    });
}

/** Call it while an account that is being deleted still has its blocks. */
export async function leaveLeague(
    { database, clock }: ServiceContext,
    { id: userId, timezone }: Pick<Account, 'id' | 'timezone'>
) {
    const weekKey = weekKeyAt(clock(), timezone);
    await lockLeagueTotals(database, {});
    await withdrawFromUniversities(database, userId);
    await resultRows.recordDeparture(database, {
        userId,
        weekKey,
        now: clock(),
    });
}

import {
    pointsFor,
    shiftWeekKey,
    tierFor,
    weekKeyAt,
    withRanks,
} from '@study-timer-friends/rules';

import * as boardRows from '@/repositories/boards';
import { type Account, requireProfile } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';

function scoreOf(minutes: number) {
    const points = pointsFor(minutes);
    return { minutes, points, tier: tierFor(points) };
}

async function rankDivision(
    { database }: ServiceContext,
    userId: string,
    weekKey: string
) {
    const [seat] = await boardRows.readDivision(database, { userId, weekKey });
    const items = withRanks(
        (seat?.standings ?? []).map((row) =>
            Object.assign(row, scoreOf(row.minutes))
        ),
        ({ points }) => points
    );
    const own = items.find((row) => row.userId === userId);
    return { segment: seat?.segment, items, own };
}

export async function readDivision(context: ServiceContext, viewer: Account) {
    const weekKey = weekKeyAt(context.clock(), viewer.timezone);
    const { segment, items, own } = await rankDivision(
        context,
        viewer.id,
        weekKey
    );
    return {
        weekKey,
        segment: segment ?? requireProfile(viewer),
        ...scoreOf(own?.minutes ?? 0),
        rank: own?.rank ?? null,
        hidden: !viewer.shareLeaderboards,
        items,
    };
}

export async function readLastWeek(context: ServiceContext, viewer: Account) {
    const thisWeek = weekKeyAt(context.clock(), viewer.timezone);
    const weekKey = shiftWeekKey(thisWeek, -1);
    const { items, own } = await rankDivision(context, viewer.id, weekKey);
    return { result: own ? { ...own, weekKey, size: items.length } : null };
}

export async function readUniversities(
    { database, clock }: ServiceContext,
    viewer: Account
) {
    const weekKey = weekKeyAt(clock(), viewer.timezone);
    const rows = await boardRows.readUniversities(database, weekKey);
    return { weekKey, items: withRanks(rows, ({ minutes }) => minutes) };
}

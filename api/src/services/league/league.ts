import {
    pointsFor,
    tierFor,
    weekKeyAt,
    withRanks,
} from '@study-timer-friends/rules';

import * as boardRows from '@/repositories/league/boards';
import { type Account, requireProfile } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';

export function scoreOf(minutes: number) {
    const points = pointsFor(minutes);
    return { minutes, points, tier: tierFor(points) };
}

export async function readDivision(
    { database, clock }: ServiceContext,
    viewer: Account
) {
    const weekKey = weekKeyAt(clock(), viewer.timezone);
    const week = { userId: viewer.id, weekKey };
    const [seat] = await boardRows.readDivision(database, week);
    const items = withRanks(
        (seat?.standings ?? []).map((row) =>
            Object.assign(row, scoreOf(row.minutes))
        ),
        ({ points }) => points
    );
    const own = items.find((row) => row.userId === viewer.id);
    return {
        weekKey,
        segment: seat?.segment ?? requireProfile(viewer),
        ...scoreOf(own?.minutes ?? 0),
        rank: own?.rank ?? null,
        hidden: !viewer.shareLeaderboards,
        offBoards: seat?.offBoards ?? null,
        items,
    };
}

export async function readUniversities(
    { database, clock }: ServiceContext,
    viewer: Account
) {
    const weekKey = weekKeyAt(clock(), viewer.timezone);
    const rows = await boardRows.readUniversities(database, weekKey);
    return { weekKey, items: withRanks(rows, ({ minutes }) => minutes) };
}

import {
    bandFor,
    mondayOfWeekKey,
    planBands,
    type Segment,
    shiftWeekKey,
    tierIndexOf,
    TIERS,
    toIso,
    weekSettlesAt,
} from '@study-timer-friends/rules';

import * as seatingRows from '@/repositories/league/seating';
import type { HeldSeat } from '@/repositories/league/seats';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';

import { seatFor } from './boardKeys';
import { showsOnBoards } from './weekTotals';

const WEEKS_REMEMBERED = 4;

/** Returns each band's lowest tier. */
async function fixBands(
    { database }: ServiceContext,
    weekKey: string,
    segment: Segment
) {
    const lastWeek = { weekKey: shiftWeekKey(weekKey, -1), segment };
    const finishers = TIERS.map(() => 0);
    for (const { minutes, people } of await seatingRows.countByMinutes(
        database,
        lastWeek
    )) {
        finishers[tierIndexOf(minutes)]! += people;
    }
    const bands = planBands(finishers);
    await seatingRows.openBands(database, { weekKey, segment }, bands);
    return bands.map(({ lowestTier }) => lowestTier);
}

/** Seats the user with those who finished last week as they did. Needs a transaction. */
export async function joinDivision(
    context: ServiceContext,
    account: Account,
    weekKey: string
): Promise<HeldSeat> {
    const { database, clock } = context;
    const seat = { userId: account.id, weekKey, ...seatFor(account) };
    const sinceWeek = shiftWeekKey(weekKey, -WEEKS_REMEMBERED);
    const [turn] = await seatingRows.takeTurn(database, { sinceWeek, ...seat });
    const bands =
        turn!.taken === 1
            ? await fixBands(context, weekKey, seat.segment)
            : turn!.bands;

    const [taken] = await seatingRows.takeSeat(database, {
        band: bandFor(bands, turn!.lastMinutes ?? 0),
        now: toIso(clock()),
        closesAt: toIso(
            weekSettlesAt(mondayOfWeekKey(weekKey), account.timezone)
        ),
        ...seat,
    });
    return {
        minutes: 0,
        sharedMinutes: 0,
        longestDayMin: 0,
        offBoards: null,
        listed: showsOnBoards(account),
        settledMinutes: null,
        ...seat,
        ...taken!,
    };
}

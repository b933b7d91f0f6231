import {
    countedByDay,
    offBoardsReason,
    scoreWeek,
} from '@study-timer-friends/rules';

import { merged } from '@/merged';
import type * as seatRows from '@/repositories/league/seats';
import type * as weekRows from '@/repositories/league/weekRecords';
import type * as totalRows from '@/repositories/league/weekTotals';
import { withSitting } from '@/repositories/sessions/sittings';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';

import { boardKeyFor } from './boardKeys';

export type Cause = 'student' | 'moderator';

export const showsOnBoards = (account: Account) =>
    account.shareLeaderboards && !account.suspended;

/** A seat's totals as they are stored, shown or hidden as the user now chooses. */
export function totalsToStore(
    account: Account,
    weekKey: string,
    seat: seatRows.HeldSeat,
    boards: Record<string, number>
): totalRows.WeekTotals {
    const { minutes, universityId, sharedMinutes: sharedBefore } = seat;
    const visible = showsOnBoards(account) && !seat.offBoards;
    const sharedMinutes = visible && universityId ? minutes : 0;
    return {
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
    };
}

/** How the user's division is to see the seat, now that its longest day is known. */
function standingInDivision(
    { clock }: ServiceContext,
    held: seatRows.HeldSeat,
    { longestDayMin, cause }: { longestDayMin: number; cause: Cause }
): Pick<seatRows.SeatTotals, 'offBoards' | 'settledMinutes'> {
    if (cause === 'student' && clock() >= held.closesAt) {
        const { offBoards, settledMinutes, minutes } = held;
        return { offBoards, settledMinutes: settledMinutes ?? minutes };
    }
    const offBoards = offBoardsReason(longestDayMin, held.ruling);
    return { offBoards, settledMinutes: null };
}

/**
 * The one recount: the user's score, subject boards and university total for a week,
 * from its sessions alone.
 */
export function countWeek(
    context: ServiceContext,
    account: Account,
    weekKey: string,
    { seat, sessions }: weekRows.WeekRecords & { seat: seatRows.HeldSeat },
    cause: Cause
) {
    const score = scoreWeek(sessions.map(withSitting), weekKey);
    const boards: Record<string, number> = {};
    for (const session of sessions) {
        const credit = score.credits.get(session.id)?.minutes;
        if (!credit) continue;
        const key = boardKeyFor(weekKey, seat, session);
        boards[key] = (boards[key] ?? 0) + credit;
    }
    const longestDayMin = Math.max(
        0,
        ...countedByDay(sessions, score).values()
    );
    const counted = merged(
        merged(seat, { minutes: score.minutes, longestDayMin }),
        standingInDivision(context, seat, {
            longestDayMin,
            cause,
        })
    );
    return {
        totals: totalsToStore(account, weekKey, counted, boards),
        minutesGained: score.minutes - seat.minutes,
    };
}

import { LIMITS, weekKeyAt, withRanks } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as boardRows from '@/repositories/boards';

import type { Account } from './accounts';
import { boardKeyFor, seatFor } from './boardKeys';
import type { ServiceContext } from './context';

/** Counts the people whom the viewer may see with more than some minutes. */
function headCounter(
    { top, blockedMinutes }: boardRows.BoardView,
    histogram: boardRows.Histogram
) {
    return (floor: number) => {
        const leaders = top.filter(({ minutes }) => minutes > floor).length;
        if (leaders < LIMITS.boardRows) return leaders;
        const everyone = histogram.reduce(
            (sum, { minutes, people }) =>
                minutes > floor ? sum + people : sum,
            0
        );
        const blocked = blockedMinutes.filter((minutes) => minutes > floor);
        // The histogram may be seconds old; the leaders never are.
        return Math.max(leaders, everyone - blocked.length);
    };
}

export async function readSubjectBoard(
    { database, clock, histograms }: ServiceContext,
    viewer: Account,
    subjectId: string
) {
    const weekKey = weekKeyAt(clock(), viewer.timezone);
    const week = { userId: viewer.id, weekKey };
    const [subject] = await boardRows.findSubjectAndSeat(database, {
        ...week,
        subjectId,
    });
    if (!subject) throw new Refusal('unknown_subject');

    const boardKey = boardKeyFor(weekKey, subject.seat ?? seatFor(viewer), {
        subjectId,
        ownName: subject.own ? subject.name : null,
    });
    const [board] = await boardRows.readSubjectBoard(database, {
        ...week,
        boardKey,
    });
    const { top, ownMinutes, blockedMinutes } = board!;
    const goesOn = top.length === LIMITS.boardRows;
    const countAbove = headCounter(
        board!,
        goesOn ? await histograms(boardKey) : []
    );

    // Blocking someone does not close a board that has opened.
    const open = top.length + blockedMinutes.length >= LIMITS.boardOpensAt;
    const ranked = open && viewer.shareLeaderboards;
    const own =
        ownMinutes === null
            ? null
            : {
                  minutes: ownMinutes,
                  rank: ranked ? countAbove(ownMinutes) + 1 : null,
              };
    return {
        weekKey,
        open,
        participants: Math.max(countAbove(0), own?.rank ?? 0),
        items: open ? withRanks(top, ({ minutes }) => minutes) : [],
        own,
    };
}

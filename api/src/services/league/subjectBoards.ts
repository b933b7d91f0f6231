import { LIMITS, weekKeyAt, withRanks } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as boardRows from '@/repositories/league/boards';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';

import { boardKeyFor, seatFor } from './boardKeys';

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

/**
 * The key depends on the user's seat and on whose subject it is. Nearly always that
 * is the user's present segment and a catalogue course, so that is tried first, and
 * the same query says whether it was right.
 */
async function findBoard(
    { database }: ServiceContext,
    viewer: Account,
    weekKey: string,
    subjectId: string
) {
    const keyFor = (known?: boardRows.BoardView) =>
        boardKeyFor(weekKey, known?.seat ?? seatFor(viewer), {
            subjectId,
            ownName: known?.ownName ?? null,
        });
    async function read(boardKey: string) {
        const query = { userId: viewer.id, weekKey, subjectId, boardKey };
        const [board] = await boardRows.readSubjectBoard(database, query);
        if (!board) throw new Refusal('unknown_subject');
        return { boardKey, board };
    }
    const guess = await read(keyFor());
    const boardKey = keyFor(guess.board);
    return boardKey === guess.boardKey ? guess : read(boardKey);
}

export async function readSubjectBoard(
    context: ServiceContext,
    viewer: Account,
    subjectId: string
) {
    const weekKey = weekKeyAt(context.clock(), viewer.timezone);
    const { boardKey, board } = await findBoard(
        context,
        viewer,
        weekKey,
        subjectId
    );
    const { top, ownMinutes, blockedMinutes } = board;
    const goesOn = top.length === LIMITS.boardRows;
    const countAbove = headCounter(
        board,
        goesOn ? await context.histograms(boardKey) : []
    );

    // Blocking someone does not close a board that has opened.
    const open = top.length + blockedMinutes.length >= LIMITS.boardOpensAt;
    // As in a division, someone who is hidden still sees their own place.
    const ranked = open && !board.seat?.offBoards;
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

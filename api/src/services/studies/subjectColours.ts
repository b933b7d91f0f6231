import { SUBJECT_COLOURS } from '@study-timer-friends/rules';

import type { Move } from '@/repositories/studies/subjectRecords';
import type { HeldSubject } from '@/repositories/studies/subjects';

const PALETTE = Array.from({ length: SUBJECT_COLOURS }, (_, colour) => colour);

/**
 * A subject keeps its colour, unless that was reused while it was dropped, and
 * hands it on when it moves. A new one avoids those still in the user's charts, for
 * as long as the palette has others.
 */
export function assignColours(
    ids: string[],
    held: HeldSubject[],
    moves: Move[]
) {
    const colours = new Map<string, number>();
    const isFree = (colour: number) => ![...colours.values()].includes(colour);
    const heirOf = (id: string) =>
        moves.find(({ fromId }) => fromId === id)?.toId ?? id;
    const claims = held.toSorted(
        (a, b) => Number(a.dropped) - Number(b.dropped)
    );
    const charted = new Set<number>();
    for (const { id, colour, inUse } of claims) {
        const heir = heirOf(id);
        if (!ids.includes(heir)) {
            if (inUse) charted.add(colour % SUBJECT_COLOURS);
        } else if (!colours.has(heir) && isFree(colour)) {
            colours.set(heir, colour);
        }
    }

    function pick() {
        let colour =
            PALETTE.find((one) => isFree(one) && !charted.has(one)) ?? 0;
        while (!isFree(colour)) colour += 1;
        return colour;
    }
    return ids.map((id) => {
        const colour = colours.get(id) ?? pick();
        colours.set(id, colour);
        return { id, colour };
    });
}

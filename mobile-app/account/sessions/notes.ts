import { textProblem, tidyText } from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';

// Far above a note's limit. Android cannot read back a key that holds too much.
const LONGEST_DRAFT = 10_000;

/** Takes a note from the user's keyboard to the queue, losing nothing on the way. */
export function createNotes({ noteDrafts, writes }: AccountData) {
    const draftOf = (id: string): string | undefined =>
        noteDrafts.getState().bySession[id];

    function drop(id: string) {
        if (draftOf(id) === undefined) return;
        const { [id]: _dropped, ...bySession } =
            noteDrafts.getState().bySession;
        noteDrafts.setState({ bySession });
    }

    /** A draft that cannot be saved stays, and the reason is returned. */
    function save(id: string, savedNote?: string): string | null {
        const draft = draftOf(id);
        if (draft === undefined) return null;
        const problem = textProblem('note', draft);
        if (problem) return problem;
        const note = tidyText('note', draft);
        if (note !== savedNote) {
            writes.add({ kind: 'session.edit', id, changes: { note } });
        }
        drop(id);
        return null;
    }

    return {
        draftOf,
        drop,
        save,
        keep: (id: string, text: string) =>
            noteDrafts.setState(({ bySession }) => ({
                bySession: { ...bySession, [id]: text.slice(0, LONGEST_DRAFT) },
            })),
        /** For whatever a kill left behind. */
        saveAll() {
            for (const id of Object.keys(noteDrafts.getState().bySession)) {
                save(id);
            }
        },
    };
}

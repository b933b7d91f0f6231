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
        const { [id]: _draft, ...bySession } = noteDrafts.getState().bySession;
        const { [id]: _base, ...bases } = noteDrafts.getState().bases;
        noteDrafts.setState({ bySession, bases });
    }

    /** A draft that cannot be saved stays, and the reason is returned. */
    function save(id: string, savedNote?: string): string | null {
        const draft = draftOf(id);
        if (draft === undefined) return null;
        const problem = textProblem('note', draft);
        if (problem) return problem;
        const note = tidyText('note', draft);
        const previousNote = noteDrafts.getState().bases[id];
        if (note !== savedNote) {
            writes.add({
                kind: 'session.edit',
                id,
                changes: { note, previousNote },
            });
        }
        drop(id);
        return null;
    }

    return {
        draftOf,
        drop,
        save,
        /** `before` is what the field held until this keystroke. */
        keep: (id: string, text: string, before: string) =>
            noteDrafts.setState(({ bySession, bases }) => ({
                bases:
                    id in bySession
                        ? bases
                        : { ...bases, [id]: tidyText('note', before) },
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

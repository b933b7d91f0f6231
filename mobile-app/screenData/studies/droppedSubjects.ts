import { coursesLike } from '@study-timer-friends/rules';
import { useState } from 'react';

import { useAccount } from '@/account/AccountContext';
import { useProfileMutations } from '@/api/resources/account/mutations';
import { useProfile } from '@/api/resources/account/queries';
import type { UserSubject } from '@/api/types';
import type {
    DroppedSubjectsData,
    RecordMove,
} from '@/components/studies/DroppedSubjects';
import { toast } from '@/toast';

import { type Exits, useStudiesDraft } from './studiesDraft';

/** The choice of where a dropped subject's records go, likeliest first. */
function useRecordMoves() {
    const { subjects, droppedSubjects } = useProfile();
    const mutations = useProfileMutations();

    function moveOf(from: UserSubject): RecordMove {
        const courses = subjects.map((subject) => ({
            ...subject,
            aliases: [],
            learningArea: '',
        }));
        return {
            from,
            heirs: [
                ...new Set([...coursesLike(from.name, courses), ...courses]),
            ],
            async onMove(to) {
                await mutations.change({
                    subjectChanges: {
                        moves: [{ fromId: from.id, toId: to.id }],
                    },
                });
                toast(`Moved to ${to.name}.`);
            },
        };
    }
    return droppedSubjects.map(moveOf);
}

/**
 * A step that saves the user's subjects. Before it leaves, it asks about each one
 * that the save has dropped and that has records.
 */
export function useSubjectSaving(exits: Exits) {
    const { profile } = useAccount();
    const { draft, save } = useStudiesDraft();
    const moves = useRecordMoves();
    const [askedIds, setAskedIds] = useState<string[]>([]);

    function ask(ids: string[]) {
        setAskedIds(ids);
        if (ids.length === 0) exits.onSaved();
    }

    function onSave() {
        const before = profile.getState().me;
        return save({
            ...exits,
            onSaved() {
                const { segment, droppedSubjects } = profile.getState().me!;
                // Nothing carries over to a new path, and the user was told so.
                const held = before?.segment === segment ? before.subjects : [];
                ask(
                    droppedSubjects
                        .map(({ id }) => id)
                        .filter((id) => held.some((one) => one.id === id))
                );
            },
        });
    }

    const isSamePath = draft.segment === draft.openedWith.segment;
    const dropped: DroppedSubjectsData = {
        moves: isSamePath
            ? moves.filter(
                  ({ from }) => !draft.courses.some(({ id }) => id === from.id)
              )
            : [],
        askedId: askedIds[0] ?? null,
        onAnswered: () => ask(askedIds.slice(1)),
    };
    return { onSave, dropped };
}

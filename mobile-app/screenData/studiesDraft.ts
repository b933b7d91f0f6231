import {
    subjectNameKey,
    textProblem,
    tidyText,
} from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useProfileMutations } from '@/api/resources/profile/mutations';
import { deviceTimeZone } from '@/device/lifecycle';
import type { StudiesDraft } from '@/stores/studiesDraft';

import { answersOf, changesOf } from './present/studies';

/** The answers that onboarding and "Studies" in Settings both collect. */
export function useStudiesDraft() {
    const { studiesDraft: store, profile } = useAccount();
    const mutations = useProfileMutations();
    return {
        draft: useStore(store),
        change: (part: Partial<StudiesDraft>) => store.setState(part),
        save() {
            const draft = store.getState();
            const { me } = profile.getState();
            return me?.segment
                ? mutations.change(changesOf(draft.openedWith, draft, me))
                : mutations.onboard({
                      ...answersOf(draft),
                      nickname: draft.nickname,
                      timezone: deviceTimeZone(),
                  });
        },
        /** Throws with the reason. `room` is how many names she may have. */
        addOwnName(typed: string, room: number) {
            const problem = textProblem('subjectName', typed);
            if (problem) throw new Error(problem);
            const name = tidyText('subjectName', typed);
            const { ownNames } = store.getState();
            if (ownNames.map(subjectNameKey).includes(subjectNameKey(name))) {
                throw new Error(`You already have ${name}.`);
            }
            if (ownNames.length >= room) {
                throw new Error(
                    'That’s the most you can have. Remove one first.'
                );
            }
            store.setState({ ownNames: [...ownNames, name] });
        },
        removeOwnName: (name: string) =>
            store.setState(({ ownNames }) => ({
                ownNames: ownNames.filter((other) => other !== name),
            })),
    };
}

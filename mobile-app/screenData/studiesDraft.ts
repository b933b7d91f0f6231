import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import {
    isNicknameRefusal,
    useProfileMutations,
} from '@/api/resources/profile/mutations';
import { deviceTimeZone } from '@/device/lifecycle';
import type { StudiesDraft } from '@/stores/studiesDraft';

import { answersOf, changesOf } from './present/studies';

/** Where a step that saves leads. */
export interface Exits {
    onSaved(): void;
    /** Back to the nickname's own field, which gives the reason. */
    onNicknameRefused(): void;
}

/** The answers that onboarding and "Studies" in Settings both collect. */
export function useStudiesDraft() {
    const { studiesDraft: store, profile } = useAccount();
    const mutations = useProfileMutations();
    function send() {
        const draft = store.getState();
        return profile.getState().me?.segment
            ? mutations.change(changesOf(draft.openedWith, draft))
            : mutations.onboard({
                  ...answersOf(draft),
                  nickname: draft.nickname,
                  timezone: deviceTimeZone(),
              });
    }
    return {
        draft: useStore(store),
        change: (part: Partial<StudiesDraft>) => store.setState(part),
        edit: (next: (draft: StudiesDraft) => StudiesDraft) =>
            store.setState(next(store.getState())),
        save: (exits: Exits) =>
            send().then(exits.onSaved, (error) => {
                if (!isNicknameRefusal(error)) throw error;
                exits.onNicknameRefused();
            }),
    };
}

import { useStore } from 'zustand';

import type { Account } from '@/account/account';
import { useAccount } from '@/account/AccountContext';
import {
    isNicknameRefusal,
    useProfileMutations,
} from '@/api/resources/account/mutations';
import { deviceTimeZone } from '@/device/lifecycle';
import type { StudiesDraft } from '@/stores/studies/studiesDraft';

import { answersOf, changesOf, draftOf } from './answers';

/** Where a step that saves leads. */
export interface Exits {
    onSaved(): void;
    /** Back to the nickname's own field, which gives the reason. */
    onNicknameRefused(): void;
}

/** From the profile as stored: a label that tells two subjects apart is no part of a name. */
export function fillDraft({ profile, studiesDraft }: Account) {
    const { me } = profile.getState();
    if (!me) return;
    const openedWith = draftOf(me);
    studiesDraft.setState({ ...openedWith, openedWith });
}

/** The answers that onboarding and "Studies" in Settings both collect. */
export function useStudiesDraft() {
    const account = useAccount();
    const { studiesDraft: store, profile } = account;
    const mutations = useProfileMutations();
    function send() {
        const draft = store.getState();
        return profile.getState().me?.segment
            ? mutations
                  .change(changesOf(draft.openedWith, draft))
                  // Or a browser's Forward would offer the same changes again.
                  .then(() => fillDraft(account))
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
